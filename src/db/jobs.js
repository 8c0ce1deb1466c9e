// A job is a function that takes `db` first. One that is not declared here can only read.
// `access` is 'desk' for what anyone may do, or 'owner' for what needs the PIN.

export class LockedError extends Error {}

/** For a desk job that finds it is being asked for something only the owner may do. */
export function requireOwner(db) {
  if (db.locked) throw new LockedError();
}

function defineJob(kind, access, work, traits) {
  if (access !== 'desk' && access !== 'owner')
    throw new Error(`A ${kind} must be classed as desk or owner`);
  async function job(db, ...args) {
    if (kind !== 'read' && db.jobKind !== kind)
      throw new Error(`A ${kind} was called from a ${db.jobKind}`);
    if (access === 'owner') requireOwner(db);
    return work(db, ...args);
  }
  return Object.assign(job, { kind, access }, traits);
}

/** A read of the academy's totals, or of anything else that the PIN hides. */
export function defineOwnerRead(work) {
  return defineJob('read', 'owner', work);
}

/** A change to the records: one transaction, which starts by catching billing up. */
export function defineWrite(access, work) {
  return defineJob('write', access, work);
}

/** A write that may also wait for its progress to be drawn. */
export function defineLongWrite(access, work) {
  return defineJob('write', access, work, { long: true });
}

/** A write that is allowed whatever the phone's date, so nothing is billed ahead of it. */
export function defineClockWrite(access, work) {
  return defineJob('write', access, work, { setsClock: true });
}

/** Work on the whole database, such as a backup. It has no transaction, and may wait for files. */
export function defineLongJob(access, work) {
  return defineJob('longJob', access, work, { long: true });
}
