// The months that a payment pays: the sheet's preview before saving, and the receipt after.
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '@/components/students/StudentListItem.jsx';
import { sumOf } from '@/lib/lists.js';
import { useWords } from '@/state/useLocale.js';
import { Across, Down, GAP, Ink, Labelled, Ruled, StatusTag, TallyLine } from '@/ui/index.js';

/** `parts` come from `planPayment`, and `students` name them when there are several. */
export function PaidLines({ label, parts, students }) {
  const { t, money, dueName } = useWords();
  const balance = sumOf(parts, (part) => part.balance);
  const lines = parts.flatMap((part) => {
    const who = parts.length > 1 && students.find(({ id }) => id === part.studentId).name;
    const paid = part.lines.map((line) => ({
      who,
      title: dueName(line),
      amount: line.amount,
      status: line.left ? 'partial' : 'paid',
    }));
    const advance = { who, title: t('payment.forLater'), amount: part.advance, status: 'advance' };
    return part.advance ? [...paid, advance] : paid;
  });
  return (
    <Labelled label={label}>
      <Ruled role="group" aria-label={label}>
        {lines.map(({ who, title, amount, status }, index) => (
          <Across key={index} wrap style={styles.line}>
            <Down style={styles.title}>
              <Ink>{title}</Ink>
              {who ? <Ink kind="secondary">{who}</Ink> : null}
            </Down>
            <Ink kind="strong">{money(amount)}</Ink>
            <StatusTag tone={STATUS_TONES[status]}>{t(`status.${status}`)}</StatusTag>
          </Across>
        ))}
        <Down style={styles.line}>
          <TallyLine
            label={t('payment.stillOwed')}
            value={money(balance)}
            tone={balance ? 'bad' : 'good'}
          />
        </Down>
      </Ruled>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: GAP.md, paddingVertical: 9, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexBasis: 100 },
});
