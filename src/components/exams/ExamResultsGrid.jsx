// An exam's result sheet on screen. A name opens that student's result.
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { scoreText, subjectScoreText } from '@/i18n/resultText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { isTopPosition, marksOutOf } from '@/rules/marks.js';
import { DataGrid, EmptyMessage, GAP, VStack, openSheet } from '@/ui/index.js';
import { ExamResultSheet } from './ExamResultSheet.jsx';

/** Room for a column's longest text, within reason. */
function widthFor(texts) {
  return Math.min(140, 14 + 7.5 * Math.max(7, ...texts.map(({ length }) => length)));
}

export function ExamResultsGrid(sheet) {
  const openedIds = useOpenedIds({ kind: 'result', examId: sheet.exam.id }, sheet.students);
  return <ResultsTable {...sheet} openedIds={openedIds} />;
}

const ResultsTable = memo(function ResultsTable({ exam, classes, subjects, students, openedIds }) {
  const locale = useLocale();
  const { t, joinDetails, percent } = locale;
  const several = classes.length > 1;

  if (students.length === 0)
    return (
      <EmptyMessage
        icon="ribbon-outline"
        title={t('tests.noResults')}
        detail={t('exams.noResultsHint')}
      />
    );

  const columns = [
    { key: 'position', title: t('exams.position'), width: locale.rtl && several ? 80 : 68 },
    {
      key: 'total',
      title: t('pdf.total'),
      width: Math.max(
        80,
        widthFor(students.map(({ result }) => marksOutOf(result.marks, result.maxMarks))),
      ),
    },
    ...subjects.map(({ key, title, maxMarks }) => ({
      key: `subject/${key}`,
      title,
      detail: String(maxMarks),
      width: widthFor([title]),
    })),
  ];
  const rows = students.map(({ id, name, fatherName, result }) => {
    const onPress = () =>
      openSheet(ExamResultSheet, { examId: exam.id, classId: result.classId, studentId: id });
    const position = several ? result.overall : result.position;
    const opened = openedIds.includes(id) && { detail: t('messages.opened'), tone: 'good' };
    return {
      key: id,
      title: name,
      detail: several ? result.className : fatherName,
      ...opened,
      onPress,
      cells: [
        {
          text: String(position ?? '—'),
          detail: several && position && t('exams.placeInClass', { position: result.position }),
          tone: isTopPosition(position) ? 'warn' : undefined,
          onPress,
        },
        {
          text: scoreText(result.marks, result.maxMarks, locale),
          detail: result.grade && joinDetails(percent(result.percent), result.grade),
          onPress,
        },
        ...subjects.map((subject) => ({
          text: subjectScoreText(result, subject, locale),
          tone: result.scores.some(({ key, marks }) => key === subject.key && marks === null)
            ? 'bad'
            : undefined,
        })),
      ],
    };
  });
  return (
    <VStack grow style={styles.grid}>
      <DataGrid
        label={t('pdf.resultSheet')}
        corner={t('student.name')}
        columns={columns}
        rows={rows}
      />
    </VStack>
  );
});

const styles = StyleSheet.create({ grid: { marginTop: GAP.sm } });
