// Comparing a spreadsheet's words, whatever their case, spacing, punctuation or letter forms.
import { normalizeText } from '../text.js';

const WORD = /\d+|%|(?:(?![،؛؟۔٫٬])[a-z\u00C0-\u1FFF\u3040-\uD7FF])+/g;

function fold(text) {
  return normalizeText(text).replace(/ھ/g, 'ہ').replace(/٪/g, '%');
}

/** "Class 9th-A" is class, 9, th and a. */
export function wordsOf(text) {
  return (/^[ -~]*$/.test(text) ? text.toLowerCase() : fold(text)).match(WORD) ?? [];
}

/** Only the letters and digits: "Father's Name" is "fathersname". */
export const squash = (text) => (text ? wordsOf(text).join('') : '');

/** Matches squashed text that contains any of these patterns, which are separated by spaces. */
export const containing = (patterns) => new RegExp(fold(patterns).replace(/ /g, '|'));

/** Matches squashed text that is exactly one of them. */
export const exactly = (patterns) => new RegExp(`^(?:${containing(patterns).source})$`);

/** Matches squashed text that is nothing but a run of them. */
export const madeOf = (patterns) => new RegExp(`^(?:${containing(patterns).source}){1,6}$`);

/** Saving in an encoding that lacks them turns letters into question marks, � or gibberish. */
export const hasLostLetters = (text) => /\?\?|\uFFFD|[a-z]\?[a-z]|[ØÙÚÛ][^\w\s]/.test(text);
