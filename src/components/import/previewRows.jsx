// The rows of the import preview: a line of the file, a student to be added, and a question.
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, ListItem, StatusTag, VStack } from '@/ui/index.js';

export function SourceRow({ row, onPress }) {
  const locale = useLocale();
  const { place, faults } = importText(locale);
  const { name, father, classes } = row.typed;
  return (
    <ListItem
      title={locale.joinDetails(place(row), name)}
      detail={row.says ? locale.joinDetails(father, classes) : faults(row)}
      trail={row.says ? undefined : <StatusTag tone="bad">{locale.t('import.fix')}</StatusTag>}
      onPress={onPress}
    />
  );
}

export function NewStudentRow({ child, onPress }) {
  const { t, money, joinDetails, list } = useLocale();
  const { name, roll, father, classes, owes, advance, left } = child;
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
      detail={joinDetails(roll, father, list(classes))}
      trail={trail}
      onPress={onPress}
    />
  );
}

export function QuestionRow({ question: { kind, rows, choices, answer }, onPress }) {
  const locale = useLocale();
  const { t, joinDetails } = locale;
  const { place, choice } = importText(locale);
  const chosen = choices.find(({ value }) => value === answer);
  return (
    <ListItem
      title={joinDetails(place(rows.at(-1)), rows[0].says.name)}
      detail={chosen ? choice(chosen) : t(`import.questions.${kind}`)}
      trail={
        <StatusTag tone={chosen ? 'good' : 'warn'}>
          {t(chosen ? 'import.answered' : 'import.answer')}
        </StatusTag>
      }
      onPress={onPress}
    />
  );
}
