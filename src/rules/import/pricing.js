// The fees of a spreadsheet's new classes, and the discount that keeps each student at what they pay.
import { groupBy, sumBy } from '../../lib/lists.js';
import { applyDiscount, studentPrice } from '../fees.js';
import { tryParse } from '../inputs.js';
import { formatAmount, parseAmount } from '../money.js';
import { FULL_PRICE } from './amounts.js';
import { paidMonthly } from './merging.js';

/** The highest fee paid for each class, since paying less is a discount but none can pay more. */
function suggestedFees(newStudents, classes) {
  const known = new Map(classes.map(({ name, monthlyFee }) => [name, monthlyFee]));
  const priced = newStudents
    .flatMap(({ terms }) => terms)
    .filter(({ fee, netFee }) => fee || netFee);
  // A fee for several classes tells the fee of one of them, once those of the others are known.
  for (let before = -1; before < known.size;) {
    before = known.size;
    const found = new Map();
    for (const { classes: names, fee, netFee } of priced) {
      const open = names.filter((name) => !known.has(name));
      const rest = Math.max(fee, netFee) - sumBy(names, (name) => known.get(name) ?? 0);
      if (open.length === 1 && rest > (found.get(open[0]) ?? 0)) found.set(open[0], rest);
    }
    found.forEach((fee, name) => known.set(name, fee));
  }
  return known;
}

/** The classes that `admitted` need, each with its `typedFee`, and its `refusal` if that won't do. */
export function newClassesFor(admitted, newStudents, classes, typedFees) {
  const suggested = suggestedFees(newStudents, classes);
  const typed = new Map(typedFees);
  const enrolments = groupBy(
    admitted.flatMap((child) => child.classes),
    (name) => name,
  );
  classes.forEach(({ name }) => enrolments.delete(name));
  return [...enrolments].map(([name, { length: headcount }]) => {
    const typedFee =
      typed.get(name) ?? (suggested.has(name) ? formatAmount(suggested.get(name)) : '');
    const { value: monthlyFee = 0, refusal } = tryParse(() => parseAmount(typedFee));
    return { name, headcount, typedFee, monthlyFee, refusal, active: true };
  });
}

/**
 * The student's `discount` and `monthlyFee`, and the `shortfall` by which that is less than the
 * spreadsheet says they pay. `classNamed` is a Map of all classes, old and new.
 */
export function priceStudent({ classes, terms }, classNamed) {
  const feeOf = (names) =>
    studentPrice(
      FULL_PRICE,
      names.map((name) => classNamed.get(name)),
    ).amount;
  const gross = feeOf(classes);
  const unpriced = classes.filter((name) => !terms.some((says) => says.classes.includes(name)));
  const pays =
    sumBy(terms, (says) => paidMonthly(says, feeOf(says.classes) ?? 0)) + (feeOf(unpriced) ?? 0);
  const stated = terms[0].discount;
  const difference =
    pays < gross ? { discountType: 'flat', discountValue: gross - pays } : FULL_PRICE;
  const discount = gross === null || applyDiscount(gross, stated) === pays ? stated : difference;
  const monthlyFee = gross && applyDiscount(gross, discount);
  return { discount, monthlyFee, shortfall: pays - (monthlyFee ?? 0) };
}
