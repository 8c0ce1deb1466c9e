// What the owner is asked when the phone's date has jumped ahead, or been set back.
import { tryAndTell } from '@/components/common/actions.js';
import { removeFutureFees } from '@/data/fees/billing.js';
import { useBooks, vouchForDate, writeBooks } from '@/state/database.js';
import { useWords, wordsNow } from '@/state/useLocale.js';
import { Advice, askOwner, flash } from '@/ui/index.js';

function askIfDateIsRight(topic, ifSo) {
  const { t, date } = wordsNow();
  const { today } = useBooks.getState();
  return tryAndTell(async () => {
    const right = await askOwner({
      title: t('clock.isToday', { date: date(today) }),
      body: t(`clock.${topic}Body`),
      choices: [{ title: t(`clock.${topic}Yes`), value: true }],
      dismiss: t('clock.wrong'),
    });
    // The answer holds only for the date that was asked about.
    if (right && useBooks.getState().today === today) await ifSo();
  });
}

export function askAboutDate() {
  return askIfDateIsRight('ahead', vouchForDate);
}

export function ClockAdvice({ futureFees }) {
  const { t } = useWords();
  const dateInDoubt = useBooks((books) => books.dateInDoubt);
  const offerRemoval = () =>
    askIfDateIsRight('behind', () =>
      writeBooks(removeFutureFees).then(() => flash(t('common.deleted'))),
    );
  if (!dateInDoubt && futureFees === 0) return null;
  return (
    <Advice
      tone="warn"
      action={{ title: t('clock.check'), onPress: dateInDoubt ? askAboutDate : offerRemoval }}
    >
      {dateInDoubt ? t('clock.paused') : t('clock.futureFees', { count: futureFees })}
    </Advice>
  );
}
