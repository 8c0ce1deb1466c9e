// An exam's result cards, each student's on a sheet of its own.
import { classWording, gradeText, positionAmong, scoreText } from '../i18n/resultText.js';
import { monthOf } from '../rules/days.js';
import { classesOf } from '../rules/exams.js';
import { gradeOf } from '../rules/grades.js';
import { classAverage, formatMarks, marksPercent } from '../rules/marks.js';
import { MAIN, figureBoxes, pdfTable } from './blocks.js';
import { CARD_SHEET, cardStudent, cardRemark, recentAttendance } from './cardBlocks.js';
import { A4, onLetterhead } from './letterhead.js';
import { markup } from './markup.js';

const ROOMY_SUBJECTS = 8;

/** Type gets smaller as subjects are added, so that a card stays on one sheet. Urdu's lines are taller. */
function cardPage(subjects, { rtl }) {
  const fontSize = rtl ? 11 - 0.23 * subjects : 12.4 - 0.24 * subjects;
  return { ...A4, margin: 30, fontSize: Math.round(fontSize * 10) / 10 };
}

function subjectsTable(result, { averages, bands }, pdfContext) {
  const { locale } = pdfContext;
  const { t, isolate } = locale;
  const titles = ['tests.marks', 'exams.grade', 'tests.average', 'tests.highest'];
  const columns = [
    { title: t('exams.subject') },
    ...titles.map((title) => ({
      title: t(title, classWording(result)),
      width: 17,
      centered: true,
    })),
  ];
  const rows = result.scores.map(({ test, marks }) => {
    const average = averages.get(test);
    return {
      cells: [
        isolate(test.title),
        markup`<b>${scoreText(marks, test.maxMarks, locale)}</b>`,
        gradeText(gradeOf(marksPercent(marks, test.maxMarks), bands), locale),
        average ? formatMarks(average.marks) : '—',
        average ? formatMarks(average.highest) : '—',
      ],
    };
  });
  // A card is one sheet, so its heading is never needed twice.
  return pdfTable({ ...pdfContext, repeatsHeadings: true }, columns, rows, {
    grid: rows.length > ROOMY_SUBJECTS,
  });
}

function totalBoxes(result, severalClasses, locale) {
  const { t, percent } = locale;
  const { marks, maxMarks, grade, position, sat, overall, satOverall } = result;
  const figures = [
    [t('pdf.total'), scoreText(marks, maxMarks, locale)],
    [t('pdf.percentage'), percent(result.percent)],
    [t('exams.grade'), gradeText(grade, locale)],
    [t('exams.inClass', classWording(result)), positionAmong(position, sat, locale), MAIN],
    severalClasses && [t('exams.overall'), positionAmong(overall, satOverall, locale), MAIN],
  ];
  return figureBoxes(figures.filter(Boolean));
}

function progressBars(progress, examId, { t, isolate, percent }) {
  const columns = progress.map(
    (point) => markup`
      <div>
        <div class="bars">
          <i class="${point.examId === examId ? 'latest' : 'earlier'}" style="height: ${point.percent}%"><b>${percent(point.percent)}</b></i>
        </div>
        <small>${isolate(point.name)}</small>
      </div>`,
  );
  return markup`<div class="progress"><h3>${t('exams.progress')}</h3><div class="chart">${columns}</div></div>`;
}

/** Takes what `readExamCards` gives. */
export function examCardsPdf({ exam, cards, bands }, pdfContext) {
  const { locale } = pdfContext;
  const { t, joinDetails, month } = locale;
  const averages = new Map(
    exam.tests.map((test) => [
      test,
      classAverage(
        test.marks.map(([, marks]) => ({ marks })),
        test.maxMarks,
      ),
    ]),
  );
  const severalClasses = classesOf(exam.tests).length > 1;
  const bodies = cards.map(({ student, counts, progress }) => {
    const { result } = student;
    const attendance = recentAttendance(counts, locale);
    const hasEarlier = progress.some(({ examId }) => examId !== exam.id);
    return [
      cardStudent({ ...student, classNames: [result.className] }, pdfContext),
      subjectsTable(result, { averages, bands }, pdfContext),
      totalBoxes(result, severalClasses, locale),
      hasEarlier
        ? markup`<div class="abreast">${attendance}${progressBars(progress, exam.id, locale)}</div>`
        : attendance,
      cardRemark(student.remark, locale),
    ];
  });
  const results = cards.map(({ student }) => student.result);
  const [onlyClass, ...otherClasses] = classesOf(results);
  return onLetterhead(pdfContext, {
    title: t('pdf.resultCard'),
    reference: joinDetails(exam.name, month(monthOf(exam.date))),
    named: [
      exam.name,
      cards.length === 1 ? cards[0].student.name : otherClasses.length === 0 && onlyClass.name,
    ],
    bodies,
    page: cardPage(Math.max(...results.map(({ scores }) => scores.length)), locale),
    ...CARD_SHEET,
  });
}
