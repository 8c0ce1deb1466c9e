// A class's register for one day. A tap redraws its own row and the counts, and nothing else.
import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { AttendanceCounts } from '@/components/attendance/AttendanceCounts.jsx';
import { ClassStudentRow, NoClassStudents } from '@/components/classes/ClassStudentRow.jsx';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { DraftPage } from '@/components/common/DraftPage.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { runAction } from '@/components/common/actions.js';
import { readRegister, saveRegister } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { countAttendance } from '@/rules/attendance.js';
import { runWrite } from '@/state/database.js';
import { draftValue, useDraftChanges, useDraftRow, useSheetDraft } from '@/state/sheetDrafts.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  HStack,
  SegmentedButtons,
  VirtualList,
  goBack,
  useIsNarrow,
} from '@/ui/index.js';

const SEGMENTS_WIDTH = 165;
const FILLS = { present: 'good', absent: 'bad', leave: 'gold' };

function marksOf(students, changes) {
  return Object.fromEntries(students.map(({ id, mark }) => [id, draftValue(changes, id, mark)]));
}

export default function RegisterScreen() {
  const { t } = useLocale();
  const [date, setDate] = useRouteDay();
  const result = useRead(readRegister, Number(useLocalSearchParams().classId), date);
  return (
    <ReadPage result={result} title={t('more.attendance')}>
      {(register) => <RegisterForm {...register} onDate={setDate} />}
    </ReadPage>
  );
}

function RegisterForm({ classGroup, date, saved, students, onDate }) {
  const draft = useSheetDraft(`register/${classGroup.uuid}/${date}`);
  const { t, joinDetails } = useLocale();
  const markAllPresent = () =>
    runAction(() => draft.change(Object.fromEntries(students.map(({ id }) => [id, 'present']))));

  async function writeRegister() {
    const marks = marksOf(students, draft.changes());
    await runWrite(saveRegister, classGroup.id, date, marks);
    return countAttendance(Object.values(marks));
  }

  function moveOn({ absent }) {
    if (absent > 0)
      router.replace({ pathname: '/absentees', params: { classId: classGroup.id, date } });
    else goBack();
  }

  return (
    <DraftPage
      title={classGroup.name}
      detail={joinDetails(t('more.attendance'), saved && t('attendance.savedBefore'))}
      draft={draft}
      savable={students.length > 0}
      save={writeRegister}
      after={moveOn}
      pinned={
        <>
          <DayStepper value={date} onChange={onDate} />
          <HStack>
            <RunningCounts students={students} draft={draft} />
            <AppButton
              kind="outline"
              title={t('attendance.allPresent')}
              disabled={students.length === 0}
              onPress={markAllPresent}
            />
          </HStack>
        </>
      }
    >
      <VirtualList
        items={students}
        empty={<NoClassStudents classId={classGroup.id} />}
        renderRow={(student) => <AttendanceRow student={student} draft={draft} />}
      />
    </DraftPage>
  );
}

function RunningCounts({ students, draft }) {
  const marks = Object.values(marksOf(students, useDraftChanges(draft)));
  return (
    <AttendanceCounts
      counts={countAttendance(marks)}
      unmarked={marks.filter((mark) => !mark).length}
    />
  );
}

function AttendanceRow({ student, draft }) {
  const { t } = useLocale();
  const { fontScale } = useWindowDimensions();
  const wideEnough = { width: useIsNarrow() ? '100%' : SEGMENTS_WIDTH * fontScale };
  return (
    <ClassStudentRow student={student}>
      <SegmentedButtons
        label={student.name}
        options={Object.entries(FILLS).map(([value, fill]) => ({
          value,
          fill,
          label: t(`attendance.${value}`),
        }))}
        value={useDraftRow(draft, student.id, student.mark)}
        onChange={(mark) => runAction(() => draft.change({ [student.id]: mark }))}
        style={wideEnough}
      />
    </ClassStudentRow>
  );
}
