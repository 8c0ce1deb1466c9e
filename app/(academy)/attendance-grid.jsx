// A class's attendance sheet for a month.
import { useLocalSearchParams } from 'expo-router';
import { AttendanceGrid } from '@/components/attendance/AttendanceGrid.jsx';
import { AttendancePdfButtons } from '@/components/attendance/AttendancePdfButtons.jsx';
import { MissedLessonsLine } from '@/components/attendance/MissedLessons.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { readAttendanceGrid } from '@/data/attendance/attendanceGrid.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { EmptyMessage, GridControls, PageFrame } from '@/ui/index.js';

export default function AttendanceGridScreen() {
  const { t } = useLocale();
  const classId = Number(useLocalSearchParams().classId);
  const [month, setMonth] = useRouteMonth();
  const result = useRead(readAttendanceGrid, { classId, month });
  const { classGroup, days = [], students = [] } = result.data ?? {};
  const taken = days.some(({ register }) => register);
  return (
    <PageFrame
      title={t('grids.attendance')}
      detail={classGroup?.name}
      footer={
        students.length > 0 && (
          <AttendancePdfButtons classId={classId} month={month} taken={taken} />
        )
      }
    >
      <GridControls>
        <MonthStepper value={month} onChange={setMonth} />
        <MissedLessonsLine classId={classId} />
      </GridControls>
      <ReadResult result={result}>
        {(grid) =>
          students.length > 0 ? (
            <AttendanceGrid grid={grid} />
          ) : (
            <EmptyMessage icon="people-outline" title={t('grids.noStudents')} />
          )
        }
      </ReadResult>
    </PageFrame>
  );
}
