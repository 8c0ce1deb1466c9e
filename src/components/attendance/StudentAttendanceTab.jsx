// The student's attendance: the percentage, the three counts and a month's calendar.
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { readStudentAttendance } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import { attendancePercent } from '@/rules/attendance.js';
import { WEEK, monthOf, weeksOf } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  FigureRow,
  HStack,
  PercentBar,
  RADIUS,
  ScrollBody,
  Surface,
  VStack,
  makeStyles,
} from '@/ui/index.js';
import { ATTENDANCE_TONES, AttendanceCounts } from './AttendanceCounts.jsx';

export function StudentAttendanceTab({ student, header }) {
  const [month, setMonth] = useState(monthOf(useToday()));
  return (
    <ScrollBody>
      {header}
      <ReadResult result={useRead(readStudentAttendance, student.id, month)}>
        {({ counts, marks }) => (
          <>
            <AttendanceSummary counts={counts} />
            <MonthStepper value={month} onChange={setMonth} />
            <AttendanceCalendar month={month} marks={marks} />
          </>
        )}
      </ReadResult>
    </ScrollBody>
  );
}

function AttendanceSummary({ counts }) {
  const { t, percent } = useLocale();
  const rate = attendancePercent(counts);
  return (
    <Surface>
      <FigureRow kind="hero" label={t('attendance.rate')} value={percent(rate)} />
      <PercentBar label={t('attendance.rate')} percent={rate ?? 0} />
      <HStack>
        <AttendanceCounts counts={counts} />
      </HStack>
      {rate === null && (
        <AppButton
          kind="outline"
          title={t('attendance.take')}
          onPress={() => router.push('/attendance')}
        />
      )}
    </Surface>
  );
}

function AttendanceCalendar({ month, marks }) {
  const { t } = useLocale();
  const marksOn = groupBy(marks, ({ date }) => date);
  return (
    <Surface>
      <VStack gap="xs">
        <HStack even gap="none">
          {WEEK.map((day) => (
            <AppText key={day} kind="label" centered lines={1}>
              {t(`calendar.shortWeekdays.${day}`)}
            </AppText>
          ))}
        </HStack>
        {weeksOf(month).map((week, row) => (
          <HStack even gap="xs" key={row}>
            {week.map((day, column) =>
              day ? (
                <CalendarDay key={day} day={day} marks={marksOn.get(day)} />
              ) : (
                <View key={column} />
              ),
            )}
          </HStack>
        ))}
      </VStack>
    </Surface>
  );
}

/** A student in several classes can have different marks on one day, so each shows its letter. */
function CalendarDay({ day, marks = [] }) {
  const { t, dayAndMonth } = useLocale();
  const styles = useStyles();
  const kinds = [...new Set(marks.map(({ mark }) => mark))];
  const name = [dayAndMonth(day), ...kinds.map((mark) => t(`attendance.${mark}`))].join(
    t('common.comma'),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[
        styles.day,
        kinds.length === 1 && styles[kinds[0]],
        day === useToday() && styles.today,
      ]}
    >
      <AppText kind="small" centered>
        {Number(day.slice(8))}
      </AppText>
      <HStack gap="xs">
        {kinds.map((mark) => (
          <AppText key={mark} kind="label" tone={ATTENDANCE_TONES[mark]}>
            {t(`attendance.letters.${mark}`)}
          </AppText>
        ))}
      </HStack>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  ...Object.fromEntries(
    Object.entries(ATTENDANCE_TONES).map(([mark, tone]) => [
      mark,
      { backgroundColor: palette.wash[tone] },
    ]),
  ),
  day: {
    flexGrow: 1,
    minHeight: 42,
    alignItems: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.fill.gold },
}));
