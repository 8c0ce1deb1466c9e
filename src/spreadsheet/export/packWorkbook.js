// Turns sheets into an .xlsx file. Compressing is most of the work on a phone, and the writer does
// it hard and in one call, so the sheets are taken from it and compressed lightly, a piece at a time.
import { Zip, ZipDeflate, strToU8, unzipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal-single-thread';
import { sumBy } from '../../lib/lists.js';
import { ignoreProgress } from '../../lib/progress.js';

const PIECE = 512 * 1024;
const LIGHTLY = { level: 1, mem: 8 };

/** The workbook's files by name, uncompressed. */
async function partsOf(sheets) {
  const taken = {};
  function transform(xml, sheetOptions, { sheetId }) {
    taken[`xl/worksheets/sheet${sheetId}.xml`] = strToU8(xml);
    return '<worksheet/>';
  }
  const features = [{ files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform } } } }];
  const rest = await writeExcelFile(sheets, { features }).toArrayBuffer();
  return { ...unzipSync(new Uint8Array(rest)), ...taken };
}

function joinedBytes(chunks) {
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let at = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, at);
    at += chunk.length;
  }
  return bytes;
}

/** `sheets` are as write-excel-file takes them. `report` gets the share compressed so far. */
export async function packWorkbook(sheets, report = ignoreProgress) {
  const parts = await partsOf(sheets);
  const total = sumBy(Object.values(parts), (part) => part.length);
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let done = 0;
  for (const [name, part] of Object.entries(parts)) {
    const entry = new ZipDeflate(name, LIGHTLY);
    zip.add(entry);
    for (let at = 0; at < part.length; at += PIECE) {
      const piece = part.subarray(at, at + PIECE);
      entry.push(piece, at + PIECE >= part.length);
      done += piece.length;
      await report(done / total);
    }
  }
  zip.end();
  return joinedBytes(chunks);
}
