// What can be done to one row of the ledger: edit, waive, undo a waiver, delete.
import { DeletionSheet } from '@/components/common/DeletionSheet.jsx';
import { deleteDue } from '@/data/fees/dues.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { ActionList, SheetFrame, openSheet } from '@/ui/index.js';
import {
  AmountEditSheet,
  UndoWaiverSheet,
  WaiverSheet,
  useDueHeading,
} from './dueChangeSheets.jsx';

export function formatPartialWaiver({ className, amount }, { t, money, isolate }) {
  return className
    ? t('fees.classWaived', { amount: money(amount), name: isolate(className) })
    : t('fees.partWaived', { amount: money(amount) });
}

/** The ways this due can be waived. One that holds money has to say what becomes of it. */
function waysToWaive(due, { t, money }) {
  const [unpaid, paid] = [money(due.unpaid), money(due.paid)];
  const kind = due.name ? 'Charge' : 'Month';
  if (due.amount === 0) return [];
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
    title: t('fees.waiveRest', { unpaid }),
    detail: t('fees.moneyStays', { paid }),
    whole: false,
  };
  return due.unpaid > 0 ? [rest, whole] : [whole];
}

export function DueSheet({ due }) {
  const locale = useLocale();
  const { t, money } = locale;
  const heading = useDueHeading(due);

  const undoing = (due.waived || due.partialWaivers.length > 0) && {
    icon: 'arrow-undo-outline',
    title: t('fees.undoWaiver'),
    detail: !due.waived && formatPartialWaiver(due.partialWaivers.at(-1), locale),
    onPress: () => openSheet(UndoWaiverSheet, { due }),
  };
  const changes = due.waived
    ? []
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
      <ActionList actions={[undoing, ...changes, deletion]} />
    </SheetFrame>
  );
}
