// Reports: a month's money, the six-month trend and each class's attendance.
import { router } from 'expo-router';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { ClassAttendanceRow } from '@/components/reports/ClassAttendanceRow.jsx';
import { MonthFigures } from '@/components/reports/MonthFigures.jsx';
import { TrendChart } from '@/components/reports/TrendChart.jsx';
import { readMonthReport } from '@/data/reports/monthReport.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthReportPdf } from '@/pdf/monthReport.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  FigureGroup,
  FigureText,
  PageFrame,
  Subheading,
  Surface,
} from '@/ui/index.js';

const REPORT_PDF = { read: readMonthReport, render: monthReportPdf, proFeature: 'reports' };

export default function ReportsScreen() {
  return (
    <ProOnly feature="reports">
      <MonthReport />
    </ProOnly>
  );
}

function MonthReport() {
  const { t } = useLocale();
  const [month, setMonth] = useRouteMonth();
  const result = useRead(readMonthReport, month);
  return (
    <PageFrame
      title={t('more.reports')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
      footer={<AppButton {...usePdfButton(REPORT_PDF, month)} title={t('pdf.share')} />}
    >
      <ReadList
        result={result}
        itemsOf={({ classes }) => classes}
        header={result.data && <MoneySummary {...result.data} onMonth={setMonth} />}
        empty={<NoClasses />}
        renderRow={(classGroup) => <ClassAttendanceRow classGroup={classGroup} month={month} />}
      />
    </PageFrame>
  );
}

function MoneySummary({ figures, adjustments, trend, onMonth }) {
  const { t, money } = useLocale();
  const { month, expenses, net } = figures;
  const visitExpenses = () => router.push(`/expenses?month=${month}`);
  return (
    <>
      <Surface>
        <Subheading>{t('reports.fees')}</Subheading>
        <MonthFigures figures={figures} />
      </Surface>
      <Surface>
        <FigureGroup>
          <FigureText
            kind="figure"
            label={t('figures.expenses')}
            value={money(expenses)}
            onPress={visitExpenses}
          />
          <FigureText
            kind="figure"
            label={t('figures.net')}
            value={money(net)}
            tone={net < 0 ? 'bad' : 'good'}
            onPress={visitExpenses}
          />
        </FigureGroup>
      </Surface>
      <TrendChart trend={trend} onMonth={onMonth} />
      <Surface>
        <FigureGroup>
          {Object.entries(adjustments).map(([kind, amount]) => (
            <FigureText
              key={kind}
              label={t(`reports.${kind}`)}
              value={money(amount)}
              onPress={() => router.push({ pathname: '/adjustments', params: { kind, month } })}
            />
          ))}
        </FigureGroup>
        <AppText kind="secondary">{t('reports.adjustmentsHint')}</AppText>
      </Surface>
      <Subheading>{t('reports.attendance')}</Subheading>
    </>
  );
}
