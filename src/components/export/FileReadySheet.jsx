// Hands over a workbook that has just been made: to another app, or into a folder.
import { useAction } from '@/components/common/actions.js';
import { ONLY_DOWNLOADS, saveToFolder, shareFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';

export function FileReadySheet({ file }) {
  const { t, ltr } = useLocale();
  const [share, sharing] = useAction(() => shareFile(file));
  const [save, saving] = useAction(async () => {
    if (!(await saveToFolder(file, t('backup.folderHint')))) return;
    closeSheet();
    showSnackbar(t('common.saved'));
  });
  return (
    <SheetFrame title={t('export.ready')} detail={ltr(file.name)}>
      {!ONLY_DOWNLOADS && (
        <AppButton
          icon="share-social-outline"
          title={t('export.share')}
          busy={sharing}
          onPress={share}
        />
      )}
      <AppButton
        kind={ONLY_DOWNLOADS ? undefined : 'outline'}
        icon="download-outline"
        title={t('export.saveToPhone')}
        busy={saving}
        onPress={save}
      />
    </SheetFrame>
  );
}
