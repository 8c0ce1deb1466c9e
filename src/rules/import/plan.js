// All that an import will save. The preview shows this plan, and the save follows it.
import { sumBy } from '../../lib/lists.js';
import { monthOf, shiftMonth } from '../days.js';
import { newClassesFor, priceStudent } from './pricing.js';

/** What the student's ledger opens with: `thisMonth`'s fee and the `previous` balance. */
function openingOf({ owes, left, joinDate, monthlyFee }, month, includesThisMonth) {
  const fee = left || monthOf(joinDate) > month ? 0 : (monthlyFee ?? 0);
  if (!includesThisMonth) return { thisMonth: fee, previous: owes };
  const thisMonth = Math.min(owes, fee);
  return { thisMonth, previous: owes - thisMonth };
}

/** What the import adds to Home's figures. An advance pays the previous balance first. */
function figuresOf(students) {
  const total = (pick) => sumBy(students, (student) => Math.max(0, pick(student)));
  const arrears = total(({ previous, advance }) => previous - advance);
  return {
    due: total(({ thisMonth }) => thisMonth),
    outstanding:
      total(({ previous, thisMonth, advance }) => previous + thisMonth - advance) - arrears,
    arrears,
    advances: total(({ advance }) => advance),
    monthly: total(({ left, monthlyFee }) => (left ? 0 : (monthlyFee ?? 0))),
  };
}

/**
 * `academy` is `{ today, classes, placesLeft }`. The `students` are the newcomers who fit, in file
 * order; leavers take no place. `noRoom` are the rest.
 */
export function planImport(
  newStudents,
  { today, classes, placesLeft },
  { fees, includesThisMonth },
) {
  const month = monthOf(today);
  const noRoom = new Set(newStudents.filter(({ left }) => !left).slice(placesLeft));
  const admitted = newStudents.filter((child) => !noRoom.has(child));
  const newClasses = newClassesFor(admitted, newStudents, classes, fees);
  const classNamed = new Map([...classes, ...newClasses].map((group) => [group.name, group]));
  const students = admitted.map((child) => {
    const priced = {
      ...child,
      ...priceStudent(child, classNamed),
      joinDate: child.joined ?? today,
    };
    return Object.assign(priced, openingOf(priced, month, includesThisMonth));
  });
  const active = students.filter(({ left }) => !left);
  return {
    students,
    noRoom: [...noRoom],
    newClasses,
    month,
    billFrom: includesThisMonth ? shiftMonth(month, 1) : month,
    figures: figuresOf(students),
    classless: active.filter((student) => student.classes.length === 0),
    underbilled: active.filter((student) => student.classes.length > 0 && student.shortfall > 0),
    joiningLater: active.filter(({ joinDate }) => monthOf(joinDate) > month),
  };
}
