// Copies, backups, repairs and restores share the staging folder, so they run one at a time. Work
// that the owner did not ask for waits while they are tapping, and gives way to work that they did.
import { AppState } from 'react-native';
import { readStored } from '../device/storage.js';
import { createQueue } from '../lib/queue.js';

const RESUME_AFTER_MS = 1500;
const SLICE_MS = 20;

const enqueue = createQueue();
let ownerJobs = 0;
let lastActiveAt = 0;
let wake = null;

export class GaveWayError extends Error {}

export function noteActivity() {
  lastActiveAt = performance.now();
}

export function idleMs() {
  return performance.now() - lastActiveAt;
}

/** For when the app leaves the screen: no tap can come, and Android stops its timers. */
export function stopWaiting() {
  wake?.();
}

/** Runs work that the owner is waiting for. */
export async function runAlone(work) {
  ownerJobs += 1;
  stopWaiting();
  try {
    return await enqueue(work);
  } finally {
    ownerJobs -= 1;
    noteActivity();
  }
}

const isInView = () => AppState.currentState !== 'background';

async function letEventsIn(ms) {
  // With the timers stopped, any call to the phone still lets its events through.
  if (!isInView()) return readStored('preferences');
  return new Promise((resolve) => setTimeout((wake = resolve), ms));
}

/** Runs `work(report)`. Each report is a pause, and throws a `GaveWayError` if the owner needs the queue. */
export function runInBackground(work) {
  let pausedAt = performance.now();
  async function pause() {
    const mustWait = () => ownerJobs === 0 && isInView() && idleMs() < RESUME_AFTER_MS;
    while (mustWait() || performance.now() - pausedAt > SLICE_MS) {
      await letEventsIn(mustWait() ? RESUME_AFTER_MS : 0);
      pausedAt = performance.now();
    }
    if (ownerJobs > 0) throw new GaveWayError();
  }
  return enqueue(() => work(pause));
}
