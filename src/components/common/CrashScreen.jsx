// The root's error boundary: what the owner sees when a screen or a sheet fails to draw.
import { useEffect, useState } from 'react';
import { shareBackup } from '@/components/backup/backupActions.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useDatabase } from '@/state/database.js';
import { logAppError } from '@/state/errorLog.js';
import { AppButton, closeAllOverlays } from '@/ui/index.js';
import { AppFrame } from './AppFrame.jsx';
import { ErrorPage } from './ErrorPage.jsx';
import { useAction } from './actions.js';

export function CrashScreen({ error, retry }) {
  // The sheet or dialog that is open may be what failed, so it goes before anything is drawn.
  useState(closeAllOverlays);
  useEffect(() => logAppError(error), [error]);
  return (
    <AppFrame>
      <CrashMessage onRetry={retry} />
    </AppFrame>
  );
}

function CrashMessage({ onRetry }) {
  const { t } = useLocale();
  const canBackUp = useDatabase((state) => Boolean(state.gate && state.academy));
  const [backUp, busy] = useAction(shareBackup);
  return (
    <ErrorPage title={t('crash.title')} detail={t('crash.detail')}>
      <AppButton title={t('common.tryAgain')} onPress={onRetry} />
      {canBackUp && (
        <AppButton kind="outline" title={t('backup.now')} busy={busy} onPress={backUp} />
      )}
    </ErrorPage>
  );
}
