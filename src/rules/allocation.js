// How money is shared out between what students owe, and how it is taken back.
import { groupBy, sumBy } from '../lib/lists.js';

/** Takes `amount` from `items` in order, up to `room(item)` each; `rest` is what none could take. */
export function takeInOrder(amount, items, room) {
  const portions = [];
  let rest = amount;
  for (const item of items) {
    if (rest <= 0) break;
    const portion = Math.min(rest, room(item));
    if (portion > 0) portions.push({ item, amount: portion });
    rest -= portion;
  }
  return { portions, rest };
}

/**
 * Fills each student's open dues, oldest first, from their credit, lowest receipt first.
 * Both lists arrive in those orders.
 */
export function matchCredit(payments, dues) {
  const duesOf = groupBy(dues, (due) => due.studentId);
  const room = new Map(dues.map((due) => [due, due.unpaid]));
  return payments.flatMap((payment) => {
    const open = duesOf.get(payment.studentId) ?? [];
    return takeInOrder(payment.spare, open, (due) => room.get(due)).portions.map(
      ({ item, amount }) => {
        room.set(item, room.get(item) - amount);
        return { paymentId: payment.id, feeMonthId: item.id, amount, due: item };
      },
    );
  });
}

function isLater(due, other) {
  return due.month === other.month ? due.place > other.place : due.month > other.month;
}

/**
 * How reopened dues get back the money they released. `claims` come oldest due first, then lowest
 * receipt, each with its due's `unpaid` and its payment's `spare`. `holdings` are what those
 * payments hold on unwaived dues, newest first. A move has no `from` when it comes out of credit.
 */
export function planTakeBack(claims, holdings) {
  const unpaid = new Map(claims.map((claim) => [claim.feeMonthId, claim.unpaid]));
  const credit = new Map(claims.map((claim) => [claim.paymentId, { left: claim.spare }]));
  const held = groupBy(
    holdings.map((from) => ({ from, left: from.amount })),
    ({ from }) => from.paymentId,
  );
  return claims.flatMap(({ feeMonthId, paymentId, ...claim }) => {
    const later = (held.get(paymentId) ?? []).filter(({ from }) => isLater(from, claim));
    const wanted = Math.min(claim.amount, unpaid.get(feeMonthId));
    const { portions } = takeInOrder(wanted, [credit.get(paymentId), ...later], ({ left }) => left);
    return portions.map(({ item, amount }) => {
      item.left -= amount;
      unpaid.set(feeMonthId, unpaid.get(feeMonthId) - amount);
      return { feeMonthId, paymentId, amount, from: item.from };
    });
  });
}

/**
 * What a payment does for each of `students` (`{ id, credit }`, the payer first), given all their
 * open `dues` in paying order. The sheet shows these parts, and the receipt keeps them.
 */
export function previewPayment(amount, students, dues) {
  const { portions, rest } = takeInOrder(amount, dues, (due) => due.unpaid);
  return students.map((student, index) => {
    const lines = portions
      .filter(({ item }) => item.studentId === student.id)
      .map(({ item, amount: share }) => ({
        month: item.month,
        name: item.name,
        carried: item.carried,
        amount: share,
        left: item.unpaid - share,
      }));
    const applied = sumBy(lines, (line) => line.amount);
    const owed = sumBy(dues, (due) => (due.studentId === student.id ? due.unpaid : 0));
    const advance = index === 0 ? rest : 0;
    return {
      studentId: student.id,
      amount: applied + advance,
      lines,
      advance,
      balance: owed - applied,
      credit: student.credit + advance,
    };
  });
}
