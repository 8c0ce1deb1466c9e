// A queue for jobs that must not overlap.

/** Gives a function that runs its job once those before it have ended, well or badly. */
export function createQueue() {
  let free = Promise.resolve();
  return (job) => {
    const outcome = free.then(() => job());
    free = Promise.allSettled([outcome]);
    return outcome;
  };
}
