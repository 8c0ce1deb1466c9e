// The monthly report: the month's figures, what made them up, the trend and attendance.
import { ATTENDANCE_MARKS, attendancePercent } from '../rules/attendance.js';
import { EXPENSE_CATEGORY_KEYS } from '../rules/expenses.js';
import { TREND_SERIES, withBars } from '../rules/trend.js';
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
import { DENSE_A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

function headline(figures, { t, money }) {
  const box = (name) => [t(`figures.${name}`), money(figures[name])];
  return markup`
    ${figureBoxes(['due', 'paid', 'outstanding', figures.arrears > 0 && 'arrears'].filter(Boolean).map(box))}
    ${figureBoxes([box('collected'), box('expenses'), [...box('net'), MAIN]])}`;
}

function breakdownTable({ byMethod, spending, adjustments }, pdfContext) {
  const { t, isolate, money, method } = pdfContext.locale;
  function amounts(title, pairs) {
    const rows = pairs
      .filter(([, amount]) => amount !== 0)
      .map(([label, amount]) => ({ cells: [label, money(amount)] }));
    return (
      rows.length > 0 &&
      pdfTable(pdfContext, [{ title: t(title) }, { width: 46, figure: true }], rows)
    );
  }
  const spent = (kind) => spending.find(({ category }) => category === kind)?.amount ?? 0;
  const tables = [
    amounts(
      'figures.collected',
      Object.entries(byMethod).map(([name, sum]) => [isolate(method(name)), sum]),
    ),
    amounts(
      'figures.expenses',
      EXPENSE_CATEGORY_KEYS.map((kind) => [t(`expenses.kinds.${kind}`), spent(kind)]),
    ),
    amounts(
      'reports.adjustments',
      Object.entries(adjustments).map(([kind, sum]) => [t(`reports.${kind}`), sum]),
    ),
  ];
  return markup`<div class="abreast">${tables.map((table) => table && markup`<div>${table}</div>`)}</div>`;
}

function classFeesTable({ feesByClass, figures }, pdfContext) {
  const { t, isolate, money } = pdfContext.locale;
  const names = ['due', 'paid', 'outstanding'];
  const columns = [
    { title: t('classes.one') },
    ...names.map((name) => ({ title: t(`figures.${name}`), width: 20, figure: true })),
  ];
  const cellsOf = (label, sums) => [label, ...names.map((name) => money(sums[name]))];
  const rows = [
    ...feesByClass.map((line) => ({
      cells: cellsOf(isolate(line.name ?? t('reports.noClass')), line),
    })),
    { kind: 'total', cells: cellsOf(t('pdf.total'), figures) },
  ];
  return markup`<h3>${t('reports.feesByClass')}</h3>${pdfTable(pdfContext, columns, rows)}`;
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
  return markup`<div class="whole"><h3>${t('reports.trend')} ${key}</h3><div class="chart">${months}</div></div>`;
}

function classAttendance(classes, pdfContext) {
  const { t, isolate, percent } = pdfContext.locale;
  const counted = [
    'reports.days',
    ...ATTENDANCE_MARKS.map((mark) => `attendance.${mark}`),
    'more.attendance',
  ];
  const columns = [
    { title: t('classes.one') },
    ...counted.map((title) => ({ title: t(title), width: 13, figure: true })),
  ];
  const rows = classes.map((classGroup) => ({
    cells: [
      isolate(classGroup.name),
      classGroup.registers,
      ...ATTENDANCE_MARKS.map((mark) => classGroup[mark]),
      markup`<b>${percent(attendancePercent(classGroup))}</b>`,
    ],
  }));
  return markup`<h3>${t('reports.attendance')}</h3>${pdfTable(pdfContext, columns, rows)}`;
}

/** `report` comes from `readMonthReport`. */
export function monthReportPdf(report, pdfContext) {
  const { locale } = pdfContext;
  const month = locale.month(report.figures.month);
  const attended = report.classes.filter(({ registers }) => registers > 0);
  const body = [
    headline(report.figures, locale),
    breakdownTable(report, pdfContext),
    trendChart(report.trend, locale),
    report.feesByClass.some(({ classId }) => classId) && classFeesTable(report, pdfContext),
    attended.length > 0 && classAttendance(attended, pdfContext),
  ];
  return onLetterhead(pdfContext, {
    title: locale.t('pdf.report'),
    reference: month,
    named: [month],
    bodies: [body],

    page: DENSE_A4,
    numbered: true,
  });
}
