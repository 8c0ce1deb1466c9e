// A job is a function that takes `db` first. One that is not declared here can only read.

function defineJob(kind, work, traits) {
  async function job(db, ...args) {
    if (db.jobKind !== kind) throw new Error(`A ${kind} was called from a ${db.jobKind}`);
    return work(db, ...args);
  }
  return Object.assign(job, { kind }, traits);
}

/** A change to the records: one transaction, which starts by catching billing up. */
export function defineWrite(work) {
  return defineJob('write', work);
}

/** A write that may also wait for its progress to be drawn. */
export function defineLongWrite(work) {
  return defineJob('write', work, { long: true });
}

/** A write that deals with the phone's date itself, so nothing is billed ahead of it. */
export function defineClockWrite(work) {
  return defineJob('write', work, { setsClock: true });
}

/** Work on the whole database, such as a backup. It has no transaction, and may wait for files. */
export function defineLongJob(work) {
  return defineJob('longJob', work, { long: true });
}
