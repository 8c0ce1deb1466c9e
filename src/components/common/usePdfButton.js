// Shares a document: it is read from the records, set on the academy's letterhead, and printed.
import { withPro } from '@/components/pro/paywall.js';
import { REPEATS_HEADINGS, sharePdf } from '@/device/pdf';
import { loadPdfFonts } from '@/device/pdfFonts.js';
import { loadPdfPhotos } from '@/device/pdfPhotos.js';
import { withNastaliq } from '@/pdf/nastaliq.js';
import { Refusal } from '@/rules/refusal.js';
import { runRead, useDatabase } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { usePreferences } from '@/state/preferences.js';
import { paletteFor } from '@/ui/index.js';
import { useAction } from './actions.js';

async function loadPdfContext(photoNames = []) {
  const { academy, today } = useDatabase.getState();
  return {
    academy,
    today,
    locale: getLocale(),
    colour: paletteFor('light', usePreferences.getState().accent).header,
    repeatsHeadings: REPEATS_HEADINGS,
    photos: await loadPdfPhotos([academy.logoUri, ...photoNames]),
  };
}

async function createAndSharePdf({ read, render, photosOf }, which) {
  const records = await runRead(read, which);
  try {
    const pdf = render(records, await loadPdfContext(photosOf?.(records)));
    await sharePdf(await withNastaliq(pdf, loadPdfFonts));
  } catch (cause) {
    throw new Refusal('pdfFailed', {}, { cause });
  }
}

/**
 * The props of a button that shares a `pdf`, given as `{ read, render, proFeature?, photosOf? }`.
 * `read` takes `which`. Nothing is shared unless `before` gives true, and `after` follows a share.
 */
export function usePdfButton(pdf, which, { before, after } = {}) {
  async function share() {
    if (before && !(await before())) return;
    await createAndSharePdf(pdf, which);
    await after?.();
  }
  const [onPress, busy] = useAction(() =>
    pdf.proFeature ? withPro(pdf.proFeature, share) : share(),
  );
  return { icon: 'document-text-outline', onPress, busy };
}
