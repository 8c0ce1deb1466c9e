// A class's fee sheet for twelve months.
import { formatAmount } from '../rules/money.js';
import { classGridPdf } from './classGrid.js';
import { markup } from './markup.js';

const MONTH_WIDTH = 5.7;

/** Takes what `readFeeGrid` gives. */
export function feeGridPdf({ classGroup, months, students, total }, pdfContext) {
  const { locale, academy } = pdfContext;
  const { t, monthName, isolate } = locale;

  function feeCell(fee) {
    if (!fee) return '';
    if (fee.waived && fee.paid === 0) return t('status.waived');
    const owed = fee.unpaid > 0 && markup`<mark>${formatAmount(fee.unpaid)}</mark>`;
    return markup`${fee.paid > 0 && markup`<div>${formatAmount(fee.paid)}</div>`}${owed}`;
  }
  const byMonth = (figure) => months.map((month) => month.due > 0 && formatAmount(month[figure]));

  return classGridPdf(pdfContext, {
    title: t('grids.fees'),
    scope: [
      classGroup.name,
      t('calendar.span', {
        from: locale.month(months[0].month),
        to: locale.month(months.at(-1).month),
      }),
    ],
    note: t('grids.feesKey', { currency: isolate(academy.currency) }),
    students,
    columns: [
      ...months.map(({ month }) => ({
        title: markup`${monthName(month)}<small>${month.slice(0, 4)}</small>`,
        width: MONTH_WIDTH,
        centered: true,
      })),
      { title: t('status.paid'), width: 6, centered: true },
      { title: t('fees.owed'), width: 6, centered: true },
    ],
    cellsOf: ({ fees, paid, outstanding }) => [
      ...fees.map(feeCell),
      formatAmount(paid),
      outstanding > 0 ? markup`<b>${formatAmount(outstanding)}</b>` : '—',
    ],
    totals: [
      [t('figures.due'), [...byMonth('due'), '', '']],
      [t('status.paid'), [...byMonth('paid'), formatAmount(total.paid), '']],
      [t('figures.outstanding'), [...byMonth('outstanding'), '', formatAmount(total.outstanding)]],
    ],
  });
}
