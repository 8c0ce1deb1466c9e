// The ways into a restore. Each shows the comparison, and asks before anything is replaced.
import { useAction } from '@/components/common/actions.js';
import { chooseFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { useBackupLog } from '@/state/backupLog.js';
import { getLocale } from '@/state/locale.js';
import { requireUnlock } from '@/state/pin.js';
import { restoreBackupFile, restoreCopy } from '@/state/restore.js';
import { AppButton, showDialog } from '@/ui/index.js';
import { BackupComparison } from './BackupComparison.jsx';

function confirmRestore(inspection) {
  const { t } = getLocale();
  const yes =
    inspection.here || inspection.unreadable
      ? { title: t('restore.replace'), kind: 'danger' }
      : { title: t('restore.go') };
  return showDialog({
    title: t(inspection.ownCopy ? 'restore.askCopy' : 'restore.ask'),
    content: <BackupComparison {...inspection} />,
    choices: [{ ...yes, value: true }],
  });
}

/** `returnTo` is `chooseFile`'s. */
export async function restorePickedFile(returnTo) {
  await requireUnlock();
  const file = await chooseFile(returnTo);
  if (file) await restoreBackupFile(file, confirmRestore);
}

export async function goBackToCopy(copy) {
  await requireUnlock();
  return restoreCopy(copy, confirmRestore);
}

/** Passes over any copy that has been damaged too. */
export async function goBackToNewestCopy() {
  const { copies } = useBackupLog.getState();
  for (const copy of copies) {
    try {
      await goBackToCopy(copy);
      return;
    } catch (error) {
      if (error.code !== 'copyDamaged' || copy === copies.at(-1)) throw error;
    }
  }
}

/** For Onboarding, which has no records behind it. */
export function RestoreButton() {
  const { t } = useLocale();
  const [restore, busy] = useAction(restorePickedFile);
  return <AppButton kind="outline" title={t('restore.start')} busy={busy} onPress={restore} />;
}
