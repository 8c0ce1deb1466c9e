// Finding students, and the free tier's limit.
import { readRegister, saveRegister } from '../../../src/data/attendance/registers.js';
import { catchUpBilling } from '../../../src/data/fees/clock.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { readMonthFigures } from '../../../src/data/reports/figures.js';
import { updateAcademy } from '../../../src/data/settings/academy.js';
import { markLeft, restoreStudent } from '../../../src/data/students/leaving.js';
import { readStudent, searchStudents } from '../../../src/data/students/studentList.js';
import { createStudentWithCharge, createStudents } from '../../../src/data/students/students.js';
import { TODAY, aClass, aStudent, databaseAfter, manyStudents } from '../../support/academy.js';

const NEWCOMER = { name: 'Zain', classIds: [1], joinDate: TODAY };

describe('search', () => {
  const ODD = `Robert'); DROP TABLE Student;-- 50%`;
  let gate;
  beforeAll(async () => {
    gate = await databaseAfter([aClass('FSc Physics'), aClass('نہم')]);
    const students = [
      { name: 'Ali Raza', fatherName: 'Tariq Raza', phone: '0300-0000001', rollNo: '17' },
      { name: 'Sana Khan', phone: '+92 321 5550002', rollNo: '7', classIds: [] },
      { name: 'علی کریم شاہ', classIds: [2] },
      { name: ODD, classIds: [] },
    ];
    await gate.write(
      createStudents,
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
    ['50%', [ODD]],
    [`'); drop`, [ODD]],
    ['a_i', ['Ali Raza']],
    ['z%z_w', []],
    ['raza 0300', ['Ali Raza']],
    ['physics, tariq.', ['Ali Raza']],
  ])('%s finds %j', async (query, names) => {
    const { students, counts } = await gate.read(searchStudents, { query });
    expect(students.map(({ name }) => name)).toEqual(names);
    expect(counts.all).toBe(names.length);
  });
});

test('a payment can be taken from a leaver who owes, but settled leavers are not listed', async () => {
  const gate = await databaseAfter([
    aClass(),
    aStudent('Ali'),
    aStudent('Hira', { classes: [] }),
    aStudent('Zain'),
  ]);
  await gate.write(markLeft, [1, 2]);
  expect((await gate.read(searchStudents, { chip: 'payers' })).students).toMatchObject([
    { name: 'Zain' },
    { name: 'Ali' },
  ]);
});

test('changing the country reads every number again', async () => {
  const gate = await databaseAfter([aClass(), aStudent('Ali', { phone: '07400 123456' })]);
  await gate.write(updateAcademy, { country: 'GB' });
  expect((await gate.read(readStudent, 1)).phoneKey).toBe('+447400123456');
});

describe('on the free tier', () => {
  test('the 31st student is refused until one leaves, and a leaver can still come back', async () => {
    const gate = Object.assign(await databaseAfter([aClass(), ...manyStudents(30)]), {
      pro: false,
    });
    await expect(gate.write(createStudentWithCharge, NEWCOMER)).rejects.toMatchObject({
      code: 'freeLimit',
    });
    await gate.write(markLeft, [1]);
    await expect(gate.write(createStudents, [NEWCOMER, NEWCOMER])).rejects.toMatchObject({
      code: 'freeLimit',
    });
    await gate.write(createStudentWithCharge, NEWCOMER);
    await gate.write(restoreStudent, 1);
    expect((await gate.read(searchStudents)).counts.all).toBe(31);
  });

  test('when Pro lapses with 200 students, all 200 are still billed, paid for and marked', async () => {
    const gate = Object.assign(await databaseAfter([aClass(), ...manyStudents(200)]), {
      pro: false,
      today: '2027-04-01',
    });
    await gate.write(catchUpBilling);
    const { students } = await gate.read(readRegister, 1, gate.today);
    for (const { id } of students) await gate.write(createPayment, [id], { amount: 4000 });
    await gate.write(
      saveRegister,
      1,
      gate.today,
      Object.fromEntries(students.map(({ id }) => [id, 'absent'])),
    );
    expect(await gate.read(readMonthFigures, '2027-04')).toMatchObject({
      due: 200 * 200_000,
      outstanding: 0,
    });
    expect(
      (await gate.read(readRegister, 1, gate.today)).students.filter(
        ({ mark }) => mark === 'absent',
      ),
    ).toHaveLength(200);
  });
});
