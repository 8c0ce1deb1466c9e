// The gate: one queue in front of one connection, and one transaction for each change.
import { createQueue } from '../lib/queue.js';
import { inTransaction } from './connection.js';
import { startJobSession } from './jobSession.js';

/**
 * Each job's `db` also has what `context()` gives as it starts (`today`, `pro` and `locked`), so
 * a job sees one date even across midnight. `beforeWrite` is the job that every write starts with.
 */
export function openGate(connection, { context, beforeWrite }) {
  const listeners = new Set();
  const enqueue = createQueue();
  let running = null;

  async function runInQueue(kind, job, work) {
    if ((job.kind ?? 'read') !== kind)
      throw new Error(`A ${job.kind ?? 'read'} was run as a ${kind}`);
    // If the running job made this call, each now waits for the other.
    const possibleCaller = running;
    possibleCaller?.watchForStall();
    return enqueue(async () => {
      if (possibleCaller?.stall) throw possibleCaller.stall;
      const session = startJobSession(connection, { kind, long: job.long });
      running = session;
      try {
        return await work(session, { ...session.db, ...context() });
      } finally {
        running = null;
      }
    });
  }

  function runAsIs(kind, job, args) {
    return runInQueue(kind, job, (session, db) => session.run(() => job(db, ...args)));
  }

  function runInTransaction(job, args, commit) {
    return runInQueue('write', job, async (session, db) => {
      const work = async () => {
        if (!job.setsClock) await beforeWrite(db);
        // A preview saves nothing, so the PIN is not asked for until Save.
        return job(commit ? db : { ...db, locked: false, previewing: true }, ...args);
      };
      const result = await inTransaction(connection, () => session.run(work), { commit });
      if (commit && session.changed) listeners.forEach((listener) => listener());
      return result;
    });
  }

  return {
    /** Reads wait in the queue too, so that none sees half of a change. */
    read: (job, ...args) => runAsIs('read', job, args),
    write: (job, ...args) => runInTransaction(job, args, true),
    /** Runs a write and takes it back, to show what saving it would do. */
    preview: (job, ...args) => runInTransaction(job, args, false),
    longJob: (job, ...args) => runAsIs('longJob', job, args),
    /** `listener` is called after each write that changed a row. */
    onChange: (listener) => listeners.add(listener),
    close() {
      listeners.clear();
      return enqueue(() => connection.close());
    },
  };
}
