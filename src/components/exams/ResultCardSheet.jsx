// Chooses the period whose tests a student's result card will hold.
import { useState } from 'react';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { withPro } from '@/components/pro/paywall.js';
import { readResults } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dayInMonth, laterOf, monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  DateTimeField,
  HStack,
  Notice,
  SegmentedButtons,
  SheetFrame,
  openSheet,
} from '@/ui/index.js';

const MONTHS_OFFERED = [1, 3, 6, 12];
const USUAL_MONTHS = 3;

export function startResultCard(student) {
  withPro('resultCards', () => openSheet(ResultCardSheet, { student }));
}

function ResultCardSheet({ student }) {
  return (
    <ReadResult result={useRead(readResults, [student.id])}>
      {(results) => <PeriodChoice student={student} results={results} />}
    </ReadResult>
  );
}

function PeriodChoice({ student, results }) {
  const { t, shortDay } = useLocale();
  const today = useToday();
  const startOfLast = (months) => dayInMonth(shiftMonth(monthOf(today), 1 - months), 1);
  const latest = laterOf(today, results[0]?.date ?? today);
  const [period, setPeriod] = useState({ first: startOfLast(USUAL_MONTHS), last: latest });
  const share = usePdfButton('resultCards', { studentIds: [student.id], ...period });
  const { length: count } = results.filter(
    ({ date }) => date >= period.first && date <= period.last,
  );
  const boundary = (end) => ({
    value: period[end],
    shown: shortDay(period[end]),
    onChange: (day) => setPeriod({ ...period, [end]: day }),
  });
  return (
    <SheetFrame
      title={t('pdf.resultCard')}
      detail={student.name}
      footer={<AppButton {...share} title={t('pdf.share')} disabled={count === 0} />}
    >
      <SegmentedButtons
        label={t('resultCards.period')}
        options={MONTHS_OFFERED.map((months) => ({
          value: startOfLast(months),
          label:
            months === 1 ? t('resultCards.thisMonth') : t('resultCards.lastMonths', { months }),
        }))}
        value={period.last === latest && period.first}
        onChange={(first) => setPeriod({ first, last: latest })}
      />
      <HStack even>
        <DateTimeField label={t('resultCards.from')} {...boundary('first')} />
        <DateTimeField label={t('resultCards.to')} {...boundary('last')} />
      </HStack>
      <Notice tone={count ? 'info' : 'warn'}>
        {count ? t('resultCards.tests', { count }) : t('refused.noResultsForCard')}
      </Notice>
    </SheetFrame>
  );
}
