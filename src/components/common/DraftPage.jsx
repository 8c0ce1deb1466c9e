// The frame of a register or a marks sheet: a draft, a Save button, and a question before leaving.
import { useLocale } from '@/i18n/useLocale.js';
import { useDraftChanged } from '@/state/sheetDrafts.js';
import { AppButton, Notice, PageFrame, showSnackbar } from '@/ui/index.js';
import { runAction, useAction } from './actions.js';

/** `save` writes the sheet and `after(result)` moves on. The rest is PageFrame's. */
export function DraftPage({ draft, savable, save, after, ...frame }) {
  const { t } = useLocale();
  const changed = useDraftChanged(draft);
  const [saveOnce, busy] = useAction(async () => {
    const result = await save();
    await draft.discard();
    showSnackbar(t('common.saved'));
    after(result);
  });
  const footer = savable && (
    <>
      {draft.resumed && changed && <Notice tone="warn">{t('attendance.resumed')}</Notice>}
      <AppButton title={t('common.save')} busy={busy} onPress={saveOnce} />
    </>
  );
  return (
    <PageFrame
      unsaved={changed}
      onDiscard={() => runAction(draft.discard)}
      footer={footer}
      {...frame}
    />
  );
}
