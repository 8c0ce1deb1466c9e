// Finding students by name, father's name, class, roll number or phone.
import { wordsOf } from '../../lib/searchKeys.js';
import { normalizeText } from '../../rules/text.js';
import { BY_SOUND, closestBySound, searchRankSql } from './searchRank.js';

/** The ids of all who match, best first. Null if the query has no words. */
export async function readMatchingIds(db, typed) {
  const query = normalizeText(typed);
  if (wordsOf(query).length === 0) return null;
  const { country, classNames } = await db.first(
    `SELECT country, (SELECT json_group_object(id, nameKey) FROM ClassGroup WHERE NOT deleted) AS classNames
     FROM Academy`,
  );
  const classes = Object.entries(JSON.parse(classNames)).map(([id, name]) => ({
    id: Number(id),
    words: ` ${wordsOf(name).join(' ')}`,
  }));
  const { rank, params } = searchRankSql(query, { country, classes });
  const { asTyped, bySound } = await db.first(
    `WITH Found AS MATERIALIZED (
       SELECT s.id, s.searchKey, ${rank} AS rank FROM Student s WHERE rank IS NOT NULL
       ORDER BY rank, s.status, s.nameKey, s.id LIMIT -1)
     SELECT json_group_array(id) FILTER (WHERE rank <= ${BY_SOUND}) AS asTyped,
       json_group_array(json_object('id', id, 'rank', rank, 'searchKey', searchKey))
         FILTER (WHERE rank > ${BY_SOUND}) AS bySound
     FROM Found`,
    params,
  );
  return [...JSON.parse(asTyped), ...closestBySound(query, JSON.parse(bySound))];
}
