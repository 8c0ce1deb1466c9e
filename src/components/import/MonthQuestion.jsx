// Asks whether this month's fee is still to be billed, and says what each answer does.
import { useLocale } from '@/i18n/useLocale.js';
import { shiftMonth } from '@/rules/days.js';
import { ListGroup, RadioItem, TitledSection } from '@/ui/index.js';

/** `answer` is true if the month is already dealt with, false if not, or null before the owner says. */
export function MonthQuestion({ month, hasBalances, answer, onAnswer }) {
  const { t, monthName } = useLocale();
  const texts = hasBalances ? 'import.withBalances' : 'import.noBalances';
  const question = t(`${texts}.question`, { month: monthName(month) });
  const later = { value: true, name: 'later', firstBilled: shiftMonth(month, 1) };
  const now = { value: false, name: 'now', firstBilled: month };
  return (
    <TitledSection title={question}>
      <ListGroup role="radiogroup" aria-label={question}>
        {(hasBalances ? [later, now] : [now, later]).map(({ value, name, firstBilled }) => (
          <RadioItem
            key={name}
            chosen={answer === value}
            title={t(`${texts}.${name}`)}
            detail={t(`${texts}.${name}Hint`, { month: monthName(firstBilled) })}
            onPress={() => onAnswer(value)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}
