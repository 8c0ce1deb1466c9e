// Schema 2: teachers and their terms. An expense has a method, and a payout names its teacher.

export const TEACHERS_SQL = `
CREATE TABLE Teacher (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL
) STRICT;

-- Terms hold until the teacher's next ones. A teacher who goes has no salary and no classes.
CREATE TABLE TeacherTerms (
  id INTEGER PRIMARY KEY,
  teacherId INTEGER NOT NULL REFERENCES Teacher ON DELETE CASCADE,
  fromMonth TEXT NOT NULL,
  salary INTEGER NOT NULL CHECK (salary >= 0),
  UNIQUE (teacherId, fromMonth)
) STRICT;

CREATE TABLE TeacherShare (
  termsId INTEGER NOT NULL REFERENCES TeacherTerms ON DELETE CASCADE,
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  percent INTEGER NOT NULL CHECK (percent BETWEEN 0 AND 100), -- 0 if taught for the salary alone
  PRIMARY KEY (termsId, classId)
) STRICT, WITHOUT ROWID;

ALTER TABLE Expense ADD COLUMN method TEXT NOT NULL DEFAULT 'cash'
  CHECK (method IN ('cash', 'wallet_a', 'wallet_b', 'bank'));
ALTER TABLE Expense ADD COLUMN teacherId INTEGER REFERENCES Teacher
  CHECK (teacherId IS NULL OR category = 'salary');
CREATE INDEX Expense_by_teacher ON Expense (teacherId, amount) WHERE teacherId IS NOT NULL;`;
