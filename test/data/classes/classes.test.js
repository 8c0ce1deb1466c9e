// Classes, and what is done to a whole class.
import { describeLedgers } from '../../../dev/replay/history.js';
import {
  moveToClass,
  previewClassWaiver,
  previewMove,
} from '../../../src/data/classes/classActions.js';
import { deleteClassGroup, readClasses } from '../../../src/data/classes/classes.js';
import { confirmDate } from '../../../src/data/fees/clock.js';
import { waiveClassMonth } from '../../../src/data/fees/waivers.js';
import { aClass, aPayment, aStudent, databaseAfter } from '../../support/academy.js';

const ALI = [aClass(), aStudent('Ali')];
const PHONE = { phone: '0300-0000001' };
const FAMILY = [aClass(), aStudent('Ali', PHONE), aStudent('Sana', PHONE)];

async function accountOf(gate, name = 'Ali') {
  return (await gate.read(describeLedgers)).students[name];
}

async function linesOn(gate, day, name) {
  gate.today = day;
  await gate.write(confirmDate);
  return (await accountOf(gate, name)).lines;
}

test('closing and reopening a class keeps its fee', async () => {
  const gate = await databaseAfter([
    ...ALI,
    { do: 'editClass', class: 'A', active: false },
    { do: 'editClass', class: 'A', active: true },
  ]);
  expect(await linesOn(gate, '2027-04-01')).toContain('2027-04 0/2000 pending');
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
    'waiving its month (whole: %s) lowers a second class’s student by its share and skips touched rows',
    async (whole, ali) => {
      const gate = await databaseAfter(CLASS);
      const wanted = { ...TICKED, month: '2027-03', whole };
      expect((await gate.read(previewClassWaiver, wanted)).map(({ skipped }) => skipped)).toEqual([
        undefined,
        'edited',
        'waived',
        undefined,
      ]);
      expect(await gate.write(waiveClassMonth, wanted)).toBe(2);
      expect(await accountOf(gate)).toMatchObject(ali);
      expect((await accountOf(gate, 'Sana')).lines).toEqual(['2027-03 0/900 pending']);
      expect(await gate.write(waiveClassMonth, wanted)).toBe(0);
    },
  );

  test('moving it bills next month what the preview showed', async () => {
    const gate = await databaseAfter(CLASS);
    const wanted = { ...TICKED, toClassId: 2 };
    expect((await gate.read(previewMove, wanted)).map(({ newFee }) => newFee)).toEqual([
      100_000, 100_000, 100_000, 90_000,
    ]);
    await gate.write(moveToClass, wanted);
    expect(await linesOn(gate, '2027-04-01', 'Sana')).toEqual([
      '2027-03 0/2700 overdue',
      '2027-04 0/900 pending',
    ]);
  });
});
