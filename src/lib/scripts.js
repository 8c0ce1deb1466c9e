// Text that mixes Urdu with Latin letters and digits.

export const URDU_LETTER = /[\u0600-\u06FF]/;

const URDU_RUN = /([\u0600-\u06FF]+(?:[ \u200C\u200D]+[\u0600-\u06FF]+)*)/;
const LATIN_OR_DIGIT = /[a-z\d]/i;
const NUMBER_IN_GROUPS = /\+?\d{2,}(?:[ -]\d{3,})+/g;

/** 'latin', 'urdu' or 'mixed'. Digits count as Latin, and so does text with no letters. */
export function scriptOf(text) {
  if (!URDU_LETTER.test(text)) return 'latin';
  return LATIN_OR_DIGIT.test(text) ? 'mixed' : 'urdu';
}

/** The pieces of a text, of which every second one is Urdu. */
export function splitAtUrdu(text) {
  return text.split(URDU_RUN);
}

/** Stops right-to-left text from swapping the halves of a number such as "0300 1234567". */
export function keepNumbersInOrder(text) {
  return text.replace(NUMBER_IN_GROUPS, '\u2066$&\u2069');
}
