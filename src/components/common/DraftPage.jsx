// The frame of a register or a marks sheet: a draft, a Save button, and a question before leaving.
import { useDraftChanged } from '@/state/drafts.js';
import { useWords } from '@/state/useLocale.js';
import { Advice, PageFrame, PushButton, flash } from '@/ui/index.js';
import { tryAndTell, useAttempt } from './actions.js';

/** `save` writes the sheet and `after(result)` moves on. The rest is PageFrame's. */
export function DraftPage({ draft, savable, save, after, ...frame }) {
  const { t } = useWords();
  const changed = useDraftChanged(draft);
  const [saveOnce, busy] = useAttempt(async () => {
    const result = await save();
    await draft.discard();
    flash(t('common.saved'));
    after(result);
  });
  const footer = savable && (
    <>
      {draft.resumed && changed && <Advice tone="warn">{t('register.resumed')}</Advice>}
      <PushButton title={t('common.save')} busy={busy} onPress={saveOnce} />
    </>
  );
  return (
    <PageFrame
      unsaved={changed}
      onDiscard={() => tryAndTell(draft.discard)}
      footer={footer}
      {...frame}
    />
  );
}
