// The monthly report: the month's figures, what made them up, the trend and attendance.
import { ATTENDANCE_MARKS, presenceRate } from '../rules/attendance.js';
import { EXPENSE_KINDS } from '../rules/expenses.js';
import { TREND_SERIES, withBars } from '../rules/trend.js';
import { MAIN, figureBoxes, ruledTable } from './blocks.js';
import { onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

function headline(figures, { t, money }) {
  const box = (name) => [t(`figures.${name}`), money(figures[name])];
  const notes = ['forOtherMonths', 'paidInOtherMonths']
    .filter((name) => figures[name] > 0)
    .map((name) => t(`figures.${name}`, { amount: money(figures[name]) }));
  return markup`
    ${figureBoxes(['due', 'outstanding', 'arrears'].map(box))}
    ${figureBoxes([box('collected'), box('expenses'), [...box('net'), MAIN]])}
    <p class="aside">${notes.join(' ')}</p>`;
}

function breakdown({ byMethod, spending, adjustments }, stationery) {
  const { t, own, money, method } = stationery.words;
  const amounts = (title, pairs) =>
    ruledTable(
      stationery,
      [{ title: t(title) }, { width: 46, figure: true }],
      pairs.map(([label, amount]) => ({ cells: [label, money(amount)] })),
    );
  const spent = (kind) => spending.find(({ category }) => category === kind)?.amount ?? 0;
  const tables = [
    amounts(
      'figures.collected',
      Object.entries(byMethod).map(([name, sum]) => [own(method(name)), sum]),
    ),
    amounts(
      'figures.expenses',
      EXPENSE_KINDS.map((kind) => [t(`expenses.kinds.${kind}`), spent(kind)]),
    ),
    amounts(
      'report.adjustments',
      Object.entries(adjustments).map(([kind, sum]) => [t(`report.${kind}`), sum]),
    ),
  ];
  return markup`
    <div class="abreast">${tables.map((table) => markup`<div>${table}</div>`)}</div>
    <p class="aside">${t('report.adjustmentsHint')}</p>`;
}

function trendChart(trend, { t, money, month: monthTitle }) {
  const swatch = (series) => markup`<i class="swatch ${series}"></i>`;
  const key = TREND_SERIES.map(
    (series) => markup`<span class="key aside">${swatch(series)}${t(`figures.${series}`)}</span>`,
  );
  const months = withBars(trend).map(
    ({ month, bars }) => markup`
      <div>
        <div class="bars">
          ${bars.map(({ series, height }) => markup`<i class="${series}" style="height: ${height}%"></i>`)}
        </div>
        <b class="dense">${monthTitle(month)}</b>
        ${bars.map(({ series, amount }) => markup`<small>${swatch(series)}${money(amount)}</small>`)}
      </div>`,
  );
  return markup`<div class="whole"><h3>${t('report.trend')} ${key}</h3><div class="chart">${months}</div></div>`;
}

function classAttendance(classes, stationery) {
  const { t, own, percent } = stationery.words;
  const counted = [
    'report.days',
    ...ATTENDANCE_MARKS.map((mark) => `register.${mark}`),
    'more.attendance',
  ];
  const columns = [
    { title: t('classes.one') },
    ...counted.map((title) => ({ title: t(title), width: 13, figure: true })),
  ];
  const rows = classes.map((group) => ({
    cells: [
      own(group.name),
      group.registers,
      ...ATTENDANCE_MARKS.map((mark) => group[mark]),
      markup`<b>${percent(presenceRate(group))}</b>`,
    ],
  }));
  return markup`<h3>${t('report.attendance')}</h3>${ruledTable(stationery, columns, rows)}`;
}

/** `report` comes from `readMonthReport`. */
export function monthReportPaper(report, stationery) {
  const { words } = stationery;
  const month = words.month(report.figures.month);
  const body = [
    headline(report.figures, words),
    breakdown(report, stationery),
    trendChart(report.trend, words),
    report.classes.length > 0 && classAttendance(report.classes, stationery),
  ];
  return onLetterhead(stationery, {
    title: words.t('papers.report'),
    reference: month,
    named: [month],
    bodies: [body],
    numbered: true,
  });
}
