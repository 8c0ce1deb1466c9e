// The five documents: each is read from the records, set on the academy's letterhead, and shared.
import { readDuesList } from '../../data/duesList.js';
import { readMonthReport } from '../../data/monthReport.js';
import { readReceipt } from '../../data/receipts.js';
import { readResultCards } from '../../data/resultCards.js';
import { readStatement } from '../../data/statement.js';
import { readPaperFonts } from '../../device/paperFonts.js';
import { REPEATS_HEADINGS, handOver } from '../../device/printer';
import { duesListPaper } from '../../print/duesList.js';
import { monthReportPaper } from '../../print/monthReport.js';
import { withNastaliq } from '../../print/nastaliq.js';
import { receiptPaper } from '../../print/receipt.js';
import { resultCardsPaper } from '../../print/resultCards.js';
import { statementPaper } from '../../print/statement.js';
import { Refusal } from '../../rules/refusal.js';
import { readBooks, useBooks } from '../../state/books.js';
import { usePreferences } from '../../state/preferences.js';
import { wordsNow } from '../../state/useWords.js';
import { paletteFor } from '../../ui/index.js';
import { useAttempt } from '../attempts.js';
import { withPro } from '../pro/gates.js';

const PAPERS = {
  receipt: { read: readReceipt, layOut: receiptPaper },
  statement: { read: readStatement, layOut: statementPaper },
  duesList: { read: readDuesList, layOut: duesListPaper },
  resultCards: { read: readResultCards, layOut: resultCardsPaper, proFeature: 'resultCards' },
  report: { read: readMonthReport, layOut: monthReportPaper, proFeature: 'reports' },
};

function stationeryNow() {
  const { academy, today } = useBooks.getState();
  return {
    academy,
    today,
    words: wordsNow(),
    colour: paletteFor('light', usePreferences.getState().accent).header,
    repeatsHeadings: REPEATS_HEADINGS,
  };
}

async function sharePaper({ read, layOut }, which) {
  const paper = layOut(await readBooks(read, which), stationeryNow());
  try {
    await handOver(await withNastaliq(paper, readPaperFonts));
  } catch (cause) {
    console.error(cause);
    throw new Refusal('printFailed', {}, { cause });
  }
}

/** The props of a button that shares the paper of this `name`. `which` is what its read takes. */
export function usePaperButton(name, which) {
  const paper = PAPERS[name];
  const share = () => sharePaper(paper, which);
  const [onPress, busy] = useAttempt(() =>
    paper.proFeature ? withPro(paper.proFeature, share) : share(),
  );
  return { icon: 'document-text-outline', onPress, busy };
}
