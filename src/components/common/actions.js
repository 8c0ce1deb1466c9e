// Running what the owner asked for: once at a time, and never failing in silence.
import { useRef, useState } from 'react';
import { logAppError } from '@/state/errorLog.js';
import { getLocale } from '@/state/locale.js';
import { showDialog, showSnackbar } from '@/ui/index.js';

/** Tells the owner, in their language. */
function showErrorDialog(error) {
  const { t, errorText } = getLocale();
  logAppError(error);
  showDialog({ title: t('common.notDone'), body: errorText(error) });
}

/** Runs `job`, and tells the owner if it fails. Gives its result, or undefined after a failure. */
export async function runAction(job) {
  try {
    return await job();
  } catch (error) {
    return showErrorDialog(error);
  }
}

/** Gives `[run, busy]`. A second tap while the first is at work does nothing. */
export function useAction(job) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function runOnce(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await runAction(() => job(...args));
    running.current = false;
    setBusy(false);
  }
  return [runOnce, busy];
}

/** Confirms a save with `text`, beside an Undo button that runs `undo`. */
export function confirmWithUndo(text, undo) {
  const { t } = getLocale();
  const onPress = () =>
    runAction(async () => {
      await undo();
      showSnackbar(t('common.undone'));
    });
  showSnackbar(text, { title: t('common.undo'), onPress });
}

/** Asks the `question` (`{ title, body }`), and on a yes runs `remove` and confirms it. */
export function confirmDeletion(question, remove) {
  const { t } = getLocale();
  return runAction(async () => {
    const choices = [{ title: t('common.yesDelete'), value: true, kind: 'danger' }];
    if (!(await showDialog({ ...question, choices }))) return;
    await remove();
    showSnackbar(t('common.deleted'));
  });
}
