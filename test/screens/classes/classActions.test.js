// Families and a class's own page, through the real routes on each phone.
import { expectFigure, expectGone, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { expectRow } from '../../support/listRows.js';

const PHONE = { phone: '0300-0000001' };
const ACADEMY = [
  aClass(),
  aClass('B', 1000),
  aStudent('Ali', PHONE),
  aStudent('Hira', { ...PHONE, classes: ['A', 'B'] }),
  aStudent('Omar', PHONE),
  { do: 'editMonth', student: 'Omar', month: '2027-03', amount: 1500 },
];

async function tickEveryone(...steps) {
  await openApp({ database: await databaseAfter([...ACADEMY, ...steps]), path: '/class/1' });
  await tap('Select students');
  await tap(/Select all/, 'checkbox');
}

test('a charge for the class shows its total first, and can be undone', async () => {
  await tickEveryone();
  await tap('Add charge');
  await tap('Notes', 'radio');
  await fill({ Amount: '300' });
  await expectText('3 students will owe Rs 300 each: Rs 900 in all.');
  await tap('Save');
  await expectRow('Ali', /Rs 2,300/);
  await expectRow('Hira', /Rs 3,300/);
  await expectRow('Omar', /Rs 1,800/);
  await expectFigure('Due Rs 5,500');
  await tap('Undo');
  await expectRow('Ali', /Rs 2,000/);
});

test('waiving the month shows who is waived and who is lowered, and can be undone', async () => {
  await tickEveryone();
  await tap('Waive a month');
  await expectText('March 2027: Rs 3,000 → Rs 1,000');
  await expectText('March 2027: Rs 1,500 is waived');
  await expectFigure('Total waived Rs 5,500');
  await tap('Waive for 3 students');
  await expectFigure('Due Rs 0');
  await expectRow('Hira', /Rs 1,000/);
  await tap('Undo');
  await expectFigure('Due Rs 5,500');
});

test('waiving a month that holds money asks what becomes of it, and an unbilled month has nothing to waive', async () => {
  await tickEveryone(aPayment('Ali', 2000), aPayment('Omar', 500));
  await tap('Waive a month');
  await tap('Stays paid', 'radio');
  await tap('Previous month');
  await expectText(/nothing to waive/);
  expect(await find('Waive this month')).toBeDisabled();
  await tap('Next month');
  await expectFigure('Total waived Rs 3,000');
  await tap('Waive for 2 students');
  await expectFigure('Due Rs 2,500');
});

test('"Change March too" shows the change to March as it was billed, and the move can be undone', async () => {
  await tickEveryone(
    { do: 'editClass', class: 'A', fee: 2500 },
    { do: 'editClass', class: 'B', fee: 2400 },
  );
  await tap('Move class');
  await tap(/Change March too/, 'checkbox');
  await expectText('Monthly fee: Rs 2,500 → Rs 2,400 March 2027: Rs 2,000 → Rs 2,400');
  await tap('Move 3 students');
  await expectFigure('Due Rs 1,500');
  await tap('Undo');
  await expectFigure('Due Rs 5,500');
  await expectRow('Ali', /Rs 2,000/);
});

test('marking a class left names the other classes, and the page then names who still owes', async () => {
  await tickEveryone(aPayment('Ali', 2000));
  await tap('Mark left');
  await expectText('Also leaves B');
  await tap('Yes, mark left');
  await expectText('No longer in this class, and still owing');
  await expectRow('Hira', /Rs 2,000/);
  await expectGone('Ali');
  await tap('Undo');
  await expectRow('Hira', /Rs 3,000/);
  await expectText('Ali');
});

test('some move to another class at its fee, and the rest are marked left', async () => {
  await tickEveryone();
  await tap(/Omar/, 'checkbox');
  await tap('Move class');
  await expectText('Monthly fee: Rs 3,000 → Rs 1,000');
  await tap(/Change March too/, 'checkbox');
  await tap('Move 2 students');
  await tap('Select students');
  await tap(/Omar/, 'checkbox');
  await tap('Mark left');
  await tap('Also waive March’s unpaid Rs 1,500', 'checkbox');
  await tap('Yes, mark left');
  await expectText('No students in this class');
  await tap('Back');
  await expectFigure('Due Rs 2,000');
});

test('a family payment leaves out an unticked child, and "Not a sibling" takes one out', async () => {
  await openApp({ database: await databaseAfter(ACADEMY), path: '/student/1' });
  await expectText('Family owes Rs 6,500');
  await tap('Add payment');
  await tap(/Pay for the family/, 'checkbox');
  await tap('Hira', 'checkbox');
  await tap('Save Rs 3,500 cash');
  await tap('Done');
  await tap(/Family owes Rs 3,000/);
  await tap('Not a sibling: Hira');
  await expectText('Family owes nothing');
});
