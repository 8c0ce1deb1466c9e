// Reports: a month's money, the six-month trend and each class's attendance.
import { router } from 'expo-router';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { ClassPresence } from '@/components/reports/ClassAttendanceRow.jsx';
import { MonthFigures } from '@/components/reports/MonthFigures.jsx';
import { TrendChart } from '@/components/reports/TrendChart.jsx';
import { readMonthReport } from '@/data/reports/monthReport.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink, PageFrame, PushButton, Slab, Subheading, Tallies, Tally } from '@/ui/index.js';

export default function MonthlyReports() {
  return (
    <ProOnly feature="reports">
      <MonthReport />
    </ProOnly>
  );
}

function MonthReport() {
  const { t } = useWords();
  const [month, setMonth] = useRouteMonth();
  const reading = useRead(readMonthReport, month);
  return (
    <PageFrame
      title={t('more.reports')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
      footer={<PushButton {...usePaperButton('report', month)} title={t('papers.share')} />}
    >
      <ReadList
        reading={reading}
        itemsOf={({ classes }) => classes}
        header={reading.data && <MonthsMoney {...reading.data} onMonth={setMonth} />}
        empty={<NoClasses />}
        renderLine={(group) => <ClassPresence group={group} month={month} />}
      />
    </PageFrame>
  );
}

function MonthsMoney({ figures, adjustments, trend, onMonth }) {
  const { t, money } = useWords();
  const { month, expenses, net } = figures;
  const visitExpenses = () => router.push(`/expenses?month=${month}`);
  return (
    <>
      <Slab>
        <Subheading>{t('report.fees')}</Subheading>
        <MonthFigures figures={figures} />
      </Slab>
      <Slab>
        <Tallies>
          <Tally
            kind="figure"
            label={t('figures.expenses')}
            value={money(expenses)}
            onPress={visitExpenses}
          />
          <Tally
            kind="figure"
            label={t('figures.net')}
            value={money(net)}
            tone={net < 0 ? 'bad' : 'good'}
            onPress={visitExpenses}
          />
        </Tallies>
      </Slab>
      <TrendChart trend={trend} onMonth={onMonth} />
      <Slab>
        <Tallies>
          {Object.entries(adjustments).map(([kind, amount]) => (
            <Tally
              key={kind}
              label={t(`report.${kind}`)}
              value={money(amount)}
              onPress={() => router.push({ pathname: '/adjustments', params: { kind, month } })}
            />
          ))}
        </Tallies>
        <Ink kind="secondary">{t('report.adjustmentsHint')}</Ink>
      </Slab>
      <Subheading>{t('report.attendance')}</Subheading>
    </>
  );
}
