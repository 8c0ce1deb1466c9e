// A month's expenses under its Net. Saving one in another month goes to that month.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readExpenses } from '@/data/expenses/expenses.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf, monthSpan } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  FloatingAddButton,
  ListItem,
  openSheet,
} from '@/ui/index.js';
import { ExpenseSheet } from './ExpenseSheet.jsx';
import { NetSummary } from './NetSummary.jsx';
import { RepeatOffer } from './RepeatOffer.jsx';

const ICONS = {
  rent: 'business-outline',
  salary: 'people-outline',
  bills: 'flash-outline',
  other: 'pricetag-outline',
};

export function ExpenseList({ month, onMonth }) {
  const { t } = useLocale();
  const today = useToday();
  const result = useRead(readExpenses, month);
  const sheet = {
    date: month < monthOf(today) ? monthSpan(month)[1] : '',
    onSaved: ({ date }) => onMonth(monthOf(date || today)),
  };
  const addExpense = () => openSheet(ExpenseSheet, sheet);
  return (
    <>
      <ReadList
        floating
        result={result}
        itemsOf={({ expenses }) => expenses}
        header={
          result.data && (
            <>
              <NetSummary figures={result.data.figures} />
              {result.current && <RepeatOffer expenses={result.data.toRepeat} {...sheet} />}
            </>
          )
        }
        empty={
          <EmptyMessage
            icon="receipt-outline"
            title={t('expenses.none')}
            detail={t('expenses.noneHint')}
          >
            <AppButton icon="add" title={t('expenses.add')} onPress={addExpense} />
          </EmptyMessage>
        }
        renderRow={(expense) => (
          <ExpenseListItem
            expense={expense}
            onPress={() => openSheet(ExpenseSheet, { ...sheet, expense })}
          />
        )}
      />
      <FloatingAddButton title={t('common.add')} onPress={addExpense} />
    </>
  );
}

function ExpenseListItem({ expense, onPress }) {
  const { t, money, method, shortDay, joinDetails } = useLocale();
  const category = t(`expenses.kinds.${expense.category}`);
  return (
    <ListItem
      icon={ICONS[expense.category]}
      title={expense.teacherName ?? category}
      detail={joinDetails(
        expense.teacherName && category,
        shortDay(expense.date),
        expense.method !== 'cash' && method(expense.method),
        expense.note,
      )}
      trail={<AppText kind="strong">{money(expense.amount)}</AppText>}
      onPress={onPress}
    />
  );
}
