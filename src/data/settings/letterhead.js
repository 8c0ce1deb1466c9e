// The letterhead, which is part of the academy's record.
import { updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { parseInput } from '../../rules/inputs.js';
import { letterheadSchema } from '../../rules/letterhead.js';

/** `logoUri` is the name of a file among the photos. */
export const saveLetterhead = defineWrite('owner', async (db, typed) => {
  await updateRows(db, 'Academy', [{ id: 1, ...parseInput(letterheadSchema, typed) }]);
});
