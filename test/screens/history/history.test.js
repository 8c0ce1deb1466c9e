// The academy's history, through the real routes on each phone.
import { screen } from '@testing-library/react-native';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { expectFigure, expectText, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { expectRow } from '../../support/listRows.js';

const CLASS = [
  aClass(),
  ...['Ali', 'Sana', 'Omar'].map((name) => aStudent(name, { joined: '2027-01-04' })),
];

async function openHistory(database) {
  await openApp({ database, path: '/more' });
  await tap('History');
}

test('with nothing changed it says what will be listed', async () => {
  await openHistory(await databaseAfter(CLASS));
  await expectText('Nothing has been changed');
});

test('a refund, a leaving and a deleted student read as sentences', async () => {
  const database = await databaseAfter([
    ...CLASS,
    aPayment('Ali', 10_000),
    { do: 'refund', student: 'Ali', amount: 4000 },
    { do: 'leave', student: 'Sana', date: '2027-01-20' },
    aPayment('Omar', 700),
  ]);
  await database.write(deleteStudent, 3);
  await openHistory(database);
  await expectText('Omar was deleted. They had paid Rs 700.');
  await expectText('Receipts: 2');
  await expectRow(/waived for February 2027/, /Sana.*waived for March 2027/);
  await tap(/Rs 4,000 of the advance was refunded \(Cash, 10 March 2027\)/);
  expect(screen).toHavePathname('/student/1');
});

test('an action on a class is one row, which opens each student’s', async () => {
  await openHistory(
    await databaseAfter([...CLASS, { do: 'waiveClass', class: 'A', month: '2027-03' }]),
  );
  await expectRow('Today · Ali', /Rs 2,000 for A was waived for March 2027/);
  await tap(/2 more/);
  await tap(/Omar/);
  await expectFigure('Owes Rs 4,000');
  expect(screen).toHavePathname('/student/3');
});
