// Random histories of a small academy, as fast-check arbitraries. Some steps are bad on purpose.
import * as fc from 'fast-check';
import { monthOf, shiftDay, shiftMonth } from '../../src/rules/days.js';

const NAMES = ['Ali', 'Sana', 'Omar', 'Hira'];
const START = '2027-01-20';

const student = fc.constantFrom(...NAMES);
const amount = fc.constantFrom(1, 300, 473, 700, 1050, 2000, 2000, 3050, 5000, 9000, 0, 10.5);
const method = fc.constantFrom('cash', 'wallet_a', 'wallet_b', 'bank');
const classes = fc.constantFrom([], ['A'], ['A'], ['B'], ['A', 'B']);
const discount = fc.constantFrom(0, 0, 500, 5000, '10%', '55%', '100%');
const classGroup = fc.constantFrom('A', 'B');
const name = fc.constantFrom(undefined, undefined, undefined, 'Notes');
const flag = fc.boolean();
// Days and months are drawn as distances from the step's own day.
const date = fc.constantFrom(0, 0, 0, -3, -35, 1);
const month = fc.constantFrom(0, 0, 0, -1, -1, -2, -5, 1);

const REPLAY_STEPS = [
  ['pay', { student, amount, method, date, family: flag }, 6],
  ['deleteReceipt', { receipt: fc.integer({ min: 1, max: 8 }) }, 2],
  ['settings', { feeDay: fc.constantFrom(1, 5, 28), graceDays: fc.constantFrom(0, 10, 45) }],
  ['editClass', { class: classGroup, fee: fc.constantFrom(900, 2500), thisMonth: flag }],
  ['editClass', { class: classGroup, active: flag, thisMonth: flag }],
  ['editStudent', { student, classes, thisMonth: flag }],
  ['editStudent', { student, discount, thisMonth: flag }],
  ['leave', { student }],
  ['restore', { student }, 2],
  ['pastDue', { student, month, amount }],
  ['editMonth', { student, month, name, amount }, 2],
  ['waive', { student, month, name, whole: flag }, 3],
  ['unwaive', { student, month, name }, 3],
  ['charge', { student, name: fc.constant('Notes'), amount, date }, 2],
  ['refund', { student, amount, method }, 2],
];

/** The operations that a replay cannot write. */
export const OTHER_STEPS = [
  ['correct', { receipt: fc.integer({ min: 1, max: 8 }), method, date }, 2],
  ['deleteDue', { student, month, name }, 2],
  ['deleteRefund', { id: fc.integer({ min: 1, max: 2 }) }],
  ['waiveClass', { month, whole: flag }],
  ['moveClass', { thisMonth: flag }],
  ['erase', { id: fc.integer({ min: 1, max: 12 }) }],
  ['clockBack', { remove: flag }],
];

function onDay(today, step) {
  const days = ['date', 'joined']
    .filter((key) => key in step)
    .map((key) => [key, shiftDay(today, step[key])]);
  const months = ['month', 'billFrom']
    .filter((key) => key in step)
    .map((key) => [key, shiftMonth(monthOf(today), step[key])]);
  return { ...step, ...Object.fromEntries([...days, ...months]), on: today };
}

export function histories(moreSteps = []) {
  const wait = fc.constantFrom(0, 0, 0, 0, 0, 1, 4, 11, 30, 70);
  const step = fc.oneof(
    ...[...REPLAY_STEPS, ...moreSteps].map(([act, fields, weight = 1]) => ({
      weight,
      arbitrary: fc.record({ do: fc.constant(act), wait, ...fields }),
    })),
  );
  const admission = (who) =>
    fc.record({
      do: fc.constant('addStudent'),
      student: fc.constant(who),
      classes,
      discount,
      phone: fc.constantFrom('03000000001', '03000000001', '03000000002', undefined),
      joined: fc.constantFrom(0, 0, -10, -70, 5, 45),
      billFrom: fc.constantFrom(-9, -9, 0, 1),
    });
  return fc
    .tuple(fc.tuple(...NAMES.map(admission)), fc.array(step, { maxLength: 50, size: 'max' }))
    .map(([admissions, later]) => {
      const opening = [
        { do: 'addClass', class: 'A', fee: 2000 },
        { do: 'addClass', class: 'B', fee: 1050 },
      ];
      let today = START;
      const steps = [...opening, ...admissions, ...later].map(({ wait: days = 0, ...rest }) => {
        today = shiftDay(today, days);
        return onDay(today, rest);
      });
      return { academy: { feeDay: 5, graceDays: 10 }, steps };
    });
}
