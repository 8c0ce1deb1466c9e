// The monthly report: the month's figures, what made them up, the trend and attendance.
import { ATTENDANCE_MARKS, attendancePercent } from '../rules/attendance.js';
import { EXPENSE_CATEGORY_KEYS } from '../rules/expenses.js';
import { TREND_SERIES, withBars } from '../rules/trend.js';
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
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

function breakdownTable({ byMethod, spending, adjustments }, pdfContext) {
  const { t, isolate, money, method } = pdfContext.locale;
  const amounts = (title, pairs) =>
    pdfTable(
      pdfContext,
      [{ title: t(title) }, { width: 46, figure: true }],
      pairs.map(([label, amount]) => ({ cells: [label, money(amount)] })),
    );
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
  return markup`
    <div class="abreast">${tables.map((table) => markup`<div>${table}</div>`)}</div>
    <p class="aside">${t('reports.adjustmentsHint')}</p>`;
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
  const body = [
    headline(report.figures, locale),
    breakdownTable(report, pdfContext),
    trendChart(report.trend, locale),
    report.classes.length > 0 && classAttendance(report.classes, pdfContext),
  ];
  return onLetterhead(pdfContext, {
    title: locale.t('pdf.report'),
    reference: month,
    named: [month],
    bodies: [body],
    numbered: true,
  });
}
