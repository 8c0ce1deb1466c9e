// What the class form asks before a change that starts or stops billing.
import { LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { formatFeeChange, newDues } from '@/components/students/feeText.js';
import { updateClassGroup } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { previewWrite } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { showDialog } from '@/ui/index.js';

/** What a previewed write does to each student's monthly fee and dues. */
function FeeChanges({ students }) {
  const locale = useLocale();
  return (
    <LedgerChanges named students={students} lead={(student) => formatFeeChange(student, locale)} />
  );
}

/** Whether to go on, having named anyone whom this change to the class bills at once. */
export async function confirmClassBilling(classId, typed) {
  const { t, money } = getLocale();
  const { students } = await previewWrite(updateClassGroup, classId, typed);
  const billed = students.filter((student) => newDues(student).length > 0);
  if (billed.length === 0) return true;
  const amount = money(sumBy(billed.flatMap(newDues), (due) => due.amount));
  return showDialog({
    title: t('classes.willBill', { count: billed.length }),
    content: <LedgerChanges named students={billed} />,
    choices: [{ title: t('classes.saveAndBill', { amount }), value: true }],
  });
}

/** For a class that cannot be deleted, since `count` students are in it. Gives true for a yes. */
export async function offerInactive({ id, active }, count) {
  const { t } = getLocale();
  const refusal = {
    title: t('classes.cannotDelete'),
    body: t('refused.classHasStudents', { count }),
  };
  if (!active) return showDialog(refusal);
  const { students } = await previewWrite(updateClassGroup, id, { active: false });
  return showDialog({
    ...refusal,
    body: `${refusal.body} ${t('classes.inactiveInstead')}`,
    content: <FeeChanges students={students} />,
    choices: [{ title: t('classes.makeInactive'), value: true }],
  });
}
