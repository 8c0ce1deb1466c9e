// A question about a file's sheets or columns, with sample values and what each answer comes to.
import { StyleSheet } from 'react-native';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, HStack, ListGroup, RadioItem, Surface, TitledSection } from '@/ui/index.js';
import { BalanceWorking } from './BalanceWorking.jsx';

export function FileQuestion({ question, sheets, onAnswer }) {
  const locale = useLocale();
  const { t, isolate, money, joinDetails, list } = locale;
  const text = importText(locale);
  const { column, columns = column ? [column] : [], choices, answer } = question;

  function outcome({ formula, example, total }) {
    if (!formula?.length) return null;
    const owes = { name: isolate(example.typed.name), amount: money(example.values.balance ?? 0) };
    return joinDetails(
      t('import.exampleOwes', owes),
      t('import.totalOwed', { amount: money(total) }),
    );
  }

  return (
    <TitledSection title={text.question(question)}>
      {sheets && <AppText kind="secondary">{t('import.sheet', { sheet: list(sheets) })}</AppText>}
      {columns.length > 0 && (
        <Surface>
          {columns.map((each) => (
            <HStack key={each.at} gap="md">
              <AppText kind="strong" style={styles.heading}>
                {text.columnName(each)}
              </AppText>
              <AppText kind="secondary" grow>
                {text.samples(each) || t('import.blank')}
              </AppText>
            </HStack>
          ))}
        </Surface>
      )}
      <ListGroup role="radiogroup" aria-label={text.question(question)}>
        {choices.map((choice) => (
          <RadioItem
            key={choice.value}
            chosen={choice === answer}
            title={text.choice(question, choice)}
            detail={outcome(choice)}
            onPress={() => onAnswer(question.key, choice.value)}
          />
        ))}
      </ListGroup>
      {answer?.example?.working && <BalanceWorking row={answer.example} />}
    </TitledSection>
  );
}

const styles = StyleSheet.create({ heading: { width: '32%' } });
