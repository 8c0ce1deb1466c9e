// A tutor's attendance for any day. Each mark is saved as it is tapped, and cleared by a second tap.
import { router } from 'expo-router';
import { MarkButtons } from '@/components/attendance/MarkButtons.jsx';
import { ClassStudentRow } from '@/components/classes/ClassStudentRow.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { NO_CLASS_ID } from '@/rules/classes.js';
import { AppButton } from '@/ui/index.js';
import { LessonList } from './LessonList.jsx';

export function LessonMarks({ date }) {
  const { t } = useLocale();
  const notify = () =>
    router.push({ pathname: '/absentees', params: { classId: NO_CLASS_ID, date } });
  return (
    <LessonList
      date={date}
      renderRow={(student, setMark) => (
        <ClassStudentRow inline student={student}>
          <MarkButtons
            student={student}
            value={student.mark}
            onChange={(mark) => setMark(mark === student.mark ? null : mark)}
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
