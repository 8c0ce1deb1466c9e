// Schema 2: holidays.

export const ATTENDANCE_SQL = `
-- A day on which a class does not meet. A holiday for the whole academy has a row for each class.
CREATE TABLE Holiday (
  date TEXT NOT NULL,
  classId INTEGER NOT NULL REFERENCES ClassGroup ON DELETE CASCADE,
  PRIMARY KEY (date, classId)
) STRICT, WITHOUT ROWID;`;
