// Finding students, and the free tier's limit.
import { keepRegister, readRegister } from '../../../src/data/attendance/registers.js';
import { catchUp } from '../../../src/data/fees/billing.js';
import { takePayment } from '../../../src/data/payments/payments.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { amendAcademy } from '../../../src/data/settings/academy.js';
import { bringBack, markLeft } from '../../../src/data/students/leaving.js';
import { readStudent, searchStudents } from '../../../src/data/students/studentList.js';
import { admitStudent, admitStudents } from '../../../src/data/students/students.js';
import { TODAY, aClass, aStudent, booksAfter, manyStudents } from '../../support/academy.js';

const NEWCOMER = { name: 'Zain', classIds: [1], joinDate: TODAY };

describe('search', () => {
  const ODD = `Robert'); DROP TABLE Student;-- 50%`;
  let desk;
  beforeAll(async () => {
    desk = await booksAfter([aClass('FSc Physics'), aClass('نہم')]);
    const students = [
      { name: 'Ali Raza', fatherName: 'Tariq Raza', phone: '0300-0000001', rollNo: '17' },
      { name: 'Sana Khan', phone: '+92 321 5550002', rollNo: '7', classIds: [] },
      { name: 'علی کریم شاہ', classIds: [2] },
      { name: ODD, classIds: [] },
    ];
    await desk.write(
      admitStudents,
      students.map((student) => ({ ...NEWCOMER, ...student })),
    );
  });

  test.each([
    ['  ALI   raza ', ['Ali Raza']],
    ['tariq', ['Ali Raza']],
    ['physics', ['Ali Raza']],
    ['0300-0000001', ['Ali Raza']],
    ['3000000001', ['Ali Raza']],
    ['+92 0300 0000001', ['Ali Raza']],
    ['0092 300 0000001', ['Ali Raza']],
    ['۰۳۰۰۰۰۰۰۰۰۱', ['Ali Raza']],
    ['0321 555', ['Sana Khan']],
    ['0002', ['Sana Khan']],
    ['۷', ['Sana Khan', 'Ali Raza']],
    ['علي كريم شاه', ['علی کریم شاہ']],
    ['نهم', ['علی کریم شاہ']],
    ['%', [ODD]],
    [`'); drop`, [ODD]],
    ['_', []],
  ])('%s finds %j', async (query, names) => {
    const { students, counts } = await desk.read(searchStudents, { query });
    expect(students.map(({ name }) => name)).toEqual(names);
    expect(counts.all).toBe(names.length);
  });
});

test('a payment can be taken from a leaver who owes, but settled leavers are not listed', async () => {
  const desk = await booksAfter([
    aClass(),
    aStudent('Ali'),
    aStudent('Hira', { classes: [] }),
    aStudent('Zain'),
  ]);
  await desk.write(markLeft, [1, 2]);
  expect((await desk.read(searchStudents, { chip: 'payers' })).students).toMatchObject([
    { name: 'Zain' },
    { name: 'Ali' },
  ]);
});

test('changing the country reads every number again', async () => {
  const desk = await booksAfter([aClass(), aStudent('Ali', { phone: '07400 123456' })]);
  await desk.write(amendAcademy, { country: 'GB' });
  expect((await desk.read(readStudent, 1)).phoneKey).toBe('+447400123456');
});

describe('on the free tier', () => {
  test('the 31st student is refused until one leaves, and a leaver can still come back', async () => {
    const desk = Object.assign(await booksAfter([aClass(), ...manyStudents(30)]), { pro: false });
    await expect(desk.write(admitStudent, NEWCOMER)).rejects.toMatchObject({ code: 'freeLimit' });
    await desk.write(markLeft, [1]);
    await expect(desk.write(admitStudents, [NEWCOMER, NEWCOMER])).rejects.toMatchObject({
      code: 'freeLimit',
    });
    await desk.write(admitStudent, NEWCOMER);
    await desk.write(bringBack, 1);
    expect((await desk.read(searchStudents)).counts.all).toBe(31);
  });

  test('when Pro lapses with 200 students, all 200 are still billed, paid for and marked', async () => {
    const desk = Object.assign(await booksAfter([aClass(), ...manyStudents(200)]), {
      pro: false,
      today: '2027-04-01',
    });
    await desk.write(catchUp);
    const { students } = await desk.read(readRegister, 1, desk.today);
    for (const { id } of students) await desk.write(takePayment, [id], { amount: 4000 });
    await desk.write(
      keepRegister,
      1,
      desk.today,
      Object.fromEntries(students.map(({ id }) => [id, 'absent'])),
    );
    expect(await desk.read(readMonthFigures, '2027-04')).toMatchObject({
      due: 200 * 200_000,
      outstanding: 0,
    });
    expect(
      (await desk.read(readRegister, 1, desk.today)).students.filter(
        ({ mark }) => mark === 'absent',
      ),
    ).toHaveLength(200);
  });
});
