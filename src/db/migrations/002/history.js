// Schema 2: the history is the academy's too, so an entry need not have a student.

export const HISTORY_SQL = `
CREATE TABLE NewCorrection (
  id INTEGER PRIMARY KEY,
  studentId INTEGER REFERENCES Student ON DELETE CASCADE,
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  details TEXT NOT NULL, -- JSON: what was changed, with its old and new values
  reason TEXT,
  batch INTEGER NOT NULL -- shared by the entries of one action on several students
) STRICT;
INSERT INTO NewCorrection SELECT *, id FROM Correction;
DROP TABLE Correction;
ALTER TABLE NewCorrection RENAME TO Correction;
CREATE INDEX Correction_by_student ON Correction (studentId);
CREATE INDEX Correction_by_batch ON Correction (batch);`;
