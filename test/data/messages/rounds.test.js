// A round of messages, however it is interrupted.
import * as fc from 'fast-check';
import { openNodeDatabase } from '../../../dev/nodeDatabase.js';
import { STEPS } from '../../../dev/replay/steps.js';
import { saveRegister } from '../../../src/data/attendance/registers.js';
import { createTest, saveTestMarks } from '../../../src/data/exams/tests.js';
import { logOpenedMessage } from '../../../src/data/messages/messageLog.js';
import { readNoticeRecipientIds } from '../../../src/data/messages/recipients.js';
import { readNewRound, readRound } from '../../../src/data/messages/rounds.js';
import { deleteStudent } from '../../../src/data/students/deleteStudent.js';
import { readStudents } from '../../../src/data/students/studentList.js';
import { updateStudentDetails } from '../../../src/data/students/students.js';
import { shiftDay } from '../../../src/rules/days.js';
import { MINOR } from '../../../src/rules/money.js';
import { messagePhone } from '../../../src/rules/recipients.js';
import { withSkipped, withTurnOf } from '../../../src/rules/rounds.js';
import { TODAY, aClass, aPayment, aStudent } from '../../support/academy.js';
import { aSibling, overdueDatabase, siblingDatabase } from '../../support/messages.js';

const seed = Number(process.env.SEED ?? 2027);
const NAMES = ['Ali', 'Bilal', 'Hira', 'Omar', 'Sara', 'Zain'];
const REMINDER = { kind: 'reminder' };

const idsOf = (students) => students.map(({ id }) => id);
const anyStudent = fc.integer({ min: 1, max: NAMES.length });
/** Parent 0 has no number. */
const anyParent = fc.integer({ min: 0, max: 4 });
const phoneOf = (parent) => (parent ? `0300-000000${parent}` : '');
const event = (weight, name, fields) => ({
  weight,
  arbitrary: fc.record({ name: fc.constant(name), ...fields }),
});

const events = fc.array(
  fc.oneof(
    event(4, 'open', { closedBehind: fc.boolean() }),
    event(2, 'skip'),
    event(2, 'previous'),
    event(1, 'stop'),
    event(2, 'restart'),
    event(2, 'wait', { days: fc.integer({ min: 1, max: 40 }) }),
    event(3, 'pay', { id: anyStudent, inFull: fc.boolean() }),
    event(1, 'remove', { id: anyStudent }),
    event(1, 'renumber', { id: anyStudent, parent: anyParent }),
  ),
  { maxLength: 25, size: 'max' },
);

// The owner's moves are the round screen's. `run` notes, apart from the app, who was told or skipped
// and who has paid or gone.
const EVENTS = {
  async open(run, { closedBehind }, { parents, turn, message }) {
    if (turn < 0) return;
    const studentIds = idsOf(parents[turn].students);
    for (const id of [...studentIds, ...idsOf(message.data.students)]) {
      expect(run.settled).not.toContain(id);
      expect(run.round.studentIds).toContain(id);
      expect(messagePhone(message.data.recipient)).toBe(`+92300000000${run.parentOf[id - 1]}`);
    }
    await run.gate.write(logOpenedMessage, { ...run.round.topic, studentIds }, 'sms', '10:00');
    run.told.push(...studentIds);
    if (!closedBehind) run.round = withTurnOf(run.round);
  },
  skip(run, fields, { parents, turn }) {
    if (parents[turn]?.state !== 'waiting') return;
    run.passed.push(...idsOf(parents[turn].students));
    run.round = withSkipped(run.round, [parents[turn]]);
  },
  previous(run, fields, { parents, turn }) {
    if (turn !== 0) run.round = withTurnOf(run.round, parents.at(Math.max(turn, 0) - 1));
  },
  stop(run, fields, { parents }) {
    const waiting = parents.filter(({ state }) => state === 'waiting');
    run.passed.push(...waiting.flatMap(({ students }) => idsOf(students)));
    run.round = withSkipped(run.round, waiting);
  },
  async restart(run) {
    run.round = JSON.parse(JSON.stringify(run.round));
    run.gate = await openNodeDatabase({ connection: run.gate.connection, today: run.gate.today });
  },
  async wait({ gate }, { days }) {
    gate.today = shiftDay(gate.today, days);
    await STEPS.open(gate);
  },
  async pay(run, { id, inFull }) {
    const [student] = await run.gate.read(readStudents, [id]);
    if (!student?.owes) return;
    await STEPS.pay(run.gate, aPayment(student.name, inFull ? student.owes / MINOR : 10));
    if (inFull) run.settled.push(id);
  },
  async remove(run, { id }) {
    if ((await run.gate.read(readStudents, [id])).length === 0) return;
    await run.gate.write(deleteStudent, id);
    run.settled.push(id);
  },
  async renumber(run, { id, parent }) {
    if ((await run.gate.read(readStudents, [id])).length === 0) return;
    await run.gate.write(updateStudentDetails, id, { phone: phoneOf(parent) });
    run.parentOf[id - 1] = parent;
  },
};

