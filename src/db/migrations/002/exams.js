// Schema 2: exams, grade bands and the letterhead.

export const EXAMS_SQL = `
-- An exam is a named set of tests. Each test's title is its subject.
CREATE TABLE Exam (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  uuid TEXT NOT NULL,
  name TEXT NOT NULL
) STRICT;
ALTER TABLE Test ADD COLUMN examId INTEGER REFERENCES Exam ON DELETE CASCADE;
CREATE INDEX Test_by_exam ON Test (examId) WHERE examId IS NOT NULL;

CREATE TABLE ExamRemark (
  examId INTEGER NOT NULL REFERENCES Exam ON DELETE CASCADE,
  studentId INTEGER NOT NULL REFERENCES Student ON DELETE CASCADE,
  text TEXT NOT NULL,
  PRIMARY KEY (studentId, examId)
) STRICT, WITHOUT ROWID;

-- JSON, or null for the usual bands.
ALTER TABLE Academy ADD COLUMN gradeBands TEXT;
-- A file name among the app's photos.
ALTER TABLE Academy ADD COLUMN logoUri TEXT;
ALTER TABLE Academy ADD COLUMN address TEXT;
ALTER TABLE Academy ADD COLUMN phone TEXT;
ALTER TABLE Academy ADD COLUMN footLine TEXT;`;
