// The worked examples in test/cases/ledger, with numbers bound both ways.
import fs from 'node:fs';
import path from 'node:path';
import { openNodeConnection } from '../../../dev/nodeDatabase.js';
import { replayHistory } from '../../../dev/replay/history.js';
import { REFERENCE_STEPS } from '../../support/reference/steps.js';
import { referenceLedgers } from '../../support/referenceLedger.js';

const folder = path.join(__dirname, '../../cases/ledger');
const histories = fs
  .readdirSync(folder, { recursive: true })
  .filter((file) => file.endsWith('.json'))
  .map((file) => JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8')));

describe.each([
  ['doubles, as on iOS', false],
  ['integers, as in the browser', true],
])('with numbers bound as %s', (name, integers) => {
  test.each(histories)('$title', async (history) => {
    const connection = openNodeConnection(':memory:', { integers });
    expect(await replayHistory(history, connection)).toEqual(history.expect);
  });
});

test.each(histories.filter(({ steps }) => steps.every((step) => step.do in REFERENCE_STEPS)))(
  'the reference ledger agrees: $title',
  (history) => {
    expect(referenceLedgers(history)).toEqual(history.expect);
  },
);
