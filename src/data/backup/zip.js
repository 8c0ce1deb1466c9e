// Packing and unpacking with JSZip, in pieces. Entries are stored, not deflated, so each piece is
// a view of bytes that are already in memory and costs none of its own.
import JSZip from 'jszip';
import { sumBy } from '../../lib/lists.js';
import { ignoreProgress } from '../../lib/progress.js';

const PIECES_A_REPORT = 64;

// On a phone JSZip runs on microtasks, so nothing is drawn unless its stream is paused.
function gather(stream, onPause) {
  const pieces = [];
  let size = 0;
  return new Promise((resolve, reject) => {
    stream
      .on('data', (piece, { percent }) => {
        size += piece.length;
        if (pieces.push(piece) % PIECES_A_REPORT > 0) return;
        stream.pause();
        Promise.resolve({ size, percent })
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
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  return gather(stream, ({ size }) => report(Math.min(1, size / total)));
}

export function entryPieces(entry, report = ignoreProgress) {
  return gather(entry.internalStream('uint8array'), ({ percent }) => report(percent / 100));
}
