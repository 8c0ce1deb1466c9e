// The months that a payment pays: the sheet's preview before saving, and the receipt after.
import { StyleSheet } from 'react-native';
import { STATUS_TONES } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import {
  AppText,
  FieldFrame,
  FigureRow,
  GAP,
  HStack,
  ListGroup,
  StatusTag,
  VStack,
} from '@/ui/index.js';

/** `parts` come from `previewPayment`, and `students` name them when there are several. */
export function AllocationList({ label, parts, students }) {
  const { t, money, dueName } = useLocale();
  const balance = sumBy(parts, (part) => part.balance);
  const lines = parts.flatMap((part) => {
    const who = parts.length > 1 && students.find(({ id }) => id === part.studentId).name;
    const paid = part.lines.map((line) => ({
      who,
      title: dueName(line),
      amount: line.amount,
      status: line.left ? 'partial' : 'paid',
    }));
    const advance = { who, title: t('payments.forLater'), amount: part.advance, status: 'advance' };
    const waived = { who, title: t('payments.theRest'), amount: part.waived, status: 'waived' };
    return [...paid, advance, waived].filter((line) => line.amount > 0);
  });
  return (
    <FieldFrame label={label}>
      <ListGroup role="group" aria-label={label}>
        {lines.map(({ who, title, amount, status }, index) => (
          <HStack key={index} wrap style={styles.line}>
            <VStack style={styles.title}>
              <AppText>{title}</AppText>
              {who ? <AppText kind="secondary">{who}</AppText> : null}
            </VStack>
            <AppText kind="strong">{money(amount)}</AppText>
            <StatusTag tone={STATUS_TONES[status]}>{t(`status.${status}`)}</StatusTag>
          </HStack>
        ))}
        <VStack style={styles.line}>
          <FigureRow
            label={t('payments.stillOwed')}
            value={money(balance)}
            tone={balance ? 'bad' : 'good'}
          />
        </VStack>
      </ListGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: GAP.md, paddingVertical: 9, justifyContent: 'flex-end' },
  title: { flexGrow: 1, flexBasis: 100 },
});
