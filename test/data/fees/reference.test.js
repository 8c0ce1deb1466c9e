// The app against a second implementation of the fee rules, over random histories.
import * as fc from 'fast-check';
import { replayHistory } from '../../../dev/replay/history.js';
import { groupBy } from '../../../src/lib/lists.js';
import { histories, seededRuns } from '../../support/histories.js';
import { REFERENCE_STEPS } from '../../support/reference/steps.js';
import { referenceLedgers } from '../../support/referenceLedger.js';

test('the app and the reference ledger close the books alike', () =>
  fc.assert(
    fc.asyncProperty(histories(), async (history) => {
      expect(await replayHistory(history)).toEqual(referenceLedgers(history));
    }),
    seededRuns(120),
  ));

describe('in the random histories', () => {
  const steps = fc.sample(histories(), seededRuns(120)).flatMap((history) => {
    const { refused } = referenceLedgers(history);
    return history.steps.map((step, index) => ({ ...step, refused: refused.includes(index + 1) }));
  });
  const byKind = groupBy(steps, (step) => step.do);

  test.each(Object.keys(REFERENCE_STEPS).filter((kind) => kind !== 'open'))(
    '%s often succeeds',
    (kind) => {
      const succeeded = byKind.get(kind).filter((step) => !step.refused).length;
      expect(succeeded).toBeGreaterThan(40);
      expect(succeeded / byKind.get(kind).length).toBeGreaterThan(0.7);
    },
  );

  test('some steps are refused', () => {
    expect(steps.filter((step) => step.refused).length).toBeGreaterThan(40);
  });
});
