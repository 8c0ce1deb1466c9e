// The entries behind a report's charges, waivers or refunds.
import { useLocalSearchParams } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { StudentListItem, goToStudent } from '@/components/students/StudentListItem.jsx';
import { ADJUSTMENT_KINDS, readAdjustments } from '@/data/reports/monthReport.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, AppText, EmptyMessage, PageFrame, goBack } from '@/ui/index.js';

export default function AdjustmentsScreen() {
  const { kind } = useLocalSearchParams();
  return (
    <ProOnly feature="reports">
      <AdjustmentList kind={ADJUSTMENT_KINDS.includes(kind) ? kind : ADJUSTMENT_KINDS[0]} />
    </ProOnly>
  );
}

function AdjustmentList({ kind }) {
  const locale = useLocale();
  const { t, joinDetails, shortDay, money } = locale;
  const [month] = useRouteMonth();
  return (
    <PageFrame title={t(`reports.${kind}`)} detail={locale.month(month)}>
      <ReadList
        result={usePagedRead(readAdjustments, { kind, month })}
        empty={
          <EmptyMessage icon="list-outline" title={t('reports.noneThisMonth')}>
            <AppButton kind="outline" title={t('common.goBack')} onPress={goBack} />
          </EmptyMessage>
        }
        renderRow={({ studentId, dueName, date, part, ...student }) => (
          <StudentListItem
            student={student}
            detail={joinDetails(dueName, date ? shortDay(date) : locale.month(month))}
            trail={<AppText kind="strong">{money(part)}</AppText>}
            onPress={() => goToStudent(studentId)}
          />
        )}
      />
    </PageFrame>
  );
}
