// Hands over a workbook that has just been made: to another app, or into a folder.
import { useAttempt } from '@/components/common/actions.js';
import { ONLY_DOWNLOADS, offerFile, saveToFolder } from '@/device/files';
import { useWords } from '@/state/useLocale.js';
import { PushButton, SheetFrame, flash, lowerSheet } from '@/ui/index.js';

export function FileReadySheet({ file }) {
  const { t, ltr } = useWords();
  const [share, sharing] = useAttempt(() => offerFile(file));
  const [save, saving] = useAttempt(async () => {
    if (!(await saveToFolder(file))) return;
    lowerSheet();
    flash(t('common.saved'));
  });
  return (
    <SheetFrame title={t('workbook.ready')} detail={ltr(file.name)}>
      {!ONLY_DOWNLOADS && (
        <PushButton
          icon="share-social-outline"
          title={t('workbook.share')}
          busy={sharing}
          onPress={share}
        />
      )}
      <PushButton
        kind={ONLY_DOWNLOADS ? undefined : 'outline'}
        icon="download-outline"
        title={t('workbook.saveToPhone')}
        busy={saving}
        onPress={save}
      />
    </SheetFrame>
  );
}
