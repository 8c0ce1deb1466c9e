// A register's students, from edge to edge so that names have room. Those who were not in the
// class that day come last, under a heading.
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { ClassStudentRow, NoClassStudents } from '@/components/classes/ClassStudentRow.jsx';
import { runAction } from '@/components/common/actions.js';
import { StudentAvatar } from '@/components/students/StudentAvatar.jsx';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useDraftRow } from '@/state/sheetDrafts.js';
import {
  ActionList,
  AppText,
  GAP,
  SheetFrame,
  Subheading,
  closeSheet,
  makeStyles,
  openSheet,
  useListProps,
} from '@/ui/index.js';
import { MarkButtons } from './MarkButtons.jsx';

export function RegisterList({ classId, students, draft }) {
  const { t } = useLocale();
  const styles = useStyles();
  const firstApart = students.find(({ apart }) => apart);
  const list = useListProps({
    items: students,
    empty: <NoClassStudents classId={classId} />,
    footer: students.length > 0 && (
      <AppText kind="secondary" centered>
        {t('attendance.clearHint')}
      </AppText>
    ),
  });
  return (
    <FlatList
      {...list}
      contentContainerStyle={styles.content}
      renderItem={({ item: student, index }) => (
        <>
          {student === firstApart && (
            <Subheading
              kind="small"
              tone="secondary"
              style={index > 0 ? styles.apart : styles.allApart}
            >
              {t('attendance.apart')}
            </Subheading>
          )}
          <View style={[styles.row, (index === 0 || student === firstApart) && styles.first]}>
            <StudentMarkRow student={student} draft={draft} />
          </View>
        </>
      )}
    />
  );
}

const StudentMarkRow = memo(function StudentMarkRow({ student, draft }) {
  const mark = useDraftRow(draft, student.id, student.mark);
  const change = (value) => runAction(() => draft.change({ [student.id]: value }));
  const onClear = mark && (() => change(null));
  return (
    <ClassStudentRow
      inline
      student={student}
      onPress={() => openSheet(StudentMarkSheet, { student, onClear })}
    >
      <MarkButtons student={student} value={mark} onChange={change} />
    </ClassStudentRow>
  );
});

function StudentMarkSheet({ student, onClear }) {
  const { t, joinDetails } = useLocale();
  const closing = (act) => () => {
    closeSheet();
    act();
  };
  return (
    <SheetFrame
      title={student.name}
      detail={joinDetails(student.fatherName)}
      lead={<StudentAvatar student={student} />}
    >
      <ActionList
        actions={[
          onClear && {
            icon: 'close-circle-outline',
            title: t('attendance.clear'),
            onPress: closing(onClear),
          },
          {
            icon: 'person-outline',
            title: t('attendance.openStudent'),
            onPress: closing(() => goToStudent(student.id)),
          },
        ]}
      />
    </SheetFrame>
  );
}

const useStyles = makeStyles((palette) => {
  const heading = { paddingHorizontal: GAP.lg, paddingBottom: GAP.sm };
  return {
    content: { paddingTop: GAP.sm, paddingBottom: GAP.lg },
    row: { backgroundColor: palette.card, borderColor: palette.border, borderBottomWidth: 1 },
    first: { borderTopWidth: 1 },
    allApart: heading,
    apart: { ...heading, paddingTop: GAP.lg },
  };
});
