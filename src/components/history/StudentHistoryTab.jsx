// Every correction made to the student's ledger, with its old and new values and its reason.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readCorrections } from '@/data/history/history.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink, ListLine, NothingYet } from '@/ui/index.js';

export function CorrectionsTab({ student, header }) {
  const { t } = useWords();
  return (
    <ReadList
      reading={useRead(readCorrections, student.id)}
      header={header}
      empty={
        <NothingYet icon="time-outline" title={t('history.none')} detail={t('history.noneHint')} />
      }
      renderLine={(correction) => <CorrectionLine correction={correction} />}
    />
  );
}

/** An amount's change, or a payment's changes of method, date and note. */
function changesIn({ before, after }, { t, money, method, date, own }) {
  const change = (show, from, to) => t('common.fromTo', { from: show(from), to: show(to) });
  if (typeof before === 'number') return [change(money, before, after)];
  return Object.entries({ method, date, note: (note) => own(note ?? t('history.noNote')) })
    .filter(([key]) => before[key] !== after[key])
    .map(([key, show]) => change(show, before[key], after[key]));
}

function CorrectionLine({ correction }) {
  const words = useWords();
  const { t, dotted, nearDay } = words;
  const { kind, due, receiptNo, money, reason } = correction;
  const subject = dotted(
    due && words.dueName(due),
    receiptNo && t('payment.receipt', { number: receiptNo }),
    money && words.method(money.method),
    money && words.date(money.date),
  );
  const why = reason && t('history.reason', { reason: words.own(reason) });
  return (
    <ListLine
      title={t(`history.${kind}`)}
      detail={[subject, ...changesIn(correction, words), why].filter(Boolean).join('\n')}
      trail={<Ink kind="secondary">{nearDay(correction.date)}</Ink>}
    />
  );
}
