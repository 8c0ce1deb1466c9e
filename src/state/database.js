// The open database, and the only way that screens reach it.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { catchUp, confirmDate } from '../data/fees/billing.js';
import { readAcademy } from '../data/settings/academy.js';
import { openGate } from '../db/gate.js';
import { openLiveStore } from '../db/liveDatabase.js';
import { NewerSchema } from '../db/migrate.js';
import { completeSwap } from '../device/databaseSwap';
import { dayOf } from '../rules/days.js';
import { Refusal } from '../rules/refusal.js';
import { useEntitlement } from './pro.js';

/** The app's one clock. */
function dayNow() {
  return dayOf(new Date());
}

/** `revision` rises with every change, which is how the screens in view know to read again. */
export const useBooks = create(() => ({
  gate: null,
  failure: null,
  academy: null,
  today: dayNow(),
  dateInDoubt: false,
  revision: 0,
}));

export function useToday() {
  return useBooks((books) => books.today);
}

export function useAcademy() {
  return useBooks((books) => books.academy);
}

/** Runs a function of `src/data` once. A screen that shows the result uses `useRead` instead. */
export function readBooks(job, ...args) {
  return useBooks.getState().gate.read(job, ...args);
}

/** Runs a function of `src/data` as one transaction. */
export function writeBooks(job, ...args) {
  return useBooks.getState().gate.write(job, ...args);
}

/** Runs a function of `src/data` that replaces the whole database, and waits for the new academy. */
export async function replaceAllBooks(job, ...args) {
  const { gate } = useBooks.getState();
  await gate.replace(job, ...args);
  await announce(gate);
}

function explained(cause) {
  if (cause instanceof NewerSchema) return new Refusal('newerDatabase', {}, { cause });
  const elsewhere = /NoModificationAllowed|Access Handle/.test(String(cause));
  return new Refusal(elsewhere ? 'openElsewhere' : 'databaseWontOpen', {}, { cause });
}

function fail(error) {
  console.error(error);
  useBooks.setState({ failure: explained(error) });
}

/** Bills what is due, and tells whether the phone's date has to be confirmed first. */
async function billOrDoubt(gate) {
  try {
    await gate.write(catchUp);
    return false;
  } catch (error) {
    if (error.code === 'dateUnconfirmed') return true;
    throw error;
  }
}

export function readAgain() {
  useBooks.setState(({ revision }) => ({ revision: revision + 1, today: dayNow() }));
}

async function announce(gate) {
  readAgain();
  const academy = await gate.read(readAcademy);
  if (!shallow(academy, useBooks.getState().academy)) useBooks.setState({ academy });
}

/** Never rejects: what went wrong is put in `failure`, for the screen that explains it. */
export async function openBooks() {
  try {
    await closeBooks();
    await completeSwap();
    const context = () => ({ today: dayNow(), pro: useEntitlement.getState().active });
    const gate = openGate(await openLiveStore(), context);
    gate.onChange(() => announce(gate).catch(fail));
    useBooks.setState({ gate });
    useBooks.setState({ academy: await gate.read(readAcademy), failure: null, today: dayNow() });
  } catch (error) {
    fail(error);
  }
}

/** Lets queued work finish first. */
export async function closeBooks() {
  const { gate } = useBooks.getState();
  useBooks.setState({ gate: null });
  await gate?.close();
}

let turnedTo = null;

/** For opening, returning to the foreground, and midnight. */
export async function turnToToday() {
  const { gate, academy } = useBooks.getState();
  turnedTo = dayNow();
  useBooks.setState({ today: turnedTo });
  if (gate && academy) useBooks.setState({ dateInDoubt: await billOrDoubt(gate) });
}

export function dayHasTurned() {
  return turnedTo !== dayNow();
}

export async function vouchForDate() {
  await writeBooks(confirmDate);
  useBooks.setState({ dateInDoubt: false });
}
