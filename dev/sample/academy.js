// A believable academy of any size, the same for the same seed, made by the app's own operations.
import { markHoliday } from '../../src/data/attendance/holidays.js';
import { saveRegister } from '../../src/data/attendance/registers.js';
import { createClassGroup } from '../../src/data/classes/classes.js';
import { createTest, saveTestMarks } from '../../src/data/exams/tests.js';
import { saveExpense } from '../../src/data/expenses/expenses.js';
import { catchUpBilling } from '../../src/data/fees/clock.js';
import { readOpenDues } from '../../src/data/fees/credit.js';
import { createCharge } from '../../src/data/fees/dues.js';
import { waiveDue } from '../../src/data/fees/waivers.js';
import { createPayment } from '../../src/data/payments/payments.js';
import { createAcademy } from '../../src/data/settings/academy.js';
import { markLeft } from '../../src/data/students/leaving.js';
import { createStudents } from '../../src/data/students/students.js';
import { defineWrite } from '../../src/db/jobs.js';
import { groupBy, sumBy } from '../../src/lib/lists.js';
import { DEFAULT_TIMETABLE } from '../../src/rules/classes.js';
import {
  dayInMonth,
  laterOf,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
} from '../../src/rules/days.js';
import { WAS_ABSENT } from '../../src/rules/marks.js';
import { MINOR } from '../../src/rules/money.js';
import { createSampleExams, saveSampleLetterhead } from './exams.js';
import { fillSampleMessages } from './messages.js';
import {
  ACADEMY,
  BOYS,
  CARETAKER,
  CHAPTER,
  COURSES,
  FATHERS,
  GIRLS,
  NOTES,
  SURNAMES,
} from './names.js';
import { seededRandom } from './random.js';
import { createSampleTeachers, paySampleTeachers } from './teachers.js';

const CLASS_SIZE = 28;
// One for each of COURSES.
const COURSE_FEES = [2000, 2500, 3000, 1500, 1500, 3000, 3000];
const PUBLIC_HOLIDAYS = ['02-05', '03-23', '05-01', '08-14', '11-09', '12-25'];
const METHODS = ['cash', 'cash', 'cash', 'cash', 'wallet_a', 'wallet_b', 'bank'];

/** Fills an empty database with `students` active students and `months` of history up to today. */
export const fillSampleAcademy = defineWrite(
  'owner',
  async (db, { students, months, seed = 1, language = 'en' }) => {
    const first = dayInMonth(shiftMonth(monthOf(db.today), 1 - months), 1);
    const gate = { ...db, today: first, pro: true };
    const term = { gate, random: seededRandom(seed), language, size: students, lastDay: db.today };
    await createAcademy(gate, {
      name: ACADEMY[language],
      currency: 'Rs',
      feeDay: 5,
      graceDays: 10,
    });
    term.classes = await createSampleClasses(term);
    await createSampleTeachers(term);
    term.students = await createSampleStudents(term, students + Math.round(students / 25));

    const leavingDay = laterOf(first, shiftDay(db.today, -6));
    for (; gate.today <= db.today; gate.today = shiftDay(gate.today, 1)) {
      const day = Number(gate.today.slice(8));
      await catchUpBilling(gate);
      if (day === 1) await startMonth(term);
      if (day === 3) await paySampleTeachers(term);
      for (const student of term.payingOn.get(day) ?? []) await collectFrom(term, student);
      await takeRegisters(term);
      if (gate.today === leavingDay) await loseStudents(term);
      if (day === 24) await createSampleTests(term);
    }
    gate.today = db.today;
    await createSampleExams(term);
    await saveSampleLetterhead(gate, language);

    await fillSampleMessages(gate);
  },
);

async function createSampleClasses({ gate, language, size }) {
  const classes = [];
  for (let index = 0; index < Math.max(2, Math.round(size / CLASS_SIZE)); index += 1) {
    const batch = Math.floor(index / COURSES.length);
    const hour = 15 + (index % 5);
    const classGroup = {
      name: COURSES[index % COURSES.length][language] + (batch ? ` (${batch + 1})` : ''),
      days: DEFAULT_TIMETABLE.days,
      startTime: `${hour}:00`,
      endTime: `${hour + 1}:00`,
      monthlyFee: COURSE_FEES[index % COURSES.length],
    };
    classes.push({ ...classGroup, id: await createClassGroup(gate, classGroup), tests: 0 });
  }
  return classes;
}

