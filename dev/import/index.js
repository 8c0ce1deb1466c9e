// `npm run -s roster -- FILE`: prints the import preview as JSON, and its remarks on stderr.
import { readFile, stat } from 'node:fs/promises';
import { Refusal } from '../../src/rules/refusal.js';
import { english, previewImportFile } from './preview.js';

const [name] = process.argv.slice(2);
try {
  if (!name) throw new Error('Usage: npm run -s roster -- FILE');
  const { size } = await stat(name);
  const { remarks, ...preview } = await previewImportFile({
    name,
    size,
    read: () => readFile(name),
  });
  console.log(JSON.stringify(preview, null, 2));
  remarks.forEach((remark) => console.error(remark));
} catch (error) {
  console.error(error instanceof Refusal ? english.errorText(error) : error.message);
  process.exitCode = 1;
}
