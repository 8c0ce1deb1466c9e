// The open database, and the only way that screens reach it.
import { Platform } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { damageError, isDamage } from '../data/backup/damage.js';
import { openAcademyGate } from '../data/gate.js';
import { readAcademy } from '../data/settings/academy.js';
import { LIVE_FILE, openExpoConnection } from '../db/expoConnection.js';
import { LockedError } from '../db/jobs.js';
import { openLiveDatabase } from '../db/liveDatabase.js';
import { NewerSchemaError } from '../db/migrate.js';
import { completeSwap } from '../device/databaseSwap';
import { dayOf } from '../rules/days.js';
import { Refusal } from '../rules/refusal.js';
import { logAppError } from './errorLog.js';
import { requireUnlock, usePin } from './pin.js';
import { useEntitlement } from './pro.js';

/** The app's one clock. */
export function currentDay() {
  return dayOf(new Date());
}

/**
 * `revision` rises whenever the screens in view must read again, and `changes` with each change
 * that the owner makes. `damageSeen` is true from when a statement meets damage until the repair.
 */
export const useDatabase = create(() => ({
  gate: null,
  failure: null,
  academy: null,
  today: currentDay(),
  dateUnconfirmed: false,
  revision: 0,
  changes: 0,
  damageSeen: false,
  damageAccepted: false,
  justRepaired: false,
}));

export function useToday() {
  return useDatabase((state) => state.today);
}

export function useAcademy() {
  return useDatabase((state) => state.academy);
}

/** A job that turns out to need the PIN asks for it, and is then run again. */
async function runOnGate(method, job, args) {
  const run = () => useDatabase.getState().gate[method](job, ...args);
  try {
    return await run();
  } catch (error) {
    if (!(error instanceof LockedError)) throw error;
    await requireUnlock();
    return run();
  }
}

/** Runs a function of `src/data` once. A screen that shows the result uses `useRead` instead. */
export function runRead(job, ...args) {
  return runOnGate('read', job, args);
}

/** Runs a function of `src/data` as one transaction. */
export function runWrite(job, ...args) {
  return runOnGate('write', job, args);
}

/** Gives what a write would give, and saves nothing. */
export function previewWrite(job, ...args) {
  return useDatabase.getState().gate.preview(job, ...args);
}

/** Runs a backup, an export or other work on the whole database. */
export function runLongJob(job, ...args) {
  return runOnGate('longJob', job, args);
}

function jobContext() {
  return {
    today: currentDay(),
    pro: useEntitlement.getState().active,
    locked: usePin.getState().locked,
  };
}

async function runOnOwnConnection(job, ...args) {
  const gate = openAcademyGate(await openExpoConnection(LIVE_FILE), jobContext);
  return gate.longJob(job, ...args).finally(gate.close);
}

/** Runs a long job even on a database that would not open. */
export function runOnLiveFile(job, ...args) {
  return (useDatabase.getState().gate ? runLongJob : runOnOwnConnection)(job, ...args);
}

/** Runs a long job that only reads, without holding up the screens. A browser allows one connection. */
export function runBesideGate(job, ...args) {
  return (Platform.OS === 'web' ? runLongJob : runOnOwnConnection)(job, ...args);
}

/** Runs a long job that replaces the whole database, and waits for the new academy. */
export async function runReplace(job, ...args) {
  const { gate } = useDatabase.getState();
  await gate.longJob(job, ...args);
  await reloadAcademy(gate);
}

function openFailure(cause) {
  if (cause instanceof NewerSchemaError) return new Refusal('newerDatabase', {}, { cause });
  if (isDamage(cause)) return new Refusal('recordsDamaged', {}, { cause });
  const elsewhere = /NoModificationAllowed|Access Handle/.test(String(cause));
  return new Refusal(elsewhere ? 'openElsewhere' : 'databaseWontOpen', {}, { cause });
}

export function setFailure(error) {
  const failure = openFailure(error);
  logAppError(failure);
  useDatabase.setState({ failure });
}

export function refreshScreens() {
  useDatabase.setState(({ revision }) => ({ revision: revision + 1, today: currentDay() }));
}

async function reloadAcademy(gate) {
  refreshScreens();
  const academy = await gate.read(readAcademy);
  if (!shallow(academy, useDatabase.getState().academy)) useDatabase.setState({ academy });
}

/** The same connection, but damage that a statement meets is named as such, and sets off a repair. */
function watchForDamage(connection) {
  function rethrow(cause) {
    if (!isDamage(cause)) throw cause;
    useDatabase.setState({ damageSeen: true });
    throw damageError('brokenPages', cause);
  }
  const watched = (method) => (sql, params) => connection[method](sql, params).catch(rethrow);
  return {
    ...connection,
    all: watched('all'),
    first: watched('first'),
    run: watched('run'),
    script: watched('script'),
  };
}

function announceChange(gate) {
  const { academy, changes } = useDatabase.getState();
  // A day's first write only notes the date and bills, which a copy does again when it is restored.
  if (!academy || academy.billedOn === currentDay()) useDatabase.setState({ changes: changes + 1 });
  reloadAcademy(gate).catch(setFailure);
}

/** `upgrade` is the options of `upgradeSchema`. */
export async function openAppDatabase(upgrade) {
  await closeAppDatabase();
  await completeSwap();
  const gate = openAcademyGate(watchForDamage(await openLiveDatabase(upgrade)), jobContext);
  gate.onChange(() => announceChange(gate));
  useDatabase.setState({ gate, damageSeen: false, damageAccepted: false });
  useDatabase.setState({
    academy: await gate.read(readAcademy),
    failure: null,
    today: currentDay(),
  });
}

/** Lets queued work finish first. */
export async function closeAppDatabase() {
  const { gate } = useDatabase.getState();
  useDatabase.setState({ gate: null });
  await gate?.close();
}
