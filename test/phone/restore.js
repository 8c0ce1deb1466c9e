// Steps that the tests of backup, restore and reminders share.
import { act, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createPayment } from '../../src/data/payments/payments.js';
import { useBackupLog } from '../../src/state/backupLog.js';
import { runInBackground } from '../../src/state/backupQueue.js';
import { runWrite } from '../../src/state/database.js';
import { filesIn } from '../support/backups.js';
import { closeApp, expectText, leaveApp, returnToApp, tap, willPickFile } from './app.js';
import { onDisk } from './disk.js';

/** Closes an app that has only just drawn a screen, once that screen has asked for its records. */
export async function quitApp() {
  await act(async () => {});
  await closeApp();
}

/** The files in one of the file store's folders. */
export function filesInFolder(folder) {
  return filesIn(onDisk('document', `qalamdan-${folder}`));
}

/** Picks the archive under the kind of name that a messaging app gives it. */
export async function pickBackup(archive) {
  willPickFile('DOC-20270310-WA0004', archive);
  await tap(/Restore a backup/);
}

export async function agreeToRestore(button = 'Replace my records') {
  await tap(button);
  await expectText(/Your records are restored|آپ کا ریکارڈ بحال ہو گیا/);
}

export async function closeFollowUp(button = 'Done') {
  await tap(button);
  await waitFor(() => expect(useBackupLog.getState().justRestored).toBeNull());
}

/** The owner leaves the app, it makes whatever copies are due, and they come back. */
export async function stepAway() {
  await leaveApp();
  await act(() => runInBackground(() => {}));
  await returnToApp();
}

export function copiesOnPhone() {
  return useBackupLog.getState().copies;
}

export const liveFile = () => onDisk('document', 'SQLite', 'qalamdan.db');

/** Gives the receipt's number. */
export function sanaPays(amount) {
  return act(() => runWrite(createPayment, [2], { amount }));
}

export function goTo(path) {
  return act(async () => router.push(path));
}
