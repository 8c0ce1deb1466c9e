// What can be done to one row of the ledger: edit, waive, undo a waiver, delete.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { useAction } from '@/components/common/actions.js';
import { FormAmount, FormReason } from '@/components/common/formFields.jsx';
import { deleteDue, undoWaiver, updateDueAmount, waiveDue } from '@/data/fees/dues.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dueEditSchema } from '@/rules/dues.js';
import { reasonSchema } from '@/rules/inputs.js';
import { formatAmount } from '@/rules/money.js';
import { runWrite } from '@/state/database.js';
import {
  ActionList,
  AppText,
  SheetFrame,
  closeSheet,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';
import { DeletionSheet } from './DeletionSheet.jsx';

function useDueHeading(due) {
  const { t, money, dueName } = useLocale();
  return {
    title: dueName(due),
    detail: t('fees.paidOf', { paid: money(due.paid), amount: money(due.amount) }),
  };
}

/** The ways this due can be waived. One that holds money has to say what becomes of it. */
function waysToWaive(due, { t, money }) {
  const [unpaid, paid] = [money(due.unpaid), money(due.paid)];
  const kind = due.name ? 'Charge' : 'Month';
  if (due.paid === 0)
    return [
      {
        title: t(`fees.waive${kind}`),
        detail: t('fees.noLongerOwed', { unpaid }),
        whole: true,
      },
    ];
  const whole = {
    title: t(`fees.waiveWhole${kind}`),
    detail: t('fees.becomesAdvance', { paid }),
    whole: true,
  };
  const rest = {
    title: t('fees.forgiveRest', { unpaid }),
    detail: t('fees.moneyStays', { paid }),
    whole: false,
  };
  return due.unpaid > 0 ? [rest, whole] : [whole];
}

export function DueSheet({ due }) {
  const locale = useLocale();
  const { t, money } = locale;
  const heading = useDueHeading(due);
  const [undo] = useAction(async () => {
    await runWrite(undoWaiver, due.id);
    closeSheet();
    showSnackbar(t('history.waiverUndone'));
  });

  const changes = due.waived
    ? [{ icon: 'arrow-undo-outline', title: t('fees.undoWaiver'), onPress: undo }]
    : [
        {
          icon: 'create-outline',
          title: t('fees.editAmount'),
          onPress: () => openSheet(AmountEditSheet, { due }),
        },
        ...waysToWaive(due, locale).map(({ whole, ...way }) => ({
          ...way,
          icon: 'gift-outline',
          onPress: () => openSheet(WaiverSheet, { due, way, whole }),
        })),
      ];
  const deletion = due.source !== 'auto' && {
    icon: 'trash-outline',
    tone: 'bad',
    title: t('common.delete'),
    onPress: () =>
      openSheet(DeletionSheet, {
        title: t('common.deleteNamed', { name: locale.isolate(heading.title) }),
        effect: due.paid
          ? t('fees.becomesAdvance', { paid: money(due.paid) })
          : t('fees.deleteEffect'),
        remove: (typed) => runWrite(deleteDue, due.id, typed),
      }),
  };
  return (
    <SheetFrame {...heading}>
      <ActionList actions={[...changes, deletion]} />
    </SheetFrame>
  );
}

function AmountEditSheet({ due }) {
  const { t } = useLocale();
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={dueEditSchema}
      initial={{ amount: formatAmount(due.amount), reason: '' }}
      save={(typed) => runWrite(updateDueAmount, due.id, typed)}
    >
      {(form) => (
        <>
          <FormAmount form={form} large hint={due.paid > 0 && t('fees.surplusHint')} />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}

function WaiverSheet({ due, way, whole }) {
  return (
    <FormSheet
      {...useDueHeading(due)}
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={(typed) => runWrite(waiveDue, due.id, { ...typed, whole })}
      button={{ title: way.title }}
      done={useLocale().t('history.waived')}
    >
      {(form) => (
        <>
          <AppText>{way.detail}</AppText>
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
