// The entries behind a report's charges, waivers or refunds.
import { useLocalSearchParams } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { StudentLine, visitStudent } from '@/components/students/StudentListItem.jsx';
import { ADJUSTMENT_KINDS, readAdjustments } from '@/data/reports/monthReport.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { Ink, NothingYet, PageFrame, PushButton, leavePage } from '@/ui/index.js';

export default function MonthAdjustments() {
  const { kind } = useLocalSearchParams();
  return (
    <ProOnly feature="reports">
      <AdjustmentList kind={ADJUSTMENT_KINDS.includes(kind) ? kind : ADJUSTMENT_KINDS[0]} />
    </ProOnly>
  );
}

function AdjustmentList({ kind }) {
  const words = useWords();
  const { t, dotted, nearDay, money } = words;
  const [month] = useRouteMonth();
  return (
    <PageFrame title={t(`report.${kind}`)} detail={words.month(month)}>
      <ReadList
        reading={usePagedRead(readAdjustments, { kind, month })}
        empty={
          <NothingYet icon="list-outline" title={t('report.noneThisMonth')}>
            <PushButton kind="outline" title={t('common.goBack')} onPress={leavePage} />
          </NothingYet>
        }
        renderLine={({ studentId, dueName, date, part, ...student }) => (
          <StudentLine
            student={student}
            detail={dotted(dueName, date ? nearDay(date) : words.month(month))}
            trail={<Ink kind="strong">{money(part)}</Ink>}
            onPress={() => visitStudent(studentId)}
          />
        )}
      />
    </PageFrame>
  );
}
