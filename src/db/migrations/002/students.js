// Schema 2: a student's own fee, fee day and second number.

export const STUDENTS_SQL = `
ALTER TABLE Student ADD COLUMN agreedFee INTEGER CHECK (agreedFee > 0);
ALTER TABLE Student ADD COLUMN feeDay INTEGER CHECK (feeDay BETWEEN 1 AND 28);
ALTER TABLE Student ADD COLUMN phone2 TEXT;
ALTER TABLE Student ADD COLUMN phoneKey2 TEXT;
CREATE INDEX Student_own_fee_day ON Student (id, feeDay) WHERE feeDay IS NOT NULL;`;
