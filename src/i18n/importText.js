// How an import's rows, faults, questions and notes are written, for the preview and `npm run roster`.

const MOST_LISTED = 8;
const SAMPLES = 4;

/** Takes what `createLocale` gives. */
export function importText({ t, isolate, ltr, list, money, errorText }) {
  /** The first few of a list that may be very long. */
  function some(items) {
    const shown = list(items.slice(0, MOST_LISTED).map(String));
    const more = items.length - MOST_LISTED;
    return more > 0 ? t('import.andMore', { shown, more }) : shown;
  }

  const names = (named) => some(named.map(({ name }) => name));
  const samples = ({ values }) =>
    values
      .slice(0, SAMPLES)
      .map((cell) => isolate(cell.slice(0, 30)))
      .join(' · ');
  const columnName = ({ heading, at }) =>
    heading ? isolate(heading) : t('import.column', { number: at + 1 });

  function place({ sheet, row }) {
    return sheet
      ? t('import.rowOnSheet', { row, sheet: isolate(sheet) })
      : t('import.row', { row });
  }

  /** Takes a row's `faults` or `unread`. */
  function faults(found) {
    const labelOf = (field) => (field ? `${t(`import.meanings.${field}`)}: ` : '');
    return found.map(({ field, refusal }) => labelOf(field) + errorText(refusal)).join('\n');
  }

  /** "Total minus Received", or "Arrears + the fee minus what was paid in Oct to Dec". */
  function formulaName(formula) {
    const span = (op) => {
      const all = formula.filter((step) => step.op === op).map(columnName);
      if (op === 'add') return (all.length > 4 ? [all[0], '\u2026', all.at(-1)] : all).join(' + ');
      return all.length > 2
        ? t('import.span', { from: all[0], to: all.at(-1) })
        : all.join(t('common.comma'));
    };
    const phrase = (op) => span(op) && t(`import.formulas.${op}`, { columns: span(op) });
    const owed = [span('add'), ...['month', 'unpaidMonths', 'paidUntil'].map(phrase)]
      .filter(Boolean)
      .join(' + ');
    if (span('subtract')) return t('import.formulas.subtract', { owed, columns: span('subtract') });
    if (formula.length === 1 && formula[0].op === 'add') return phrase('add');
    return owed || t('import.formulas.none');
  }

  /** One step of a student's working, with its cell where that is not the amount itself. */
  function stepName(step) {
    const cell = step.cell ? isolate(step.cell) : t('import.blank');
    return !['add', 'subtract'].includes(step.op)
      ? `${columnName(step)}: ${cell}`
      : columnName(step);
  }

  function question({ kind, column, sheet, rows }) {
    return t(`import.questions.${kind}`, {
      column: column && columnName(column),
      sheet: sheet && isolate(sheet),
      remark: rows?.[0].remark && isolate(rows[0].remark.text),
    });
  }

  /** One of the answers that a question offers. */
  function choice({ kind }, { value, formula, sheets, match, row, amount }) {
    if (formula) return formulaName(formula);
    if (sheets) return names(sheets);
    if (kind === 'column') return t(`import.meanings.${value}`);
    if (match?.student) return t('import.choices.sameAsHere');
    if (match) return t('import.choices.sameAsRow', { place: place(match.rows[0]) });
    if (amount === undefined) return row ? place(row) : t(`import.choices.${value}`);
    return t(value === 'sum' ? 'import.choices.sum' : 'import.choices.only', {
      amount: money(amount),
    });
  }

  /** The readings that were made without asking, which the owner should still know of. */
  function notes({ sheets, layouts }) {
    const columns = layouts.flatMap((layout) => (layout.exported ? [] : layout.columns));
    const has = (meaning, pattern = /./) =>
      columns.some(
        (column) =>
          meaning.test(column.meaning) && column.values.some((cell) => pattern.test(cell)),
      );
    const unread = sheets.filter(({ used }) => !used);
    const formulas = layouts.flatMap(({ formula }) =>
      formula.length > 0 ? [formulaName(formula)] : [],
    );
    const hasSeveral = layouts.some(
      (layout) =>
        layout.columns.filter(({ meaning }) =>
          /^(balance|paid|month|unpaidMonths|paidUntil)$/.test(meaning),
        ).length > 1,
    );
    return [
      unread.length > 0 && t('import.notes.unreadSheets', { items: names(unread) }),
      hasSeveral &&
        formulas.length > 0 &&
        t('import.notes.formula', { items: some([...new Set(formulas)]) }),
      layouts.some(({ filledDown }) => filledDown) && t('import.notes.filledDown'),
      has(/^joined$/, /^(0?\d|1[0-2])\W(0?\d|1[0-2])\W/) &&
        t('import.notes.dayFirst', { date: ltr('03/04') }),
      has(/^joinedMonthFirst$/) && t('import.notes.monthFirst'),
      has(/^fee$/) &&
        has(/discount|Off/) &&
        !has(/agreedFee/) &&
        t('import.notes.discountTakenOff'),
    ].filter(Boolean);
  }

  return { some, names, samples, columnName, place, faults, stepName, question, choice, notes };
}
