// Which cartoon a student gets when the owner picks none.
import { sumBy } from '../lib/lists.js';
import { NO_CLASS_ID } from './classes.js';

export const CARTOON_COUNT = 64;

const FIRST_DEFAULT = 24;
const EVERY_CARTOON = Array.from({ length: CARTOON_COUNT }, (_, index) => index);

/** These suit a student of any age, boy or girl, so only these are given without asking. */
export const DEFAULT_CARTOONS = EVERY_CARTOON.slice(FIRST_DEFAULT);

export const CARTOON_CHOICES = [...DEFAULT_CARTOONS, ...EVERY_CARTOON.slice(0, FIRST_DEFAULT)];

const WHOLE_ACADEMY = 'all';

/**
 * `uses` says how many students of each class have each cartoon, as `{ classId, avatarIndex, count }`.
 * Gives a function that hands out the default least used in a new student's classes, and among
 * those the least used in the academy.
 */
export function createCartoonPicker(uses) {
  const usesByClass = new Map();
  function usesIn(classId) {
    if (!usesByClass.has(classId))
      usesByClass.set(
        classId,
        EVERY_CARTOON.map(() => 0),
      );
    return usesByClass.get(classId);
  }
  function countUse({ classId, avatarIndex, count = 1 }) {
    usesIn(classId)[avatarIndex] += count;
    usesIn(WHOLE_ACADEMY)[avatarIndex] += count;
  }
  function leastUsed(cartoons, classIds) {
    const theirs = classIds.map(usesIn);
    const counts = cartoons.map((index) => sumBy(theirs, (inClass) => inClass[index]));
    const least = Math.min(...counts);
    return cartoons.filter((_, at) => counts[at] === least);
  }
  uses.forEach(countUse);

  return (classIds) => {
    const among = classIds.length > 0 ? classIds : [NO_CLASS_ID];
    const [avatarIndex] = leastUsed(leastUsed(DEFAULT_CARTOONS, among), [WHOLE_ACADEMY]);
    among.forEach((classId) => countUse({ classId, avatarIndex }));
    return avatarIndex;
  };
}
