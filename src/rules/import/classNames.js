// Which classes a spreadsheet's rows name, each under one spelling.
import { LONGEST_NAME } from '../inputs.js';
import { cleanText, normalizeText } from '../text.js';
import { exactly, wordsOf } from './spelling.js';

const LEVELS = `i|one|first|اول|پہلی ii|two|second|دوم|دوسری iii|three|third|سوم|تیسری
  iv|four(th)?|چہارم|چوتھی v|five|fifth|پنجم|پانچویں vi|six(th)?|ششم|چھٹی vii|seven(th)?|ہفتم|ساتویں
  viii|eighth?|ہشتم|آٹھویں ix|nine|ninth|نہم|نویں x|ten(th)?|دہم|دسویں xi|eleven(th)?|گیارہویں
  xii|twelve|twelfth|بارہویں`
  .split(/\s+/)
  .map(exactly);
const FILLER = exactly('class grade std standard section st nd rd th کلاس جماعت درجہ');
const JOINER = /(?:[/+&]| and | اور )(?![^(]*\))/i;

/** The same for "9", "9th", "Class IX" and "نہم". */
export function classKey(name) {
  const words = wordsOf(name).filter((word) => !FILLER.test(word));
  const inDigits = (word) => LEVELS.findIndex((level) => level.test(word)) + 1 || Number(word);
  return words.map((word) => inDigits(word) || word).join(' ') || name;
}

/** Gives a function from a name to that of the class already here, or else the first spelling met. */
function classSpeller(classes) {
  const byText = new Map(classes.map(({ name }) => [normalizeText(name), name]));
  const byKey = new Map(classes.map(({ name }) => [classKey(name), name]).reverse());
  return function spell(name, exact) {
    const text = normalizeText(name);
    if (!byText.has(text)) {
      if (!byKey.has(classKey(name))) byKey.set(classKey(name), name);
      byText.set(text, exact ? name : byKey.get(classKey(name)));
    }
    return byText.get(text);
  };
}

/**
 * Gives `classesOf(row)`, and the `pairs`: names such as "Nazra & Tajweed", each with whether it is
 * kept whole. Unless the owner says, "and" makes two classes only if one of them also stands alone.
 */
export function findRowClasses(rows, classes, { keptWhole, bySection, renamed }) {
  const spell = classSpeller(classes);
  const written = rows.flatMap(({ values }) =>
    [values.classes ?? [], values.subjects ?? []].flat(),
  );
  const known = new Set(classes.map(({ name }) => classKey(name)));
  const alone = new Set([...known, ...[...new Set(written)].map(classKey)]);
  const pairs = new Map();

  function split(name) {
    const parts = name.split(JOINER).map(cleanText);
    if (parts.length === 1 || parts.some((part) => part.length < 3)) return [name];
    const key = classKey(name);
    if (known.has(key)) return [name];
    const isList = /[/+]/.test(name) || parts.some((part) => alone.has(classKey(part)));
    if (!pairs.has(key)) pairs.set(key, { key, name, whole: keptWhole[key] ?? !isList });
    return pairs.get(key).whole ? [name] : parts;
  }

  function rename(name, [from, to]) {
    if (name !== from) return name;
    return spell(to) === from ? to : spell(to);
  }

  /** Class "9" with subjects "Maths, Physics" is "9 Maths" and "9 Physics". */
  function namesIn({ values, exported }) {
    if (exported) return (values.classes ?? []).map((name) => spell(name, true));
    const [levels, subjects] = [values.classes, values.subjects].map(
      (names) => names?.flatMap(split) ?? [''],
    );
    const section = (bySection && values.section) || '';
    return levels
      .map((level) => level && spell(level))
      .flatMap((level) => subjects.map((subject) => cleanText(`${level} ${section} ${subject}`)))
      .filter(Boolean)
      .map((name) => spell(name.slice(0, LONGEST_NAME)));
  }

  const names = new Map(rows.map((row) => [row, namesIn(row)]));
  return {
    classesOf: (row) => [...new Set(names.get(row).map((name) => renamed.reduce(rename, name)))],
    classForRest: renamed.reduce(rename, ''),
    pairs: [...pairs.values()],
  };
}