test('every chosen parent is opened or named at the end, and no one who has paid is reminded', async () => {
  const property = fc.asyncProperty(
    fc.tuple(...NAMES.map(() => anyParent)),
    fc.uniqueArray(anyStudent, { minLength: 3 }),
    events,
    async (parentOf, chosenIds, interruptions) => {
      const gate = await overdueDatabase(
        NAMES.map((name, index) => aStudent(name, { phone: phoneOf(parentOf[index]) })),
      );
      const round = await gate.read(readNewRound, REMINDER, chosenIds);
      const run = { gate, round, parentOf: [...parentOf], told: [], passed: [], settled: [] };
      const progress = () => run.gate.read(readRound, run.round, 'en');
      const toTheEnd = NAMES.concat('one gone back to').map(() => ({ name: 'open' }));
      for (const { name, ...fields } of [...interruptions, ...toTheEnd])
        await EVENTS[name](run, fields, await progress());

      const { turn, parents, withoutPhone } = await progress();
      const skipped = parents.flatMap(({ state, students }) =>
        state === 'skipped' ? idsOf(students) : [],
      );
      expect(turn).toBe(-1);
      for (const id of chosenIds) {
        if (run.settled.includes(id))
          expect([...skipped, ...idsOf(withoutPhone)]).not.toContain(id);
        else if (run.parentOf[id - 1] === 0) expect(idsOf(withoutPhone)).toContain(id);
        else if (!run.told.includes(id))
          expect([skipped, run.passed].map((ids) => ids.includes(id))).toEqual([true, true]);
      }
      await run.gate.close();
    },
  );
  await fc.assert(property, { seed, numRuns: 120 });
});

test('one who pays what was overdue drops out, though this month is still pending', async () => {
  const gate = await siblingDatabase();
  const round = await gate.read(readNewRound, REMINDER, [1, 2]);
  await STEPS.pay(gate, aPayment('Ali', 1500));
  expect((await gate.read(readRound, round, 'en')).parents).toMatchObject([
    { students: [{ name: 'Sara' }] },
  ]);
});

test('an absence that is corrected, or a mark that is cleared, drops out of its round', async () => {
  const gate = await siblingDatabase();
  await gate.write(saveRegister, 1, TODAY, { 1: 'absent', 2: 'absent' });
  const testId = await gate.write(createTest, {
    title: 'Algebra',
    classId: 1,
    date: TODAY,
    maxMarks: 50,
  });
  await gate.write(saveTestMarks, testId, { 1: '40', 2: '35' });
  const rounds = [
    await gate.read(readNewRound, { kind: 'absence', classId: 1, date: TODAY }, [1, 2]),
    await gate.read(readNewRound, { kind: 'result', testId }, [1, 2]),
  ];
  await gate.write(saveRegister, 1, TODAY, { 1: 'present', 2: 'absent' });
  await gate.write(saveTestMarks, testId, { 1: '' });
  for (const round of rounds)
    expect(idsOf((await gate.read(readRound, round, 'en')).parents)).toEqual([2]);
});

test('a notice is for the active students of its classes, or of every class', async () => {
  const gate = await siblingDatabase([
    aClass('B'),
    aSibling('Omar', 2, { classes: ['B'] }),
    aSibling('Hira', 3, { classes: [] }),
    { do: 'leave', student: 'Sara' },
  ]);
  const told = (classIds) => gate.read(readNoticeRecipientIds, classIds);
  expect([await told([1]), await told([1, 2]), await told([])]).toEqual([[1], [1, 3], [1, 4, 3]]);
});
