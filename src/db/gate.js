// The write gate: one queue in front of one connection, and one transaction for each change.
import { createQueue } from '../lib/queue.js';
import { inTransaction } from './connection.js';

/**
 * Each job is a function that takes `db` first: the app store, plus what `context()` says as the job
 * starts (`today` and `pro`). A job therefore sees one date, even if it runs across midnight.
 */
export function openGate(connection, context) {
  const listeners = new Set();
  const queue = createQueue();
  const enqueue = (job) => queue(() => job({ ...connection, ...context() }));

  async function announced(job) {
    const result = await enqueue(job);
    listeners.forEach((listener) => listener());
    return result;
  }

  return {
    /** Reads wait their turn too, so that none sees half of a change. */
    read: (job, ...args) => enqueue((db) => job(db, ...args)),
    write: (job, ...args) => announced((db) => inTransaction(connection, () => job(db, ...args))),
    /** For a change that cannot run inside a transaction, such as replacing the whole database. */
    replace: (job, ...args) => announced((db) => job(db, ...args)),
    onChange: (listener) => listeners.add(listener),
    close() {
      listeners.clear();
      return enqueue(() => connection.close());
    },
  };
}
