// The rows of the import preview: a line of the file, a student to be added, and a question.
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, ListItem, StatusTag, VStack } from '@/ui/index.js';

/** A `plain` one shows its cells, whatever is wrong with them. */
export function SourceRow({ row, plain, onPress }) {
  const locale = useLocale();
  const { place, faults } = importText(locale);
  const { name } = row.typed;
  const otherCells = row.cells.filter((cell) => cell && cell !== name).slice(0, 4);
  return (
    <ListItem
      title={locale.joinDetails(place(row), name)}
      detail={
        (!plain && faults(row.values ? row.unread : row.faults)) ||
        locale.joinDetails(...otherCells)
      }
      trail={
        plain || row.values ? undefined : <StatusTag tone="bad">{locale.t('import.fix')}</StatusTag>
      }
      onPress={onPress}
    />
  );
}

export function NewStudentRow({ student, onPress }) {
  const { t, money, joinDetails, list } = useLocale();
  const { name, roll, father, classes, owes, advance, left } = student;
  const trail = (
    <VStack align="end">
      {owes > 0 && (
        <AppText kind="strong" tone="bad">
          {money(owes)}
        </AppText>
      )}
      {advance > 0 && (
        <AppText kind="small" tone="good">
          {t('fees.hasAdvance', { amount: money(advance) })}
        </AppText>
      )}
      {left && <StatusTag tone="secondary">{t('status.left')}</StatusTag>}
    </VStack>
  );
  return (
    <ListItem
      title={name}
      detail={joinDetails(list(classes), father, roll && t('student.roll', { rollNo: roll }))}
      trail={trail}
      onPress={onPress}
    />
  );
}

export function QuestionRow({ question, onPress }) {
  const locale = useLocale();
  const { t, joinDetails } = locale;
  const text = importText(locale);
  const { rows, answer } = question;
  return (
    <ListItem
      title={joinDetails(text.place(rows.at(-1)), rows[0].typed.name)}
      detail={answer ? text.choice(question, answer) : text.question(question)}
      trail={
        <StatusTag tone={answer ? 'good' : 'warn'}>
          {t(answer ? 'import.answered' : 'import.answer')}
        </StatusTag>
      }
      onPress={onPress}
    />
  );
}
