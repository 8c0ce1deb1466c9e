// What anyone at the desk may do, and what needs the owner's PIN.
import fs from 'node:fs';
import path from 'node:path';
import { DESK_ROUTES, OWNER_ROUTES } from '../../../src/components/pin/routeAccess.js';
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { moveToClass, readClassPage } from '../../../src/data/classes/classActions.js';
import { confirmDate } from '../../../src/data/fees/clock.js';
import { createCharge } from '../../../src/data/fees/dues.js';
import { readHome } from '../../../src/data/home/home.js';
import { createPayment } from '../../../src/data/payments/payments.js';
import { admitNewStudent } from '../../../src/data/students/admission.js';
import { searchStudents } from '../../../src/data/students/studentList.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { LockedError, defineWrite } from '../../../src/db/jobs.js';
import { TODAY, aClass, aStudent, databaseAfter, everyRow } from '../../support/academy.js';

function filesUnder(folder) {
  return fs.readdirSync(folder, { recursive: true }).filter((file) => /\.jsx?$/.test(file));
}

const JOBS = filesUnder('src/data')
  .flatMap((file) => Object.entries(require(path.resolve('src/data', file))))
  .filter(([, job]) => job?.kind);

const FOR_THE_DESK = `
  addExamTest addToClass admitNewStudent catchUpBilling clearLeftovers combineTests confirmDate
  createAcademy createCharge createExam createPayment createStudentWithCharge createStudents
  createTest createTests deleteHolidays deletePromise logOpenedMessage markHoliday moveRegister
  moveToClass recordPinCleared repairDatabase repriceThisMonth restoreStudent saveExamRemark
  saveLesson savePromise saveRegister saveTestMarks takeSnapshot updateFamilyLanguage
  updateNotSibling updateStudentDetails updateTest`
  .trim()
  .split(/\s+/);

let gate;

beforeEach(async () => {
  gate = await databaseAfter([
    aClass(),
    aClass('Cheap', 500),
    aClass('Dear', 3000),
    aStudent('Ali'),
  ]);
  gate.locked = true;
});

test('every route is classed as desk or owner', () => {
  const routes = filesUnder('app/(academy)')
    .map((file) => file.replace(/\.jsx$/, '').replace(/^\(tabs\).*/, '(tabs)'))
    .filter((route) => route !== '_layout');
  expect([...DESK_ROUTES, ...OWNER_ROUTES].sort()).toEqual([...new Set(routes)].sort());
  expect(fs.readdirSync('app').sort()).toEqual([
    '(academy)',
    '+not-found.jsx',
    '_layout.jsx',
    'onboarding.jsx',
  ]);
});

test('every write is classed, and only these are open to the desk', () => {
  expect(() => defineWrite(undefined, () => {})).toThrow('desk or owner');
  expect(
    JOBS.filter(([, job]) => job.access !== 'owner')
      .map(([name]) => name)
      .sort(),
  ).toEqual(FOR_THE_DESK);
});

test.each(JOBS.filter(([, job]) => job.access === 'owner'))(
  '%s is refused while locked',
  async (name, job) => {
    await expect(gate[job.kind](job, 1, {})).rejects.toBeInstanceOf(LockedError);
  },
);

const NEW = { name: 'Zain', classIds: [1], joinDate: TODAY };
const MOVE = { classId: 1, studentIds: [1] };

test.each([
  ['a back-dated payment', createPayment, [1], { amount: 100, date: '2027-03-09' }],
  ['a payment that waives the rest', createPayment, [1], { amount: 100, waiveRest: true }],
  ['a back-dated charge', createCharge, [1], { name: 'Notes', amount: 100, date: '2027-03-09' }],
  ['a discount', updateStudentDetails, 1, { discountType: 'flat', discountValue: '100' }],
  ['a lower agreed fee', updateStudentDetails, 1, { agreedFee: '1900' }],
  ['taking a student out of their class', updateStudentDetails, 1, { classIds: [] }],
  ['a new join date', updateStudentDetails, 1, { joinDate: '2027-09-01' }],
  ['a move to a cheaper class', moveToClass, { ...MOVE, toClassId: 2 }, null],
  ['admission at a lower fee', admitNewStudent, { ...NEW, agreedFee: '1500' }, null],
  ['admission with a lower first month', admitNewStudent, { ...NEW, firstFee: '500' }, null],
  ['admission with no fee this month', admitNewStudent, { ...NEW, billFrom: '2027-04' }, null],
])('%s needs the PIN', async (title, job, ...args) => {
  const before = await gate.read(everyRow);
  await expect(gate.write(job, ...args)).rejects.toBeInstanceOf(LockedError);
  expect(await gate.read(everyRow)).toEqual(before);
  gate.locked = false;
  await gate.write(job, ...args);
});

test('setting the clock back does not let the desk back-date a payment', async () => {
  gate.today = '2027-03-09';
  await expect(gate.write(createPayment, [1], { amount: 100 })).rejects.toBeInstanceOf(LockedError);
  gate.today = '2027-03-01';
  await expect(gate.write(confirmDate)).rejects.toBeInstanceOf(LockedError);
});

test('the desk admits, is paid and marks, billing goes on, and no total is read', async () => {
  await gate.write(admitNewStudent, { ...NEW, admissionFee: '500', chargeName: 'Admission' });
  await gate.write(moveToClass, { ...MOVE, toClassId: 3, thisMonth: true });
  gate.today = '2027-04-01';
  await gate.write(createPayment, [1], { amount: 1000 });
  await gate.write(saveRegister, 1, gate.today, { 2: 'present' });
  expect((await gate.read(searchStudents)).students).toMatchObject([
    { owes: 500_000 },
    { owes: 450_000 },
  ]);
  expect(await gate.read(readHome)).not.toHaveProperty('collectedToday');
  expect((await gate.read(readClassPage, 1)).totals).toBeNull();
});
