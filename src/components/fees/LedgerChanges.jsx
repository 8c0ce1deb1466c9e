// What a write will do to students' fees, from a preview of that same write.
import { EffectList } from '@/components/common/EffectList.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { FigureRow, VStack } from '@/ui/index.js';

function describeDue({ before, after }, { t, money, dueName, isolate }) {
  const due = isolate(dueName(after));
  if (!before) return t('changes.billed', { due, amount: money(after.amount) });
  if (after.waived && !before.waived)
    return t('changes.waived', { due, amount: money(after.amount - after.paid) });
  if (before.waived && !after.waived)
    return t('changes.reopened', { due, amount: money(after.amount - before.paid) });
  if (before.amount !== after.amount)
    return t('changes.amount', { due, from: money(before.amount), to: money(after.amount) });
  const moved = after.paid - before.paid;
  return (
    moved !== 0 &&
    t(moved > 0 ? 'changes.moneyIn' : 'changes.moneyOut', { due, amount: money(Math.abs(moved)) })
  );
}

/** `students` come from `trackChanges`. `lead` may give a line to put before each one's dues. */
export function LedgerChanges({ students, lead, named = students.length > 1 }) {
  const locale = useLocale();
  const describe = (student) =>
    [lead?.(student), ...student.dues.map((due) => describeDue(due, locale))]
      .filter(Boolean)
      .join('\n');
  const affected = students.filter(describe);
  return (
    affected.length > 0 && <EffectList students={affected} describe={describe} named={named} />
  );
}

/** What these students will owe, and have in advance, once the write is saved. */
export function BalanceAfter({ students }) {
  const { t, money } = useLocale();
  const [owes, credit] = ['owes', 'credit'].map((name) =>
    sumBy(students, (student) => student[name]),
  );
  return (
    <VStack gap="xs">
      <FigureRow label={t('payments.stillOwed')} value={money(owes)} tone={owes ? 'bad' : 'good'} />
      {credit > 0 && <FigureRow label={t('status.advance')} value={money(credit)} tone="good" />}
    </VStack>
  );
}

/** Both, for the `result` of `usePreview`. */
export function LedgerPreview({ result, lead }) {
  return (
    <ReadResult result={result}>
      {({ students }) => (
        <>
          <LedgerChanges students={students} lead={lead} />
          <BalanceAfter students={students} />
        </>
      )}
    </ReadResult>
  );
}
