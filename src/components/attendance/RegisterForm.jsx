// A register being taken. A tap redraws its own row and the counts, and nothing else.
import { router, useNavigation, useNavigationContainerRef } from 'expo-router';
import { DayStepper } from '@/components/common/DayStepper.jsx';
import { DraftPage, saveDraftedSheet } from '@/components/common/DraftPage.jsx';
import { TextButton } from '@/components/common/TextButton.jsx';
import { runAction } from '@/components/common/actions.js';
import { saveRegister } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { countAttendance } from '@/rules/attendance.js';
import { parsePastDay } from '@/rules/days.js';
import { currentDay, runWrite } from '@/state/database.js';
import {
  draftValue,
  registerDraftName,
  useDraftChanges,
  useSheetDraft,
} from '@/state/sheetDrafts.js';
import { AppButton, HStack, VStack, goBack, openSheet, showDialog } from '@/ui/index.js';
import { AttendanceCounts } from './AttendanceCounts.jsx';
import { RegisterList } from './RegisterList.jsx';
import { RegisterMenu } from './RegisterMenu.jsx';

function marksOf(students, changes) {
  return Object.fromEntries(students.map(({ id, mark }) => [id, draftValue(changes, id, mark)]));
}

export function RegisterForm({ classGroup, date, saved, students, onDate }) {
  const { t, joinDetails, longDay } = useLocale();
  const navigation = useNavigation();
  const routes = useNavigationContainerRef();
  const draft = useSheetDraft(registerDraftName(classGroup, date));
  const absentees = { pathname: '/absentees', params: { classId: classGroup.id, date } };

  async function save() {
    const marks = marksOf(students, draft.changes());
    const before = await runWrite(saveRegister, classGroup.id, date, marks);
    return { before, anyAbsent: Object.values(marks).includes('absent') };
  }

  async function undo({ before }) {
    await runWrite(saveRegister, classGroup.id, date, before);
    if (routes.getCurrentRoute().name === 'absentees') goBack();
  }

  async function changeDay(day) {
    if (parsePastDay(day, currentDay()) !== date && draft.isChanged()) {
      const done = t('attendance.savedDay', { day: longDay(date) });
      const settle = await showDialog({
        title: t('attendance.saveFirst'),
        body: t('attendance.saveFirstBody', { day: longDay(date) }),
        choices: [
          { title: t('common.save'), value: () => saveDraftedSheet({ draft, save, undo, done }) },
          { title: t('common.discard'), value: draft.discard, kind: 'warning' },
        ],
        dismiss: t('common.keepEditing'),
      });
      if (!settle) return;
      await settle();
    }
    onDate(day);
  }

  function markAllPresent() {
    const ofTheDay = students.filter(({ apart }) => !apart);
    const group = ofTheDay.length > 0 ? ofTheDay : students;
    return draft.change(Object.fromEntries(group.map(({ id }) => [id, 'present'])));
  }

  // A move can be undone after this screen has closed.
  const onMoved = (day) => navigation.isFocused() && onDate(day);
  const menu = {
    icon: 'ellipsis-vertical',
    label: t('common.moreActions'),
    onPress: () => openSheet(RegisterMenu, { classGroup, date, draft, onMoved }),
  };

  return (
    <DraftPage
      title={classGroup.name}
      detail={joinDetails(t('more.attendance'), saved && t('attendance.savedBefore'))}
      actions={saved ? [menu] : []}
      draft={draft}
      savable={students.length > 0}
      save={save}
      undo={undo}
      after={({ anyAbsent }) => (anyAbsent ? router.replace(absentees) : goBack())}
      whenSaved={
        students.some(({ mark }) => mark === 'absent') && (
          <AppButton
            kind="outline"
            icon="chatbubble-outline"
            title={t('attendance.notify')}
            onPress={() => router.push(absentees)}
          />
        )
      }
      pinned={
        <VStack>
          <DayStepper value={date} onChange={(day) => runAction(() => changeDay(day))} />
          <HStack gap="xs">
            <RunningCounts students={students} draft={draft} />
            <TextButton
              icon="checkmark-done"
              title={t('attendance.allPresent')}
              disabled={students.length === 0}
              onPress={() => runAction(markAllPresent)}
            />
          </HStack>
        </VStack>
      }
    >
      <RegisterList classId={classGroup.id} students={students} draft={draft} />
    </DraftPage>
  );
}

function RunningCounts({ students, draft }) {
  const marks = marksOf(students, useDraftChanges(draft));
  return (
    <AttendanceCounts
      counts={countAttendance(Object.values(marks))}
      unmarked={students.filter(({ id, apart }) => !apart && !marks[id]).length}
    />
  );
}
