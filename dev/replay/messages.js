// Promises in a written history, and whom bulk reminders would then start with.
import { savePromise } from '../../src/data/messages/promises.js';
import { readStudentsToRemind } from '../../src/data/messages/recipients.js';
import { REMINDER_LISTS } from '../../src/rules/recipients.js';
import { studentOf } from './lookups.js';

export const MESSAGE_STEPS = {
  promise: async (gate, step) => gate.write(savePromise, [await studentOf(gate, step)], step),
};

export async function describeReminders(db) {
  const overdue = (await readStudentsToRemind(db)).filter(REMINDER_LISTS.overdue);
  return overdue.filter(({ ticked }) => ticked).map(({ name }) => name);
}
