// Classes, and what is done to a whole class.
import { moveToClass } from '../../../src/data/classes/classActions.js';
import {
  deleteClassGroup,
  readClasses,
  updateClassGroup,
} from '../../../src/data/classes/classes.js';
import { undoChanges } from '../../../src/data/fees/changeTracking.js';
import { waiveClassMonth } from '../../../src/data/fees/waivers.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';
import { accountOf, linesOf, openOn } from '../../support/ledgers.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

test('closing and reopening a class keeps its fee', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'editClass', class: 'A', active: false },
    { do: 'editClass', class: 'A', active: true },
  ]);
  await openOn(gate, '2027-04-01');
  expect(await linesOf(gate)).toContain('2027-04 0/2000 pending');
});

test('a class with students cannot be deleted, and says how many; an empty one can', async () => {
  const gate = await databaseAfter([...FAMILY, aClass('B')]);
  await expect(gate.write(deleteClassGroup, 1)).rejects.toMatchObject({
    code: 'classHasStudents',
    values: { count: 2 },
  });
  await gate.write(deleteClassGroup, 2);
  expect(await gate.read(readClasses)).toMatchObject([{ name: 'A' }]);
});

describe('a whole class', () => {
  const CLASS = [
    aClass(),
    aClass('B', 1000),
    aStudent('Ali'),
    aStudent('Hira'),
    aStudent('Omar'),
    aStudent('Sana', { classes: ['A', 'B'], discount: '10%' }),
    aPayment('Ali', 500),
    { do: 'editMonth', student: 'Hira', month: '2027-03', amount: 1500 },
    { do: 'waive', student: 'Omar', month: '2027-03' },
  ];
  const TICKED = { classId: 1, studentIds: [1, 2, 3, 4] };

  test.each([
    [true, { lines: ['2027-03 0/2000 waived'], credit: 500 }],
    [false, { lines: ['2027-03 500/2000 waived'], credit: 0 }],
  ])(
    'waiving its month (whole: %s) lowers a second class’s student by its part and skips a waived fee',
    async (whole, ali) => {
      const gate = await databaseAfter(CLASS);
      const wanted = { ...TICKED, month: '2027-03', whole };
      const namesWaived = async () =>
        (await gate.write(waiveClassMonth, wanted)).students.map(({ name }) => name);
      expect(await namesWaived()).toEqual(['Ali', 'Hira', 'Sana']);
      expect(await linesOf(gate, 'Hira')).toEqual(['2027-03 0/1500 waived']);
      expect(await accountOf(gate)).toMatchObject(ali);
      expect((await accountOf(gate, 'Sana')).lines).toEqual(['2027-03 0/900 pending']);
      expect(await namesWaived()).toEqual([]);
    },
  );

  test('waiving it for those ticked leaves the others', async () => {
    const gate = await databaseAfter(CLASS);
    await gate.write(waiveClassMonth, { classId: 1, month: '2027-03', studentIds: [2] });
    expect(await linesOf(gate, 'Hira')).toEqual(['2027-03 0/1500 waived']);
    expect(await linesOf(gate)).toEqual(['2027-03 500/2000 partial']);
  });

  test.each([
    ['one of them has paid', createPayment, [2], { amount: 100 }],
    ['the old class has a new fee', updateClassGroup, 1, { monthlyFee: 9000 }],
    ['the old class is deleted', deleteClassGroup, 1],
  ])('its move cannot be undone once %s', async (title, ...write) => {
    const gate = await databaseAfter(CLASS);
    const { undo } = await gate.write(moveToClass, { ...TICKED, toClassId: 2 });
    await gate.write(...write);
    await expect(gate.write(undoChanges, undo)).rejects.toMatchObject({ code: 'undoTooLate' });
  });

  test('it cannot be moved to a closed class', async () => {
    const gate = await databaseAfter([...CLASS, { do: 'editClass', class: 'B', active: false }]);
    await expect(gate.write(moveToClass, { ...TICKED, toClassId: 2 })).rejects.toMatchObject({
      code: 'choiceMissing',
    });
  });

  test('moving it bills next month what the preview showed', async () => {
    const gate = await databaseAfter(CLASS);
    const wanted = { ...TICKED, toClassId: 2 };
    const { students } = await gate.preview(moveToClass, wanted);
    expect(students.map(({ plan }) => plan.after.monthlyFee)).toEqual([
      100_000, 100_000, 100_000, 90_000,
    ]);
    await gate.write(moveToClass, wanted);
    await openOn(gate, '2027-04-01');
    expect(await linesOf(gate, 'Sana')).toEqual([
      '2027-03 0/2700 overdue',
      '2027-04 0/900 pending',
    ]);
  });
});
