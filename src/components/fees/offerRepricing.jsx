// After a fee, a discount or a class changes: asks whether this month should change too.
import { EffectList } from '@/components/common/EffectList.jsx';
import { repriceThisMonth } from '@/data/fees/feePlans.js';
import { runWrite } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { showDialog } from '@/ui/index.js';

/** `repricings` is what the change gave back: this month's fees, each with its `newAmount`. */
export async function offerRepricing(repricings) {
  if (repricings.length === 0) return;
  const { t, money, monthName } = getLocale();
  const month = monthName(repricings[0].month);
  const agreed = await showDialog({
    title: t('reprice.title', { month }),
    body: t('reprice.body', { month }),
    content: (
      <EffectList
        students={repricings.map((due) => ({ ...due, name: due.studentName }))}
        describe={(due) =>
          due.amount === due.newAmount
            ? t('reprice.newClasses', { amount: money(due.amount) })
            : t('common.fromTo', { from: money(due.amount), to: money(due.newAmount) })
        }
      />
    ),
    choices: [{ title: t('reprice.now', { month }), value: true }],
    dismiss: t('reprice.later'),
  });
  if (agreed)
    await runWrite(
      repriceThisMonth,
      repricings.map((due) => due.studentId),
    );
}