async function createSampleStudents({ gate, random, language, classes }, count) {
  let family;
  const students = Array.from({ length: count }, (_, index) => {
    if (!family || !random.happens(0.15)) {
      const surname = random.pick(SURNAMES)[language];
      const phone = `0300-${String(index + 1).padStart(7, '0')}`;
      family = { surname, phone, fatherName: `${random.pick(FATHERS)[language]} ${surname}` };
    }
    const girl = random.happens(0.5);
    const [discountType, discountValue] = random.happens(0.15)
      ? random.pick([
          ['percent', 10],
          ['flat', 500],
        ])
      : [];
    return {
      ...family,
      name: `${random.pick(girl ? GIRLS : BOYS)[language]} ${family.surname}`,
      rollNo: index + 1,
      classIds: [
        classes[index % classes.length].id,
        ...(random.happens(0.22) ? [random.pick(classes).id] : []),
      ],
      discountType,
      discountValue,
      agreedFee: !discountType && index % 20 === 7 ? 1800 : undefined,
      joinDate: gate.today,
      ability: 22 + random.upTo(20),
    };
  });
  const ids = await createStudents(gate, students);
  const admitted = students.map((student, index) => ({ ...student, id: ids[index] }));
  for (const classGroup of classes)
    classGroup.students = admitted.filter(({ classIds }) => classIds.includes(classGroup.id));
  return admitted;
}

async function startMonth(term) {
  const { gate, random, size, students } = term;
  const payDay = () => 1 + random.upTo(random.happens(0.7) ? 10 : 28);
  // A few have paid nothing since the month before last.
  const lately = monthOf(gate.today) >= shiftMonth(monthOf(term.lastDay), -1);
  term.payingOn = groupBy(
    students.filter((_, index) => random.happens(0.88) && !(lately && index % 16 === 5)),
    payDay,
  );
  for (const [category, each] of Object.entries({
    rent: 350,
    salary: 100,
    bills: 90 + random.upTo(90),
  })) {
    const note = category === 'salary' ? CARETAKER[term.language] : undefined;
    await saveExpense(gate, { category, amount: each * size, note });
  }
  if (gate.today.slice(5, 7) === '11') {
    const ids = term.classes[0].students.map(({ id }) => id);
    await createCharge(gate, ids, { name: NOTES[term.language], amount: 400 });
  }
}

/** Those admitted beyond the academy's size leave. */
async function loseStudents({ gate, students, size }) {
  const leavers = students.slice(size);
  await markLeft(
    gate,
    leavers.map(({ id }) => id),
    { waiveLastMonth: true },
  );
  for (const student of leavers) student.left = true;
}

/** `valueOf` each of these students who has not left, by id. */
function sheetOf(students, valueOf) {
  return Object.fromEntries(
    students.filter(({ left }) => !left).map((student) => [student.id, valueOf(student)]),
  );
}

async function collectFrom({ gate, random }, student) {
  const dues = await readOpenDues(gate, [student.id]);
  if (dues.length === 0) return;
  if (random.happens(0.01)) {
    await waiveDue(gate, dues[0].id);
    return;
  }
  const owed = sumBy(dues, (due) => due.unpaid) / MINOR;
  const amount = random.happens(0.88) ? owed : random.pick([1000, 1000, owed + 2000]);
  await createPayment(gate, [student.id], { amount, method: random.pick(METHODS) });
}

async function takeRegisters({ gate, random, classes, lastDay }) {
  if (gate.today < lastDay && PUBLIC_HOLIDAYS.includes(gate.today.slice(5))) {
    await markHoliday(gate, { first: gate.today, last: null, classIds: [] });
    return;
  }
  // One student has stopped coming in the last week.
  const missing = gate.today > shiftDay(lastDay, -6) && classes[0].students[2];
  const held = classes.filter(({ days }) => days.includes(weekdayOf(gate.today)));
  function markOf(student) {
    if (student === missing) return 'absent';
    return random.happens(0.88) ? 'present' : random.pick(['absent', 'absent', 'leave']);
  }
  // On the last day only the first class has met so far.
  for (const { id, students } of gate.today === lastDay ? held.slice(0, 1) : held) {
    await saveRegister(gate, id, gate.today, sheetOf(students, markOf));
  }
}

async function createSampleTests({ gate, random, classes, language }) {
  const scoreOf = ({ ability }) =>
    random.happens(0.05) ? WAS_ABSENT : String(ability + random.upTo(10));
  for (const classGroup of classes) {
    classGroup.tests += 1;
    const title = `${CHAPTER[language]} ${classGroup.tests}`;
    const testId = await createTest(gate, {
      title,
      classId: classGroup.id,
      date: gate.today,
      maxMarks: 50,
    });
    await saveTestMarks(gate, testId, sheetOf(classGroup.students, scoreOf));
  }
}
