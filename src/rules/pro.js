// The free tier's limit, and how an app store can fail.

export const FREE_STUDENTS = 30;

/** How many more active students can be added. */
export function placesLeft(activeCount, pro) {
  return pro ? Infinity : Math.max(0, FREE_STUDENTS - activeCount);
}

export class PurchaseError extends Error {
  /** @param {'cancelled' | 'refused' | 'unreachable' | 'offline' | 'unavailable'} reason */
  constructor(reason, options) {
    super(`The purchase failed: ${reason}`, options);
    this.name = 'PurchaseError';
    this.reason = reason;
  }
}
