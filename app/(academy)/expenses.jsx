// A month's expenses, and what is left of its collection after them.
import { router } from 'expo-router';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { confirmDeletion } from '@/components/common/actions.js';
import { FormAmount, FormDay, FormNote, FormPicker } from '@/components/common/formFields.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { deleteExpenses, readExpenses, saveExpense } from '@/data/expenses/expenses.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf, monthSpan } from '@/rules/days.js';
import { EXPENSE_CATEGORY_KEYS, expenseSchema } from '@/rules/expenses.js';
import { formatAmount } from '@/rules/money.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  DeleteButton,
  EmptyMessage,
  FigureRow,
  FloatingAddButton,
  HStack,
  ListItem,
  PageFrame,
  Separator,
  Surface,
  VStack,
  closeSheet,
  openSheet,
} from '@/ui/index.js';

const ICONS = {
  rent: 'business-outline',
  salary: 'people-outline',
  bills: 'flash-outline',
  other: 'pricetag-outline',
};

export default function ExpensesScreen() {
  const { t, money, shortDay, joinDetails } = useLocale();
  const today = useToday();
  const [month, setMonth] = useRouteMonth();
  const result = useRead(readExpenses, month);
  const onSaved = ({ date }) => setMonth(monthOf(date || today));
  const blank = {
    category: 'rent',
    amount: '',
    date: month === monthOf(today) ? '' : monthSpan(month)[1],
    note: '',
  };
  const addExpense = () => openSheet(ExpenseSheet, { initial: blank, onSaved });

  function editExpense({ id, category, amount, date, note }) {
    openSheet(ExpenseSheet, {
      id,
      initial: { category, amount: formatAmount(amount), date, note: note ?? '' },
      onSaved,
    });
  }

  return (
    <PageFrame
      title={t('figures.expenses')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <ReadList
        floating
        result={result}
        itemsOf={({ expenses }) => expenses}
        header={result.data && <NetSummary figures={result.data.figures} />}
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
          <ListItem
            icon={ICONS[expense.category]}
            title={t(`expenses.kinds.${expense.category}`)}
            detail={joinDetails(shortDay(expense.date), expense.note)}
            trail={<AppText kind="strong">{money(expense.amount)}</AppText>}
            onPress={() => editExpense(expense)}
          />
        )}
      />
      <FloatingAddButton title={t('common.add')} onPress={addExpense} />
    </PageFrame>
  );
}

function NetSummary({ figures }) {
  const { t, money } = useLocale();
  return (
    <Surface>
      <VStack>
        <FigureRow
          label={t('figures.collected')}
          value={money(figures.collected)}
          onPress={() => router.push(`/collected?month=${figures.month}`)}
        />
        <FigureRow label={t('expenses.less')} value={money(figures.expenses)} />
      </VStack>
      <Separator />
      <FigureRow
        kind="figure"
        label={t('figures.net')}
        value={money(figures.net)}
        tone={figures.net < 0 ? 'bad' : 'good'}
      />
    </Surface>
  );
}

function ExpenseSheet({ id, initial, onSaved }) {
  const { t } = useLocale();
  const kinds = EXPENSE_CATEGORY_KEYS.map((value) => ({
    value,
    label: t(`expenses.kinds.${value}`),
  }));
  const remove = () =>
    confirmDeletion({ title: t('expenses.deleteTitle') }, () =>
      runWrite(deleteExpenses, [id]).then(closeSheet),
    );
  return (
    <FormSheet
      title={t(id ? 'expenses.edit' : 'expenses.add')}
      schema={expenseSchema(useToday())}
      initial={initial}
      save={(typed) => runWrite(saveExpense, typed, id)}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <FormAmount form={form} large />
          <HStack even>
            <FormPicker
              form={form}
              name="category"
              label={t('expenses.category')}
              options={kinds}
            />
            <FormDay form={form} />
          </HStack>
          <FormNote form={form} />
          {id ? <DeleteButton title={t('common.delete')} onPress={remove} /> : null}
        </>
      )}
    </FormSheet>
  );
}
