// Every correction made to the student's ledger, with its old and new values and its reason.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readStudentHistory } from '@/data/history/history.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppText, EmptyMessage, ListItem } from '@/ui/index.js';

export function StudentHistoryTab({ student, header }) {
  const { t } = useLocale();
  return (
    <ReadList
      result={useRead(readStudentHistory, student.id)}
      header={header}
      empty={
        <EmptyMessage
          icon="time-outline"
          title={t('history.none')}
          detail={t('history.noneHint')}
        />
      }
      renderRow={(correction) => <HistoryRow correction={correction} />}
    />
  );
}

/** An amount's change, or a payment's changes of method, date and note. */
function changesIn({ before, after }, { t, money, method, date, isolate }) {
  const change = (show, from, to) => t('common.fromTo', { from: show(from), to: show(to) });
  if (typeof before === 'number') return [change(money, before, after)];
  return Object.entries({ method, date, note: (note) => isolate(note ?? t('history.noNote')) })
    .filter(([key]) => before[key] !== after[key])
    .map(([key, show]) => change(show, before[key], after[key]));
}

function HistoryRow({ correction }) {
  const locale = useLocale();
  const { t, joinDetails, shortDay } = locale;
  const { kind, due, receiptNo, money, reason } = correction;
  const subject = joinDetails(
    due && locale.dueName(due),
    receiptNo && t('payments.receipt', { number: receiptNo }),
    money && locale.method(money.method),
    money && locale.date(money.date),
  );
  const why = reason && t('history.reason', { reason: locale.isolate(reason) });
  return (
    <ListItem
      title={t(`history.${kind}`)}
      detail={[subject, ...changesIn(correction, locale), why].filter(Boolean).join('\n')}
      trail={<AppText kind="secondary">{shortDay(correction.date)}</AppText>}
    />
  );
}
