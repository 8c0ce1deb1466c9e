// The backup archive: what it holds, and why a file is not one. See docs/BACKUP_FORMAT.md.
import { strFromU8, unzipSync } from 'fflate';
import JSZip from 'jszip';
import * as v from 'valibot';
import { sumBy } from '../../lib/lists.js';
import { checkBackupSize } from '../../rules/backup.js';
import { Refusal } from '../../rules/refusal.js';
import { zipPieces } from './zip.js';

const FORMAT = 1;
const MANIFEST = 'qalamdan.json';
const RECORDS = 'records.db';
const PHOTO_FOLDER = 'photos/';
const PHOTO_ENTRY = /^photos\/[\w-]+\.\w+$/;

// Where a zip file has its first entry's name, and how far from the end its closing record starts.
const FIRST_NAME_AT = 30;
const CLOSING_LENGTH = 22;

const manifestSchema = v.object({
  format: v.literal(FORMAT),
  madeAt: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d \d\d:\d\d$/)),
  counts: v.record(v.string(), v.number()),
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

/** For a call that only parses the backup's bytes. Running out of memory is not their fault. */
async function parseOrRefuse(parse) {
  try {
    return await parse();
  } catch (cause) {
    throw cause instanceof RangeError ? cause : new Refusal('backupDamaged', {}, { cause });
  }
}

function hasAt(bytes, at, text) {
  return at >= 0 && strFromU8(bytes.subarray(at, at + text.length), true) === text;
}

// JSZip tells no sizes, so the zip's directory is read with fflate, which here unpacks nothing.
function listEntries(bytes) {
  if (bytes.length === 0) throw new Refusal('backupEmpty');
  const startsAsOurs = hasAt(bytes, FIRST_NAME_AT, MANIFEST);
  if (!startsAsOurs && !hasAt(bytes, 0, 'PK')) throw new Refusal('backupNotZip');
  const entries = [];
  try {
    unzipSync(bytes, { filter: (entry) => void entries.push(entry) });
  } catch (cause) {
    const closed = hasAt(bytes, bytes.length - CLOSING_LENGTH, 'PK\x05\x06');
    throw new Refusal(closed ? 'backupDamaged' : 'backupCutOff', {}, { cause });
  }
  if (!entries.some(({ name }) => name === MANIFEST))
    throw new Refusal(startsAsOurs ? 'backupDamaged' : 'backupForeign');
  return entries;
}

/**
 * Checks the archive's size, checksums, format and names. Gives its `manifest`, and JSZip's
 * entries for its `records` and, as `[name, entry]`, its `photos`.
 */
export async function openArchive(bytes) {
  const entries = listEntries(bytes);
  checkBackupSize(sumBy(entries, (entry) => entry.originalSize));
  const zip = await parseOrRefuse(() => JSZip.loadAsync(bytes, { checkCRC32: true }));
  const manifest = await parseOrRefuse(async () =>
    JSON.parse(await zip.file(MANIFEST).async('string')),
  );
  if (manifest?.format > FORMAT) throw new Refusal('backupNewer');

  // No checksum covers a name, but a zip has each twice: fflate read one, and JSZip the other.
  const names = entries.map(({ name }) => name);
  const agree =
    names.length === Object.keys(zip.files).length && new Set(names).size === names.length;
  const known = (name) =>
    [MANIFEST, RECORDS, PHOTO_FOLDER].includes(name) || PHOTO_ENTRY.test(name);
  if (!agree || !zip.file(RECORDS) || !names.every((name) => known(name) && zip.files[name]))
    throw new Refusal('backupDamaged');
  return {
    manifest: await parseOrRefuse(() => v.parse(manifestSchema, manifest)),
    records: zip.file(RECORDS),
    photos: zip.file(PHOTO_ENTRY).map((entry) => [entry.name.slice(PHOTO_FOLDER.length), entry]),
  };
}
