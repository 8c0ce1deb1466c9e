// Chooses what a student's result card will hold: a recent exam, or the tests of a period.
import { useState } from 'react';
import { PdfButton } from '@/components/common/PdfButton.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { withPro } from '@/components/pro/paywall.js';
import { readResults } from '@/data/exams/tests.js';
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import { dayInMonth, laterOf, monthOf, shiftMonth } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  DateTimeField,
  HStack,
  Notice,
  SegmentedButtons,
  SheetFrame,
  openSheet,
} from '@/ui/index.js';
import { TEST_CARDS_PDF, useExamCardsButton } from './resultPdfs.js';

const MONTHS_OFFERED = [1, 3, 6, 12];
const USUAL_MONTHS = 3;
const EXAMS_OFFERED = 2;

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
  const which = { studentIds: [student.id], ...period };
  const { length: count } = results.filter(
    ({ date }) => date >= period.first && date <= period.last,
  );
  const exams = [
    ...groupBy(
      results.filter(({ examId }) => examId),
      ({ examId }) => examId,
    ).values(),
  ].slice(0, EXAMS_OFFERED);
  const boundary = (end) => ({
    value: period[end],
    shown: shortDay(period[end]),
    onChange: (day) => setPeriod({ ...period, [end]: day }),
  });
  return (
    <SheetFrame
      title={t('pdf.resultCard')}
      detail={student.name}
      footer={<PdfButton pdf={TEST_CARDS_PDF} which={which} disabled={count === 0} />}
    >
      {exams.map(([{ examId, examName }]) => (
        <ExamCardButton key={examId} examId={examId} studentId={student.id} title={examName} />
      ))}
      {exams.length > 0 && <AppText kind="label">{t('resultCards.ofPeriod')}</AppText>}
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

function ExamCardButton({ title, ...which }) {
  return <AppButton {...useExamCardsButton(which)} kind="outline" title={title} />;
}
