// A screen's new data shares what it can with the last, and is never wrong for it.
import * as fc from 'fast-check';
import { keepUnchanged } from '../../src/lib/keepUnchanged.js';

const list = (owes) => ({
  students: [
    { id: 1, classNames: ['A'], owes: 0 },
    { id: 2, classNames: ['A'], owes },
  ],
});

test('after a payment, only the payer’s row is new', () => {
  const last = list(2000);
  const next = keepUnchanged(last, list(500));
  expect(next).toEqual(list(500));
  expect(next.students[0]).toBe(last.students[0]);
  expect(next.students[1].classNames).toBe(last.students[1].classNames);
  expect(keepUnchanged(last, list(2000))).toBe(last);
});

test('the result always equals the new data, in its order, and the old is left alone', () => {
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 3 },
      fc.constantFrom(0, 1, null, undefined),
      fc.array(tie('value'), { maxLength: 2 }),
      fc.dictionary(fc.constantFrom('a', 'b'), tie('value'), { noNullPrototype: true }),
    ),
  }));
  fc.assert(
    fc.property(value, value, (last, next) => {
      const before = JSON.stringify(last);
      const kept = keepUnchanged(last, next);
      expect(kept).toStrictEqual(next);
      expect([JSON.stringify(kept), JSON.stringify(last)]).toEqual([JSON.stringify(next), before]);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
