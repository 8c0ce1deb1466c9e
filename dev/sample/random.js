// Random choices that repeat for the same seed.
import seedrandom from 'seedrandom/lib/alea.js';

export function seededRandom(seed) {
  const next = seedrandom(seed);
  const upTo = (count) => Math.floor(next() * count);
  return {
    upTo,
    happens: (odds) => next() < odds,
    pick: (choices) => choices[upTo(choices.length)],
  };
}
