// The open database, and the only way that screens reach it.
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { openAcademyGate } from '../data/gate.js';
import { readAcademy } from '../data/settings/academy.js';
import { COPIES } from '../db/fileStore.js';
import { openLiveDatabase } from '../db/liveDatabase.js';
import { NewerSchemaError } from '../db/migrate.js';
import { completeSwap } from '../device/databaseSwap';
import { fileStore } from '../device/fileStore';
import { dayOf } from '../rules/days.js';
import { Refusal } from '../rules/refusal.js';
import { logAppError } from './errorLog.js';
import { useEntitlement } from './pro.js';

/** The app's one clock. */
export function currentDay() {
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

/** Gives what a write would give, and saves nothing. */
export function runPreview(job, ...args) {
  return useDatabase.getState().gate.preview(job, ...args);
}

/** Runs a backup, an export or other work on the whole database. */
export function runLongJob(job, ...args) {
  return useDatabase.getState().gate.longJob(job, ...args);
}

/** Runs a long job that replaces the whole database, and waits for the new academy. */
export async function runReplace(job, ...args) {
  const { gate } = useDatabase.getState();
  await gate.longJob(job, ...args);
  await reloadAcademy(gate);
}

function openFailure(cause) {
  if (cause instanceof NewerSchemaError) return new Refusal('newerDatabase', {}, { cause });
  const elsewhere = /NoModificationAllowed|Access Handle/.test(String(cause));
  return new Refusal(elsewhere ? 'openElsewhere' : 'databaseWontOpen', {}, { cause });
}

function setFailure(error) {
  logAppError(error);
  useDatabase.setState({ failure: openFailure(error) });
}

export function refreshScreens() {
  useDatabase.setState(({ revision }) => ({ revision: revision + 1, today: currentDay() }));
}

async function reloadAcademy(gate) {
  refreshScreens();
  const academy = await gate.read(readAcademy);
  if (!shallow(academy, useDatabase.getState().academy)) useDatabase.setState({ academy });
}

function saveCopy(connection) {
  return fileStore.copyDatabase(connection, COPIES, 'before-upgrade.db');
}

/** Never rejects: what went wrong is put in `failure`, for the screen that explains it. */
export async function openAppDatabase() {
  try {
    await closeAppDatabase();
    await completeSwap();
    const context = () => ({ today: currentDay(), pro: useEntitlement.getState().active });
    const gate = openAcademyGate(await openLiveDatabase({ saveCopy }), context);
    gate.onChange(() => reloadAcademy(gate).catch(setFailure));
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
