// An exam's marks sheets, class by class, and which of them are still to enter.
import { TextButton } from '@/components/common/TextButton.jsx';
import { useAction } from '@/components/common/actions.js';
import { addExamTest } from '@/data/exams/exams.js';
import { useLocale } from '@/i18n/useLocale.js';
import { classesOf, subjectKey, subjectsOf, testsOfClass, testsToMark } from '@/rules/exams.js';
import { divideHalfUp } from '@/rules/money.js';
import { runWrite } from '@/state/database.js';
import {
  FigureRow,
  HStack,
  ListGroup,
  PercentBar,
  ScrollBody,
  TitledSection,
  VStack,
} from '@/ui/index.js';
import { classLabel } from './classChoice.jsx';
import { goToMarks } from './testRoutes.js';
import { TestRow } from './testRows.jsx';

export function ExamMarksTab({ exam, classId }) {
  const { t } = useLocale();
  const tests = testsOfClass(exam, classId);
  const done = tests.length - testsToMark(tests).length;
  return (
    <ScrollBody>
      <VStack gap="xs">
        <FigureRow
          label={t('exams.sheetsDone')}
          value={t('exams.sheetCount', { done, sheets: tests.length })}
        />
        <PercentBar
          fill="good"
          label={t('exams.sheetsDone')}
          percent={divideHalfUp(100 * done, tests.length)}
        />
      </VStack>
      {classesOf(tests).map((classGroup) => (
        <ClassSubjects key={classGroup.id} exam={exam} classGroup={classGroup} />
      ))}
    </ScrollBody>
  );
}

function ClassSubjects({ exam, classGroup }) {
  const { t, isolate } = useLocale();
  const tests = testsOfClass(exam, classGroup.id);
  const notSet = subjectsOf(exam.tests).filter(({ key }) => !tests.map(subjectKey).includes(key));
  const [add] = useAction(async (subject) =>
    goToMarks(await runWrite(addExamTest, exam.id, classGroup.id, subject)),
  );
  return (
    <TitledSection
      title={
        classesOf(exam.tests).length > 1
          ? classLabel(classGroup)
          : classGroup.name || t('exams.subjects')
      }
    >
      <ListGroup>
        {tests.map((test) => (
          <TestRow key={test.id} test={test} />
        ))}
      </ListGroup>
      {notSet.length > 0 && (
        <HStack wrap>
          {notSet.map((subject) => (
            <TextButton
              key={subject.key}
              icon="add"
              title={t('exams.addNamed', { name: isolate(subject.title) })}
              about={classGroup.name}
              onPress={() => add(subject)}
            />
          ))}
        </HStack>
      )}
    </TitledSection>
  );
}
