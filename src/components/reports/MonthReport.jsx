// A month's report: the academy's money, then a line for each class.
import { useState } from 'react';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { PdfButton } from '@/components/common/PdfButton.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { readMonthReport } from '@/data/reports/monthReport.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthReportPdf } from '@/pdf/monthReport.js';
import { useRead } from '@/state/useRead.js';
import { ListGroup, PageFrame, Subheading, UnderlinedTabs, VirtualList } from '@/ui/index.js';
import { ClassAttendanceRow } from './ClassAttendanceRow.jsx';
import { ClassFeesRow, goToClassFees } from './ClassFeesRow.jsx';
import { MoneySummary } from './MoneySummary.jsx';

const REPORT_PDF = { read: readMonthReport, render: monthReportPdf, proFeature: 'reports' };

/** The lists by class that have something in them. */
function classLists({ feesByClass, classes }) {
  const lists = {
    feesByClass: feesByClass.some(({ classId }) => classId) ? feesByClass : [],
    attendance: classes.filter(({ registers }) => registers > 0),
  };
  return Object.fromEntries(Object.entries(lists).filter(([, rows]) => rows.length > 0));
}

export function MonthReport() {
  const { t } = useLocale();
  const [month, setMonth] = useRouteMonth();
  return (
    <PageFrame
      title={t('more.reports')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
      footer={<PdfButton pdf={REPORT_PDF} which={month} />}
    >
      <ReadResult result={useRead(readMonthReport, month)}>
        {(report) => <ReportBody report={report} onMonth={setMonth} />}
      </ReadResult>
    </PageFrame>
  );
}

function ReportBody({ report, onMonth }) {
  const { t } = useLocale();
  const [chosen, setChosen] = useState('feesByClass');
  const { month } = report.figures;
  const lists = classLists(report);
  const tabs = Object.keys(lists).map((value) => ({ value, label: t(`reports.${value}`) }));
  const tab = lists[chosen] ? chosen : tabs[0]?.value;
  const showsFees = tab === 'feesByClass';
  return (
    <VirtualList
      items={lists[tab] ?? []}
      keyOf={(row) => (showsFees ? row.classId : row.id)}
      header={
        <>
          <MoneySummary {...report} onMonth={onMonth} />
          {tabs.length > 1 && <UnderlinedTabs options={tabs} value={tab} onChange={setChosen} />}
          {tabs.length === 1 && <Subheading>{tabs[0].label}</Subheading>}
        </>
      }
      renderRow={(row) =>
        showsFees ? (
          <ClassFeesRow
            title={row.name ?? t('reports.noClass')}
            fees={row}
            onPress={() => goToClassFees(row.classId, month)}
          />
        ) : (
          <ClassAttendanceRow classGroup={row} month={month} />
        )
      }
      footer={
        showsFees && (
          <ListGroup>
            <ClassFeesRow title={t('reports.total')} fees={report.figures} />
          </ListGroup>
        )
      }
    />
  );
}
