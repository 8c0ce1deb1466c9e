// Teachers, payouts and expenses' methods across a backup and an upgrade.
import fs from 'node:fs';
import path from 'node:path';
import { openNodeDatabase } from '../../../dev/nodeDatabase.js';
import { withStartFile } from '../../../dev/replay/start.js';
import { selectExpenses } from '../../../src/data/expenses/expenses.js';
import { readTeacherAccount } from '../../../src/data/teachers/accounts.js';
import { MINOR } from '../../../src/rules/money.js';
import { TODAY, databaseAfter } from '../../support/academy.js';
import { archiveOf, temporaryFolder } from '../../support/backups.js';
import { ASIF_ON_A_SHARE, aPayout } from '../../support/teachers.js';

function readFrom(file, job, ...args) {
  return withStartFile(file, async (connection) => {
    const gate = await openNodeDatabase({ connection, today: TODAY });
    const result = await gate.read(job, ...args);
    await gate.close();
    return result;
  });
}

test('a restored backup has the teachers, their terms and their payouts', async () => {
  const gate = await databaseAfter([...ASIF_ON_A_SHARE, aPayout('Asif', 1000, { method: 'bank' })]);
  const folder = temporaryFolder();
  const file = path.join(folder, 'backup.zip');
  fs.writeFileSync(file, await archiveOf(gate));
  const restored = await readFrom(file, readTeacherAccount, 1);
  fs.rmSync(folder, { recursive: true });
  expect(restored).toEqual(await gate.read(readTeacherAccount, 1));
  expect(restored.remaining).toBe(800 * MINOR);
});

test.each(['schema-1.db', 'format-1.zip'])('an expense in %s counts as cash', async (name) => {
  const file = path.join(__dirname, '../../cases/released', name);
  expect(await readFrom(file, selectExpenses, 'true', [])).toMatchObject([
    { method: 'cash', teacherId: null },
  ]);
});
