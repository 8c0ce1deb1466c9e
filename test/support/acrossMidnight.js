// Takes a payment at the moment given and another an hour later, and prints the books.
// It runs in a process of its own, since only that can have a time zone of its own.
import { describeBooks } from '../../dev/replay/history.js';
import { takePayment } from '../../src/data/payments/payments.js';
import { dayOf } from '../../src/rules/days.js';
import { aClass, aStudent, booksAfter } from './academy.js';

const desk = await booksAfter([aClass(), aStudent('Ali')]);
for (const later of [0, 3_600_000]) {
  desk.today = dayOf(new Date(Date.parse(process.argv[2]) + later));
  await desk.write(takePayment, [1], { amount: 1500 });
}
console.log(JSON.stringify(await desk.read(describeBooks)));
