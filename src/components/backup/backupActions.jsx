// Getting a backup off the phone. Only the owner can tell whether it went, so they are asked.
import { ONLY_DOWNLOADS, offerFile, saveToFolder } from '@/device/files';
import { backUp } from '@/state/backup.js';
import { wordsNow } from '@/state/useLocale.js';
import { Ink, askOwner, flash } from '@/ui/index.js';

async function askIfItLeft({ outgoing, noteItLeft }, how) {
  const { t, ltr } = wordsNow();
  const left = await askOwner({
    title: t('backup.didItLeave'),
    body: t(`backup.after.${how}`),
    content: <Ink kind="secondary">{ltr(outgoing.name)}</Ink>,
    choices: [{ title: t('backup.itLeft'), value: true }],
    dismiss: t('backup.notYet'),
  });
  if (!left) return;
  await noteItLeft();
  flash(t('backup.done'));
}

export async function shareBackup() {
  const backup = await backUp();
  await offerFile(backup.outgoing);
  await askIfItLeft(backup, ONLY_DOWNLOADS ? 'download' : 'share');
}

export async function saveBackupToFolder() {
  const backup = await backUp();
  if (await saveToFolder(backup.outgoing)) await askIfItLeft(backup, 'folder');
}
