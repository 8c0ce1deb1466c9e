// Text as people type it: digits in three scripts, stray spaces, and look-alike letters.

const INVISIBLE = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const VOWEL_MARKS = /[\u064B-\u065F]|\u0670|\u0640|\u200C|\u200D/g;
const URDU_FORM = { ي: 'ی', ى: 'ی', ك: 'ک', ه: 'ہ', ة: 'ہ', ۃ: 'ہ', ۂ: 'ہ', أ: 'ا', إ: 'ا' };
const ARABIC_FORMS = new RegExp(`[${Object.keys(URDU_FORM).join('')}]`, 'g');

/** Turns Urdu and Arabic digits into 0–9. Both blocks start at a multiple of 16. */
export function westernDigits(text) {
  return text.replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => digit.charCodeAt(0) % 16);
}

/** One line, with single spaces and no invisible direction marks. */
export function cleanText(text) {
  return String(text ?? '')
    .replace(INVISIBLE, '')
    .replace(/[\s\0]+/g, ' ')
    .trim();
}

/** A PIN, a code or a reference as typed, in Western digits and without spaces or dashes. */
export function plainDigits(typed) {
  return westernDigits(cleanText(typed)).replace(/[\s-]/g, '');
}

/** The form in which text is searched, sorted and compared. */
export function normalizeText(text) {
  return westernDigits(cleanText(text))
    .toLowerCase()
    .replace(VOWEL_MARKS, '')
    .replace(ARABIC_FORMS, (letter) => URDU_FORM[letter]);
}
