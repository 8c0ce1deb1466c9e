// A class's students against the days of a month. A cell opens that day's register.
import { useMemo } from 'react';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { ATTENDANCE_MARKS, attendancePercent, formatPresentOutOf } from '@/rules/attendance.js';
import { monthOf, weekdayOf } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { DataGrid } from '@/ui/index.js';
import { ATTENDANCE_TONES } from './AttendanceCounts.jsx';
import { goToRegister } from './RegisterLink.jsx';

/** Takes what `readAttendanceGrid` gives. */
export function AttendanceGrid({ grid }) {
  const locale = useLocale();
  const today = useToday();
  const table = useMemo(() => tableOf(grid, today, locale), [grid, today, locale]);
  return (
    <DataGrid
      key={grid.month}
      label={locale.t('grids.attendance')}
      corner={locale.t('students.count', { count: grid.students.length })}
      fromEnd={grid.month === monthOf(today)}
      {...table}
    />
  );
}

/** A phone has little room, so days to come and days with no lesson are left out. */
function tableOf({ classGroup, days, students }, today, locale) {
  const { t, list, ltr, percent, dayAndMonth, joinDetails } = locale;
  const shown = days
    .map((day, index) => ({ ...day, index, name: dayAndMonth(day.date) }))
    .filter(({ date, timetabled, register }) => register || (timetabled && date <= today));
  const looks = Object.fromEntries([
    ...ATTENDANCE_MARKS.map((mark) => [
      mark,
      {
        word: t(`attendance.${mark}`),
        text: t(`attendance.letters.${mark}`),
        tone: ATTENDANCE_TONES[mark],
      },
    ]),
    ['holiday', { word: t('holiday.title'), text: t('holiday.letter'), tone: 'info' }],
    ['none', { word: t('attendance.notTaken'), text: '·', tone: 'secondary' }],
  ]);

  function rowOf({ id, name, marks, counts }) {
    const rate = attendancePercent(counts);
    return {
      key: id,
      title: name,
      detail: joinDetails(rate !== null && ltr(formatPresentOutOf(counts)), percent(rate)),
      onPress: () => goToStudent(id),
      cells: shown.map((day) => {
        const { word, ...look } = looks[marks[day.index] ?? (day.holiday ? 'holiday' : 'none')];
        return {
          ...look,
          label: list([name, day.name, word]),
          onPress: () => goToRegister(classGroup.id, day.date),
        };
      }),
    };
  }

  return {
    columns: shown.map(({ date, index }) => ({
      key: date,
      title: index + 1,
      detail: t(`calendar.shortWeekdays.${weekdayOf(date)}`),
      marked: date === today,
    })),
    rows: [
      ...students.map(rowOf),
      {
        key: 'total',
        title: t('attendance.present'),
        cells: shown.map(({ register }) => register && { text: register.present }),
      },
    ],
  };
}
