// Random histories of a small academy. Each step is drawn from the ledgers as they then stand, so
// that nearly all succeed; a few are mistakes on purpose.
import * as fc from 'fast-check';
import { seededRandom } from '../../dev/sample/random.js';
import { monthOf, shiftDay, shiftMonth } from '../../src/rules/days.js';
import { creditOf, unpaidOn } from './reference/rows.js';
import { playReferenceStep, referenceAcademy } from './referenceLedger.js';

// Out of alphabetical order, so that sorting by name cannot pass for the order of adding.
const STUDENTS = ['Sana', 'Ali', 'Omar', 'Hira'];
const CLASSES = ['Physics', 'Maths', 'Urdu'];
const PHONES = ['0300-0000001', '+92 300 0000001', '03000000001', '03000000002', undefined];
const AMOUNTS = [1, 300, 473, 700, 1000, 1050, 2000, 2000, 3050, 5000, 9000];
const CLASS_FEES = [1000, 1000, 1050, 2000, 2500, null];
const DISCOUNTS = [0, 500, 5000, '10%', '55%', '100%'];
const METHODS = ['cash', 'wallet_a', 'wallet_b', 'bank'];
const CLOCK_MOVES = [1, 4, 11, 11, 30, 30, 70, -1, -12, -45, -80];

function choicesFor(academy, random) {
  const { pick, happens } = random;
  const rows = academy.students.flatMap(({ name: student, rows: own }) =>
    own.map((row) => ({ row, names: { student, month: row.month, name: row.name } })),
  );
  return {
    ...random,
    academy,
    rows: rows.map(({ row }) => row),
    row: (test) => pick(rows.filter(({ row }) => test(row)))?.names ?? { student: undefined },
    student: (test = Boolean) => pick(academy.students.filter(test))?.name,
    day: (...distances) => shiftDay(academy.today, pick(distances)),
    month: (...distances) => shiftMonth(monthOf(academy.today), pick(distances)),
    classes: () =>
      academy.classes
        .filter(() => happens(0.65))
        .map(({ name }) => name)
        .reverse(),
    terms: () => pick([{}, {}, { discount: pick(DISCOUNTS) }, { fee: pick([1000, 2300, 2]) }]),
  };
}

// Each kind of step, how often it is drawn, and its fields. A step that finds no one is drawn again.
const DRAWS = [
  [
    'settings',
    1,
    ({ pick }) => pick([{ feeDay: pick([1, 5, 28]) }, { graceDays: pick([0, 10, 45]) }]),
  ],
  [
    'addClass',
    2,
    ({ academy, pick }) => ({ class: CLASSES[academy.classes.length], fee: pick(CLASS_FEES) }),
  ],
  [
    'editClass',
    4,
    ({ academy, pick, happens }) => {
      const { name, active } = pick(academy.classes);
      const change = active && happens(0.6) ? { fee: pick(CLASS_FEES) } : { active: !active };
      return { class: name, ...change, thisMonth: happens(0.6) };
    },
  ],
  [
    'addStudent',
    1,
    ({ academy, pick, happens, classes, terms, day, month }) => ({
      student: STUDENTS[academy.students.length],
      classes: classes(),
      phone: pick(PHONES),
      joined: day(0, 0, -10, -40, -70, -70, 5, 45),
      billFrom: happens(0.25) ? month(0, 1) : undefined,
      feeDay: pick([undefined, undefined, 3, 25]),
      ...terms(),
    }),
  ],
  [
    'editStudent',
    4,
    ({ student, pick, happens, classes, terms }) => ({
      student: student(),
      ...pick([{ classes: classes() }, { fee: null }, { feeDay: pick([null, 2, 28]) }, {}]),
      ...terms(),
      thisMonth: happens(0.6),
    }),
  ],
  [
    'leave',
    2,
    ({ student, day }) => ({
      student: student(({ left }) => !left),
      date: day(0, 0, -20, -50, -100),
    }),
  ],
  ['restore', 4, ({ student }) => ({ student: student(({ left }) => left) })],
  [
    'pay',
    9,
    ({ student, pick, happens, day }) => ({
      student: student(),
      amount: pick(AMOUNTS),
      method: pick(METHODS),
      date: day(0, 0, 0, -3, -35),
      family: happens(0.4),
    }),
  ],
  [
    'deleteReceipt',
    3,
    ({ academy, pick }) => ({
      receipt: pick(academy.students.flatMap(({ payments }) => payments))?.receipt,
    }),
  ],
  [
    'pastDue',
    2,
    ({ student, pick, month }) => {
      const chosen = month(0, 0, -1, -2, -5);
      const lacksIt = ({ rows }) => rows.every((row) => row.name || row.month !== chosen);
      return { student: student(lacksIt), month: chosen, amount: pick(AMOUNTS) };
    },
  ],
  ['editMonth', 5, ({ row, pick }) => ({ ...row(({ waived }) => !waived), amount: pick(AMOUNTS) })],
  ['waive', 3, ({ row }) => ({ ...row(({ waived, amount }) => !waived && amount), whole: true })],
  ['waive', 3, ({ row }) => row(unpaidOn)],
  ['unwaive', 7, ({ row }) => row(({ waived, classWaivers }) => waived || classWaivers.length)],
  [
    'charge',
    2,
    ({ student, pick, day }) => ({
      student: student(),
      name: pick(['Notes', 'Admission']),
      amount: pick(AMOUNTS),
      date: day(0, 0, -3, -35),
    }),
  ],
  [
    'refund',
    3,
    ({ academy, pick, day }) => {
      const refundable = ({ payments }) =>
        creditOf(payments.filter(({ date }) => date <= academy.today));
      const student = pick(academy.students.filter(refundable));
      const amount = Math.min(pick(AMOUNTS), student ? refundable(student) : 0);
      return { student: student?.name, amount, method: pick(METHODS), date: day(0, 0, 0, 0, -3) };
    },
  ],
  [
    'waiveClass',
    4,
    ({ rows, pick, happens }) => {
      const row = pick(rows.filter(({ parts }) => parts.size));
      return { class: row && pick([...row.parts.keys()]), month: row?.month, whole: happens(0.5) };
    },
  ],
  ['removeFuture', 6, ({ rows, month }) => rows.some((row) => row.month > month(0)) && {}],
];
const WEIGHTED_DRAWS = DRAWS.flatMap((draw) => Array(draw[1]).fill(draw));

