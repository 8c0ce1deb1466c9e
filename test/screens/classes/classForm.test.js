// Changing a class and taking students into it, through the real routes on each phone.
import { fireEvent, screen } from '@testing-library/react-native';
import { readClass } from '../../../src/data/classes/classes.js';
import { readStudent } from '../../../src/data/students/studentList.js';
import { createLocale } from '../../../src/i18n/locale.js';
import { runRead } from '../../../src/state/database.js';
import { expectFigure, expectGone, expectText, fill, openApp, tap } from '../../phone/app.js';
import { aClass, aStudent, databaseAfter } from '../../support/academy.js';
import { readBilledLines } from '../../support/tutor.js';

const TWO = [aClass(), aStudent('Ali'), aStudent('Sana', { discount: 500 })];

async function openForm(steps) {
  await openApp({ database: await databaseAfter(steps), path: '/class/form?id=1' });
}

test('reopening a class names whom it bills, and bills no one until that is agreed', async () => {
  await openForm([
    ...TWO,
    aStudent('Omar'),
    { do: 'leave', student: 'Omar' },
    { do: 'editClass', class: 'A', active: false },
    { on: '2027-04-10', do: 'open' },
  ]);
  fireEvent(await screen.findByLabelText('Active'), 'valueChange', true);
  await tap('Save');
  await expectText('This will bill 2 students');
  await expectText('April 2027: Rs 1,500 is billed');
  await expectText('Sana');
  await tap('Cancel');
  expect(await runRead(readBilledLines, 2)).toEqual(['2027-03 1500']);
  await tap('Save');
  await tap('Save and bill Rs 3,500');
  await expectText('Saved');
  expect(await runRead(readBilledLines, 2)).toEqual(['2027-03 1500', '2027-04 1500']);
});

test('when the fee rises, present students can stay on the old one', async () => {
  await openForm(TWO);
  await fill({ 'Monthly fee': '1800' });
  await expectGone(/Keep present students/);
  await fill({ 'Monthly fee': '2500' });
  await tap(/Keep present students/, 'checkbox');
  await expectText('Stays at Rs 1,500, as an agreed fee');
  await tap('Save');
  await expectText('Saved');
  expect((await runRead(readClass, 1)).monthlyFee).toBe(250_000);
  expect((await runRead(readStudent, 1)).monthlyFee).toBe(200_000);
  expect((await runRead(readStudent, 2)).monthlyFee).toBe(150_000);
});

test('"Make it inactive" saves nothing else, and what was typed stays in the form', async () => {
  await openForm(TWO);
  await fill({ 'Class name': 'Half typed', 'Monthly fee': '9' });
  await tap('Delete class');
  await expectText('No more months will be billed');
  await tap('Make it inactive');
  await expectText('The class is now inactive');
  expect(await runRead(readClass, 1)).toMatchObject({
    name: 'A',
    monthlyFee: 200_000,
    active: false,
  });
  expect(screen.getByLabelText('Class name')).toHaveDisplayValue('Half typed');
  await tap('Save');
  await expectText('Saved');
  expect(await runRead(readClass, 1)).toMatchObject({ name: 'Half typed', active: false });
});

test('a class takes in several existing students, and says first what each will pay', async () => {
  const steps = [
    aClass(),
    aClass('B', 1000),
    aStudent('Ali'),
    aStudent('Sana', { classes: ['B'] }),
    aStudent('Omar', { classes: [] }),
  ];
  await openApp({ database: await databaseAfter(steps), path: '/class/1' });
  await tap('Add existing');
  await tap(/Sana/, 'checkbox');
  expect(screen.queryByRole('checkbox', { name: /Ali/ })).toBeNull();
  await fill({ [createLocale('en').t('students.search')]: 'omar' });
  await expectGone('Sana');
  await tap(/Omar/, 'checkbox');
  await tap('Continue with 2 students');
  await expectText('Monthly fee: Rs 2,000 March 2027: Rs 2,000 is billed');
  await tap('Change March too', 'checkbox');
  await expectText('Monthly fee: Rs 1,000 → Rs 3,000 March 2027: Rs 1,000 → Rs 3,000');
  await tap('Add 2 students');
  await expectFigure('Due Rs 6,000');
  await tap('Undo');
  await expectFigure('Due Rs 2,000');
});
