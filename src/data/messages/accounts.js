// The wallets and the bank account into which parents can pay.
import { updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { accountsSchema } from '../../rules/accounts.js';
import { parseInput } from '../../rules/inputs.js';
import { readAcademy } from '../settings/academy.js';

export const updateAccounts = defineWrite('owner', async (db, typed) => {
  const academy = await readAcademy(db);
  await updateRows(db, 'Academy', [
    { id: academy.id, ...parseInput(accountsSchema, { ...academy, ...typed }) },
  ]);
});
