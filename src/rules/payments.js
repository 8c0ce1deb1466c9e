// What a payment or a refund accepts.
import * as v from 'valibot';
import { amountField, checkLength, oneOf, parsedBy, pastDayField, reasonField } from './inputs.js';
import { plainDigits } from './text.js';

export const PAYMENT_METHODS = ['cash', 'wallet_a', 'wallet_b', 'bank'];

function moneyDetails(today) {
  return { method: oneOf(PAYMENT_METHODS, 'cash'), date: pastDayField(today), note: reasonField };
}

/** A payment or a refund. */
export function paymentSchema(today) {
  return v.object({ amount: amountField, ...moneyDetails(today) });
}

export function paymentCorrectionSchema(today) {
  return v.object({ ...paymentSchema(today).entries, reason: reasonField });
}

/** Spaces, dashes and letter case differ between a wallet's screens, so they are dropped. */
export function normalizeTransactionNo(typed) {
  return plainDigits(typed).toUpperCase();
}

/** Adds a wallet's or a bank's transaction number to a payment's schema. Cash has none. */
export function withTransactionNo(schema) {
  const transactionNo = parsedBy((typed) => checkLength(normalizeTransactionNo(typed), 40) || null);
  return v.pipe(
    v.object({ ...schema.entries, transactionNo }),
    v.transform((payment) =>
      payment.method === 'cash' ? { ...payment, transactionNo: null } : payment,
    ),
  );
}

/** The parts that `previewPayment` gave, once all that they leave owing is `waived`. */
export function withRestWaived(parts) {
  return parts.map((part) => ({
    ...part,
    lines: part.lines.map((line) => ({ ...line, left: 0 })),
    waived: part.balance,
    balance: 0,
  }));
}
