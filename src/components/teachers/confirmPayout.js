// The question before a teacher is paid more than remains.
import { readTeacherAccount } from '@/data/teachers/accounts.js';
import { runRead } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { showDialog } from '@/ui/index.js';

/** Whether to go on and pay `amount` more. What remains is read afresh. */
export async function confirmPayout(teacherId, amount) {
  const { name, remaining } = await runRead(readTeacherAccount, teacherId);
  if (amount <= Math.max(remaining, 0)) return true;
  const { t, isolate, money } = getLocale();
  return showDialog({
    title: t('teachers.overpayTitle'),
    body: t('teachers.overpayBody', { name: isolate(name), amount: money(amount - remaining) }),
    choices: [{ title: t('teachers.overpay'), value: true }],
  });
}
