// A believable academy of any size, the same for the same seed, made by the app's own operations.
import { keepRegister } from '../../src/data/attendance/registers.js';
import { openClass } from '../../src/data/classes/classes.js';
import { keepMarks, setTest } from '../../src/data/exams/tests.js';
import { keepExpense } from '../../src/data/expenses/expenses.js';
import { catchUp } from '../../src/data/fees/billing.js';
import { readOpenDues } from '../../src/data/fees/credit.js';
import { addCharge, waiveDue } from '../../src/data/fees/dues.js';
import { takePayment } from '../../src/data/payments/payments.js';
import { foundAcademy } from '../../src/data/settings/academy.js';
import { markLeft } from '../../src/data/students/leaving.js';
import { admitStudents } from '../../src/data/students/students.js';
import { groupedBy, sumOf } from '../../src/lib/lists.js';
import { dayInMonth, monthOf, shiftDay, shiftMonth, weekdayOf } from '../../src/rules/days.js';
import { WAS_ABSENT } from '../../src/rules/marks.js';
import { MINOR } from '../../src/rules/money.js';
import { ACADEMY, BOYS, CHAPTER, COURSES, FATHERS, GIRLS, NOTES, SURNAMES } from './names.js';
import { seededChance } from './random.js';

const CLASS_SIZE = 28;
const METHODS = ['cash', 'cash', 'cash', 'cash', 'wallet_a', 'wallet_b', 'bank'];

/** Fills an empty database with `students` active students and `months` of history up to today. */
export async function fillSampleAcademy(db, { students, months, seed = 1, language = 'en' }) {
  const first = dayInMonth(shiftMonth(monthOf(db.today), 1 - months), 1);
  const desk = { ...db, today: first, pro: true };
  const term = { desk, chance: seededChance(seed), language, size: students, lastDay: db.today };
  await foundAcademy(desk, { name: ACADEMY[language], currency: 'Rs', feeDay: 5, graceDays: 10 });
  term.classes = await openClasses(term);
  term.pupils = await admitPupils(term, students + Math.round(students / 25));

  for (; desk.today <= db.today; desk.today = shiftDay(desk.today, 1)) {
    const day = Number(desk.today.slice(8));
    await catchUp(desk);
    if (day === 1) await startMonth(term);
    for (const pupil of term.payingOn.get(day) ?? []) await collectFrom(term, pupil);
    await takeRegisters(term);
    if (day === 24) await holdTests(term);
  }
  desk.today = db.today;
  await markLeft(
    desk,
    term.pupils.slice(students).map(({ id }) => id),
    { forgiveThisMonth: true },
  );
}

async function openClasses({ desk, chance, language, size }) {
  const classes = [];
  for (let index = 0; index < Math.max(2, Math.round(size / CLASS_SIZE)); index += 1) {
    const batch = Math.floor(index / COURSES.length);
    const hour = 15 + (index % 5);
    const group = {
      name: COURSES[index % COURSES.length][language] + (batch ? ` (${batch + 1})` : ''),
      days: [1, 2, 3, 4, 5, 6],
      startTime: `${hour}:00`,
      endTime: `${hour + 1}:00`,
      monthlyFee: chance.pick([1500, 2000, 2500, 3000]),
    };
    classes.push({ ...group, id: await openClass(desk, group), tests: 0 });
  }
  return classes;
}

async function admitPupils({ desk, chance, language, classes }, count) {
  let family;
  const pupils = Array.from({ length: count }, (_, index) => {
    if (!family || !chance.happens(0.15)) {
      const surname = chance.pick(SURNAMES)[language];
      const phone = `0300-${String(index + 1).padStart(7, '0')}`;
      family = { surname, phone, fatherName: `${chance.pick(FATHERS)[language]} ${surname}` };
    }
    const girl = chance.happens(0.5);
    const [discountType, discountValue] = chance.happens(0.15)
      ? chance.pick([
          ['percent', 10],
          ['flat', 500],
        ])
      : [];
    return {
      ...family,
      name: `${chance.pick(girl ? GIRLS : BOYS)[language]} ${family.surname}`,
      rollNo: index + 1,
      classIds: [
        classes[index % classes.length].id,
        ...(chance.happens(0.22) ? [chance.pick(classes).id] : []),
      ],
      discountType,
      discountValue,
      joinDate: desk.today,
      avatarIndex: (girl ? 8 : 16) + chance.upTo(8),
      ability: 22 + chance.upTo(20),
    };
  });
  const ids = await admitStudents(desk, pupils);
  const admitted = pupils.map((pupil, index) => ({ ...pupil, id: ids[index] }));
  for (const group of classes)
    group.pupils = admitted.filter(({ classIds }) => classIds.includes(group.id));
  return admitted;
}

async function startMonth(term) {
  const { desk, chance, size, pupils } = term;
  const payDay = () => 1 + chance.upTo(chance.happens(0.7) ? 10 : 28);
  term.payingOn = groupedBy(
    pupils.filter(() => chance.happens(0.88)),
    payDay,
  );
  for (const [category, each] of Object.entries({
    rent: 350,
    salary: 800,
    bills: 90 + chance.upTo(90),
  })) {
    await keepExpense(desk, { category, amount: each * size });
  }
  if (desk.today.slice(5, 7) === '11') {
    const ids = term.classes[0].pupils.map(({ id }) => id);
    await addCharge(desk, ids, { name: NOTES[term.language], amount: 400 });
  }
}

async function collectFrom({ desk, chance }, pupil) {
  const dues = await readOpenDues(desk, [pupil.id]);
  if (dues.length === 0) return;
  if (chance.happens(0.01)) {
    await waiveDue(desk, dues[0].id);
    return;
  }
  const owed = sumOf(dues, (due) => due.unpaid) / MINOR;
  const amount = chance.happens(0.88) ? owed : chance.pick([1000, 1000, owed + 2000]);
  await takePayment(desk, [pupil.id], { amount, method: chance.pick(METHODS) });
}

async function takeRegisters({ desk, chance, classes, lastDay }) {
  const held = classes.filter(({ days }) => days.includes(weekdayOf(desk.today)));
  const markOne = () =>
    chance.happens(0.88) ? 'present' : chance.pick(['absent', 'absent', 'leave']);
  // On the last day only the first class has met so far.
  for (const { id, pupils } of desk.today === lastDay ? held.slice(0, 1) : held) {
    await keepRegister(
      desk,
      id,
      desk.today,
      Object.fromEntries(pupils.map((pupil) => [pupil.id, markOne()])),
    );
  }
}

async function holdTests({ desk, chance, classes, language }) {
  const scoreOf = ({ ability }) =>
    chance.happens(0.05) ? WAS_ABSENT : String(ability + chance.upTo(10));
  for (const group of classes) {
    group.tests += 1;
    const title = `${CHAPTER[language]} ${group.tests}`;
    const testId = await setTest(desk, {
      title,
      classId: group.id,
      date: desk.today,
      maxMarks: 50,
    });
    await keepMarks(
      desk,
      testId,
      Object.fromEntries(group.pupils.map((pupil) => [pupil.id, scoreOf(pupil)])),
    );
  }
}
