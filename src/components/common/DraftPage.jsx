// The frame of a register or a marks sheet: a draft, a Save button, and a question before leaving.
import { useLocale } from '@/i18n/useLocale.js';
import { getLocale } from '@/state/locale.js';
import { useHasDraft } from '@/state/sheetDrafts.js';
import { AppButton, AppText, HStack, PageFrame, showSnackbar } from '@/ui/index.js';
import { confirmWithUndo, runAction, useAction } from './actions.js';

/**
 * Runs `save`, drops the `draft` and confirms, with Undo if there is an `undo(result)`. A row
 * changed while the save was under way is saved too. `done` changes the confirmation.
 */
export async function saveDraftedSheet({ draft, save, undo, done }) {
  const results = [];
  let saved;
  while (saved !== draft.changes()) {
    saved = draft.changes();
    results.unshift(await save());
  }
  await draft.markSaved();
  const text = done ?? getLocale().t('common.saved');
  async function undoAll() {
    for (const result of results) await undo(result);
  }
  if (undo) confirmWithUndo(text, undoAll);
  else showSnackbar(text);
  return results[0];
}

/**
 * `save` writes the sheet and `after(result)` moves on. `whenSaved` stands beside Save while nothing
 * is changed. The rest is PageFrame's.
 */
export function DraftPage({ draft, savable, save, undo, after, whenSaved, ...frame }) {
  const { t } = useLocale();
  const changed = useHasDraft(draft.name);
  const [saveOnce, busy] = useAction(async () =>
    after(await saveDraftedSheet({ draft, save, undo })),
  );
  const footer = savable && (
    <>
      {draft.resumed && changed && (
        <AppText kind="label" tone="warn" centered>
          {t('drafts.resumed')}
        </AppText>
      )}
      <HStack even>
        {!changed && whenSaved}
        <AppButton title={t('common.save')} busy={busy} onPress={saveOnce} />
      </HStack>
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
