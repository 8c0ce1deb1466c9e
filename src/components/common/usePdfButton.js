// The five documents: each is read from the records, set on the academy's letterhead, and shared.
import { withPro } from '@/components/pro/paywall.js';
import { readResultCards } from '@/data/exams/resultCards.js';
import { readStatement } from '@/data/fees/statement.js';
import { readReceipt } from '@/data/payments/receipts.js';
import { readDuesList } from '@/data/reports/duesList.js';
import { readMonthReport } from '@/data/reports/monthReport.js';
import { REPEATS_HEADINGS, handOver } from '@/device/pdf';
import { readPaperFonts } from '@/device/pdfFonts.js';
import { duesListPaper } from '@/pdf/duesList.js';
import { monthReportPaper } from '@/pdf/monthReport.js';
import { withNastaliq } from '@/pdf/nastaliq.js';
import { receiptPaper } from '@/pdf/receipt.js';
import { resultCardsPaper } from '@/pdf/resultCards.js';
import { statementPaper } from '@/pdf/statement.js';
import { Refusal } from '@/rules/refusal.js';
import { readBooks, useBooks } from '@/state/database.js';
import { usePreferences } from '@/state/preferences.js';
import { wordsNow } from '@/state/useLocale.js';
import { paletteFor } from '@/ui/index.js';
import { useAttempt } from './actions.js';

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
