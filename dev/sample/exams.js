// The sample academy's exams and letterhead.
import { readExamResults, saveExamRemark } from '../../src/data/exams/examResults.js';
import { createExam, readExam } from '../../src/data/exams/exams.js';
import { saveTestMarks } from '../../src/data/exams/tests.js';
import { saveLetterhead } from '../../src/data/settings/letterhead.js';
import { dayInMonth, monthOf, shiftMonth } from '../../src/rules/days.js';
import { WAS_ABSENT } from '../../src/rules/marks.js';

const SUBJECTS = [
  { en: 'Maths', ur: 'ریاضی', maxMarks: 75 },
  { en: 'Physics', ur: 'فزکس', maxMarks: 60 },
  { en: 'Chemistry', ur: 'کیمسٹری', maxMarks: 60 },
  { en: 'Biology', ur: 'بیالوجی', maxMarks: 60 },
  { en: 'English', ur: 'انگریزی', maxMarks: 75 },
  { en: 'Urdu', ur: 'اردو', maxMarks: 75 },
];
const ROUND = { en: 'Round', ur: 'راؤنڈ' };
const REMARK = {
  en: 'Works steadily and asks good questions.',
  ur: 'دل لگا کر محنت کی ہے۔ شاباش!',
};
const LETTERHEAD = {
  en: {
    address: '12 College Road, Model Town, Lahore',
    footLine: 'Admissions are open for Class 9 and FSc.',
  },
  ur: {
    address: '12 کالج روڈ، ماڈل ٹاؤن، لاہور',
    footLine: 'جماعت نہم اور ایف ایس سی میں داخلے جاری ہیں۔',
  },
};

export function saveSampleLetterhead(db, language) {
  return saveLetterhead(db, { ...LETTERHEAD[language], phone: '0300-0000000' });
}

/** A round of six subjects for the first two classes, at the end of each of the last three months. */
export async function createSampleExams({ gate, random, classes, language }) {
  const sitting = classes.slice(0, 2);
  const months = [-3, -2, -1]
    .map((count) => shiftMonth(monthOf(gate.today), count))
    .filter((month) => month >= monthOf(sitting[0].students[0].joinDate));
  for (const [round, month] of months.entries()) {
    const examId = await createExam(gate, {
      name: `${ROUND[language]} ${round + 1}`,
      classIds: sitting.map(({ id }) => id),
      subjects: SUBJECTS.map((subject, index) => ({
        title: subject[language],
        maxMarks: subject.maxMarks,
        date: dayInMonth(month, 23 + index),
      })),
    });
    for (const { id, classId, maxMarks } of (await readExam(gate, examId)).tests) {
      const scoreOf = ({ ability }) =>
        random.happens(0.02)
          ? WAS_ABSENT
          : String(Math.round((maxMarks * (ability + round + random.upTo(8))) / 50));
      const { students } = sitting.find((classGroup) => classGroup.id === classId);
      await saveTestMarks(
        gate,
        id,
        Object.fromEntries(students.map((student) => [student.id, scoreOf(student)])),
      );
    }
    const [first] = (await readExamResults(gate, { examId })).students;
    await saveExamRemark(gate, examId, first.id, { text: REMARK[language] });
  }
}
