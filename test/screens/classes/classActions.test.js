// Families and a class's own page, through the real routes on each phone.
import { expectFigure, expectText, fill, openApp, tap } from '../../phone/app.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';

const PHONE = { phone: '0300-0000001' };
const ACADEMY = [
  aClass(),
  aClass('B', 1000),
  aStudent('Ali', PHONE),
  aStudent('Hira', { ...PHONE, classes: ['A', 'B'] }),
  aStudent('Omar', PHONE),
  { do: 'editMonth', student: 'Omar', month: '2027-03', amount: 1500 },
];

async function tickEveryone() {
  await openApp({ database: await databaseAfter(ACADEMY), path: '/class/1' });
  await tap('Select students');
  await tap(/Select all/, 'checkbox');
}

test('a charge for the class shows its total first', async () => {
  await tickEveryone();
  await tap('Add charge');
  await tap('Notes', 'radio');
  await fill({ Amount: '300' });
  await expectText('3 students will owe Rs 300 each: Rs 900 in all.');
  await tap('Save');
  await expectFigure('Due Rs 7,400');
});

test('waiving the month shows who is waived, lowered and skipped', async () => {
  await tickEveryone();
  await tap('Waive a month');
  await expectText('Lowered from Rs 3,000 to Rs 1,000');
  await expectText('Skipped: already edited');
  await expectFigure('Taken off in all Rs 4,000');
  await tap('Waive for 2 students');
  await expectFigure('Due Rs 2,500');
});

test('some move to another class at its fee, and the rest are marked left', async () => {
  await tickEveryone();
  await tap(/Omar/, 'checkbox');
  await tap('Move class');
  await expectText('Rs 3,000 → Rs 1,000');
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
