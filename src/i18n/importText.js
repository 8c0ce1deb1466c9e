// How an import's rows, faults and notes are written, for the preview and for `npm run roster`.

const MOST_LISTED = 8;

/** Takes what `createLocale` gives. */
export function importText({ t, isolate, list, money, errorText }) {
  /** The first few of a list that may be very long. */
  function some(items) {
    const shown = list(items.slice(0, MOST_LISTED).map(String));
    const more = items.length - MOST_LISTED;
    return more > 0 ? t('import.andMore', { shown, more }) : shown;
  }

  function place({ sheet, row }) {
    return sheet
      ? t('import.rowOnSheet', { row, sheet: isolate(sheet) })
      : t('import.row', { row });
  }

  function faults(row) {
    const labelOf = (field) => (field ? `${t(`import.meanings.${field}`)}: ` : '');
    return row.faults.map(({ field, refusal }) => labelOf(field) + errorText(refusal)).join('\n');
  }

  function note({ kind, sheet, items = [] }) {
    const text = t(`import.notes.${kind}`, { items: some(items) });
    return sheet ? t('import.noteOnSheet', { sheet: isolate(sheet), text }) : text;
  }

  function names(named) {
    return some(named.map(({ name }) => name));
  }

  /** One of the answers that a question offers. */
  function choice({ value, child, row, amount }) {
    if (child?.student) return t('import.choices.sameAsHere');
    if (child) return t('import.choices.sameAsRow', { place: place(child.rows[0]) });
    if (amount === undefined) return row ? place(row) : t('import.choices.another');
    return t(value === 'sum' ? 'import.choices.sum' : 'import.choices.only', {
      amount: money(amount),
    });
  }

  return { names, place, faults, note, choice };
}
