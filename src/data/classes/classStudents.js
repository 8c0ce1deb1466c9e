// Who a register, a marks sheet or a grid lists, and in what order.

/** By roll number, with 2 before 10, then by name. The students are `s`. */
export const ROLL_ORDER =
  's.rollNo IS NULL, CAST(s.rollNo AS INTEGER), length(s.rollNo), s.rollNo, s.nameKey, s.id';

/** SQL for the ids of those in class `$classId` on any day from `first` to `last`. */
function enrolledIdsSql(first, last = first) {
  return `SELECT studentId FROM EnrollmentSpan
    WHERE classId = $classId AND since <= ${last} AND (until IS NULL OR until >= ${first})`;
}

/** SQL for the ids of the active students of class `$classId`. */
export const CURRENT_IDS_SQL =
  'SELECT studentId FROM EnrollmentSpan WHERE classId = $classId AND until IS NULL';

/**
 * SQL from FROM onwards for the students, as `s`, who were in class `$classId` on `$date` or are
 * among the rows `recorded`, joined as `r`. After them come its other students of today, who are
 * `apart`.
 */
export function classStudentsSql(recorded) {
  return `
    FROM (
      SELECT studentId, min(apart) AS apart FROM (
        SELECT studentId, 0 AS apart FROM (${enrolledIdsSql('$date')})
        UNION ALL SELECT studentId, 0 FROM (${recorded})
        UNION ALL SELECT studentId, 1 FROM (${CURRENT_IDS_SQL})
      ) GROUP BY studentId
    ) AS listed
    CROSS JOIN Student s ON s.id = listed.studentId
    LEFT JOIN (${recorded}) AS r ON r.studentId = s.id
    ORDER BY listed.apart, ${ROLL_ORDER}`;
}

export const CLASS_STUDENT_COLUMNS = `s.id, s.name, s.fatherName, s.rollNo, s.phoneKey, s.phoneKey2,
  s.photoUri, s.avatarIndex, s.status, listed.apart`;

/** Those in the class on any day from `first` to `last`, with any `alsoIds`, in roll order. */
export function readGridStudents(db, { classId, first, last, alsoIds = [] }) {
  return db.all(
    `SELECT id, name, fatherName, rollNo, status FROM Student s
     WHERE id IN (${enrolledIdsSql('$first', '$last')} UNION SELECT value FROM json_each($also))
     ORDER BY ${ROLL_ORDER}`,
    { classId, first, last, also: JSON.stringify(alsoIds) },
  );
}
