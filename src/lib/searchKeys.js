// The forms in which a person's names are stored for searching. Text arrives already normalised.
import { soundKeysOf } from './nameSounds.js';

const NOT_IN_WORDS = /[^\p{L}\p{M}\p{N}]+/u;
const LONGEST_RUN = 3;

export function wordsOf(text) {
  return text.split(NOT_IN_WORDS).filter(Boolean);
}

/** "A-012" and "a 12" are one number. */
export function compactNumber(text) {
  return wordsOf(text)
    .join('')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
}

/** Each word, and each few neighbours joined, as `{ text, first, last }`: Saif Ullah is also Saifullah. */
export function runsOf(words) {
  return words
    .flatMap((word, first) =>
      words.slice(first, first + LONGEST_RUN).map((end, more) => ({
        text: words.slice(first, first + more + 1).join(''),
        first,
        last: first + more,
      })),
    )
    .filter(({ text }) => text.length > 1 && /^[a-z\u00C0-\u024F\u0600-\u06FF]+$/.test(text));
}

/** The runs of a name, in which Abdurrahman also counts as two words. */
export function nameRunsOf(name) {
  return runsOf(wordsOf(name.replace(/(abd[ue][lrsztdn]|عبدال)(?=\S{3})/g, '$1 '))).map(
    ({ text }) => text,
  );
}

/**
 * `searchKey` has a line each for the name, the father's name, the number and its compact form,
 * with spaces around the words. `soundKey` has the sound keys of both names, between spaces.
 */
export function searchKeysOf(name, fatherName, number) {
  const lines = [name, fatherName, number].map((text) => ` ${wordsOf(text).join(' ')} `);
  const sounds = new Set([name, fatherName].flatMap(nameRunsOf).flatMap(soundKeysOf));
  return {
    searchKey: `${lines.join('\n')}\n${compactNumber(number)}\n`,
    soundKey: ` ${[...sounds].join(' ')} `,
  };
}
