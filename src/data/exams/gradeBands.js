// The academy's grade bands.
import { updateRows } from '../../db/bulk.js';
import { defineWrite } from '../../db/jobs.js';
import { DEFAULT_GRADE_BANDS, gradeBandsSchema } from '../../rules/grades.js';
import { parseInput } from '../../rules/inputs.js';

export async function readGradeBands(db) {
  const { gradeBands } = await db.first('SELECT gradeBands FROM Academy');
  return JSON.parse(gradeBands) ?? DEFAULT_GRADE_BANDS;
}

export const saveGradeBands = defineWrite('owner', async (db, typed) => {
  const { bands } = parseInput(gradeBandsSchema, typed);
  await updateRows(db, 'Academy', [{ id: 1, gradeBands: JSON.stringify(bands) }]);
});
