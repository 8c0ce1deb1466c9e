// Chooses the period whose tests a student's result card will hold.
import { useState } from 'react';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { withPro } from '@/components/pro/paywall.js';
import { readResults } from '@/data/exams/tests.js';
import { dayInMonth, laterOf, monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  Advice,
  MomentEntry,
  PushButton,
  Segments,
  SheetFrame,
  raiseSheet,
} from '@/ui/index.js';

const MONTHS_OFFERED = [1, 3, 6, 12];
const USUAL_MONTHS = 3;

export function startResultCard(student) {
  withPro('resultCards', () => raiseSheet(CardPeriodSheet, { student }));
}

function CardPeriodSheet({ student }) {
  return (
    <WhenRead reading={useRead(readResults, [student.id])}>
      {(results) => <PeriodChoice student={student} results={results} />}
    </WhenRead>
  );
}

function PeriodChoice({ student, results }) {
  const { t, nearDay } = useWords();
  const today = useToday();
  const startOfLast = (months) => dayInMonth(shiftMonth(monthOf(today), 1 - months), 1);
  const latest = laterOf(today, results[0]?.date ?? today);
  const [period, setPeriod] = useState({ first: startOfLast(USUAL_MONTHS), last: latest });
  const share = usePaperButton('resultCards', { studentIds: [student.id], ...period });
  const { length: count } = results.filter(
    ({ date }) => date >= period.first && date <= period.last,
  );
  const boundary = (end) => ({
    value: period[end],
    shown: nearDay(period[end]),
    onChange: (day) => setPeriod({ ...period, [end]: day }),
  });
  return (
    <SheetFrame
      title={t('papers.resultCard')}
      detail={student.name}
      footer={<PushButton {...share} title={t('papers.share')} disabled={count === 0} />}
    >
      <Segments
        label={t('cards.period')}
        options={MONTHS_OFFERED.map((months) => ({
          value: startOfLast(months),
          label: months === 1 ? t('cards.thisMonth') : t('cards.lastMonths', { months }),
        }))}
        value={period.last === latest && period.first}
        onChange={(first) => setPeriod({ first, last: latest })}
      />
      <Across even>
        <MomentEntry label={t('cards.from')} {...boundary('first')} />
        <MomentEntry label={t('cards.to')} {...boundary('last')} />
      </Across>
      <Advice tone={count ? 'info' : 'warn'}>
        {count ? t('cards.tests', { count }) : t('refused.noResultsForCard')}
      </Advice>
    </SheetFrame>
  );
}
