// Admitting and changing a student, through the real form on each phone.
import { screen, waitFor } from '@testing-library/react-native';
import { readStudent } from '../../../src/data/students/studentList.js';
import { runRead } from '../../../src/state/database.js';
import { expectText, fill, find, openApp, pickDateTime, tap } from '../../phone/app.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';
import { readBilledLines } from '../../support/tutor.js';

async function openForm(steps = [aClass()], query = '') {
  await openApp({ database: await databaseAfter(steps), path: `/student/form${query}` });
  await screen.findByLabelText('Name');
}

const expectField = (label, text) =>
  waitFor(() => expect(screen.getByLabelText(label)).toHaveDisplayValue(text));
const expectBilled = (studentId, lines) =>
  waitFor(async () => expect(await runRead(readBilledLines, studentId)).toEqual(lines));

test('the monthly fee follows the classes and discount, and typing over it makes it agreed', async () => {
  await openForm([aClass(), aClass('B', 1000)]);
  await fill({ Name: 'Hira' });
  await expectText('No monthly fee will be billed.');
  await tap('A · Rs 2,000', 'checkbox');
  await tap('B · Rs 1,000', 'checkbox');
  await tap('Percent', 'radio');
  await fill({ 'Percent off each month': '10' });
  await expectField('Monthly fee', '2,700');

  await fill({ Name: 'Ali', 'Monthly fee': '2500' });
  expect(await find('None', 'radio')).toBeChecked();
  await expectText('An agreed fee, in place of the class fee of Rs 3,000.');
  await tap('Fixed', 'radio');
  await expectField('Monthly fee', '3,000');

  await fill({ 'Monthly fee': '۲۴۰۰' });
  await expectText('Saving will bill 1 month, Rs 2,400.');
  await tap('Save');
  await expectBilled(1, ['2027-03 2400']);
  expect(await runRead(readStudent, 1)).toMatchObject({ agreedFee: 240_000, discountType: 'none' });
});

test('the part month is suggested, and the total has the admission fee in it', async () => {
  await openForm([aClass()], '?classId=1');
  await fill({ Name: 'Ali', 'Admission fee (optional)': '500' });
  await expectText('Saving will bill 1 month and admission, Rs 2,500.');
  await tap('Bill 22 days of March only: Rs 1,419');
  await fill({ 'Monthly fee': '3100' });
  await expectField('Fee for March only', '2,200');
  await fill({ 'Fee for March only': '2000', 'Monthly fee': '3000' });
  await expectText('Saving will bill 1 month and admission, Rs 2,500.');
  await tap('Save');
  await expectBilled(1, ['2027-03 2000', '2027-03 Admission fee 500']);
  expect((await runRead(readStudent, 1)).monthlyFee).toBe(300_000);
});

test('a join date ahead bills nothing yet, and says when billing starts', async () => {
  await openForm([aClass()], '?classId=1');
  await tap(/^Bill 22 days/);
  await pickDateTime('Join date', '2027-04-12');
  await expectText('Billing starts in April 2027.');
  expect(screen.queryByLabelText(/^Fee for/)).toBeNull();
});

test('a bad fee, fee day or second number gets its message, and stays as typed', async () => {
  await openForm();
  await tap(/More details/);
  const typed = { Name: 'Ali', 'Monthly fee': '0', 'Own fee day': '29', 'Second phone': 'home' };
  await fill(typed);
  await tap('Save');
  for (const message of [/more than zero/, /from 1 to 28/, /digits only/])
    await find(message, 'alert');
  for (const [label, text] of Object.entries(typed)) await expectField(label, text);
  await fill({ 'Monthly fee': '10,000,001' });
  await find(/at most Rs 10,000,000/, 'alert');

  await fill({ 'Monthly fee': '1800', 'Own fee day': '28', 'Second phone': '0321 0000002' });
  await tap('Save');
  await expectBilled(1, ['2027-03 1800']);
  expect(await runRead(readStudent, 1)).toMatchObject({
    classIds: [],
    feeDay: 28,
    phoneKey2: '+923210000002',
  });
});

