// One student from all the rows about them, with a question wherever those rows disagree on money.
import { sumBy } from '../../lib/lists.js';
import { FULL_PRICE, applyDiscount } from '../fees.js';

/** What a row says the student pays a month, taking `usualFee` where it gives no fee. */
export function paidMonthly({ fee, agreedFee, discount }, usualFee = null) {
  const gross = fee ?? usualFee;
  return agreedFee ?? (gross && applyDiscount(gross, discount ?? FULL_PRICE));
}

const hasLeft = ({ values }) => Boolean(values.status);

/** `kind` is 'balance' or 'advance'. */
function mergeAmount(kind, allRows, ask) {
  const rows = allRows.filter(({ values }) => values[kind] > 0);
  const [total, last] = [sumBy(rows, ({ values }) => values[kind]), rows.at(-1)];
  // With a row for each month, a later 0 in the same class may mean that it has been paid.
  const cleared = allRows.findLast(
    (row) =>
      row.key > last?.key && row.values[kind] === 0 && `${row.classes}` === `${last.classes}`,
  );
  if (cleared) rows.push(cleared);
  if (rows.length < 2) return total;
  const only = (value, row) => ({ value, row, amount: row.values[kind] });
  const sum = { value: 'sum', amount: total };
  const choices = [sum, only('first', rows[0]), only('last', rows.at(-1))];
  return ask({ key: `${kind} ${rows[0].key} ${rows.length}`, kind, rows, choices }).amount;
}

/** The rows that set the student's fee. Rows for one class count once, so one has to be chosen. */
function chooseFeeRows(rows, ask) {
  const groupOf = new Map();
  for (const row of rows) {
    const names = row.classes.length > 0 ? row.classes : [''];
    const group = names.map((name) => groupOf.get(name)).find(Boolean) ?? [];
    group.push(row);
    names.forEach((name) => groupOf.set(name, group));
  }
  const priceOf = ({ values }) => paidMonthly(values) ?? values.discount?.discountValue ?? null;
  return [...new Set(groupOf.values())].map((group) => {
    const first = group.find((row) => priceOf(row) !== null) ?? group[0];
    const differs = (row) =>
      hasLeft(row) !== hasLeft(first) || ![null, priceOf(first)].includes(priceOf(row));
    const last = group.findLast(differs);
    if (!last) return first;
    const choices = Object.entries({ first, last }).map(([value, row]) => ({ value, row }));
    return ask({ key: `fee ${last.key}`, kind: 'fee', rows: [first, last], choices }).row;
  });
}

export function mergeStudent(key, rows, classForRest, ask) {
  const given = (field) => rows.map(({ values }) => values[field]).filter(Boolean);
  const named = [...new Set(rows.flatMap((row) => row.classes))];
  const classes = named.length === 0 && classForRest ? [classForRest] : named;
  // A row with no class, as on a sheet of fees, is about the classes that the other rows name.
  const placed = rows.map((row) => (row.classes.length > 0 ? row : { ...row, classes }));
  const feeRows = chooseFeeRows(placed, ask);
  const left = feeRows.every(hasLeft);
  const dropped = new Set(left ? [] : feeRows.flatMap((row) => (hasLeft(row) ? row.classes : [])));
  const phones = [...given('phone'), ...given('phone2')].flat();
  return {
    key,
    rows,
    name: given('name')[0],
    father: given('father')[0] ?? null,
    phones: [...new Map(phones.map((each) => [each.key ?? each.phone, each])).values()],
    roll: given('roll')[0] ?? null,
    joined: given('joined').sort()[0] ?? null,
    feeDay: given('feeDay')[0] ?? null,
    classes: classes.filter((name) => !dropped.has(name)),
    feeRows: feeRows.filter((row) => hasLeft(row) === left),
    left,
    owes: mergeAmount('balance', placed, ask),
    advance: mergeAmount('advance', placed, ask),
  };
}
