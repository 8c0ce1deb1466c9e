// When a due is past its grace. Every screen, message and document uses this one test.

// Grace that began before this day has run out.
const CUTOFF = `date($today, -graceDays || ' days')`;

/**
 * SQL for a row of FeeMonth, given `$today`. Grace begins on the later of `graceFrom` and the fee
 * day, which is the student's own or else the academy's.
 */
export const IS_OVERDUE = `(graceFrom < (SELECT ${CUTOFF} FROM Academy) AND (
  month < (SELECT substr(${CUTOFF}, 1, 7) FROM Academy)
  OR coalesce(
    (SELECT feeDay FROM Student INDEXED BY Student_own_fee_day
     WHERE id = studentId AND feeDay IS NOT NULL),
    (SELECT feeDay FROM Academy)
  ) < (SELECT CAST(substr(${CUTOFF}, 9) AS INTEGER) FROM Academy)))`;
