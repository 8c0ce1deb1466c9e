// Packing and unpacking zip files, in pieces. We store entries and do not deflate them, so each
// piece is a view of bytes that are already in memory and costs none of its own.
import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { sumBy } from '../../lib/lists.js';
import { ignoreProgress } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';

const PIECES_A_REPORT = 16;

// On a phone JSZip runs on microtasks, so nothing is drawn unless its stream is paused.
function gather(stream, onPause, onError) {
  const pieces = [];
  let size = 0;
  return new Promise((resolve, reject) => {
    stream
      .on('data', (piece) => {
        size += piece.length;
        if (pieces.push(piece) % PIECES_A_REPORT > 0) return;
        stream.pause();
        Promise.resolve(size)
          .then(onPause)
          .then(() => stream.resume(), reject);
      })
      .on('error', (error) => resolve(Promise.reject(error).catch(onError)))
      .on('end', () => resolve(pieces))
      .resume();
  });
}

/** `entries` are `[name, bytes or text]`. */
export function zipPieces(entries, report = ignoreProgress) {
  const zip = new JSZip();
  for (const [name, content] of entries) zip.file(name, content, { createFolders: false });
  const total = sumBy(entries, ([, content]) => content.length);
  // Without `streamFiles`, nothing comes out until a whole entry's checksum is known.
  const options = { type: 'uint8array', compression: 'STORE', streamFiles: true };
  return gather(zip.generateInternalStream(options), (size) => report(Math.min(1, size / total)));
}

// Only the file can be at fault here, unless memory has run out.
function refuseAsDamaged(cause) {
  throw cause instanceof RangeError ? cause : new Refusal('backupDamaged', {}, { cause });
}

/**
 * Gives `unzip(entry, report)`, which gives the pieces of one of the `listEntries` of `bytes` once
 * their checksum agrees. JSZip's own check of them never pauses, so no progress could be drawn.
 */
export async function openZip(bytes) {
  const zip = await JSZip.loadAsync(bytes).catch(refuseAsDamaged);
  return async function unzip({ name, size, checksum }, report = ignoreProgress) {
    const file = zip.file(name) ?? refuseAsDamaged();
    let found = 0;
    const stream = file
      .internalStream('uint8array')
      .on('data', (piece) => (found = CRC32.buf(piece, found)));
    const onPause = (done) => (done > size ? refuseAsDamaged() : report(done / size));
    const pieces = await gather(stream, onPause, refuseAsDamaged);
    return found === checksum ? pieces : refuseAsDamaged();
  };
}
