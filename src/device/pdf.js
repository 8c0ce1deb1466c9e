// Turns a document's HTML into a PDF, and hands it to the share sheet under its own name.
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { takingTurns } from '../lib/queue.js';
import { within } from '../lib/timeout.js';
import { outgoingFile } from './files.js';

const PRINT_PATIENCE_MS = 60_000;

/** WebKit prints a table's heading only once, however many pages the table takes. */
export const REPEATS_HEADINGS = Platform.OS !== 'ios';

/** The printer cannot reach the app's files, so a font goes into the HTML as text. */
export function base64At(uri) {
  return new File(uri).base64();
}

function printInTime({ html, page: { width, height, margin } }) {
  // Android takes its margins from the HTML, and without `textZoom` follows the phone's text size.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printing = printToFileAsync({ html, width, height, margins, textZoom: 100 });
  return within(PRINT_PATIENCE_MS, printing, () => new Error('Printing timed out'));
}

const inTurn = takingTurns();

/** Documents are printed one at a time. Resolves when the share sheet closes. */
export async function handOver(paper) {
  const printed = new File((await inTurn(() => printInTime(paper))).uri);
  const named = outgoingFile(`${paper.name}.pdf`);
  await printed.move(named);
  await shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: paper.name,
  });
}
