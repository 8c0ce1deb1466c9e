// Backup and restore: when a backup last left the phone, making one, and going back to one.
import { CopyList } from '@/components/backup/CopyList.jsx';
import { StoppedCopiesNotice } from '@/components/backup/StoppedCopiesNotice.jsx';
import { backUpNow, saveBackupToFolder } from '@/components/backup/backupActions.jsx';
import { DailyFolderRow } from '@/components/backup/dailyFolder.jsx';
import { LastBackupCard } from '@/components/backup/lastBackup.jsx';
import { restorePickedFile } from '@/components/backup/restoreActions.jsx';
import { useAction } from '@/components/common/actions.js';
import { ONLY_DOWNLOADS } from '@/device/files';
import { CAN_KEEP_FOLDER } from '@/device/folders';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, AppText, ListGroup, ListItem, PageFrame, ScrollBody } from '@/ui/index.js';

export default function BackupScreen() {
  const { t } = useLocale();
  const [attempt] = useAction((job) => job());
  return (
    <PageFrame title={t('backup.title')}>
      <ScrollBody>
        <StoppedCopiesNotice attempt={attempt} />
        <LastBackupCard>
          <AppText kind="secondary">{t('backup.why')}</AppText>
          <AppButton
            icon={ONLY_DOWNLOADS ? 'download-outline' : 'share-social-outline'}
            title={t('backup.now')}
            onPress={() => attempt(backUpNow)}
          />
        </LastBackupCard>
        <ListGroup>
          {CAN_KEEP_FOLDER && <DailyFolderRow attempt={attempt} />}
          {!ONLY_DOWNLOADS && (
            <ListItem
              icon="folder-outline"
              title={t('backup.toFolder')}
              detail={t('backup.toFolderHint')}
              onPress={() => attempt(saveBackupToFolder)}
            />
          )}
          <ListItem
            icon="cloud-download-outline"
            title={t('restore.start')}
            detail={t('restore.startHint')}
            onPress={() => attempt(() => restorePickedFile('/settings/backup'))}
          />
        </ListGroup>
        <CopyList attempt={attempt} />
      </ScrollBody>
    </PageFrame>
  );
}
