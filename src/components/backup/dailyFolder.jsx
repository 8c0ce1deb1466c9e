// The daily backup to a folder: offering it, choosing the folder, and its row on the Backup screen.
import { CAN_KEEP_FOLDER, chooseFolder } from '@/device/folders';
import { useLocale } from '@/i18n/useLocale.js';
import { makeDueCopiesNow } from '@/state/automaticCopies.js';
import { updateBackupLog, useBackupLog } from '@/state/backupLog.js';
import { runAlone } from '@/state/backupQueue.js';
import { useAcademy } from '@/state/database.js';
import { folderBackupsOf, setBackupFolder, turnOffFolderBackups } from '@/state/folderBackups.js';
import { getLocale } from '@/state/locale.js';
import { AppText, ListItem, showDialog, showSnackbar } from '@/ui/index.js';
import { formatBackupTime } from './formatBackupTime.js';

/** The first backup is written at once, so that a folder which refuses it is found out now. */
export async function chooseDailyFolder() {
  const { t } = getLocale();
  const folder = await chooseFolder(t('backup.folderHint'));
  if (!folder) return;
  await runAlone(() => setBackupFolder(folder));
  await makeDueCopiesNow();
  const { problem } = useBackupLog.getState();
  if (problem)
    await showDialog({ title: t('common.notDone'), body: t(`copies.problems.${problem}`) });
  else showSnackbar(t('daily.nowOn'));
}

async function askAboutDailyFolder() {
  const { t } = getLocale();
  const { folder } = useBackupLog.getState();
  const action = await showDialog({
    title: t(folder ? 'daily.title' : 'daily.offer'),
    body: t('daily.why'),
    content: <AppText kind="secondary">{t('backup.folderHint')}</AppText>,
    choices: [
      { title: t(folder ? 'daily.change' : 'daily.choose'), value: chooseDailyFolder },
      ...(folder
        ? [{ title: t('daily.turnOff'), value: turnOffFolderBackups, kind: 'warning' }]
        : []),
    ],
    dismiss: t(folder ? 'common.cancel' : 'daily.notNow'),
  });
  await action?.();
}

export async function offerDailyFolder() {
  if (!CAN_KEEP_FOLDER || useBackupLog.getState().folderOffered) return;
  await updateBackupLog({ folderOffered: true });
  await askAboutDailyFolder();
}

/** `attempt` runs a job, unless the screen has another at work. */
export function DailyFolderRow({ attempt }) {
  const locale = useLocale();
  const { t, joinDetails } = locale;
  const folder = useBackupLog((log) => log.folder);
  const [newest] = folderBackupsOf(folder, useAcademy());
  return (
    <ListItem
      icon="calendar-outline"
      title={t('daily.title')}
      detail={
        folder
          ? joinDetails(folder.name, newest && formatBackupTime(locale, newest.madeAt))
          : t('daily.off')
      }
      onPress={() => attempt(askAboutDailyFolder)}
    />
  );
}
