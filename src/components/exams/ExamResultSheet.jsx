// One student's result in an exam: their subjects, a remark for the card, and ways to share it.
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { StudentAvatar } from '@/components/students/StudentAvatar.jsx';
import { readExamResult, saveExamRemark } from '@/data/exams/examResults.js';
import { classWording, positionAmong, scoreText } from '@/i18n/resultText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { remarkSchema } from '@/rules/exams.js';
import { runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  FigureGroup,
  FigureRow,
  FigureText,
  HStack,
  SheetFrame,
  Surface,
  showSnackbar,
} from '@/ui/index.js';
import { confirmUnmarked } from './examQuestions.jsx';
import { useExamCardsButton } from './resultPdfs.js';

export function ExamResultSheet({ studentId, ...which }) {
  const { t } = useLocale();
  return (
    <ReadSheet result={useRead(readExamResult, which, studentId)} title={t('exams.results')}>
      {(records) => <ExamResultForm {...records} />}
    </ReadSheet>
  );
}

function ExamResultForm({ exam, student }) {
  const locale = useLocale();
  const { t, joinDetails, percent } = locale;
  const { result } = student;
  const form = useSchemaForm({
    schema: remarkSchema,
    initial: { text: student.remark ?? '' },
    save: (typed) => runWrite(saveExamRemark, exam.id, student.id, typed),
    after: () => showSnackbar(t('common.saved')),
  });
  return (
    <SheetFrame
      title={student.name}
      detail={joinDetails(exam.name, result.className)}
      lead={<StudentAvatar student={student} />}
      unsaved={form.unsaved}
      footer={
        form.unsaved ? (
          <SubmitButton form={form} />
        ) : (
          <ExamResultSharing examId={exam.id} student={student} />
        )
      }
    >
      <FigureGroup>
        <FigureText
          label={t('pdf.total')}
          value={scoreText(result.marks, result.maxMarks, locale)}
        />
        <FigureText
          label={t('exams.grade')}
          value={joinDetails(result.grade, percent(result.percent))}
        />
        <FigureText
          label={t('exams.inClass', classWording(result))}
          value={positionAmong(result.position, result.sat, locale)}
        />
      </FigureGroup>
      <Surface>
        {result.scores.map(({ test, marks }) => (
          <FigureRow
            key={test.id}
            label={test.title}
            value={scoreText(marks, test.maxMarks, locale)}
            tone={marks === null ? 'bad' : undefined}
          />
        ))}
      </Surface>
      <FormText
        form={form}
        name="text"
        label={t('exams.remarkOnCard')}
        onSubmitEditing={() => form.submit()}
      />
    </SheetFrame>
  );
}

function ExamResultSharing({ examId, student }) {
  const { t } = useLocale();
  const which = { examId, classId: student.result.classId, studentId: student.id };
  const message = useMessageButton({ kind: 'result', examId }, [student]);
  const [send, busy] = useAction(async () => (await confirmUnmarked(which)) && message.onPress());
  const { icon, ...card } = useExamCardsButton(which);
  return (
    <>
      <PhoneHint student={student} />
      <HStack even>
        <AppButton
          {...message}
          kind="outline"
          title={t('messages.sendResult')}
          busy={busy}
          onPress={send}
        />
        <AppButton {...card} title={t('resultCards.one')} />
      </HStack>
    </>
  );
}
