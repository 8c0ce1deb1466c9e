// Backup and restore: when a copy last left the phone, making one, and going back to one.
import { KeptCopies } from '@/components/backup/SafetyCopyList.jsx';
import { saveBackupToFolder, shareBackup } from '@/components/backup/backupActions.jsx';
import { LastCopyCard } from '@/components/backup/lastBackup.jsx';
import { restorePickedFile } from '@/components/backup/restoreActions.jsx';
import { useAttempt } from '@/components/common/actions.js';
import { ONLY_DOWNLOADS } from '@/device/files';
import { useWords } from '@/state/useLocale.js';
import { Ink, ListLine, PageFrame, PushButton, Ruled, Scrolling } from '@/ui/index.js';

export default function BackupDesk() {
  const { t } = useWords();
  const [attempt] = useAttempt((job) => job());
  return (
    <PageFrame title={t('backup.title')}>
      <Scrolling>
        <LastCopyCard>
          <Ink kind="secondary">{t('backup.why')}</Ink>
          <PushButton
            icon={ONLY_DOWNLOADS ? 'download-outline' : 'share-social-outline'}
            title={t('backup.now')}
            onPress={() => attempt(shareBackup)}
          />
        </LastCopyCard>
        <Ruled>
          {!ONLY_DOWNLOADS && (
            <ListLine
              icon="folder-outline"
              title={t('backup.toFolder')}
              detail={t('backup.toFolderHint')}
              onPress={() => attempt(saveBackupToFolder)}
            />
          )}
          <ListLine
            icon="cloud-download-outline"
            title={t('restoring.start')}
            detail={t('restoring.startHint')}
            onPress={() => attempt(restorePickedFile)}
          />
        </Ruled>
        <KeptCopies attempt={attempt} />
      </Scrolling>
    </PageFrame>
  );
}
