// Promises to pay: whom they hold back from reminders, and when they end.
import fs from 'node:fs';
import path from 'node:path';
import { describeLedgers, replayFile } from '../../../dev/replay/history.js';
import { describeReminders } from '../../../dev/replay/messages.js';
import { STEPS } from '../../../dev/replay/steps.js';
import { undoChanges } from '../../../src/data/fees/changeTracking.js';
import { readOpenDues } from '../../../src/data/fees/credit.js';
import { deleteDue } from '../../../src/data/fees/dues.js';
import { waiveDue } from '../../../src/data/fees/waivers.js';
import {
  countDuePromises,
  readPromisedDay,
  readPromises,
  savePromise,
} from '../../../src/data/messages/promises.js';
import { TODAY, aPayment } from '../../support/academy.js';
import { aSibling, siblingDatabase } from '../../support/messages.js';

const promise = (student, date) => ({ do: 'promise', student, date });

test('a promise holds reminders back until its day has passed', async () => {
  const file = path.join(__dirname, '../../cases/promise.json');
  expect(await replayFile(file)).toMatchObject(JSON.parse(fs.readFileSync(file, 'utf8')).expect);
});

test('a promise is for today or later, from one who owes, and a new one replaces it', async () => {
  const gate = await siblingDatabase([aPayment('Sara', 3000)]);
  const before = await gate.read(describeLedgers);
  await expect(gate.write(savePromise, [1], { date: '2027-03-09' })).rejects.toThrow('pastDate');
  await expect(gate.write(savePromise, [1], { date: '2027-02-30' })).rejects.toThrow('badDate');
  await expect(gate.write(savePromise, [2], { date: TODAY })).rejects.toThrow('nothingToPromise');
  await gate.write(savePromise, [1, 2], { date: TODAY });
  await gate.write(savePromise, [1], { date: '2027-03-15' });
  expect(await gate.read(readPromises)).toMatchObject([{ name: 'Ali', promisedOn: '2027-03-15' }]);
  expect(await gate.read(describeLedgers)).toEqual(before);
});

test('a part payment leaves it; paying all ends it, and the next fee does not bring it back', async () => {
  const gate = await siblingDatabase([
    promise('Ali', '2027-05-20'),
    promise('Sara', '2027-05-20'),
    aPayment('Ali', 1500),
  ]);
  expect(await gate.read(readPromisedDay, 1)).toBe('2027-05-20');
  await STEPS.pay(gate, aPayment('Ali', 1500));
  gate.today = '2027-04-20';
  await STEPS.open(gate);
  expect(await gate.read(describeReminders)).toEqual(['Ali']);
});

test('it ends too when the last due is waived or deleted', async () => {
  const gate = await siblingDatabase([
    aPayment('Ali', 1500),
    aPayment('Sara', 3000),
    { do: 'charge', student: 'Sara', name: 'Notes', amount: 300 },
    promise('Ali', TODAY),
    promise('Sara', TODAY),
    { do: 'waive', student: 'Ali', month: '2027-03' },
  ]);
  expect(await gate.read(readPromises)).toMatchObject([{ name: 'Sara' }]);
  await gate.write(deleteDue, (await gate.read(readOpenDues, [2]))[0].id);
  expect(await gate.read(readPromises)).toEqual([]);
});

test('Home counts today’s promises and the missed, and not those to come', async () => {
  const gate = await siblingDatabase([
    aSibling('Omar', 2),
    promise('Ali', '2027-03-11'),
    promise('Sara', '2027-03-13'),
    promise('Omar', '2027-03-12'),
    { on: '2027-03-12', do: 'open' },
  ]);
  expect(await gate.read(countDuePromises)).toEqual({ today: 1, missed: 1 });
  expect((await gate.read(readPromises)).map(({ name }) => name)).toEqual(['Omar', 'Ali', 'Sara']);
});

test('undoing the waiver that ended a promise brings the promise back', async () => {
  const gate = await siblingDatabase([promise('Ali', '2027-03-20'), aPayment('Ali', 1500)]);
  const [due] = await gate.read(readOpenDues, [1]);
  const { undo } = await gate.write(waiveDue, due.id, {});
  expect(await gate.read(readPromisedDay, 1)).toBeNull();
  await gate.write(undoChanges, undo);
  expect(await gate.read(readPromisedDay, 1)).toBe('2027-03-20');
});
