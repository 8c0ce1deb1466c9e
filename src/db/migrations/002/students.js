// Schema 2: a student's own fee, fee day and second number, and teaching with no class.

export const STUDENTS_SQL = `
ALTER TABLE Student ADD COLUMN agreedFee INTEGER CHECK (agreedFee > 0);
ALTER TABLE Student ADD COLUMN feeDay INTEGER CHECK (feeDay BETWEEN 1 AND 28);
ALTER TABLE Student ADD COLUMN phone2 TEXT;
ALTER TABLE Student ADD COLUMN phoneKey2 TEXT;
CREATE INDEX Student_own_fee_day ON Student (id, feeDay) WHERE feeDay IS NOT NULL;

-- The owner teaches students one by one, besides any classes.
ALTER TABLE Academy ADD COLUMN tutoring INTEGER NOT NULL DEFAULT 0;
-- A new student's fee day is the day they join.
ALTER TABLE Academy ADD COLUMN feeDayFromJoining INTEGER NOT NULL DEFAULT 0;`;
