// Schema 1. Rows join on integer ids; a uuid names a record across phones and backups.
// Money is in minor units. Language, theme, accent and Pro live in AsyncStorage, not here.

const METHOD = `method TEXT NOT NULL CHECK (method IN ('cash', 'wallet_a', 'wallet_b', 'bank'))`;
const STUDENT = 'studentId INTEGER NOT NULL REFERENCES Student ON DELETE CASCADE';

const ROLL = `
CREATE TABLE Academy (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  uuid TEXT NOT NULL,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  feeDay INTEGER NOT NULL CHECK (feeDay BETWEEN 1 AND 28),
  graceDays INTEGER NOT NULL CHECK (graceDays >= 0),
  walletA TEXT NOT NULL DEFAULT 'JazzCash',
  walletB TEXT NOT NULL DEFAULT 'Easypaisa',
  country TEXT NOT NULL DEFAULT 'PK',
  messageLanguage TEXT CHECK (messageLanguage IN ('en', 'ur')), -- null follows the app
  messageChannel TEXT NOT NULL DEFAULT 'messaging_app' CHECK (messageChannel IN ('messaging_app', 'sms')),
  nextReceiptNo INTEGER NOT NULL DEFAULT 1,
  lastUsedOn TEXT NOT NULL
) STRICT;

CREATE TABLE ClassGroup (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL,
  days TEXT NOT NULL, -- a JSON list of weekdays, 0 for Sunday
  startTime TEXT NOT NULL,
  endTime TEXT NOT NULL,
  monthlyFee INTEGER NOT NULL CHECK (monthlyFee > 0),
  active INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0, -- the row stays, to name its old registers and tests
  headcount INTEGER NOT NULL DEFAULT 0, -- its active students, kept by triggers
  createdAt TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP
) STRICT;

CREATE TABLE Student (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  status TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'left')),
  nameKey TEXT NOT NULL,
  searchKey TEXT NOT NULL,
  phoneKey TEXT, -- the international form; null if the number is missing or unusable
  uuid TEXT NOT NULL,
  name TEXT NOT NULL,
  fatherName TEXT,
  phone TEXT,
  notSibling INTEGER NOT NULL DEFAULT 0,
  rollNo TEXT,
  photoUri TEXT, -- a file name among the app's photos
  avatarIndex INTEGER NOT NULL,
  notes TEXT,
  discountType TEXT NOT NULL CHECK (discountType IN ('none', 'flat', 'percent')),
  discountValue INTEGER NOT NULL CHECK (discountValue >= 0),
  joinDate TEXT NOT NULL,
  leftDate TEXT,
  createdAt TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP,
  updatedAt TEXT NOT NULL DEFAULT CURRENT_TIMESTAMP
) STRICT;
CREATE INDEX Student_by_name ON Student (status, nameKey);
CREATE INDEX Student_by_phone ON Student (phoneKey) WHERE phoneKey IS NOT NULL;
CREATE TRIGGER Student_touched AFTER UPDATE ON Student BEGIN
  UPDATE Student SET updatedAt = CURRENT_TIMESTAMP WHERE id = new.id;
END;

CREATE TABLE Enrollment (
  ${STUDENT},
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  since TEXT NOT NULL,
  PRIMARY KEY (studentId, classId)
) STRICT, WITHOUT ROWID;
CREATE INDEX Enrollment_by_class ON Enrollment (classId);

CREATE TRIGGER Enrollment_added AFTER INSERT ON Enrollment
WHEN (SELECT status FROM Student WHERE id = new.studentId) = 'active' BEGIN
  UPDATE ClassGroup SET headcount = headcount + 1 WHERE id = new.classId;
END;
CREATE TRIGGER Enrollment_removed AFTER DELETE ON Enrollment
WHEN (SELECT status FROM Student WHERE id = old.studentId) = 'active' BEGIN
  UPDATE ClassGroup SET headcount = headcount - 1 WHERE id = old.classId;
END;
CREATE TRIGGER Student_removed BEFORE DELETE ON Student BEGIN
  DELETE FROM Enrollment WHERE studentId = old.id;
END;
CREATE TRIGGER Student_left_or_back AFTER UPDATE OF status ON Student
WHEN new.status != old.status BEGIN
  UPDATE ClassGroup SET headcount = headcount + iif(new.status = 'active', 1, -1)
  WHERE id IN (SELECT classId FROM Enrollment WHERE studentId = new.id);
END;`;

