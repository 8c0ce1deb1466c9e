// The long job that is under way, for the dialog that shows its progress.
import { create } from 'zustand';

const DRAW_EVERY_MS = 100;

/** `step` is a key of the `progress` texts, or null when nothing is under way. */
export const useProgress = create(() => ({ step: null, percent: 0 }));

// One job may start another, as a backup may a repair. The dialog shows the one started last.
const jobs = new Set();

function showNewestJob() {
  useProgress.setState({ step: null, ...[...jobs].at(-1) });
}

function letScreenDraw() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Runs `work(report)`. The dialog appears at its first report, so work with nothing to do shows none. */
export async function withProgressIfAny(step, work) {
  const job = { step, percent: null };
  let drawnAt = -Infinity;
  async function report(share) {
    const percent = Math.round(share * 100);
    if (percent !== job.percent) {
      jobs.add(Object.assign(job, { percent }));
      showNewestJob();
    }
    if (performance.now() - drawnAt < DRAW_EVERY_MS) return;
    await letScreenDraw();
    drawnAt = performance.now();
  }
  try {
    return await work(report);
  } finally {
    if (jobs.delete(job)) showNewestJob();
  }
}

/** The same, with the dialog shown from the start. */
export function withProgress(step, work) {
  return withProgressIfAny(step, (report) => report(0).then(() => work(report)));
}
