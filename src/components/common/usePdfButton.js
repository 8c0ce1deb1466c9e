// The five documents: each is read from the records, set on the academy's letterhead, and shared.
import { withPro } from '@/components/pro/paywall.js';
import { readResultCards } from '@/data/exams/resultCards.js';
import { readStatement } from '@/data/fees/statement.js';
import { readReceipt } from '@/data/payments/receipts.js';
import { readDuesList } from '@/data/reports/duesList.js';
import { readMonthReport } from '@/data/reports/monthReport.js';
import { REPEATS_HEADINGS, sharePdf } from '@/device/pdf';
import { loadPdfFonts } from '@/device/pdfFonts.js';
import { duesListPdf } from '@/pdf/duesList.js';
import { monthReportPdf } from '@/pdf/monthReport.js';
import { withNastaliq } from '@/pdf/nastaliq.js';
import { receiptPdf } from '@/pdf/receipt.js';
import { resultCardsPdf } from '@/pdf/resultCards.js';
import { statementPdf } from '@/pdf/statement.js';
import { Refusal } from '@/rules/refusal.js';
import { runRead, useDatabase } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { usePreferences } from '@/state/preferences.js';
import { paletteFor } from '@/ui/index.js';
import { useAction } from './actions.js';

const PDFS = {
  receipt: { read: readReceipt, render: receiptPdf },
  statement: { read: readStatement, render: statementPdf },
  duesList: { read: readDuesList, render: duesListPdf },
  resultCards: { read: readResultCards, render: resultCardsPdf, proFeature: 'resultCards' },
  report: { read: readMonthReport, render: monthReportPdf, proFeature: 'reports' },
};

function getPdfContext() {
  const { academy, today } = useDatabase.getState();
  return {
    academy,
    today,
    locale: getLocale(),
    colour: paletteFor('light', usePreferences.getState().accent).header,
    repeatsHeadings: REPEATS_HEADINGS,
  };
}

async function createAndSharePdf({ read, render }, which) {
  const pdf = render(await runRead(read, which), getPdfContext());
  try {
    await sharePdf(await withNastaliq(pdf, loadPdfFonts));
  } catch (cause) {
    throw new Refusal('pdfFailed', {}, { cause });
  }
}

/** The props of a button that shares a PDF, given as `{ read, render, proFeature }`. `read` takes `which`. */
export function usePdfButton(document, which) {
  const pdf = PDFS[document] ?? document;
  const share = () => createAndSharePdf(pdf, which);
  const [onPress, busy] = useAction(() =>
    pdf.proFeature ? withPro(pdf.proFeature, share) : share(),
  );
  return { icon: 'document-text-outline', onPress, busy };
}
