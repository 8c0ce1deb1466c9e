// The latest import, with the way to undo it, for as long as that can be done.
import { useAction } from '@/components/common/actions.js';
import { undoImport } from '@/data/import/imports.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { AppButton, AppText, Surface, VStack, showDialog, showSnackbar } from '@/ui/index.js';

export function LastImport({ undoable: { id, date, count } }) {
  const { t, shortDay, joinDetails } = useLocale();
  const [undo, undoing] = useAction(async () => {
    const agreed = await showDialog({
      title: t('import.undoTitle', { count }),
      body: t('import.undoBody'),
      choices: [{ title: t('import.remove'), value: true, kind: 'danger' }],
    });
    if (!agreed) return;
    await runWrite(undoImport, id);
    showSnackbar(t('import.undone'));
  });
  return (
    <Surface>
      <VStack>
        <AppText kind="strong">{t('import.lastImport')}</AppText>
        <AppText kind="secondary">
          {joinDetails(shortDay(date), t('students.count', { count }))}
        </AppText>
      </VStack>
      <AppButton
        kind="warning"
        icon="arrow-undo-outline"
        title={t('import.undo')}
        busy={undoing}
        onPress={undo}
      />
    </Surface>
  );
}
