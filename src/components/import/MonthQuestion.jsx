// Asks whether a roster's balances already include this month's fee, and says what each answer does.
import { shiftMonth } from '@/rules/days.js';
import { useWords } from '@/state/useLocale.js';
import { Headed, RadioLine, Ruled } from '@/ui/index.js';

/** `answer` is true, false, or null before the owner has given one. */
export function MonthQuestion({ month, answer, onAnswer }) {
  const { t, monthName } = useWords();
  const question = t('roster.includesMonth', { month: monthName(month) });
  const options = [
    { value: true, name: 'included', firstBilled: shiftMonth(month, 1) },
    { value: false, name: 'notIncluded', firstBilled: month },
  ];
  return (
    <Headed title={question}>
      <Ruled role="radiogroup" aria-label={question}>
        {options.map(({ value, name, firstBilled }) => (
          <RadioLine
            key={name}
            chosen={answer === value}
            title={t(`roster.${name}`)}
            detail={t(`roster.${name}Hint`, { month: monthName(firstBilled) })}
            onPress={() => onAnswer(value)}
          />
        ))}
      </Ruled>
    </Headed>
  );
}
