// The owner's PIN, and whether the app is locked. It is stored apart from the records, so no
// backup holds it and a damaged database cannot lock the owner out.
import { create } from 'zustand';
import { matchesHash, randomDigits, saltedHashOf } from '../device/secrets.js';
import { readStored, saveStored } from '../device/storage.js';
import { parseInput } from '../rules/inputs.js';
import { RECOVERY_CODE_LENGTH, newPinSchema, pinResetTime, pinWaitLeft } from '../rules/pin.js';
import { Refusal } from '../rules/refusal.js';
import { plainDigits } from '../rules/text.js';
import { logAppError } from './errorLog.js';

const PIN = 'pin';

/**
 * `stored` has the hashes of the `pin` and its `recoveryCode`, `wrongTries`, `lastTriedAt` and any
 * `resetRequestedAt`; or, once a forgotten PIN is cleared, how it was `clearedBy`. The app counts as
 * locked until that has been read. `prompt` is set while something waits for the PIN.
 */
export const usePin = create(() => ({ stored: {}, locked: true, prompt: null }));

export function useLocked() {
  return usePin((state) => state.locked);
}

export function useHasPin() {
  return usePin((state) => Boolean(state.stored.pin));
}

export async function loadPin() {
  const stored = (await readStored(PIN)) ?? {};
  usePin.setState({ stored, locked: Boolean(stored.pin) });
}

async function replaceStored(stored) {
  await saveStored(PIN, stored);
  usePin.setState({ stored });
}

function updateStored(changes) {
  return replaceStored({ ...usePin.getState().stored, ...changes });
}

export function lockApp() {
  if (usePin.getState().stored.pin) usePin.setState({ locked: true });
}

function unlockApp() {
  usePin.setState({ locked: false });
  closePinPrompt();
}

export function closePinPrompt() {
  usePin.getState().prompt?.close();
  usePin.setState({ prompt: null });
}

/** Asks for the PIN if the app is locked, and refuses if it is not given. */
export async function requireUnlock() {
  if (!usePin.getState().locked) return;
  if (!usePin.getState().prompt) {
    const prompt = {};
    prompt.closed = new Promise((resolve) => (prompt.close = resolve));
    usePin.setState({ prompt });
  }
  await usePin.getState().prompt.closed;
  if (usePin.getState().locked) throw new Refusal('pinNeeded');
}

export async function unlockWithPin(typed) {
  const { stored } = usePin.getState();
  const now = Date.now();
  const wait = pinWaitLeft(stored, now);
  if (wait > 0) {
    // After the clock has gone back, the wait counts from now.
    if (stored.lastTriedAt > now) await updateStored({ lastTriedAt: now });
    throw new Refusal('pinWait', { count: Math.ceil(wait / 60_000) });
  }
  // The try is counted before it is checked, so that closing the app cannot take it back. A full
  // phone must not lock the owner out, so there it is counted in memory.
  const count = (tries) => {
    usePin.setState({ stored: { ...stored, ...tries } });
    return updateStored().catch(logAppError);
  };
  await count({ wrongTries: (stored.wrongTries ?? 0) + 1, lastTriedAt: now });
  if (!(await matchesHash(plainDigits(typed), stored.pin))) throw new Refusal('pinWrong');
  await count({ wrongTries: 0 });
  unlockApp();
}

/** Sets or changes the PIN. Gives its recovery code, which cannot be shown again. */
export async function savePin(typed) {
  const { pin } = parseInput(newPinSchema, typed);
  await requireUnlock();
  const code = randomDigits(RECOVERY_CODE_LENGTH);
  await updateStored({
    pin: await saltedHashOf(pin),
    recoveryCode: await saltedHashOf(code),
    resetRequestedAt: null,
  });
  return code;
}

export async function deletePin() {
  await requireUnlock();
  await replaceStored({ clearedBy: usePin.getState().stored.clearedBy });
}

async function clearForgottenPin(clearedBy) {
  await replaceStored({ clearedBy });
  unlockApp();
}

export async function clearPinWithCode(typed) {
  if (!(await matchesHash(plainDigits(typed), usePin.getState().stored.recoveryCode)))
    throw new Refusal('recoveryCodeWrong');
  await clearForgottenPin('code');
}

export function requestPinReset() {
  return updateStored({ resetRequestedAt: Date.now() });
}

export async function cancelPinReset() {
  await requireUnlock();
  await updateStored({ resetRequestedAt: null });
}

export async function clearPinIfDue() {
  const { resetRequestedAt } = usePin.getState().stored;
  if (resetRequestedAt && Date.now() >= pinResetTime(resetRequestedAt))
    await clearForgottenPin('request');
}

/** For once the clearing is in the academy's history. */
export function markClearingRecorded() {
  return updateStored({ clearedBy: null });
}
