// Asks whether a spreadsheet's balances already include this month's fee, and says what each answer does.
import { useLocale } from '@/i18n/useLocale.js';
import { shiftMonth } from '@/rules/days.js';
import { ListGroup, RadioItem, TitledSection } from '@/ui/index.js';

/** `answer` is true, false, or null before the owner has given one. */
export function MonthQuestion({ month, answer, onAnswer }) {
  const { t, monthName } = useLocale();
  const question = t('import.includesMonth', { month: monthName(month) });
  const options = [
    { value: true, name: 'included', firstBilled: shiftMonth(month, 1) },
    { value: false, name: 'notIncluded', firstBilled: month },
  ];
  return (
    <TitledSection title={question}>
      <ListGroup role="radiogroup" aria-label={question}>
        {options.map(({ value, name, firstBilled }) => (
          <RadioItem
            key={name}
            chosen={answer === value}
            title={t(`import.${name}`)}
            detail={t(`import.${name}Hint`, { month: monthName(firstBilled) })}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