// Moves `change` of a payment's spare money onto a due; `row` is the allocation, new or old.
function moveMoney(row, change) {
  return `
  UPDATE FeeMonth SET paid = paid + ${change} WHERE id = ${row}.feeMonthId;
  UPDATE Payment SET spare = spare - ${change}, ownMonth = ownMonth + ${change} *
    (substr(date, 1, 7) = (SELECT month FROM FeeMonth WHERE id = ${row}.feeMonthId))
  WHERE id = ${row}.paymentId;`;
}

const LEDGER = `
-- What billing needs to know of a student, apart so that a new month rewrites few pages.
CREATE TABLE FeePlan (
  id INTEGER PRIMARY KEY REFERENCES Student ON DELETE CASCADE,
  monthlyFee INTEGER, -- null with no active class
  billFrom TEXT NOT NULL,
  billedThrough TEXT -- null while the student is away
) STRICT;

CREATE TABLE FeeMonth (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  ${STUDENT},
  month TEXT NOT NULL,
  place INTEGER NOT NULL DEFAULT 0, -- 0 for the month's fee, then its charges in the order added
  amount INTEGER NOT NULL,
  paid INTEGER NOT NULL DEFAULT 0, -- the sum of its allocations, kept by triggers
  waived INTEGER NOT NULL DEFAULT 0,
  edited INTEGER NOT NULL DEFAULT 0,
  carried INTEGER NOT NULL DEFAULT 0, -- a balance brought in from a spreadsheet
  source TEXT NOT NULL DEFAULT 'auto'
    CHECK (source = 'auto' OR source = 'past_due' OR source = 'manual'),
  graceFrom TEXT NOT NULL, -- a day in its month; grace counts from it or from a later fee day
  name TEXT, -- a charge's
  uuid TEXT NOT NULL,
  CHECK (paid BETWEEN 0 AND amount),
  UNIQUE (month, studentId, place) -- month first, so that billing only appends
) STRICT;
-- The months that have dues, found by hopping along that index. One student's dues are read with
-- "month IN BilledMonth AND studentId = ?".
CREATE VIEW BilledMonth AS WITH RECURSIVE hop (month) AS (
  SELECT min(month) FROM FeeMonth
  UNION ALL
  SELECT (SELECT min(month) FROM FeeMonth WHERE month > hop.month) FROM hop WHERE month IS NOT NULL
) SELECT month FROM hop WHERE month IS NOT NULL;
CREATE INDEX FeeMonth_by_month ON FeeMonth (month, waived, id, amount);
CREATE INDEX FeeMonth_open ON FeeMonth (studentId, graceFrom, month, amount, paid, waived)
  WHERE paid < amount AND waived = 0;
CREATE VIEW OpenDue AS SELECT *, amount - paid AS unpaid FROM FeeMonth INDEXED BY FeeMonth_open
  WHERE paid < amount AND waived = 0;

-- A receipt as it was issued. A family's has one Payment for each child it paid for.
CREATE TABLE Receipt (
  receiptNo INTEGER PRIMARY KEY,
  parts TEXT NOT NULL -- JSON: each student's lines and balance
) STRICT;

CREATE TABLE Payment (
  id INTEGER PRIMARY KEY,
  ${STUDENT},
  receiptNo INTEGER NOT NULL REFERENCES Receipt,
  amount INTEGER NOT NULL CHECK (amount > 0),
  spare INTEGER NOT NULL, -- neither allocated nor refunded, kept by triggers
  ownMonth INTEGER NOT NULL DEFAULT 0, -- allocated to the month it is dated in, kept by triggers
  ${METHOD},
  date TEXT NOT NULL,
  note TEXT,
  uuid TEXT NOT NULL,
  CHECK (spare BETWEEN 0 AND amount),
  UNIQUE (receiptNo, studentId)
) STRICT;
CREATE INDEX Payment_by_student ON Payment (studentId);
CREATE INDEX Payment_by_date ON Payment (date, receiptNo, amount, ownMonth);
CREATE INDEX Payment_spare ON Payment (studentId, receiptNo, spare) WHERE spare > 0;
CREATE VIEW StudentCredit AS
  SELECT studentId, sum(spare) AS balance FROM Payment WHERE spare > 0 GROUP BY studentId;

CREATE TABLE Allocation (
  paymentId INTEGER NOT NULL REFERENCES Payment ON DELETE CASCADE,
  feeMonthId INTEGER NOT NULL REFERENCES FeeMonth,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (paymentId, feeMonthId)
) STRICT, WITHOUT ROWID;
CREATE INDEX Allocation_by_due ON Allocation (feeMonthId);

CREATE TRIGGER Allocation_added AFTER INSERT ON Allocation BEGIN ${moveMoney('new', 'new.amount')}
END;
CREATE TRIGGER Allocation_changed AFTER UPDATE OF amount ON Allocation BEGIN ${moveMoney('new', '(new.amount - old.amount)')}
END;
CREATE TRIGGER Allocation_removed AFTER DELETE ON Allocation BEGIN ${moveMoney('old', '(-old.amount)')}
END;
CREATE TRIGGER Payment_redated AFTER UPDATE OF date ON Payment BEGIN
  UPDATE Payment SET ownMonth = (
    SELECT coalesce(sum(a.amount), 0) FROM Allocation a CROSS JOIN FeeMonth f ON f.id = a.feeMonthId
    WHERE a.paymentId = new.id AND f.month = substr(new.date, 1, 7)
  ) WHERE id = new.id;
END;

CREATE TABLE Refund (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  ${STUDENT},
  amount INTEGER NOT NULL CHECK (amount > 0),
  ${METHOD},
  date TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX Refund_by_student ON Refund (studentId);
CREATE INDEX Refund_by_date ON Refund (date);

-- Which payments a refund came out of. Such a payment cannot be deleted.
CREATE TABLE RefundShare (
  refundId INTEGER NOT NULL REFERENCES Refund ON DELETE CASCADE,
  paymentId INTEGER NOT NULL REFERENCES Payment,
  amount INTEGER NOT NULL CHECK (amount > 0),
  PRIMARY KEY (refundId, paymentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX RefundShare_by_payment ON RefundShare (paymentId);
CREATE TRIGGER RefundShare_added AFTER INSERT ON RefundShare BEGIN
  UPDATE Payment SET spare = spare - new.amount WHERE id = new.paymentId;
END;
CREATE TRIGGER RefundShare_removed AFTER DELETE ON RefundShare BEGIN
  UPDATE Payment SET spare = spare + old.amount WHERE id = old.paymentId;
END;

CREATE TABLE Correction (
  id INTEGER PRIMARY KEY,
  ${STUDENT},
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  details TEXT NOT NULL, -- JSON: what was changed, with its old and new values
  reason TEXT
) STRICT;
CREATE INDEX Correction_by_student ON Correction (studentId);

CREATE TABLE Expense (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  category TEXT NOT NULL CHECK (category IN ('rent', 'salary', 'bills', 'other')),
  amount INTEGER NOT NULL CHECK (amount > 0),
  date TEXT NOT NULL,
  note TEXT
) STRICT;
CREATE INDEX Expense_by_date ON Expense (date);`;

