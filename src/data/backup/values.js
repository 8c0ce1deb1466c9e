// Finds stored values that the app could not read: SQLite checks a column's type, but not its form.
import { readColumns } from '../../db/tableChecks.js';
import { PHONE_COUNTRIES } from '../../rules/phones.js';

const isDay = (text) => `date(${text}, '+0 days') IS ${text} AND ${text} > '1900'`;
const isMonth = (column) => isDay(`${column} || '-01'`);

function isJson(type, everyItem = 'true') {
  return (column) => `CASE WHEN json_valid(${column}) THEN json_type(${column}) = '${type}'
    AND NOT EXISTS (SELECT 1 FROM json_each(${column}) item WHERE (${everyItem}) IS NOT TRUE) END`;
}

// Each pattern is tried on "Table.column TYPE", and gives the SQL that is true of a good value.
const FORMS = [
  [/^Academy\.country /, (column) => `${column} IN ('${PHONE_COUNTRIES.join(`', '`)}')`],
  [/^ClassGroup\.days /, isJson('array', `item.type = 'integer' AND item.value BETWEEN 0 AND 6`)],
  [/^ClassGroup\.\w+Time /, (column) => `${column} IN ('', strftime('%H:%M', ${column}))`],
  [
    /^Receipt\.parts /,
    isJson(
      'array',
      `CASE item.type WHEN 'object' THEN json_type(item.value, '$.lines') = 'array'
         AND json_type(item.value, '$.amount') = 'integer' END`,
    ),
  ],
  [/^Correction\.details /, isJson('object')],
  [
    /^Register\.date /,
    (day) => isDay(`printf('%04d-%02d-%02d', ${day} / 10000, ${day} / 100 % 100, ${day} % 100)`),
  ],
  [/(\.date|Date|[a-z]On|\.graceFrom|Enrollment\.(since|until)) TEXT$/, isDay],
  [/\.(month|billFrom|billedThrough) TEXT$/, isMonth],
  // A photo's name becomes part of a path.
  [/Uri TEXT$/, (name) => `${name} GLOB '[^.]*' AND ${name} NOT GLOB '*[^A-Za-z0-9_.-]*'`],
];

export async function hasUnreadableValue(db, table) {
  const faults = (await readColumns(db, table)).flatMap(({ name, type }) => {
    const [, isGood] = FORMS.find(([pattern]) => pattern.test(`${table}.${name} ${type}`)) ?? [];
    return isGood ? `t."${name}" IS NOT NULL AND (${isGood(`t."${name}"`)}) IS NOT TRUE` : [];
  });
  if (faults.length === 0) return false;
  return Boolean(await db.first(`SELECT 1 FROM "${table}" t WHERE ${faults.join(' OR ')} LIMIT 1`));
}
