// A tutor's Home: each student, their lessons this month, and one tap to mark today's.
import { View } from 'react-native';
import { ATTENDANCE_TONES } from '@/components/attendance/AttendanceCounts.jsx';
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import {
  AppIcon,
  AppText,
  GAP,
  HStack,
  RADIUS,
  Touchable,
  VStack,
  makeStyles,
} from '@/ui/index.js';
import { LessonList } from './LessonList.jsx';
import { StudentAvatar } from './StudentAvatar.jsx';
import { goToStudent } from './StudentListItem.jsx';

export function TodaysLessons() {
  return (
    <LessonList
      date={useToday()}
      title={useLocale().t('lessons.today')}
      renderRow={(student, setMark) => <LessonRow student={student} setMark={setMark} />}
    />
  );
}

function LessonRow({ student, setMark }) {
  const { t, balance, joinDetails, monthName } = useLocale();
  const styles = useStyles();
  const { name, lessons, feeDay, owes, overdue } = student;
  const fee = joinDetails(
    owes > 0 && balance(student),
    feeDay && t('student.ownFeeDay', { day: feeDay }),
  );
  return (
    <HStack gap="none">
      <Touchable style={styles.who} onPress={() => goToStudent(student.id)}>
        <StudentAvatar student={student} />
        <VStack grow>
          <AppText kind="strong" lines={2}>
            {name}
          </AppText>
          <AppText kind="secondary">
            {t('lessons.inMonth', { count: lessons, month: monthName(useToday()) })}
          </AppText>
          {fee ? (
            <AppText kind="secondary" tone={overdue > 0 ? 'bad' : undefined}>
              {fee}
            </AppText>
          ) : null}
        </VStack>
      </Touchable>
      <LessonTick student={student} setMark={setMark} />
    </HStack>
  );
}

/** An absence or a leave, which are marked under Attendance, shows as its letter. */
function LessonTick({ student: { name, mark }, setMark }) {
  const { t } = useLocale();
  const styles = useStyles();
  const taught = mark === 'present';
  const [toggle] = useAction(() => setMark(taught ? null : 'present'));
  return (
    <Touchable
      role="checkbox"
      aria-checked={taught}
      label={t('lessons.mark', { name })}
      onPress={toggle}
      style={styles.target}
    >
      <View style={[styles.ring, taught && styles.filled]}>
        {mark && !taught ? (
          <AppText kind="strong" tone={ATTENDANCE_TONES[mark]}>
            {t(`attendance.letters.${mark}`)}
          </AppText>
        ) : (
          taught && <AppIcon name="checkmark" size={24} tone="onFill" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  who: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.md,
    paddingStart: GAP.md,
    paddingVertical: GAP.sm,
  },
  target: { alignSelf: 'stretch', paddingStart: GAP.sm, paddingEnd: GAP.md },
  ring: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.secondary,
  },
  filled: { backgroundColor: palette.fill.good, borderColor: palette.fill.good },
}));
