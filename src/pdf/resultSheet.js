// An exam's result sheet: students against subjects, in order of position.
import { gradeText, scoreText, subjectScoreText } from '../i18n/resultText.js';
import { monthOf } from '../rules/days.js';
import { isTopPosition } from '../rules/marks.js';
import { pdfTable } from './blocks.js';
import { A4_LANDSCAPE, DENSE_A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

const MOST_SUBJECTS_UPRIGHT = 4;

/** Takes what `readExamResults` gives. */
export function resultSheetPdf({ exam, classes, subjects, students }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate, joinDetails, percent, month } = locale;
  const several = classes.length > 1;
  const centered = (title) => ({ title, centered: true });
  const columns = [
    centered(t('exams.position')),
    { ...centered(t('pdf.roll')), optional: true },
    { title: t('student.name') },
    { title: t('student.father'), optional: true },
    { title: t('classes.one'), optional: true },
    ...subjects.map(({ title, maxMarks }) =>
      centered(markup`${isolate(title)} <small>${maxMarks}</small>`),
    ),
    ...[t('pdf.total'), '%', t('exams.grade')].map(centered),
    { ...centered(t('exams.inClass')), optional: true },
  ];
  const rows = students.map(({ name, fatherName, rollNo, result }) => {
    const position = several ? result.overall : result.position;
    return {
      kind: isTopPosition(position) && 'top',
      cells: [
        markup`<b>${position ?? '—'}</b>`,
        joinDetails(rollNo),
        isolate(name),
        joinDetails(fatherName),
        several && joinDetails(result.className),
        ...subjects.map((subject) => subjectScoreText(result, subject, locale)),
        markup`<b>${scoreText(result.marks, result.maxMarks, locale)}</b>`,
        percent(result.percent),
        markup`<b>${gradeText(result.grade, locale)}</b>`,
        several && (result.position ?? '—'),
      ],
    };
  });
  const scope = [exam.name, several ? t('classes.all') : classes[0].name];
  return onLetterhead(pdfContext, {
    title: t('pdf.resultSheet'),
    reference: month(monthOf(exam.date)),
    named: scope,
    bodies: [pdfTable(pdfContext, columns, rows, { grid: true, caption: joinDetails(...scope) })],
    page:
      subjects.length > MOST_SUBJECTS_UPRIGHT
        ? { ...A4_LANDSCAPE, fontSize: subjects.length > 10 ? 7 : 8 }
        : DENSE_A4,
    numbered: true,
  });
}
