// Shown in place of the app when its database cannot be opened. Only a restore replaces it.
import { reloadAppAsync } from 'expo';
import { ErrorPage } from '@/components/common/ErrorPage.jsx';
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { startDay } from '@/state/clock.js';
import { openAppDatabase } from '@/state/database.js';
import { resumeRestore } from '@/state/restore.js';
import { AppButton } from '@/ui/index.js';
import { RestoreButton } from './restoreActions.jsx';

export function DatabaseErrorScreen({ failure }) {
  const { t, errorText } = useLocale();

  const elsewhere = failure.code === 'openElsewhere';
  // Once another tab has refused it the files, the browser's SQLite never asks for them again.
  const [retry, busy] = useAction(() =>
    elsewhere ? reloadAppAsync() : openAppDatabase().then(resumeRestore).then(startDay),
  );
  return (
    <ErrorPage title={t('onboarding.wontOpen')} detail={errorText(failure)}>
      <AppButton title={t('common.tryAgain')} busy={busy} onPress={retry} />
      {!elsewhere && <RestoreButton />}
    </ErrorPage>
  );
}
