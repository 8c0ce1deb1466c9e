// The long job that is under way, for the dialog that shows its progress.
import { create } from 'zustand';

const DRAW_EVERY_MS = 100;

/** `step` is a key of the `work` texts, or null when nothing is under way. */
export const useProgress = create(() => ({ step: null, percent: 0 }));

function letScreenDraw() {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Runs `work(report)`. */
export async function withProgress(step, work) {
  let drawnAt = -Infinity;
  async function report(share) {
    useProgress.setState({ step, percent: Math.round(share * 100) });
    if (performance.now() - drawnAt < DRAW_EVERY_MS) return;
    await letScreenDraw();
    drawnAt = performance.now();
  }
  try {
    await report(0);
    return await work(report);
  } finally {
    useProgress.setState({ step: null });
  }
}
