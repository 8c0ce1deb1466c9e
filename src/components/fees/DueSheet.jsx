// What can be done to one row of the ledger: edit, waive, undo a waiver, delete.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { useAttempt } from '@/components/common/actions.js';
import { BoundAmount, BoundReason } from '@/components/common/formFields.jsx';
import { editDue, removeDue, undoWaiver, waiveDue } from '@/data/fees/dues.js';
import { dueEditEntry } from '@/rules/dues.js';
import { reasonEntry } from '@/rules/inputs.js';
import { groupedAmount } from '@/rules/money.js';
import { writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { ActionList, Ink, SheetFrame, flash, lowerSheet, raiseSheet } from '@/ui/index.js';
import { DeletionSheet } from './DeletionSheet.jsx';

function useDueHeading(due) {
  const { t, money, dueName } = useWords();
  return {
    title: dueName(due),
    detail: t('ledger.paidOf', { paid: money(due.paid), amount: money(due.amount) }),
  };
}

/** The ways this due can be waived. One that holds money has to say what becomes of it. */
function waysToWaive(due, { t, money }) {
  const [unpaid, paid] = [money(due.unpaid), money(due.paid)];
  const kind = due.name ? 'Charge' : 'Month';
  if (due.paid === 0)
    return [
      {
        title: t(`ledger.waive${kind}`),
        detail: t('ledger.noLongerOwed', { unpaid }),
        whole: true,
      },
    ];
  const whole = {
    title: t(`ledger.waiveWhole${kind}`),
    detail: t('ledger.becomesAdvance', { paid }),
    whole: true,
  };
  const rest = {
    title: t('ledger.forgiveRest', { unpaid }),
    detail: t('ledger.moneyStays', { paid }),
    whole: false,
  };
  return due.unpaid > 0 ? [rest, whole] : [whole];
}

export function DueSheet({ due }) {
  const words = useWords();
  const { t, money } = words;
  const heading = useDueHeading(due);
  const [undo] = useAttempt(async () => {
    await writeBooks(undoWaiver, due.id);
    lowerSheet();
    flash(t('history.waiverUndone'));
  });

  const changes = due.waived
    ? [{ icon: 'arrow-undo-outline', title: t('ledger.undoWaiver'), onPress: undo }]
    : [
        {
          icon: 'create-outline',
          title: t('ledger.editAmount'),
          onPress: () => raiseSheet(AmountEditSheet, { due }),
        },
        ...waysToWaive(due, words).map(({ whole, ...way }) => ({
          ...way,
          icon: 'gift-outline',
          onPress: () => raiseSheet(WaiverSheet, { due, way, whole }),
        })),
      ];
  const deletion = due.source !== 'auto' && {
    icon: 'trash-outline',
    tone: 'bad',
    title: t('common.delete'),
    onPress: () =>
      raiseSheet(DeletionSheet, {
        title: t('common.deleteNamed', { name: words.own(heading.title) }),
        effect: due.paid
          ? t('ledger.becomesAdvance', { paid: money(due.paid) })
          : t('ledger.deleteEffect'),
        remove: (typed) => writeBooks(removeDue, due.id, typed),
      }),
  };
  return (
    <SheetFrame {...heading}>
      <ActionList actions={[...changes, deletion]} />
    </SheetFrame>
  );
}

function AmountEditSheet({ due }) {
  const { t } = useWords();
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={dueEditEntry}
      initial={{ amount: groupedAmount(due.amount), reason: '' }}
      save={(typed) => writeBooks(editDue, due.id, typed)}
    >
      {(form) => (
        <>
          <BoundAmount form={form} large hint={due.paid > 0 && t('ledger.surplusHint')} />
          <BoundReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

function WaiverSheet({ due, way, whole }) {
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={reasonEntry}
      initial={{ reason: '' }}
      save={(typed) => writeBooks(waiveDue, due.id, { ...typed, whole })}
      button={{ title: way.title }}
      done={useWords().t('history.waived')}
    >
      {(form) => (
        <>
          <Ink>{way.detail}</Ink>
          <BoundReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
