// Getting a backup off the phone. Only the owner can tell whether it went, so they are asked.
import { ONLY_DOWNLOADS, saveToFolder, shareFile } from '@/device/files';
import { CAN_KEEP_FOLDER } from '@/device/folders';
import { backUp, exportUnreadableFiles } from '@/state/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { setBackupFolder } from '@/state/folderBackups.js';
import { getLocale } from '@/state/locale.js';
import { AppText, Notice, showDialog, showSnackbar } from '@/ui/index.js';
import { offerDailyFolder } from './dailyFolder.jsx';

async function confirmBackupSent({ outgoing, markSent }, how, note) {
  const { t, ltr } = getLocale();
  const left = await showDialog({
    title: t('backup.didItLeave'),
    body: t(`backup.after.${how}`),
    content: (
      <>
        <AppText kind="secondary">{ltr(outgoing.name)}</AppText>
        {note ? <Notice tone="good">{note}</Notice> : null}
      </>
    ),
    choices: [{ title: t('backup.itLeft'), value: true }],
    dismiss: t('backup.notYet'),
  });
  if (!left) return;
  await markSent();
  showSnackbar(t('backup.done'));
}

/** Gives whether a backup was made. */
export async function shareBackup() {
  const backup = await backUp();
  if (!backup) return false;
  await shareFile(backup.outgoing);
  await confirmBackupSent(backup, ONLY_DOWNLOADS ? 'download' : 'share');
  return true;
}

/** The same, and the first time it offers a daily backup too. */
export async function backUpNow() {
  if (await shareBackup()) await offerDailyFolder();
}

/** The folder also takes the daily backup, unless that has one or was turned off. */
export async function saveBackupToFolder() {
  const { t } = getLocale();
  const backup = await backUp();
  const picked = backup && (await saveToFolder(backup.outgoing, t('backup.folderHint')));
  if (!picked) return;
  const { folder, folderTurnedOff } = useBackupLog.getState();
  const becomesDaily = CAN_KEEP_FOLDER && !folder && !folderTurnedOff;
  if (becomesDaily) await setBackupFolder(picked);
  await confirmBackupSent(backup, 'folder', becomesDaily && t('daily.nowOn'));
}

export async function shareDamagedFiles() {
  await shareFile(await exportUnreadableFiles());
}
