// Whom the reference ledger bills, for which months and at what price.
import { addRow, applyCredit, changeAmount, findRow, split, sum } from './rows.js';

const DAY_MS = 86_400_000;

export const laterOf = (a, b) => (a > b ? a : b);
export const monthPart = (day) => day.slice(0, 7);
export const plusDays = (day, count) =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
const monthAfter = (month) => monthPart(plusDays(`${month}-28`, 4));
const monthBefore = (month) => monthPart(plusDays(`${month}-01`, -1));

function discounted(gross, discount) {
  if (typeof discount === 'number') return Math.max(0, gross - discount);
  return Math.floor((gross * (100 - parseInt(discount, 10)) + 50) / 100);
}

/** A month's amount and its class parts as of today, or null for a student who is not billed. */
function priceOf(academy, student) {
  const active = academy.classes.filter((one) => one.active && student.classes.includes(one.name));
  const agreed = student.fee !== null;
  const billed = agreed
    ? active.length > 0 || student.classes.length === 0
    : active.some(({ fee }) => fee !== null);
  if (student.left || !billed) return null;

  const equally = agreed && active.some(({ fee }) => fee === null);
  const weights = new Map(active.map(({ name, fee }) => [name, equally ? 1 : (fee ?? 0)]));
  const amount = agreed ? student.fee : discounted(sum(weights.values()), student.discount);
  return { amount, parts: amount > 0 ? split(amount, weights) : new Map() };
}

function isAtPrice(row, { amount, parts }) {
  const agrees = (name) => (row.parts.get(name) ?? 0) === (parts.get(name) ?? 0);
  return row.amount === amount && [...row.parts.keys(), ...parts.keys()].every(agrees);
}

const isAsBilled = (row) => row?.automatic && !row.waived && !row.edited;

function billMonth(academy, student, month, lateOn = '') {
  const price = priceOf(academy, student);
  if (!price || month < student.firstMonth || findRow(student, month)) return;
  const joinedOn = monthPart(student.joined) === month ? student.joined : '';
  addRow(student, { month, ...price, automatic: true, graceFrom: laterOf(joinedOn, lateOn) });
}

export function billEveryone(academy) {
  for (const student of academy.students) {
    while (student.nextMonth <= monthPart(academy.today)) {
      billMonth(academy, student, student.nextMonth);
      student.nextMonth = monthAfter(student.nextMonth);
    }
    applyCredit(student);
  }
}

/** Makes `change`, bills those who come to be billed by it, and reprices this month if asked. */
export function changeFees(academy, students, change, reprice = false) {
  const month = monthPart(academy.today);
  const unbilled = students.filter((student) => !priceOf(academy, student));
  change();
  for (const student of students) {
    const price = priceOf(academy, student);
    if (!price) continue;
    if (unbilled.includes(student)) {
      billMonth(academy, student, month, academy.today);
      student.nextMonth = monthAfter(month);
    }
    const row = findRow(student, month);
    if (reprice && isAsBilled(row)) {
      row.parts = price.parts;
      changeAmount(student, row, price.amount);
    }
  }
}

export function removeFutureRows(academy, student) {
  const price = priceOf(academy, student);
  const comesAgain = (row) =>
    price && isAsBilled(row) && row.month > monthPart(academy.today) && isAtPrice(row, price);
  let row = student.rows.findLast(({ name }) => !name);
  // A month since then that was passed over, such as one away, breaks the run.
  if (row && monthAfter(row.month) < student.nextMonth) return;
  while (comesAgain(row)) {
    for (const [payment, amount] of row.holds) payment.credit += amount;
    student.rows.splice(student.rows.indexOf(row), 1);
    if (row.month < student.nextMonth) student.nextMonth = row.month;
    row = findRow(student, monthBefore(row.month));
  }
}