// Adds one attendance mark to its register's and its student's counts, or with '-' takes it out.
function countMark(row, sign) {
  const counts = `absent = absent ${sign} (${row}.mark = 0),
    present = present ${sign} (${row}.mark = 1), leave = leave ${sign} (${row}.mark = 2)`;
  return `
  UPDATE Register SET ${counts} WHERE date = ${row}.date AND classId = ${row}.classId;
  UPDATE Attendee SET ${counts} WHERE classId = ${row}.classId AND studentId = ${row}.studentId;`;
}

const MARK_COUNTS = `present INTEGER NOT NULL DEFAULT 0,
  absent INTEGER NOT NULL DEFAULT 0,
  leave INTEGER NOT NULL DEFAULT 0`;

const CLASSROOM = `
-- By far the largest table. An index by student would double it, and make a register write a page
-- for each child. So a student's marks are reached through Attendee, which also holds their keys.
CREATE TABLE AttendanceRecord (
  date INTEGER NOT NULL, -- as 20270107
  classId INTEGER NOT NULL,
  studentId INTEGER NOT NULL,
  mark INTEGER NOT NULL CHECK (mark BETWEEN 0 AND 2), -- absent, present, leave
  PRIMARY KEY (date, classId, studentId)
) STRICT, WITHOUT ROWID;

-- The counts of each saved register, kept by triggers.
CREATE TABLE Register (
  date INTEGER NOT NULL,
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  ${MARK_COUNTS},
  PRIMARY KEY (date, classId)
) STRICT, WITHOUT ROWID;
CREATE INDEX Register_by_class ON Register (classId, date);

-- The counts of each student in each class where they were ever marked, kept by triggers.
CREATE TABLE Attendee (
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  ${STUDENT},
  ${MARK_COUNTS},
  PRIMARY KEY (classId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX Attendee_by_student ON Attendee (studentId);
CREATE VIEW StudentAttendance AS SELECT t.studentId, r.date, a.mark FROM Attendee t
  CROSS JOIN Register r ON r.classId = t.classId
  CROSS JOIN AttendanceRecord a
    ON a.date = r.date AND a.classId = t.classId AND a.studentId = t.studentId;
CREATE TRIGGER Attendee_removed AFTER DELETE ON Attendee BEGIN
  DELETE FROM AttendanceRecord WHERE classId = old.classId AND studentId = old.studentId
    AND date IN (SELECT date FROM Register WHERE classId = old.classId);
END;

CREATE TRIGGER AttendanceRecord_added AFTER INSERT ON AttendanceRecord BEGIN
  INSERT INTO Register (date, classId) VALUES (new.date, new.classId) ON CONFLICT DO NOTHING;
  INSERT INTO Attendee (classId, studentId) VALUES (new.classId, new.studentId)
    ON CONFLICT DO NOTHING; ${countMark('new', '+')}
END;
CREATE TRIGGER AttendanceRecord_changed AFTER UPDATE OF mark ON AttendanceRecord BEGIN ${countMark('old', '-')} ${countMark('new', '+')}
END;
CREATE TRIGGER AttendanceRecord_removed AFTER DELETE ON AttendanceRecord BEGIN ${countMark('old', '-')}
  DELETE FROM Register
  WHERE date = old.date AND classId = old.classId AND present + absent + leave = 0;
END;

CREATE TABLE Test (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  title TEXT NOT NULL,
  date TEXT NOT NULL,
  maxMarks INTEGER NOT NULL CHECK (maxMarks > 0)
) STRICT;
CREATE INDEX Test_by_class ON Test (classId, date);

CREATE TABLE Mark (
  testId INTEGER NOT NULL REFERENCES Test ON DELETE CASCADE,
  ${STUDENT},
  marks INTEGER CHECK (marks >= 0), -- in hundredths; null when absent
  absent INTEGER NOT NULL,
  CHECK (absent = (marks IS NULL)),
  PRIMARY KEY (testId, studentId)
) STRICT, WITHOUT ROWID;
CREATE INDEX Mark_by_student ON Mark (studentId);`;

const MESSAGES = `
-- Only the templates that the owner has changed.
CREATE TABLE Template (
  kind TEXT NOT NULL CHECK (kind IN ('reminder', 'absence', 'receipt', 'result')),
  language TEXT NOT NULL CHECK (language IN ('en', 'ur')),
  body TEXT NOT NULL,
  PRIMARY KEY (kind, language)
) STRICT, WITHOUT ROWID;

CREATE TABLE MessageLog (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  ${STUDENT},
  kind TEXT NOT NULL CHECK (kind IN ('reminder', 'absence', 'receipt', 'result')),
  about TEXT, -- which register, test or receipt
  channel TEXT NOT NULL CHECK (channel IN ('messaging_app', 'sms')),
  openedAt TEXT NOT NULL -- local time, 'YYYY-MM-DD HH:mm'
) STRICT;
CREATE INDEX MessageLog_by_student ON MessageLog (studentId, kind);`;

export const FIRST_SCHEMA = [ROLL, LEDGER, CLASSROOM, MESSAGES].join('\n');