test('the roll number follows the class until one is typed, and is no change to ask about', async () => {
  const steps = [
    aClass(),
    aClass('B'),
    aStudent('Ali', { roll: '7' }),
    aStudent('Sana', { classes: ['B'], roll: 'B-09' }),
  ];
  await openForm(steps, '?classId=1');
  await expectField('Roll number', '8');
  await tap('Back');
  await waitFor(() => expect(screen).toHavePathname('/'));

  await tap('Add student');
  await tap(/^B/, 'checkbox');
  await expectField('Roll number', 'B-10');
  await fill({ 'Roll number': '40' });
  await tap(/^B/, 'checkbox');
  await fill({ Name: 'Hira' });
  await expectText('No monthly fee will be billed.');
  await expectField('Roll number', '40');
});

test('a class added from the form comes back ticked', async () => {
  await openForm([]);
  await fill({ Name: 'Ali' });
  await tap('Add class');
  await fill({ 'Class name': 'Physics', 'Monthly fee': '1500' });
  await tap('Save');
  await waitFor(async () => expect(await find('Physics · Rs 1,500', 'checkbox')).toBeChecked());
  await tap('Save');
  await expectBilled(1, ['2027-03 1500']);
});

test('a twin or a used roll number is asked about before anything is saved', async () => {
  await openForm(
    [aClass(), aStudent('Ali Raza', { phone: '0300-0000001', roll: '7' })],
    '?classId=1',
  );
  await fill({ Name: 'ali  raza', Phone: '+92 300 0000001' });
  await tap('Save');
  await expectText('Is this the same student?');
  await tap('Keep editing');
  await expectBilled(2, []);

  await fill({ Name: 'Sana Raza', 'Roll number': '07' });
  await tap('Save');
  await expectText('A classmate already has roll number 7.');
  await tap('Save anyway');
  await expectBilled(2, ['2027-03 2000']);
});

test('giving a student a class says first what it bills', async () => {
  await openForm([aClass(), aStudent('Ali', { classes: [] })], '?id=1');
  await tap(/^A/, 'checkbox');
  await expectText('Saving will bill 1 month, Rs 2,000.');
  await expectBilled(1, []);
  await tap('Save');
  await expectBilled(1, ['2027-03 2000']);
});

test('"Change March too" shows what March was really billed', async () => {
  await openForm(
    [aClass('A', 1000), aStudent('Ali'), { do: 'editClass', class: 'A', fee: 1500 }],
    '?id=1',
  );
  await fill({ 'Monthly fee': '1400' });
  await expectText('Monthly fee: Rs 1,500 → Rs 1,400');
  await tap('Save');
  await expectText('Rs 1,000 → Rs 1,400');
  await tap('Change March too');
  await expectBilled(1, ['2027-03 1400']);
});

test('an agreed fee can be ended, which returns to the class fee', async () => {
  await openForm([aClass(), aStudent('Ali', { fee: 1500 })], '?id=1');
  await tap('Use the class fee');
  await expectField('Monthly fee', '2,000');
  await tap('Save');
  await tap('From next month');
  await expectBilled(1, ['2027-03 1500']);
  expect(await runRead(readStudent, 1)).toMatchObject({ agreedFee: null, monthlyFee: 200_000 });
});

test.each([
  ['Waive 2 months', ' waived'],
  ['Keep as billed', ''],
])('moving the join date past billed months offers to waive them: %s', async (answer, waived) => {
  await openForm([aClass(), aStudent('Ali', { joined: '2027-01-05' })], '?id=1');
  await pickDateTime('Join date', '2027-03-02');
  await tap('Save');
  await expectText(/January 2027: Rs 2,000 is waived February 2027: Rs 2,000 is waived/);
  await tap(answer);
  await expectText('Saved');
  await expectBilled(1, [`2027-01 2000${waived}`, `2027-02 2000${waived}`, '2027-03 2000']);
});
