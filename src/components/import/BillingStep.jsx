// The import's last step: how the balances are billed, what that comes to, and the save.
import { useAttempt } from '@/components/common/actions.js';
import { saveRoster } from '@/data/import/importStudents.js';
import { rosterWords } from '@/i18n/importText.js';
import { sumOf } from '@/lib/lists.js';
import { writeBooks } from '@/state/database.js';
import { showingProgress } from '@/state/progress.js';
import { useWords } from '@/state/useLocale.js';
import { Advice, Headed, Ink, ListLine, LongList, Slab, TallyLine, flash } from '@/ui/index.js';
import { AdvanceDetails } from './AdvanceDetails.jsx';
import { FreeRoom } from './FreeLimitNotice.jsx';
import { MonthQuestion } from './MonthQuestion.jsx';
import { StepFrame } from './StepFrame.jsx';

export function BillingStep({ step, draft: { rows, choices, plan }, choose, onDone }) {
  const { t } = useWords();
  const [save] = useAttempt(async () => {
    const count = await showingProgress('importing', (report) =>
      writeBooks(saveRoster, rows, choices, report),
    );
    flash(t('roster.imported', { count }));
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
        answer={includesThisMonth}
        onAnswer={(answer) => choose(() => ({ includesThisMonth: answer }))}
      />
      {advances > 0 && <AdvanceDetails total={advances} choices={choices} choose={choose} />}
      <FreeRoom plan={plan} />
      {answered && <BillTotals plan={plan} />}
    </>
  );
  const onward = {
    title: t('roster.import', { count: plan.students.length }),
    disabled: !answered || lacksDetails,
    onPress: save,
  };
  return (
    <StepFrame
      step={step}
      onward={onward}
      hint={answered && lacksDetails && t('roster.advancesFirst')}
    >
      <LongList
        items={answered ? plan.students : []}
        keyOf={({ key }) => key}
        header={header}
        renderLine={(student) => <OpeningLine student={student} month={plan.month} />}
      />
    </StepFrame>
  );
}

function BillTotals({ plan: { month, figures, underbilled, joiningLater } }) {
  const words = useWords();
  const { t, money, monthName } = words;
  const { names } = rosterWords(words);
  const shortfall = money(sumOf(underbilled, (student) => student.shortfall));
  return (
    <Headed title={t('roster.willAdd')}>
      <Slab>
        <TallyLine
          label={t('roster.dueIn', { month: monthName(month) })}
          value={money(figures.due)}
        />
        {['outstanding', 'arrears'].map((name) => (
          <TallyLine
            key={name}
            label={t(`figures.${name}`)}
            value={money(figures[name])}
            tone={figures[name] > 0 ? 'bad' : 'text'}
          />
        ))}
        <TallyLine label={t('roster.everyMonth')} value={money(figures.monthly)} />
      </Slab>
      {underbilled.length > 0 && (
        <Advice tone="warn">
          {t('roster.underbilled', { amount: shortfall, names: names(underbilled) })}
        </Advice>
      )}
      {joiningLater.length > 0 && (
        <Advice tone="warn">{t('roster.joiningLater', { names: names(joiningLater) })}</Advice>
      )}
    </Headed>
  );
}

function OpeningLine({ student, month }) {
  const { t, money, percent, monthName, dotted } = useWords();
  const { name, monthlyFee, discount, thisMonth, previous, advance, left } = student;
  const part = (label, amount) => amount > 0 && `${label} ${money(amount)}`;
  const off = (discount.discountType === 'percent' ? percent : money)(discount.discountValue);
  const terms = dotted(
    t('classes.feeAMonth', { amount: money(monthlyFee ?? 0) }),
    discount.discountValue > 0 && t('roster.off', { discount: off }),
  );
  const opening = [
    part(monthName(month), thisMonth),
    part(t('ledger.previousBalance'), previous),
    part(t('status.advance'), advance),
  ];
  const owes = thisMonth + previous - advance;
  return (
    <ListLine
      title={name}
      detail={[left ? t('status.left') : terms, ...opening].filter(Boolean).join('\n')}
      trail={
        owes > 0 && (
          <Ink kind="strong" tone="bad">
            {money(owes)}
          </Ink>
        )
      }
    />
  );
}
