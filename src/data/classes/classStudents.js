// Who a register or a marks sheet lists, and in what order.

/**
 * SQL from FROM onwards for the students, as `s`, who are active in class `$classId` or are among
 * the rows `recorded`, joined as `r`. Their enrolment, if they have one, is `e`. They come by roll
 * number, with 2 before 10, then by name.
 */
export function classStudentsSql(recorded) {
  return `
    FROM (
      SELECT studentId FROM Enrollment CROSS JOIN Student ON id = studentId
      WHERE classId = $classId AND status = 'active'
      UNION SELECT studentId FROM (${recorded})
    ) AS listed
    CROSS JOIN Student s ON s.id = listed.studentId
    LEFT JOIN (${recorded}) AS r ON r.studentId = s.id
    LEFT JOIN Enrollment e ON e.studentId = s.id AND e.classId = $classId
    ORDER BY s.rollNo IS NULL, CAST(s.rollNo AS INTEGER), length(s.rollNo), s.rollNo, s.nameKey, s.id`;
}

export const CLASS_STUDENT_COLUMNS =
  's.id, s.name, s.fatherName, s.rollNo, s.phoneKey, s.photoUri, s.avatarIndex, s.status';
