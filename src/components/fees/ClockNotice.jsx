// What the owner is asked when the phone's date has jumped ahead, or been set back.
import { runAction } from '@/components/common/actions.js';
import { deleteFutureFees } from '@/data/fees/billing.js';
import { useLocale } from '@/i18n/useLocale.js';
import { confirmPhoneDate } from '@/state/clock.js';
import { runWrite, useDatabase } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { Notice, showDialog, showSnackbar } from '@/ui/index.js';

function askIfDateIsRight(topic, ifSo) {
  const { t, date } = getLocale();
  const { today } = useDatabase.getState();
  return runAction(async () => {
    const right = await showDialog({
      title: t('clock.isToday', { date: date(today) }),
      body: t(`clock.${topic}Body`),
      choices: [{ title: t(`clock.${topic}Yes`), value: true }],
      dismiss: t('clock.wrong'),
    });
    // The answer holds only for the date that was asked about.
    if (right && useDatabase.getState().today === today) await ifSo();
  });
}

export function askAboutDate() {
  return askIfDateIsRight('ahead', confirmPhoneDate);
}

export function ClockNotice({ futureFees }) {
  const { t } = useLocale();
  const dateUnconfirmed = useDatabase((state) => state.dateUnconfirmed);
  const offerRemoval = () =>
    askIfDateIsRight('behind', () =>
      runWrite(deleteFutureFees).then(() => showSnackbar(t('common.deleted'))),
    );
  if (!dateUnconfirmed && futureFees === 0) return null;
  return (
    <Notice
      tone="warn"
      action={{ title: t('clock.check'), onPress: dateUnconfirmed ? askAboutDate : offerRemoval }}
    >
      {dateUnconfirmed ? t('clock.paused') : t('clock.futureFees', { count: futureFees })}
    </Notice>
  );
}
