// Backup and restore: when a copy last left the phone, making one, and going back to one.
import { ONLY_DOWNLOADS } from '../../../src/device/files';
import { useAttempt } from '../../../src/parts/attempts.js';
import { KeptCopies } from '../../../src/parts/backup/KeptCopies.jsx';
import { LastCopyCard } from '../../../src/parts/backup/lastCopy.jsx';
import { restorePickedFile } from '../../../src/parts/backup/offerRestore.jsx';
import { saveBackupToFolder, shareBackup } from '../../../src/parts/backup/sendBackup.jsx';
import { useWords } from '../../../src/state/useWords.js';
import { Ink, ListLine, PageFrame, PushButton, Ruled, Scrolling } from '../../../src/ui/index.js';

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
