// What a payment or a refund accepts.
import * as v from 'valibot';
import { amountField, oneOf, pastDayField, reasonField } from './inputs.js';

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
