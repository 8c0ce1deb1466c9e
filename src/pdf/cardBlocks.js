// The parts that the result cards of exams and of tests share.
import { ATTENDANCE_MARKS, attendancePercent } from '../rules/attendance.js';
import { MAIN, detailsGrid, figureBoxes, studentDetails } from './blocks.js';
import { markup } from './markup.js';

export const CARD_SHEET = { signers: ['parent', 'teacher'], fillsPage: true };

/** The names of the photos that these cards show. */
export function cardPhotos({ cards }) {
  return cards.map(({ student }) => student.photoUri);
}

/** The student's details and any `more`, beside their photo if they have one. */
export function cardStudent(student, { locale, photos }, more = []) {
  const photo = photos?.[student.photoUri];
  return markup`
    <div class="holder">
      ${detailsGrid([...studentDetails(student, locale), ...more])}
      ${photo && markup`<img src="${photo}" alt="">`}
    </div>`;
}

export function recentAttendance(counts, { t, percent }) {
  const figures = [
    ...ATTENDANCE_MARKS.map((mark) => [t(`attendance.${mark}`), counts[mark]]),
    [t('more.attendance'), percent(attendancePercent(counts)), MAIN],
  ];
  return markup`<div class="whole attendance"><h3>${t('pdf.recentAttendance')}</h3>${figureBoxes(figures)}</div>`;
}

/** The typed `remark`, or lines to write one on. */
export function cardRemark(remark, { t }) {
  const blank = markup`<div class="blank"></div>`;
  const content = remark ? markup`<p class="remark" dir="auto">${remark}</p>` : [blank, blank];
  return markup`<div class="whole"><h3>${t('pdf.remarks')}</h3>${content}</div>`;
}
