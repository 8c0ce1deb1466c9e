// What all documents share: the page, the letterhead, the title band, the signature and the file name.
import safeFileName from 'sanitize-filename';
import { cleanText } from '../rules/text.js';
import { markup } from './markup.js';
import { pdfStyles } from './styles.js';

/**
 * @typedef {object} PdfContext What every document needs besides its own records.
 * @property {object} locale from `createLocale`
 * @property {object} academy its name, currency and letterhead
 * @property {Object<string, string>} [photos] `data:` addresses by file name, the logo's among them
 * @property {string} today
 * @property {string} colour of the letterhead and the title band
 * @property {boolean} repeatsHeadings whether the printer repeats a table's heading on each page
 */

// Sizes are in points.
export const A4 = { name: 'A4', width: 595, height: 842, margin: 36, fontSize: 10 };
export const DENSE_A4 = { ...A4, fontSize: 9 };
export const A4_LANDSCAPE = {
  name: 'A4 landscape',
  width: 842,
  height: 595,
  margin: 28,
  fontSize: 8,
};
export const A5 = { name: 'A5', width: 420, height: 595, margin: 26, fontSize: 9 };

// At four bytes each, this many letters still fit the 255 bytes that a file name may have.
const LONGEST_FILE_NAME = 60;

function fileNameOf(parts) {
  // These are legal in a file's name, but not in the address by which the phone shares it.
  const plain = parts
    .filter(Boolean)
    .join(' - ')
    .replace(/[[\]{}^`#%]/g, ' ');
  const letters = Array.from(cleanText(safeFileName(plain, { replacement: ' ' })));
  return letters.slice(0, LONGEST_FILE_NAME).join('').trim();
}

function academyHeading({ name, address, phone }, logo, { isolate }) {
  const contact = [
    address && isolate(address),
    address && phone && ' · ',
    phone && markup`<span dir="ltr">${phone}</span>`,
  ];
  return markup`
    <header>
      ${logo && markup`<i class="logo"></i>`}
      <div><h1>${isolate(name)}</h1>${(address || phone) && markup`<p>${contact}</p>`}</div>
    </header>`;
}

/**
 * Puts each of `bodies` on a new sheet under the letterhead. `reference` stands across from the
 * `title`, `named` follows the title in the file's name, and `signers` each get a line to sign on.
 * With `fillsPage` those lines stand at the foot of the sheet.
 *
 * @param {PdfContext} pdfContext
 * @returns {{ html: string, name: string, page: object }} `name` has no extension
 */
export function onLetterhead(
  { locale, academy, today, colour, photos },
  {
    title,
    reference,
    named,
    bodies,
    page = A4,
    numbered = false,
    fillsPage = false,
    signers = ['office'],
  },
) {
  const { t, isolate, date, language, rtl } = locale;
  const name = fileNameOf([title, ...named]);
  const logo = photos?.[academy.logoUri];
  const sheets = bodies.map(
    (body) => markup`
      <article class="${fillsPage && 'full'}">
        ${academyHeading(academy, logo, locale)}
        <div class="band"><h2>${title}</h2><p>${reference}</p></div>
        ${body}
        <footer>
          <span class="aside">${t('pdf.issuedOn', { date: date(today) })}</span>
          ${signers.map((signer) => markup`<span class="signature">${t(`pdf.signers.${signer}`)}</span>`)}
          ${academy.footLine && markup`<p>${isolate(academy.footLine)}</p>`}
        </footer>
      </article>`,
  );
  const { source } = markup`<title>${name}</title></head><body>${sheets}</body>`;
  const html = `<!doctype html><html lang="${language}" dir="${rtl ? 'rtl' : 'ltr'}">
    <head><meta charset="utf-8">
    <style>${pdfStyles({ page, colour, rtl, numbered, logo })}</style>${source}</html>`;
  return { html, name, page };
}
