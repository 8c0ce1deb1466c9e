// The gate as the app uses it.
import { openGate } from '../db/gate.js';
import { catchUpBilling } from './fees/clock.js';

/** Every write starts by billing the months that were missed, at the prices they had. */
export function openAcademyGate(connection, context) {
  return openGate(connection, { context, beforeWrite: catchUpBilling });
}
