// Deleting a student for good.
import { defineWrite } from '../../db/jobs.js';
import { requireRecord } from '../../rules/refusal.js';
import { addHistory } from '../history/history.js';
import { cancelPayments } from '../payments/corrections.js';
import { collectedSql } from '../payments/paymentsAndRefunds.js';

/**
 * Removes the student with all their records. A family's receipt keeps the others' shares. The
 * academy's history keeps the name, what they had paid and the receipt numbers.
 */
export const deleteStudent = defineWrite('owner', async (db, studentId) => {
  const { name, collected } = requireRecord(
    await db.first(
      `SELECT name, ${collectedSql('studentId = $studentId')} AS collected FROM Student WHERE id = $studentId`,
      { studentId },
    ),
  );
  await db.run('DELETE FROM Refund WHERE studentId = ?', [studentId]);
  const cancelled = await cancelPayments(db, 'studentId = $studentId', { studentId });
  await db.run('DELETE FROM Student WHERE id = ?', [studentId]);
  const receipts = cancelled.map(({ receiptNo }) => receiptNo);
  await addHistory(db, [{ kind: 'studentDeleted', name, receipts, before: collected, after: 0 }]);
});
