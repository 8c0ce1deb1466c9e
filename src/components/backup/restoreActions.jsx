// The ways into a restore. Each shows the comparison, and asks before anything is replaced.
import { useAction } from '@/components/common/actions.js';
import { chooseFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { getLocale } from '@/state/locale.js';
import { restoreBackupFile, safetyFile } from '@/state/restore.js';
import { AppButton, showDialog } from '@/ui/index.js';
import { BackupComparison } from './BackupComparison.jsx';

function confirmRestore(inspection) {
  const { t } = getLocale();
  const yes =
    inspection.here || inspection.unreadable
      ? { title: t('restore.replace'), kind: 'danger' }
      : { title: t('restore.go') };
  return showDialog({
    title: t(inspection.undoing ? 'restore.askUndo' : 'restore.ask'),
    content: <BackupComparison {...inspection} />,
    choices: [{ ...yes, value: true }],
  });
}

export async function restorePickedFile() {
  const file = await chooseFile();
  if (file) await restoreBackupFile(file, confirmRestore);
}

export function restoreSafetyCopy(safetyCopy) {
  return restoreBackupFile(safetyFile(safetyCopy), confirmRestore);
}

/** For the screens that have no records behind them. */
export function RestoreButton() {
  const { t } = useLocale();
  const [restore, busy] = useAction(restorePickedFile);
  return <AppButton kind="outline" title={t('restore.start')} busy={busy} onPress={restore} />;
}