/** Spoils one field of a step, in a way that may or may not get it refused. */
function withMistake(step, { pick, day, month, student }) {
  const mistakes = {
    amount: pick([0, 10.5, 10_000_001, 20_000]),
    date: day(1, -200),
    month: month(1, 0, -1),
    receipt: 9999,
    student: step.do === 'addStudent' ? step.student : student(),
    whole: false,
  };
  const field = pick(Object.keys(mistakes).filter((key) => key in step));
  return field ? { ...step, [field]: mistakes[field] } : step;
}

function drawStep(academy, random, wanted) {
  const choices = choicesFor(academy, random);
  for (;;) {
    const [kind, , draw] = DRAWS.find(([name]) => name === wanted) ?? random.pick(WEIGHTED_DRAWS);
    const fields = draw(choices);
    if (!fields || ['student', 'class', 'receipt'].some((key) => key in fields && !fields[key]))
      continue;
    const step = { do: kind, ...fields };
    return random.happens(0.08) ? withMistake(step, choices) : step;
  }
}

const OPENING_STEPS = ['addClass', 'addClass', 'addStudent', 'addStudent'];

function historyFrom([openingSeed, seeds]) {
  const opening = seededRandom(openingSeed);
  const settings = { feeDay: 5, graceDays: 10, firstReceipt: opening.pick([1, 98]) };
  const academy = referenceAcademy(settings);
  const steps = [];

  function play(random, on, wanted = undefined) {
    playReferenceStep(academy, { on, do: 'open' });
    // Through JSON, as a written history would be: fields left undefined drop out.
    steps.push(JSON.parse(JSON.stringify({ on, ...drawStep(academy, random, wanted) })));
    playReferenceStep(academy, steps.at(-1));
  }

  const firstDay = opening.pick(['2027-01-20', '2027-11-03', '2028-01-31']);
  for (const kind of OPENING_STEPS) play(opening, firstDay, kind);
  for (const random of seeds.map(seededRandom)) {
    play(
      random,
      random.happens(0.25) ? shiftDay(academy.today, random.pick(CLOCK_MOVES)) : undefined,
    );
  }
  return { academy: settings, report: ['classes'], steps };
}

/** A fast-check arbitrary. Each step has a seed of its own, so a failure shrinks to fewer steps. */
export function histories(maxLength = 60) {
  const seed = fc.noShrink(fc.noBias(fc.nat()));
  return fc.tuple(seed, fc.noBias(fc.array(seed, { maxLength, size: 'max' }))).map(historyFrom);
}

/** fast-check's settings. `SEED=7 RUNS=5000 npx jest …` tries other histories, and more of them. */
export function seededRuns(count) {
  return { seed: Number(process.env.SEED ?? 2027), numRuns: Number(process.env.RUNS ?? count) };
}
