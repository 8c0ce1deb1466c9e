// `npm run -s replay -- FILE…`: plays each history and prints its closing ledgers as a line of JSON.
import { replayFile } from './history.js';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE…');
  process.exitCode = 1;
}
for (const file of files) {
  try {
    console.log(JSON.stringify(await replayFile(file)));
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
