// All that an import will save. The preview shows this plan, and the save follows it.
import { groupBy, sumBy } from '../../lib/lists.js';
import { joiningFeeDay } from '../admission.js';
import { dayInMonth, monthOf, shiftMonth } from '../days.js';
import { FULL_PRICE, studentPrice } from '../fees.js';
import { tryParse } from '../inputs.js';
import { formatAmount, parseAmount } from '../money.js';
import { paidMonthly } from './merging.js';

const FREE = { discountType: 'percent', discountValue: 100, agreedFee: null };

/** Each class's commonest fee, or the higher of two that are as common. */
function commonestFees(newStudents, classes) {
  const known = new Map(classes.map(({ name, monthlyFee }) => [name, monthlyFee]));
  const rows = newStudents.flatMap(({ feeRows }) => feeRows);
  // A fee for several classes tells the fee of one of them, once those of the others are known.
  for (let round = 0; round < 3; round += 1) {
    const paid = rows.flatMap(({ classes: names, values }) => {
      const open = names.filter((name) => !known.has(name));
      const fee = (values.fee ?? values.agreedFee) - sumBy(names, (name) => known.get(name) ?? 0);
      return open.length === 1 && fee > 0 ? [{ name: open[0], fee }] : [];
    });
    [...groupBy(paid, ({ name, fee }) => `${fee} ${name}`).values()]
      .sort((one, other) => one.length - other.length || one[0].fee - other[0].fee)
      .forEach(([{ name, fee }]) => known.set(name, fee));
  }
  return known;
}

/** The classes that `admitted` need, each with its `typedFee`, and its `refusal` if that won't do. */
function newClassesFor(admitted, classes, offered, typed) {
  const names = admitted.flatMap((student) => student.classes);
  const enrolments = groupBy(names, (name) => name);
  classes.forEach(({ name }) => enrolments.delete(name));
  return [...enrolments].map(([name, { length: headcount }]) => {
    const typedFee = typed.get(name) ?? (offered.has(name) ? formatAmount(offered.get(name)) : '');
    const { value = null, refusal } = typedFee.trim() ? tryParse(() => parseAmount(typedFee)) : {};
    return { name, headcount, typedFee, monthlyFee: value, refusal, active: true };
  });
}

/** The discount in the file if that gives what the student pays, and otherwise an agreed fee. */
function termsFor({ classes, feeRows }, priceOf) {
  const prices = feeRows.map((row) => paidMonthly(row.values, priceOf(FULL_PRICE, row.classes)));
  const [{ values, exported }] = feeRows;
  const stated = { ...FULL_PRICE, ...values.discount, agreedFee: null };
  const pays = sumBy(prices, Number);
  const isUnpriced = exported ? !values.fee : prices.every((price) => price === null);
  const fits = isUnpriced || priceOf(stated, classes) === pays;
  if (fits && !(exported && values.agreedFee)) return stated;
  return pays > 0 ? { ...FULL_PRICE, agreedFee: pays } : FREE;
}

/** In the app's own export, a blank fee day means the academy's. */
function joiningDayOf({ joined, feeRows: [{ exported }] }) {
  return joined && !exported ? joiningFeeDay(joined) : null;
}

/** What the import adds to Home's figures. An advance pays the earliest due first. */
function figuresOf(students, month) {
  const total = (pick) => sumBy(students, (student) => Math.max(0, pick(student)));
  const earlier = ({ previous, joinDate }) => (monthOf(joinDate) < month ? previous : 0);
  const owed = total(({ previous, thisMonth, advance }) => previous + thisMonth - advance);
  const arrears = total((student) => earlier(student) - student.advance);
  return {
    due: total((student) => student.thisMonth + student.previous - earlier(student)),
    outstanding: owed - arrears,
    arrears,
    owed,
    advances: total(({ advance }) => advance),
    monthly: total(({ left, monthlyFee }) => (left ? 0 : monthlyFee)),
  };
}

/**
 * `academy` is what `readAcademyForImport` gives. The `students` are the new ones who fit, in file
 * order; leavers take no place. Each ledger opens with `thisMonth`'s fee and the `previous` balance.
 */
export function planImport(newStudents, academy, choices) {
  const { today, classes, placesLeft } = academy;
  const month = monthOf(today);
  const monthBefore = dayInMonth(shiftMonth(month, -1), 1);
  const noRoom = new Set(newStudents.filter(({ left }) => !left).slice(placesLeft));
  const admitted = newStudents.filter((student) => !noRoom.has(student));
  const offered = commonestFees(newStudents, classes);
  const newClasses = newClassesFor(admitted, classes, offered, new Map(choices.fees));
  const classNamed = new Map([...classes, ...newClasses].map((each) => [each.name, each]));
  const classesCalled = (names) => names.map((name) => classNamed.get(name));
  const priceOf = (terms, names) => studentPrice(terms, classesCalled(names)).amount;

  const students = admitted.map((student) => {
    const { owes, left, joined } = student;
    const terms = termsFor(student, priceOf);
    const monthlyFee = priceOf(terms, student.classes);
    const fee = left || monthOf(joined ?? today) > month ? 0 : (monthlyFee ?? 0);
    const thisMonth = choices.includesThisMonth ? Math.min(owes, fee) : fee;
    const previous = choices.includesThisMonth ? owes - thisMonth : owes;
    // Whoever owes for an earlier month had joined by then.
    const joinDate = joined ?? (previous > 0 ? monthBefore : today);
    const feeDay = student.feeDay || (academy.feeDayFromJoining ? joiningDayOf(student) : null);
    return { ...student, feeDay, terms, monthlyFee, thisMonth, previous, joinDate };
  });
  const billFrom = choices.includesThisMonth ? shiftMonth(month, 1) : month;
  const figures = figuresOf(students, month);
  return { students, noRoom: [...noRoom], newClasses, month, billFrom, figures };
}
