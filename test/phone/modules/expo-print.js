// The printer. It leaves a file with a random name in the cache, holding the HTML it was given.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { onDisk } from '../disk.js';

export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = onDisk('cache', `${randomUUID()}.pdf`);
  fs.writeFileSync(file, html);
  return { uri: `file://${file}`, numberOfPages: 1 };
});
