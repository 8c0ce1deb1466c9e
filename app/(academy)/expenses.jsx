// A month's expenses, and what is left of its collection after them.
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ExpenseList } from '@/components/expenses/ExpenseList.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { PageFrame } from '@/ui/index.js';

export default function ExpensesScreen() {
  const { t } = useLocale();
  const [month, setMonth] = useRouteMonth();
  return (
    <PageFrame
      title={t('figures.expenses')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <ExpenseList month={month} onMonth={setMonth} />
    </PageFrame>
  );
}
