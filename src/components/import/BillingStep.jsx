// The import's last step: how the balances are billed, what that comes to, and the save.
import { confirmWithUndo, useAction } from '@/components/common/actions.js';
import { saveImport } from '@/data/import/importStudents.js';
import { undoImport } from '@/data/import/imports.js';
import { importText } from '@/i18n/importText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf } from '@/rules/days.js';
import { saveCopyBefore } from '@/state/copies.js';
import { runWrite } from '@/state/database.js';
import { withProgress } from '@/state/progress.js';
import {
  AppText,
  FigureRow,
  ListItem,
  Notice,
  Separator,
  Surface,
  TitledSection,
  VirtualList,
} from '@/ui/index.js';
import { AdvanceDetails } from './AdvanceDetails.jsx';
import { FreeLimitNotice } from './FreeLimitNotice.jsx';
import { MonthQuestion } from './MonthQuestion.jsx';
import { StepFrame } from './StepFrame.jsx';

export function BillingStep({ step, draft: { rows, choices, plan }, choose, onDone }) {
  const { t } = useLocale();
  const [save] = useAction(async () => {
    await saveCopyBefore('import');
    const { id, count } = await withProgress('importing', (report) =>
      runWrite(saveImport, rows, choices, report),
    );
    confirmWithUndo(t('import.imported', { count }), () => runWrite(undoImport, id));
    onDone();
  });
  const { includesThisMonth, advanceMethod, advanceDate } = choices;
  const answered = includesThisMonth !== null;
  const { advances } = plan.figures;
  const lacksDetails = advances > 0 && !(advanceMethod && advanceDate);

  const header = (
    <>
      <MonthQuestion
        month={plan.month}
        hasBalances={plan.students.some(({ owes }) => owes > 0)}
        answer={includesThisMonth}
        onAnswer={(answer) => choose(() => ({ includesThisMonth: answer }))}
      />
      {advances > 0 && <AdvanceDetails total={advances} choices={choices} choose={choose} />}
      <FreeLimitNotice plan={plan} />
      {answered && <BillTotals plan={plan} />}
    </>
  );
  const onward = {
    title: t('import.import', { count: plan.students.length }),
    disabled: !answered || lacksDetails,
    onPress: save,
  };
  return (
    <StepFrame
      step={step}
      onward={onward}
      hint={answered && lacksDetails && t('import.advancesFirst')}
    >
      <VirtualList
        items={answered ? plan.students : []}
        keyOf={({ key }) => key}
        header={header}
        renderRow={(student) => <OpeningBalanceRow student={student} month={plan.month} />}
      />
    </StepFrame>
  );
}

function BillTotals({ plan: { month, figures, students } }) {
  const locale = useLocale();
  const { t, money, monthName } = locale;
  const { names } = importText(locale);
  const active = students.filter(({ left }) => !left);
  const unbilled = active.filter(({ monthlyFee }) => monthlyFee === null);
  const joiningLater = active.filter(({ joinDate }) => monthOf(joinDate) > month);

  return (
    <TitledSection title={t('import.willAdd')}>
      <Surface>
        <FigureRow label={t('import.everyMonth')} value={money(figures.monthly)} />
        <FigureRow
          label={t('import.dueIn', { month: monthName(month) })}
          value={money(figures.due)}
        />
        <Separator />
        {['outstanding', 'arrears'].map((name) => (
          <FigureRow
            key={name}
            label={t(`figures.${name}`)}
            value={money(figures[name])}
            tone={figures[name] > 0 ? 'bad' : 'text'}
          />
        ))}
        <FigureRow label={t('import.owedInAll')} value={money(figures.owed)} kind="figure" />
      </Surface>
      {unbilled.length > 0 && (
        <Notice tone="warn">{t('import.unbilled', { names: names(unbilled) })}</Notice>
      )}
      {joiningLater.length > 0 && (
        <Notice tone="warn">{t('import.joiningLater', { names: names(joiningLater) })}</Notice>
      )}
    </TitledSection>
  );
}

function OpeningBalanceRow({ student, month }) {
  const { t, money, percent, monthName, joinDetails } = useLocale();
  const { name, monthlyFee, terms, thisMonth, previous, advance, left } = student;
  const part = (label, amount) => amount > 0 && `${label} ${money(amount)}`;
  const off = (terms.discountType === 'percent' ? percent : money)(terms.discountValue);
  const price = joinDetails(
    t('classes.feeAMonth', { amount: money(monthlyFee ?? 0) }),
    terms.discountValue > 0 && t('import.off', { discount: off }),
    terms.agreedFee && t('import.meanings.agreedFee'),
  );
  const opening = [
    part(monthName(month), thisMonth),
    part(t('fees.previousBalance'), previous),
    part(t('status.advance'), advance),
  ];
  const owes = thisMonth + previous - advance;
  return (
    <ListItem
      title={name}
      detail={[left ? t('status.left') : monthlyFee !== null && price, ...opening]
        .filter(Boolean)
        .join('\n')}
      trail={
        owes > 0 && (
          <AppText kind="strong" tone="bad">
            {money(owes)}
          </AppText>
        )
      }
    />
  );
}
