// A class's students against the months of a year. A cell opens that month's fee.
import { useMemo } from 'react';
import { runAction } from '@/components/common/actions.js';
import { DueSheet } from '@/components/fees/DueSheet.jsx';
import { STATUS_TONES, goToStudent } from '@/components/students/StudentListItem.jsx';
import { readLedger } from '@/data/fees/ledger.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf } from '@/rules/days.js';
import { formatAmount } from '@/rules/money.js';
import { requireRecord } from '@/rules/refusal.js';
import { runRead, useToday } from '@/state/database.js';
import { DataGrid, openSheet } from '@/ui/index.js';

const MONTH_WIDTH = 72;

/** Takes what `readFeeGrid` gives. */
export function FeeGrid({ grid }) {
  const locale = useLocale();
  const thisMonth = monthOf(useToday());
  const table = useMemo(() => tableOf(grid, thisMonth, locale), [grid, thisMonth, locale]);
  return (
    <DataGrid
      key={grid.months[0].month}
      fromEnd
      label={locale.t('grids.fees')}
      corner={locale.t('students.count', { count: grid.students.length })}
      {...table}
    />
  );
}

function openFee({ studentId, feeMonthId }) {
  return runAction(async () => {
    const ledger = await runRead(readLedger, studentId);
    openSheet(DueSheet, { due: requireRecord(ledger.find(({ id }) => id === feeMonthId)) });
  });
}

/** The class's part of a fee over its status, or over the whole part if only some is paid. */
function cellOf(fee, name, { t, list, month }) {
  const { status, amount: due, paid } = fee;
  const partial = status === 'partial';
  const word = t(`status.${status}`);
  const text = due > 0 ? formatAmount(partial ? paid : due) : '—';
  const detail = partial ? t('grids.outOf', { amount: formatAmount(due) }) : word;
  return {
    text,
    detail,
    tone: fee.overdue ? 'bad' : STATUS_TONES[status],
    label: list([name, month(fee.month), `${text} ${detail}`]),
    onPress: () => openFee(fee),
  };
}

/** The months before the class's first fee are left out. */
function tableOf({ months, students }, thisMonth, locale) {
  const { t, money, monthName } = locale;
  const start = months.findIndex((month, index) => students.some(({ fees }) => fees[index]));
  const shown = months.slice(start);
  const totalRow = (key, title) => ({
    key,
    title,
    cells: shown.map((month) => ({ text: formatAmount(month[key]) })),
  });
  return {
    columns: shown.map(({ month }) => ({
      key: month,
      title: monthName(month),
      detail: month.slice(0, 4),
      width: MONTH_WIDTH,
      marked: month === thisMonth,
    })),
    rows: [
      ...students.map(({ id, name, fees, outstanding }) => ({
        key: id,
        title: name,
        detail: outstanding > 0 && t('fees.owes', { amount: money(outstanding) }),
        tone: 'bad',
        onPress: () => goToStudent(id),
        cells: fees.slice(start).map((fee) => fee && cellOf(fee, name, locale)),
      })),
      totalRow('due', t('figures.due')),
      totalRow('paid', t('status.paid')),
      totalRow('outstanding', t('figures.outstanding')),
    ],
  };
}
