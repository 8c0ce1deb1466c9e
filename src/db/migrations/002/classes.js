// Schema 2: a class's fee may be blank, and enrolments keep their first and last days.

export const CLASSES_SQL = `
ALTER TABLE ClassGroup RENAME COLUMN monthlyFee TO requiredFee;
ALTER TABLE ClassGroup ADD COLUMN monthlyFee INTEGER CHECK (monthlyFee > 0);
UPDATE ClassGroup SET monthlyFee = requiredFee;
ALTER TABLE ClassGroup DROP COLUMN requiredFee;

-- Enrolments that have ended. Enrollment has the present ones, and those a leaver would return to.
CREATE TABLE PastEnrollment (
  studentId INTEGER NOT NULL REFERENCES Student ON DELETE CASCADE,
  classId INTEGER NOT NULL REFERENCES ClassGroup,
  since TEXT NOT NULL,
  until TEXT NOT NULL CHECK (until >= since),
  PRIMARY KEY (studentId, classId, since)
) STRICT, WITHOUT ROWID;
CREATE INDEX PastEnrollment_by_class ON PastEnrollment (classId);

-- Who was in a class and when, both days included. "until" is null while it lasts.
-- Students with no class come under -1, which holds a tutor's lessons and tests.
CREATE VIEW EnrollmentSpan AS
SELECT studentId, classId, since, (SELECT leftDate FROM Student WHERE id = studentId) AS until
FROM Enrollment
UNION ALL
SELECT studentId, classId, since, until FROM PastEnrollment
UNION ALL
SELECT id, -1, joinDate, leftDate FROM Student s
WHERE NOT EXISTS (SELECT 1 FROM Enrollment WHERE studentId = s.id);`;
