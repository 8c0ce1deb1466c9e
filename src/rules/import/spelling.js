// Comparing a spreadsheet's words, whatever their case, spacing, punctuation or letter forms.
import { normalizeText } from '../text.js';

const PUNCTUATION = /[^a-z\d%\u00C0-\u1FFF\u3040-\uD7FF]|[،؛؟۔٫٬]/g;

function folded(text) {
  return normalizeText(text.normalize('NFKC')).replace(/ھ/g, 'ہ').replace(/٪/g, '%');
}

/** Only the letters and digits: "Father's Name" is "fathersname". */
export function squashed(text) {
  return text && folded(text).replace(PUNCTUATION, '');
}

/** Matches squashed text that holds any of these patterns, which are parted by spaces. */
export function holding(patterns) {
  return new RegExp(folded(patterns).replace(/ /g, '|'));
}

/** Matches squashed text that is exactly one of them. */
export function exactly(patterns) {
  return new RegExp(`^(?:${holding(patterns).source})$`);
}

/** Matches squashed text that is nothing but a run of them. */
export function madeOf(patterns) {
  return new RegExp(`^(?:${holding(patterns).source}){1,6}$`);
}

/** Saving in an old encoding turns letters into question marks, or into bytes that read as �. */
export function hasLostLetters(text) {
  return /\?\?|\uFFFD|[a-z]\?[a-z]|[ØÙÚÛ][^\w\s]/.test(text);
}
