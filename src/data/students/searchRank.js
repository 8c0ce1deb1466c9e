// How well a student matches a search. Every word has to match, and a lower rank comes first.
import { jsonList } from '../../db/bulk.js';
import { sumBy } from '../../lib/lists.js';
import { soundDistance, soundKeysOf } from '../../lib/nameSounds.js';
import { compactNumber, nameRunsOf, runsOf, wordsOf } from '../../lib/searchKeys.js';
import { phoneFragment } from '../../rules/phones.js';

const RANK = {
  exactRoll: -50_000,
  wholeWord: 0,
  nameStart: 1,
  otherStart: 3,
  inside: 200,
  sound: 100_000,
};

/** A rank above this has a word that matched only by its sound. */
export const BY_SOUND = RANK.sound + RANK.exactRoll - 1;

/** Gives the SQL for the rank of Student `s`, which is null for no match, and its `params`. */
export function searchRankSql(query, { country, classes }) {
  const params = {};
  function bind(value) {
    const name = `p${Object.keys(params).length}`;
    params[name] = value;
    return `$${name}`;
  }

  function hasPhone(typed) {
    const { dialled, digits } = phoneFragment(typed, country) ?? {};
    return (
      dialled &&
      ['', '2']
        .map(
          (n) =>
            `instr(s.phoneKey${n}, ${bind(dialled)}) OR instr(coalesce(s.phoneKey${n}, s.phone${n}), ${bind(digits)})`,
        )
        .join(' OR ')
    );
  }

  function hasClass(text) {
    const ids = classes.filter(({ words }) => words.includes(text)).map(({ id }) => id);
    return (
      ids.length > 0 &&
      `s.id IN (SELECT studentId FROM Enrollment WHERE classId IN ${jsonList(bind(JSON.stringify(ids)))})`
    );
  }

  const words = wordsOf(query);
  const runs = runsOf(words);
  const ranks = words.map((word, at) => {
    const start = `instr(s.searchKey, ${bind(` ${word}`)})`;
    const inName = (found) => `${found} BETWEEN 1 AND instr(s.searchKey, char(10))`;
    const sounds = runs
      .filter(({ first, last }) => first <= at && at <= last)
      .flatMap(({ text }) => soundKeysOf(text));
    const startsClass = hasClass(` ${word}`);
    const whereFound = caseSql([
      [inName(`instr(s.searchKey, ${bind(` ${word} `)})`), RANK.wholeWord],
      [inName(start), RANK.nameStart],
      [start, RANK.otherStart],
      [startsClass, RANK.otherStart],
      ['true', RANK.inside],
    ]);
    return caseSql([
      [`instr(s.searchKey, ${bind(word)})`, whereFound],
      [startsClass, RANK.otherStart],
      [hasClass(word), RANK.inside],
      [hasPhone(word), RANK.inside],
      [sounds.map((key) => `instr(s.soundKey, ${bind(` ${key} `)})`).join(' OR '), RANK.sound],
    ]);
  });

  const rolls = [...new Set([query, ...query.split(' ')].map(compactNumber))].filter((roll) =>
    /\d/.test(roll),
  );
  const exactRoll = rolls.map((roll) => `instr(s.searchKey, ${bind(`\n${roll}\n`)})`).join(' OR ');
  const byWords = [...ranks, exactRoll && `iif(${exactRoll}, ${RANK.exactRoll}, 0)`]
    .filter(Boolean)
    .join(' + ');
  // A phone number may be typed with spaces in it.
  const wholePhone = words.length > 1 && hasPhone(query);
  return {
    rank: wholePhone ? `iif(${wholePhone}, ${RANK.wholeWord}, ${byWords})` : byWords,
    params,
  };
}

/** `choices` are `[condition, value]`. Those with no condition are left out. */
function caseSql(choices) {
  return `CASE ${choices
    .filter(([when]) => when)
    .map(([when, then]) => `WHEN ${when} THEN ${then}`)
    .join(' ')} END`;
}

function memoized(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

/** Those `candidates` (`{ id, rank, searchKey }`) whose names do sound like the query's, closest first. */
export function closestBySound(query, candidates) {
  const words = wordsOf(query);
  const typedRuns = runsOf(words).map((run) => ({ ...run, keys: soundKeysOf(run.text) }));
  const matchesOfRun = memoized((text) => {
    const keys = soundKeysOf(text);
    return typedRuns
      .filter((run) => run.keys.some((key) => keys.includes(key)))
      .map((run) => ({ ...run, distance: soundDistance(run.text, text) }));
  });
  const matchesOfName = memoized((name) => nameRunsOf(name).flatMap(matchesOfRun));

  return candidates
    .map(({ id, rank, searchKey }) => {
      const [name, fatherName] = searchKey.split('\n');
      const closest = (text, at) =>
        Math.min(
          ...matchesOfName(text)
            .filter(({ first, last }) => first <= at && at <= last)
            .map(({ distance }) => distance),
        );
      // A word that matched a class or a phone has no sound to match, so the closest few count.
      const distances = words
        .map((word, at) =>
          searchKey.includes(word)
            ? Infinity
            : Math.min(closest(name, at), closest(fatherName, at) + 0.5),
        )
        .sort((one, other) => Number(one > other) - Number(one < other))
        .slice(0, Math.round(rank / RANK.sound));
      return { id, distance: sumBy(distances, (distance) => distance) };
    })
    .filter(({ distance }) => distance < Infinity)
    .sort((one, other) => one.distance - other.distance)
    .map(({ id }) => id);
}
