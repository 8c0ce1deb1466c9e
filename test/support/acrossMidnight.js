// Takes a payment at the moment given and another an hour later, and prints the ledgers.
// It runs in a process of its own, since only that can have a time zone of its own.
import { describeLedgers } from '../../dev/replay/history.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { dayOf } from '../../src/rules/days.js';
import { aClass, aStudent, databaseAfter } from './academy.js';

const gate = await databaseAfter([aClass(), aStudent('Ali')]);
for (const later of [0, 3_600_000]) {
  gate.today = dayOf(new Date(Date.parse(process.argv[2]) + later));
  await gate.write(createPayment, [1], { amount: 1500 });
}
console.log(JSON.stringify(await gate.read(describeLedgers)));
