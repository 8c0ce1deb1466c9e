// A tutor's attendance for any day. Each mark is saved as it is tapped, and cleared by a second tap.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ClassStudentRow } from '@/components/classes/ClassStudentRow.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { ATTENDANCE_MARKS } from '@/rules/attendance.js';
import { NO_CLASS_ID } from '@/rules/classes.js';
import { AppButton, SegmentedButtons } from '@/ui/index.js';
import { LessonList } from './LessonList.jsx';

const FILLS = { present: 'good', absent: 'bad', leave: 'gold' };

export function LessonMarks({ date }) {
  const { t } = useLocale();
  const notify = () =>
    router.push({ pathname: '/absentees', params: { classId: NO_CLASS_ID, date } });
  return (
    <LessonList
      date={date}
      renderRow={(student, setMark) => (
        <ClassStudentRow student={student}>
          <SegmentedButtons
            label={student.name}
            options={ATTENDANCE_MARKS.map((value) => ({
              value,
              fill: FILLS[value],
              label: t(`attendance.${value}`),
            }))}
            value={student.mark}
            onChange={(mark) => setMark(mark === student.mark ? null : mark)}
            style={styles.marks}
          />
        </ClassStudentRow>
      )}
      footer={(students) =>
        students.some(({ mark }) => mark === 'absent') && (
          <AppButton
            kind="outline"
            icon="chatbubble-outline"
            title={t('attendance.notify')}
            onPress={notify}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ marks: { width: 174 } });
