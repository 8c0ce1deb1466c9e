// Reads the directory at the end of a zip file, which JSZip keeps to itself: what each entry
// unpacks to, and its checksum. The offsets are those of the ZIP specification.
import { strFromU8 } from 'fflate';
import { Refusal } from '../../rules/refusal.js';

const LOCAL_HEADER = { mark: 'PK\x03\x04', length: 30 };
const DIRECTORY_ENTRY = { mark: 'PK\x01\x02', length: 46 };
const CLOSING_RECORD = { mark: 'PK\x05\x06', length: 22 };
const LONGEST_COMMENT = 0xffff;

function textAt(bytes, at, length) {
  return strFromU8(bytes.subarray(at, at + length), true);
}

/** A view of the record that starts `at`, or null if no such record does. */
function recordAt(bytes, at, { mark, length }) {
  if (at + length > bytes.length || textAt(bytes, at, mark.length) !== mark) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset + at, length);
  return {
    end: at + length,
    short: (offset) => view.getUint16(offset, true),
    long: (offset) => view.getUint32(offset, true),
  };
}

function findClosingRecord(bytes) {
  const last = bytes.length - CLOSING_RECORD.length;
  for (let at = last; at >= Math.max(0, last - LONGEST_COMMENT); at -= 1) {
    const record = recordAt(bytes, at, CLOSING_RECORD);
    if (record) return record;
  }
  throw new Refusal('backupCutOff');
}

export function startsAsZip(bytes) {
  return textAt(bytes, 0, 2) === 'PK';
}

export function startsWithEntry(bytes, name) {
  return textAt(bytes, LOCAL_HEADER.length, name.length) === name;
}

/** Each entry's `name`, unpacked `size` and `checksum`. */
export function listEntries(bytes) {
  const closing = findClosingRecord(bytes);
  const entries = [];
  let at = closing.long(16);
  while (at < closing.long(16) + closing.long(12)) {
    const listed = recordAt(bytes, at, DIRECTORY_ENTRY);
    const local = listed && recordAt(bytes, listed.long(42), LOCAL_HEADER);
    const name = listed && textAt(bytes, listed.end, listed.short(28));
    // No checksum covers a name, but a zip has each one twice.
    if (!local || name !== textAt(bytes, local.end, local.short(26)))
      throw new Refusal('backupDamaged');
    entries.push({
      name,
      size: listed.long(24),
      checksum: listed.long(16) | 0,
    });
    at = listed.end + listed.short(28) + listed.short(30) + listed.short(32);
  }
  if (entries.length !== closing.short(10)) throw new Refusal('backupDamaged');
  return entries;
}
