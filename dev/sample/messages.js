// The sample academy's wallet, and three promises: one missed, one for today and one to come.
import { updateAccounts } from '../../src/data/messages/accounts.js';
import { savePromise } from '../../src/data/messages/promises.js';
import { readStudentsToRemind } from '../../src/data/messages/recipients.js';
import { shiftDay } from '../../src/rules/days.js';
import { REMINDER_LISTS } from '../../src/rules/recipients.js';

export async function fillSampleMessages(db) {
  await updateAccounts(db, { walletANumber: '0300-0000000' });
  const owing = await readStudentsToRemind(db);
  const promising = [
    ...owing.filter(REMINDER_LISTS.overdue).slice(1),
    ...owing.filter(REMINDER_LISTS.pending),
  ];
  const lastWeek = { ...db, today: shiftDay(db.today, -7) };
  for (const [index, { id }] of promising.slice(0, 3).entries())
    await savePromise(lastWeek, [id], { date: shiftDay(db.today, (index - 1) * 3) });
}
