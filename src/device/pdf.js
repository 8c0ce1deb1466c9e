// Turns a document's HTML into a PDF, and hands it to the share sheet under its own name.
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createQueue } from '../lib/queue.js';
import { withTimeout } from '../lib/timeout.js';
import { outgoingFile } from './files.js';

const PDF_TIMEOUT_MS = 60_000;

/** WebKit prints a table's heading only once, however many pages the table takes. */
export const REPEATS_HEADINGS = Platform.OS !== 'ios';

/** The printer cannot reach the app's files, so a font goes into the HTML as text. */
export function base64At(uri) {
  return new File(uri).base64();
}

function renderPdfFile({ html, page: { width, height, margin } }) {
  // Android takes its margins from the HTML, and without `textZoom` follows the phone's text size.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printing = printToFileAsync({ html, width, height, margins, textZoom: 100 });
  return withTimeout(PDF_TIMEOUT_MS, printing, () => new Error('Printing timed out'));
}

const enqueue = createQueue();

/** Documents are printed one at a time. Resolves when the share sheet closes. */
export async function sharePdf(pdf) {
  const printed = new File((await enqueue(() => renderPdfFile(pdf))).uri);
  const named = outgoingFile(`${pdf.name}.pdf`);
  await printed.move(named);
  await shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: pdf.name,
  });
}
