// Puts Noto Nastaliq Urdu inside a document. Latin letters and digits keep the plain font.
import { URDU_LETTER } from '../lib/scripts.js';

const URDU_RANGE = 'U+0600-06FF, U+0750-077F, U+200C-200D, U+FB50-FDFF, U+FE70-FEFC';

function fontFace(weight, font) {
  return `@font-face { font-family: Nastaliq; font-weight: ${weight}; unicode-range: ${URDU_RANGE};
    src: url(data:font/ttf;base64,${font}) format('truetype'); }`;
}

/** `readFonts` gives `{ regular, bold }` in base64. They are large, so only Urdu text calls for them. */
export async function withNastaliq(pdf, readFonts) {
  if (!URDU_LETTER.test(pdf.html)) return pdf;
  const { regular, bold } = await readFonts();
  const faces = fontFace(400, regular) + fontFace(700, bold);
  return { ...pdf, html: pdf.html.replace('<style>', (tag) => tag + faces) };
}
