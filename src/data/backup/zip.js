// Packing and unpacking zip files, in pieces. We store entries and do not deflate them, so each
// piece is a view of bytes that are already in memory and costs none of its own.
import CRC32 from 'crc-32';
import JSZip from 'jszip';
import { sumBy } from '../../lib/lists.js';
import { eachWithProgress, ignoreProgress } from '../../lib/progress.js';
import { Refusal } from '../../rules/refusal.js';

const PIECE_BYTES = 2 ** 18;
const PIECES_A_REPORT = 16;

// On a phone JSZip runs on microtasks, so nothing is drawn unless its stream is paused.
function gather(stream, onPause) {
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
      .on('error', reject)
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

function splitIntoPieces(bytes) {
  return Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, index) =>
    bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES),
  );
}

async function inflate(loading, { name, size }, report) {
  // Only the file can be at fault here, unless memory has run out.
  const refuse = (cause) => {
    throw cause instanceof RangeError ? cause : new Refusal('backupDamaged', {}, { cause });
  };
  const stream = await loading
    .then((zip) => zip.file(name).internalStream('uint8array'))
    .catch(refuse);
  return gather(stream, (done) => (done > size ? refuse() : report(done / size))).catch(refuse);
}

/**
 * Gives `unzip(entry, report)`, which gives the pieces of one of the `listEntries` of `bytes` once
 * their checksum agrees. JSZip walks every byte before it opens a file, with no pause to draw in,
 * so it is asked only for the entries that another tool has deflated.
 */
export function createUnzipper(bytes) {
  let loading;
  return async function unzip(entry, report = ignoreProgress) {
    const pieces = entry.stored
      ? splitIntoPieces(bytes.subarray(entry.start, entry.start + entry.size))
      : await inflate((loading ??= JSZip.loadAsync(bytes)), entry, () => report(0));
    let checksum = 0;
    await eachWithProgress(pieces, report, (piece) => (checksum = CRC32.buf(piece, checksum)));
    if (checksum !== entry.checksum) throw new Refusal('backupDamaged');
    return pieces;
  };
}
