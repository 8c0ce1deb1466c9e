// The write gate: one queue in front of one connection, and one transaction for each change.
import { takingTurns } from '../lib/queue.js';
import { atomically } from './connection.js';

/**
 * Each job is a function that takes `db` first: the store, plus what `context()` says as the job
 * starts (`today` and `pro`). A job therefore sees one date, even if it runs across midnight.
 */
export function openGate(store, context) {
  const listeners = new Set();
  const queue = takingTurns();
  const inTurn = (job) => queue(() => job({ ...store, ...context() }));

  async function announced(job) {
    const result = await inTurn(job);
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    /** Reads wait their turn too, so that none sees half of a change. */
    read: (job, ...args) => inTurn((db) => job(db, ...args)),
    write: (job, ...args) => announced((db) => atomically(store, () => job(db, ...args))),
    /** For a change that cannot run inside a transaction, such as replacing the whole database. */
    replace: (job, ...args) => announced((db) => job(db, ...args)),
    onChange: (listener) => listeners.add(listener),
    close() {
      listeners.clear();
      return inTurn(() => store.close());
    },
  };
}
