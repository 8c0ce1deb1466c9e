// The last few errors and their causes, stored on the phone for the owner to share.
import dayjs from 'dayjs';
import Constants from 'expo-constants';
import { strToU8 } from 'fflate';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { shareFile } from '../device/files';
import { readStored, saveStored } from '../device/storage.js';
import { describeError } from '../lib/errorReport.js';
import { createQueue } from '../lib/queue.js';
import { Refusal } from '../rules/refusal.js';

const LOG = 'errorLog';
const MAX_ENTRIES = 30;

/** `entries` are `{ at, text }`, newest first. */
export const useErrorLog = create(() => ({ entries: [] }));

const enqueue = createQueue();

export function loadErrorLog() {
  return enqueue(async () => useErrorLog.setState({ entries: (await readStored(LOG)) ?? [] }));
}

function addEntry(entry) {
  // The same error again only moves to the top, so that it cannot push out what led to it.
  const others = useErrorLog.getState().entries.filter(({ text }) => text !== entry.text);
  const entries = [entry, ...others].slice(0, MAX_ENTRIES);
  useErrorLog.setState({ entries });
  return saveStored(LOG, entries);
}

/** A refusal is logged only if an error caused it. Never throws. */
export function logAppError(error) {
  if (!(error instanceof Refusal)) console.error(error);
  else if (!error.cause) return;
  const entry = { at: dayjs().format('YYYY-MM-DD HH:mm'), text: describeError(error) };
  // On a full phone the entry stays in memory, and can still be shared until the app closes.
  enqueue(() => addEntry(entry)).catch(console.error);
}

export function shareErrorLog() {
  const heading = `Qalamdan ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;
  const entries = useErrorLog.getState().entries.map(({ at, text }) => `${at}\n${text}`);
  return shareFile({
    name: 'Qalamdan-errors.txt',
    mimeType: 'text/plain',
    bytes: strToU8([heading, ...entries].join('\n\n')),
  });
}
