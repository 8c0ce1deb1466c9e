// A class's attendance sheet for a month, filled in or blank.
import { ATTENDANCE_MARKS, attendancePercent, countAttendance } from '../rules/attendance.js';
import { weekdayOf } from '../rules/days.js';
import { classGridPdf } from './classGrid.js';
import { markup } from './markup.js';

const DAY_WIDTH = 2.2;

/** Takes what `readAttendanceGrid` or `readBlankAttendanceGrid` gives. */
export function attendanceGridPdf({ classGroup, month, days, students, blank }, pdfContext) {
  const { locale } = pdfContext;
  const { t, percent, joinDetails } = locale;
  const letters = Object.fromEntries(
    ATTENDANCE_MARKS.map((mark) => [mark, t(`attendance.letters.${mark}`)]),
  );
  const printed = { ...letters, absent: markup`<mark>${letters.absent}</mark>` };
  const unmarked = days.map(({ holiday }) => holiday && t('holiday.letter'));
  const countCells = (counts) => [
    ...ATTENDANCE_MARKS.map((mark) => counts?.[mark]),
    counts && markup`<b>${percent(attendancePercent(counts))}</b>`,
  ];
  const cellsOf = ({ marks, counts }) => [
    ...days.map((day, index) => printed[marks?.[index]] ?? unmarked[index]),
    ...countCells(counts),
  ];
  const classCounts = blank ? null : countAttendance(students.flatMap(({ marks }) => marks));

  return classGridPdf(pdfContext, {
    title: t('grids.attendance'),
    scope: [classGroup.name, locale.month(month)],
    note: joinDetails(
      ...ATTENDANCE_MARKS.map((mark) => `${letters[mark]}: ${t(`attendance.${mark}`)}`),
      unmarked.some(Boolean) && `${t('holiday.letter')}: ${t('holiday.title')}`,
    ),
    students,
    columns: [
      ...days.map(({ date, timetabled, holiday, register }, index) => ({
        title: markup`${index + 1}<small>${t(`grids.weekdays.${weekdayOf(date)}`)}</small>`,
        width: DAY_WIDTH,
        centered: true,
        shaded: !register && (holiday || !timetabled),
      })),
      ...ATTENDANCE_MARKS.map((mark) => ({ title: letters[mark], width: 3, centered: true })),
      { title: '%', width: 3.8, centered: true },
    ],
    cellsOf,
    totals: [
      [
        t('attendance.present'),
        [...days.map(({ register }) => !blank && register?.present), ...countCells(classCounts)],
      ],
    ],
  });
}
