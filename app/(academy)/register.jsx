// A class's register for one day. A tap redraws its own row and the counts, and nothing else.
import { router, useLocalSearchParams } from 'expo-router';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { MarkCounts } from '@/components/attendance/AttendanceCounts.jsx';
import { EmptyRoll, RollLine } from '@/components/classes/ClassStudentRow.jsx';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { DraftPage } from '@/components/common/DraftPage.jsx';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { tryAndTell } from '@/components/common/actions.js';
import { keepRegister, readRegister } from '@/data/attendance/registers.js';
import { countMarks } from '@/rules/attendance.js';
import { writeBooks } from '@/state/database.js';
import { drafted, openDraft, useDraftRow } from '@/state/drafts.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, LongList, PushButton, Segments, leavePage, useCramped } from '@/ui/index.js';

const SEGMENTS_WIDTH = 165;
const FILLS = { present: 'good', absent: 'bad', leave: 'gold' };

async function readRegisterAndDraft(db, classId, date) {
  const register = await readRegister(db, classId, date);
  return { ...register, draft: await openDraft(`register/${register.group.uuid}/${date}`) };
}

function marksOf(students, changes) {
  return Object.fromEntries(students.map(({ id, mark }) => [id, drafted(changes, id, mark)]));
}

export default function DayRegister() {
  const { t } = useWords();
  const [date, setDate] = useRouteDay();
  const reading = useRead(readRegisterAndDraft, Number(useLocalSearchParams().classId), date);
  return (
    <PageWhenRead reading={reading} title={t('more.attendance')}>
      {(register) => <OpenRegister {...register} onDate={setDate} />}
    </PageWhenRead>
  );
}

function OpenRegister({ group, date, saved, students, draft, onDate }) {
  const { t, dotted } = useWords();
  const markAllPresent = () =>
    tryAndTell(() => draft.change(Object.fromEntries(students.map(({ id }) => [id, 'present']))));

  async function writeRegister() {
    const marks = marksOf(students, draft.store.getState());
    await writeBooks(keepRegister, group.id, date, marks);
    return countMarks(Object.values(marks));
  }

  function moveOn({ absent }) {
    if (absent > 0) router.replace({ pathname: '/absentees', params: { classId: group.id, date } });
    else leavePage();
  }

  return (
    <DraftPage
      title={group.name}
      detail={dotted(t('more.attendance'), saved && t('register.savedBefore'))}
      draft={draft}
      savable={students.length > 0}
      save={writeRegister}
      after={moveOn}
      pinned={
        <>
          <DayStepper value={date} onChange={onDate} />
          <Across>
            <RunningCounts students={students} draft={draft} />
            <PushButton
              kind="outline"
              title={t('register.allPresent')}
              disabled={students.length === 0}
              onPress={markAllPresent}
            />
          </Across>
        </>
      }
    >
      <LongList
        items={students}
        empty={<EmptyRoll classId={group.id} />}
        renderLine={(student) => <RegisterLine student={student} draft={draft} />}
      />
    </DraftPage>
  );
}

function RunningCounts({ students, draft }) {
  const marks = Object.values(marksOf(students, useStore(draft.store)));
  return <MarkCounts counts={countMarks(marks)} unmarked={marks.filter((mark) => !mark).length} />;
}

function RegisterLine({ student, draft }) {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  const wideEnough = { width: useCramped() ? '100%' : SEGMENTS_WIDTH * fontScale };
  return (
    <RollLine student={student}>
      <Segments
        label={student.name}
        options={Object.entries(FILLS).map(([value, fill]) => ({
          value,
          fill,
          label: t(`register.${value}`),
        }))}
        value={useDraftRow(draft, student.id, student.mark)}
        onChange={(mark) => tryAndTell(() => draft.change({ [student.id]: mark }))}
        style={wideEnough}
      />
    </RollLine>
  );
}
