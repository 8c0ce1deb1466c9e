// Schema 2: what each import brought in, so that it can be undone and is not brought in twice.

export const IMPORT_SQL = `
CREATE TABLE Import (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  date TEXT NOT NULL,
  classIds TEXT NOT NULL, -- JSON: the classes that it made
  receiptNos TEXT NOT NULL, -- JSON: the receipts for its advances
  lastDueId INTEGER NOT NULL -- a due with a higher id was added afterwards
) STRICT;

CREATE TABLE ImportedStudent (
  studentId INTEGER PRIMARY KEY REFERENCES Student ON DELETE CASCADE,
  importId INTEGER NOT NULL REFERENCES Import,
  sources TEXT NOT NULL, -- JSON: who each of their rows said they were, before any correction
  unread TEXT, -- JSON: by field, the text of each optional cell that could not be read
  joinDate TEXT NOT NULL -- as it was saved, to tell when an unread one has been mended
) STRICT;
CREATE INDEX ImportedStudent_by_import ON ImportedStudent (importId);`;
