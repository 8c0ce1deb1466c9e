// The open database, and the only way that screens reach it.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { catchUpBilling, confirmDate } from '../data/fees/billing.js';
import { readAcademy } from '../data/settings/academy.js';
import { openGate } from '../db/gate.js';
import { openLiveDatabase } from '../db/liveDatabase.js';
import { NewerSchemaError } from '../db/migrate.js';
import { completeSwap } from '../device/databaseSwap';
import { dayOf } from '../rules/days.js';
import { Refusal } from '../rules/refusal.js';
import { useEntitlement } from './pro.js';

/** The app's one clock. */
function currentDay() {
  return dayOf(new Date());
}

/** `revision` rises with every change, which is how the screens in view know to read again. */
export const useDatabase = create(() => ({
  gate: null,
  failure: null,
  academy: null,
  today: currentDay(),
  dateUnconfirmed: false,
  revision: 0,
}));

export function useToday() {
  return useDatabase((state) => state.today);
}

export function useAcademy() {
  return useDatabase((state) => state.academy);
}

/** Runs a function of `src/data` once. A screen that shows the result uses `useRead` instead. */
export function runRead(job, ...args) {
  return useDatabase.getState().gate.read(job, ...args);
}

/** Runs a function of `src/data` as one transaction. */
export function runWrite(job, ...args) {
  return useDatabase.getState().gate.write(job, ...args);
}

/** Runs a function of `src/data` that replaces the whole database, and waits for the new academy. */
export async function runReplace(job, ...args) {
  const { gate } = useDatabase.getState();
  await gate.replace(job, ...args);
  await announce(gate);
}

function explained(cause) {
  if (cause instanceof NewerSchemaError) return new Refusal('newerDatabase', {}, { cause });
  const elsewhere = /NoModificationAllowed|Access Handle/.test(String(cause));
  return new Refusal(elsewhere ? 'openElsewhere' : 'databaseWontOpen', {}, { cause });
}

function setFailure(error) {
  console.error(error);
  useDatabase.setState({ failure: explained(error) });
}

/** Bills what is due, and tells whether the phone's date has to be confirmed first. */
async function billOrDoubt(gate) {
  try {
    await gate.write(catchUpBilling);
    return false;
  } catch (error) {
    if (error.code === 'dateUnconfirmed') return true;
    throw error;
  }
}

export function refreshScreens() {
  useDatabase.setState(({ revision }) => ({ revision: revision + 1, today: currentDay() }));
}

async function announce(gate) {
  refreshScreens();
  const academy = await gate.read(readAcademy);
  if (!shallow(academy, useDatabase.getState().academy)) useDatabase.setState({ academy });
}

/** Never rejects: what went wrong is put in `failure`, for the screen that explains it. */
export async function openAppDatabase() {
  try {
    await closeAppDatabase();
    await completeSwap();
    const context = () => ({ today: currentDay(), pro: useEntitlement.getState().active });
    const gate = openGate(await openLiveDatabase(), context);
    gate.onChange(() => announce(gate).catch(setFailure));
    useDatabase.setState({ gate });
    useDatabase.setState({
      academy: await gate.read(readAcademy),
      failure: null,
      today: currentDay(),
    });
  } catch (error) {
    setFailure(error);
  }
}

/** Lets queued work finish first. */
export async function closeAppDatabase() {
  const { gate } = useDatabase.getState();
  useDatabase.setState({ gate: null });
  await gate?.close();
}

let turnedTo = null;

/** For opening, returning to the foreground, and midnight. */
export async function startDay() {
  const { gate, academy } = useDatabase.getState();
  turnedTo = currentDay();
  useDatabase.setState({ today: turnedTo });
  if (gate && academy) useDatabase.setState({ dateUnconfirmed: await billOrDoubt(gate) });
}

export function isNewDay() {
  return turnedTo !== currentDay();
}

export async function confirmPhoneDate() {
  await runWrite(confirmDate);
  useDatabase.setState({ dateUnconfirmed: false });
}
