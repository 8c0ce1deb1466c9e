// Getting a backup off the phone. Only the owner can tell whether it went, so they are asked.
import { ONLY_DOWNLOADS, saveToFolder, shareFile } from '@/device/files';
import { backUp } from '@/state/backup.js';
import { getLocale } from '@/state/locale.js';
import { AppText, showDialog, showSnackbar } from '@/ui/index.js';

async function confirmBackupSent({ outgoing, markSent }, how) {
  const { t, ltr } = getLocale();
  const left = await showDialog({
    title: t('backup.didItLeave'),
    body: t(`backup.after.${how}`),
    content: <AppText kind="secondary">{ltr(outgoing.name)}</AppText>,
    choices: [{ title: t('backup.itLeft'), value: true }],
    dismiss: t('backup.notYet'),
  });
  if (!left) return;
  await markSent();
  showSnackbar(t('backup.done'));
}

export async function shareBackup() {
  const backup = await backUp();
  await shareFile(backup.outgoing);
  await confirmBackupSent(backup, ONLY_DOWNLOADS ? 'download' : 'share');
}

export async function saveBackupToFolder() {
  const backup = await backUp();
  if (await saveToFolder(backup.outgoing)) await confirmBackupSent(backup, 'folder');
}
