// Giving up on something slow. It is not stopped, only no longer waited for.

/** Settles as `work` does, or after `ms` rejects with the error that `tooLate` makes. */
export function withTimeout(ms, work, tooLate) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => reject(tooLate()), ms);
  });
  return Promise.race([work, timeout]).finally(() => clearTimeout(timer));
}
