// Backup and restore: when a copy last left the phone, making one, and going back to one.
import { SafetyCopyList } from '@/components/backup/SafetyCopyList.jsx';
import { saveBackupToFolder, shareBackup } from '@/components/backup/backupActions.jsx';
import { LastBackupCard } from '@/components/backup/lastBackup.jsx';
import { restorePickedFile } from '@/components/backup/restoreActions.jsx';
import { useAction } from '@/components/common/actions.js';
import { ONLY_DOWNLOADS } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, AppText, ListGroup, ListItem, PageFrame, ScrollBody } from '@/ui/index.js';

export default function BackupScreen() {
  const { t } = useLocale();
  const [attempt] = useAction((job) => job());
  return (
    <PageFrame title={t('backup.title')}>
      <ScrollBody>
        <LastBackupCard>
          <AppText kind="secondary">{t('backup.why')}</AppText>
          <AppButton
            icon={ONLY_DOWNLOADS ? 'download-outline' : 'share-social-outline'}
            title={t('backup.now')}
            onPress={() => attempt(shareBackup)}
          />
        </LastBackupCard>
        <ListGroup>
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
            onPress={() => attempt(restorePickedFile)}
          />
        </ListGroup>
        <SafetyCopyList attempt={attempt} />
      </ScrollBody>
    </PageFrame>
  );
}
