// Starting each day: billing what is due, unless the phone’s date has to be confirmed first.
import { catchUpBilling, confirmDate } from '../data/fees/clock.js';
import { saveCopyBefore } from './copies.js';
import { currentDay, refreshScreens, runWrite, useDatabase } from './database.js';

/** Bills what is due, and tells whether the phone's date has to be confirmed first. */
async function tryBilling(gate) {
  try {
    await gate.write(catchUpBilling);
    return false;
  } catch (error) {
    if (error.code === 'dateUnconfirmed') return true;
    throw error;
  }
}

let startedDay = null;

/** For opening, returning to the foreground, and midnight. */
export async function startDay() {
  const { gate, academy } = useDatabase.getState();
  startedDay = currentDay();
  if (startedDay !== useDatabase.getState().today) refreshScreens();
  if (gate && academy) useDatabase.setState({ dateUnconfirmed: await tryBilling(gate) });
}

export function isNewDay() {
  return startedDay !== currentDay();
}

export async function confirmPhoneDate(options) {
  await saveCopyBefore('dateJump');
  await runWrite(confirmDate, options);
  useDatabase.setState({ dateUnconfirmed: false });
}
