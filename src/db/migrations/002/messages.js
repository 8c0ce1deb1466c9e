// Schema 2, messages: Roman Urdu, a family's own language, notices, promises and where to pay.

const IS_LANGUAGE = `IN ('en', 'ur', 'roman')`;

// SQLite cannot widen a CHECK, so each such column or table is made again.
const LANGUAGES = `
ALTER TABLE Academy ADD COLUMN language TEXT CHECK (language ${IS_LANGUAGE});
UPDATE Academy SET language = messageLanguage;
ALTER TABLE Academy DROP COLUMN messageLanguage;
ALTER TABLE Academy RENAME COLUMN language TO messageLanguage;

ALTER TABLE Student ADD COLUMN messageLanguage TEXT CHECK (messageLanguage ${IS_LANGUAGE});

ALTER TABLE Template RENAME TO OldTemplate;
CREATE TABLE Template (
  kind TEXT NOT NULL CHECK (kind IN ('reminder', 'absence', 'receipt', 'result')),
  language TEXT NOT NULL CHECK (language ${IS_LANGUAGE}),
  body TEXT NOT NULL,
  PRIMARY KEY (kind, language)
) STRICT, WITHOUT ROWID;
INSERT INTO Template SELECT * FROM OldTemplate;
DROP TABLE OldTemplate;`;

const NOTICES = `
ALTER TABLE MessageLog RENAME TO OldMessageLog;
CREATE TABLE MessageLog (
  id INTEGER PRIMARY KEY,
  uuid TEXT NOT NULL,
  studentId INTEGER NOT NULL REFERENCES Student ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('reminder', 'absence', 'receipt', 'result', 'notice')),
  about TEXT, -- which round, register, test, exam or receipt
  channel TEXT NOT NULL CHECK (channel IN ('messaging_app', 'sms')),
  openedAt TEXT NOT NULL -- local time, 'YYYY-MM-DD HH:mm'
) STRICT;
INSERT INTO MessageLog SELECT * FROM OldMessageLog;
DROP TABLE OldMessageLog;
CREATE INDEX MessageLog_by_student ON MessageLog (studentId, kind);`;

const END_PROMISE = `
  DELETE FROM PaymentPromise WHERE studentId = old.studentId
    AND NOT EXISTS (SELECT 1 FROM OpenDue WHERE OpenDue.studentId = PaymentPromise.studentId);`;

const PROMISES = `
CREATE TABLE PaymentPromise (
  studentId INTEGER PRIMARY KEY REFERENCES Student ON DELETE CASCADE,
  date TEXT NOT NULL
) STRICT;
CREATE TRIGGER PaymentPromise_due_settled AFTER UPDATE OF amount, paid, waived ON FeeMonth
WHEN new.paid = new.amount OR new.waived BEGIN ${END_PROMISE}
END;
CREATE TRIGGER PaymentPromise_due_removed AFTER DELETE ON FeeMonth BEGIN ${END_PROMISE}
END;`;

const ACCOUNTS = ['walletANumber', 'walletBNumber', 'bankName', 'bankNumber', 'accountName']
  .map((column) => `ALTER TABLE Academy ADD COLUMN ${column} TEXT;`)
  .join('\n');

export const MESSAGES_SQL = [LANGUAGES, NOTICES, PROMISES, ACCOUNTS].join('\n');
