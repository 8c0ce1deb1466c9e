// The backup archive: what it holds, and why a file is not one. See docs/BACKUP_FORMAT.md.
import { strFromU8 } from 'fflate';
import * as v from 'valibot';
import { sumBy } from '../../lib/lists.js';
import { checkBackupSize } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { openZip, zipPieces } from './zip.js';
import { listEntries, startsAsZip, startsWithEntry } from './zipDirectory.js';

const FORMAT = 1;
const MANIFEST = 'qalamdan.json';
const RECORDS = 'records.db';
const PHOTO_FOLDER = 'photos/';
const PHOTO_ENTRY = /^photos\/[\w-]+\.\w+$/;
const MAX_MANIFEST_BYTES = 100_000;

const manifestSchema = v.object({
  format: v.literal(FORMAT),
  madeAt: v.pipe(v.string(), v.regex(/^\d{4}-(0[1-9]|1[0-2])-[0-3]\d [0-2]\d:[0-5]\d$/)),
  counts: v.record(v.string(), v.number()),
  photos: v.fallback(v.number(), 0),
  preferences: v.looseObject({}),
});

/** `photos` are `[name, bytes]`. Gives the archive in pieces. */
export function packArchive({ manifest, records, photos }, report) {
  const entries = [
    [MANIFEST, JSON.stringify({ format: FORMAT, ...manifest }, null, 2)],
    [RECORDS, records],
    ...photos.map(([name, bytes]) => [PHOTO_FOLDER + name, bytes]),
  ];
  return zipPieces(entries, report);
}

function parseManifest(pieces) {
  const text = strFromU8(Uint8Array.from(pieces.flatMap((piece) => [...piece])));
  const { output: json } = v.safeParse(v.pipe(v.string(), v.parseJson()), text);
  if (json?.format > FORMAT) throw new Refusal('backupNewer');
  const { success, output } = v.safeParse(manifestSchema, json);
  if (!success) throw new Refusal('backupDamaged');
  return output;
}

/**
 * Checks the archive's size, format and names. Gives its `manifest`, its `records` and its `photos`.
 * Each of those has a `name`, a `size` and `read(report)`, which checks it and gives its pieces.
 */
export async function openArchive(bytes) {
  if (bytes.length === 0) throw new Refusal('backupEmpty');
  const startsAsOurs = startsWithEntry(bytes, MANIFEST);
  if (!startsAsOurs && !startsAsZip(bytes)) throw new Refusal('backupNotZip');
  const entries = listEntries(bytes).filter(({ name }) => name !== PHOTO_FOLDER);
  const byName = new Map(entries.map((entry) => [entry.name, entry]));
  if (!byName.has(MANIFEST)) throw new Refusal(startsAsOurs ? 'backupDamaged' : 'backupForeign');
  checkBackupSize(sumBy(entries, ({ size }) => size));
  if (byName.get(MANIFEST).size > MAX_MANIFEST_BYTES) throw new Refusal('backupDamaged');

  const unzip = await openZip(bytes);
  const manifest = parseManifest(await unzip(byName.get(MANIFEST)));
  const photos = [...byName.values()].filter(({ name }) => PHOTO_ENTRY.test(name));
  if (!byName.has(RECORDS) || entries.length !== photos.length + 2)
    throw new Refusal('backupDamaged');
  const readable = (entry) => ({
    name: entry.name.replace(PHOTO_FOLDER, ''),
    size: entry.size,
    read: (report) => unzip(entry, report),
  });
  return {
    manifest,
    records: readable(byName.get(RECORDS)),
    // An empty photo passes any checksum, and counts as missing.
    photos: photos.filter(({ size }) => size > 0).map(readable),
  };
}
