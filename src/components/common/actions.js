// Running what the owner asked for: once at a time, and never failing in silence.
import { useRef, useState } from 'react';
import { Refusal } from '@/rules/refusal.js';
import { wordsNow } from '@/state/useLocale.js';
import { askOwner, flash } from '@/ui/index.js';

/** Tells the owner, in their language. A fault that is not a refusal also goes to the log. */
function tellProblem(error) {
  const { t, problem } = wordsNow();
  if (!(error instanceof Refusal)) console.error(error);
  askOwner({ title: t('common.notDone'), body: problem(error) });
}

/** Runs `job`, and tells the owner if it fails. Gives its result, or undefined after a failure. */
export async function tryAndTell(job) {
  try {
    return await job();
  } catch (error) {
    return tellProblem(error);
  }
}

/** Gives `[run, busy]`. A second tap while the first is at work does nothing. */
export function useAttempt(job) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function attemptOnce(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await tryAndTell(() => job(...args));
    running.current = false;
    setBusy(false);
  }
  return [attemptOnce, busy];
}

/** Asks the `question` (`{ title, body }`), and on a yes runs `remove` and confirms it. */
export function confirmDeletion(question, remove) {
  const { t } = wordsNow();
  return tryAndTell(async () => {
    const choices = [{ title: t('common.yesDelete'), value: true, kind: 'danger' }];
    if (!(await askOwner({ ...question, choices }))) return;
    await remove();
    flash(t('common.deleted'));
  });
}
