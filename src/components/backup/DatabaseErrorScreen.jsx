// Shown in place of the app when its records are damaged, gone or cannot be opened.
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { ErrorPage } from '@/components/common/ErrorPage.jsx';
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useBackupLog } from '@/state/backupLog.js';
import { runAlone } from '@/state/backupQueue.js';
import { startDay } from '@/state/clock.js';
import { refreshCopies } from '@/state/copies.js';
import { useDatabase } from '@/state/database.js';
import { acceptDamage, openRecords, startAgain } from '@/state/openRecords.js';
import { requireUnlock } from '@/state/pin.js';
import { resumeRestore } from '@/state/restore.js';
import { AppButton, Notice, closeSheet } from '@/ui/index.js';
import { shareDamagedFiles } from './backupActions.jsx';
import { formatBackupTime } from './formatBackupTime.js';
import { goBackToNewestCopy, restorePickedFile } from './restoreActions.jsx';

const TITLES = { recordsDamaged: 'damage.title', recordsMissing: 'damage.missingTitle' };

function reopenRecords() {
  return runAlone(() => openRecords().then(resumeRestore)).then(startDay);
}

export function DatabaseErrorScreen({ failure }) {
  const { t, errorText } = useLocale();
  const [attempt, busy] = useAction((job) => job());
  const { code } = failure;
  const canCarryOn = useDatabase(
    ({ gate, academy }) => code === 'recordsDamaged' && Boolean(gate && academy),
  );
  const button = (title, job, kind = 'outline') => (
    <AppButton kind={kind} title={title} disabled={busy} onPress={() => attempt(job)} />
  );
  // A sheet that is open belongs to the screens that have gone.
  useEffect(() => closeSheet(), []);

  // Once another tab has refused it the files, the browser's SQLite never asks for them again.
  if (code === 'openElsewhere')
    return (
      <ErrorPage title={t('onboarding.wontOpen')} detail={errorText(failure)}>
        {button(t('common.tryAgain'), reloadAppAsync, 'solid')}
      </ErrorPage>
    );
  return (
    <ErrorPage
      title={t(TITLES[code] ?? 'onboarding.wontOpen')}
      detail={code === 'recordsDamaged' ? t('damage.detail') : errorText(failure)}
    >
      {!TITLES[code] && button(t('common.tryAgain'), reopenRecords, 'solid')}
      <NewestCopy>
        {button(t('damage.goBack'), goBackToNewestCopy, TITLES[code] ? 'solid' : 'outline')}
      </NewestCopy>
      {button(t('restore.start'), restorePickedFile)}
      {code === 'recordsMissing'
        ? button(t('damage.startAgain'), () => requireUnlock().then(startAgain), 'quiet')
        : button(t('damage.share'), shareDamagedFiles)}
      {code === 'recordsDamaged' &&
        (canCarryOn
          ? button(t('damage.carryOn'), acceptDamage, 'quiet')
          : button(t('common.tryAgain'), reopenRecords, 'quiet'))}
    </ErrorPage>
  );
}

/** Its children are shown only if the phone has a copy. */
function NewestCopy({ children }) {
  const locale = useLocale();
  const newest = useBackupLog((log) => log.copies[0]);
  useEffect(() => void runAction(refreshCopies), []);
  if (!newest) return null;
  return (
    <>
      <Notice tone="good">
        {locale.t('damage.newestCopy', { when: formatBackupTime(locale, newest.madeAt) })}
      </Notice>
      {children}
    </>
  );
}
