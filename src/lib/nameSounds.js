// How names sound, in Latin or Urdu letters: a coarse key that finds candidates, and a distance
// that tells which of them really sound the same. Words come in lower case and Urdu letter forms.

// "?" stands for a letter that can carry any vowel, and "H" for a last ہ, heard as "a" or "h".
const URDU_SOUNDS = {
  a: 'اآ',
  '?': 'عءئ',
  b: 'ب',
  p: 'پ',
  t: 'تطٹ',
  s: 'سصث',
  j: 'ج',
  ch: 'چ',
  h: 'حہھ',
  kh: 'خ',
  d: 'دڈ',
  z: 'زذضظژ',
  r: 'رڑ',
  sh: 'ش',
  gh: 'غ',
  f: 'ف',
  k: 'کق',
  g: 'گ',
  l: 'ل',
  m: 'م',
  n: 'نں',
  u: 'وؤ',
  i: 'یے',
};
const SOUND_OF = new Map(
  Object.entries(URDU_SOUNDS).flatMap(([sound, letters]) =>
    [...letters].map((letter) => [letter, sound]),
  ),
);

// A capital is a long vowel, which Urdu always writes.
const LATIN_SOUNDS = {
  aa: 'A',
  ee: 'I',
  ii: 'I',
  oo: 'U',
  ou: 'U',
  y: 'I',
  w: 'U',
  v: 'U',
  ch: 'ch',
  c: 'k',
  q: 'k',
  x: 'ks',
};
const LATIN_SPELLINGS = new RegExp(Object.keys(LATIN_SOUNDS).join('|'), 'g');

const VOWEL = /[aeiouAIU]/;
const CLOSE_VOWELS = /ae|ea|ei|ie|ou|uo/;

function isUrdu(word) {
  return SOUND_OF.has(word[0]);
}

/** The ways that a word can be read. "th" is t in Athar, and s in Uthman. */
function readingsOf(word) {
  const sounds = isUrdu(word)
    ? word
        .replace(/^ا|ا(?=للہ)/g, '?')
        .replace(/ہ$/, 'H')
        .replace(/[^?H]/g, (letter) => SOUND_OF.get(letter) ?? '')
    : word
        .normalize('NFD')
        .replace(/[^a-z]/g, '')
        .replace(LATIN_SPELLINGS, (spelling) => LATIN_SOUNDS[spelling]);
  const reading = sounds.replace(/ph/g, 'f').replace(/(.)\1+/g, '$1');
  return reading.includes('th') && !isUrdu(word)
    ? [reading, reading.replace(/th/g, 's')]
    : [reading];
}

/** A word's consonants, without those that come and go between spellings. One key for each reading. */
export function soundKeysOf(word) {
  // The l of Abdul is silent before these letters: Abdur Rahman, Abdus Samad.
  return readingsOf(word).map(
    (reading) =>
      reading
        .replace(/[aeiouh?]/gi, '')
        .replace(/l+(?=[rsztdn])/g, '')
        .replace(/(.)\1+/g, '$1') || '-',
  );
}

/** What it costs for the other spelling to lack each sound of this `reading`. */
function omissionCosts(reading, urdu, otherUrdu) {
  return [...reading].map((sound, at) => {
    const last = at === reading.length - 1;
    if (sound === '?') return at === 0 && !VOWEL.test(reading[1]) ? 1 : 0.1;
    if (sound === 'H' || (sound === 'h' && last)) return 0.2;
    if (sound === 'h') return at > 0 && !VOWEL.test(reading[at - 1]) ? 0.5 : 0.8;
    if (!VOWEL.test(sound))
      return sound === 'l' && /[rsztdn]/.test(reading[at + 1] ?? '') ? 0.2 : 1;
    if (at === 0) return 1;
    if (urdu) return otherUrdu ? 0.6 : 0.8;
    return otherUrdu && /[aeiou]/.test(sound) && !last ? 0.15 : 0.55;
  });
}

function substitutionCost(one, other) {
  const pair = one + other;
  if (one.toLowerCase() === other.toLowerCase()) return 0;
  if (pair.includes('H')) return /[aeA?]/.test(pair) ? 0.05 : 2;
  if (!/^[aeiou?]+$/i.test(pair)) return 2;
  if (pair.includes('?')) return 0.05;
  return CLOSE_VOWELS.test(pair.toLowerCase()) ? 0.2 : 0.55;
}

function editDistance(one, other, oneCosts, otherCosts) {
  let above = [0];
  otherCosts.forEach((cost, at) => above.push(above[at] + cost));
  oneCosts.forEach((omitted, index) => {
    const row = [above[0] + omitted];
    otherCosts.forEach((cost, at) =>
      row.push(
        Math.min(
          above[at] + substitutionCost(one[index], other[at]),
          above[at + 1] + omitted,
          row[at] + cost,
        ),
      ),
    );
    above = row;
  });
  return above.at(-1);
}

/** 0 for words that sound exactly alike, more as their vowels differ, and Infinity for different names. */
export function soundDistance(word, otherWord) {
  const [urdu, otherUrdu] = [isUrdu(word), isUrdu(otherWord)];
  const distances = readingsOf(word).flatMap((one) =>
    readingsOf(otherWord).map((other) => {
      const distance = editDistance(
        one,
        other,
        omissionCosts(one, urdu, otherUrdu),
        omissionCosts(other, otherUrdu, urdu),
      );
      // A longer name has more vowels to spell differently.
      return distance <= 0.2 + 0.16 * Math.max(one.length, other.length) ? distance : Infinity;
    }),
  );
  return Math.min(...distances);
}
