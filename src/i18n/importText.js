// How a roster's rows, faults and notes are written, for the preview and for `npm run roster`.

const MOST_LISTED = 8;

/** Takes what `wordsFor` gives. */
export function rosterWords({ t, own, list, money, problem }) {
  /** The first few of a list that may be very long. */
  function some(items) {
    const shown = list(items.slice(0, MOST_LISTED).map(String));
    const more = items.length - MOST_LISTED;
    return more > 0 ? t('roster.andMore', { shown, more }) : shown;
  }

  function place({ sheet, row }) {
    return sheet ? t('roster.rowOnSheet', { row, sheet: own(sheet) }) : t('roster.row', { row });
  }

  function faults(row) {
    const labelOf = (field) => (field ? `${t(`roster.meanings.${field}`)}: ` : '');
    return row.faults.map(({ field, refusal }) => labelOf(field) + problem(refusal)).join('\n');
  }

  function note({ kind, sheet, items = [] }) {
    const text = t(`roster.notes.${kind}`, { items: some(items) });
    return sheet ? t('roster.noteOnSheet', { sheet: own(sheet), text }) : text;
  }

  function names(named) {
    return some(named.map(({ name }) => name));
  }

  /** One of the answers that a question offers. */
  function choice({ value, child, row, amount }) {
    if (child?.student) return t('roster.choices.sameAsHere');
    if (child) return t('roster.choices.sameAsRow', { place: place(child.rows[0]) });
    if (amount === undefined) return row ? place(row) : t('roster.choices.another');
    return t(value === 'sum' ? 'roster.choices.sum' : 'roster.choices.only', {
      amount: money(amount),
    });
  }

  return { names, place, faults, note, choice };
}
