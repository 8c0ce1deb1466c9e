// A tutor's students on one day, as a card of rows. An owner who only runs classes sees nothing.
import { Fragment, useState } from 'react';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { runAction } from '@/components/common/actions.js';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { readLessons, saveLesson } from '@/data/students/lessons.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, ListGroup, ListItem, Subheading, VStack } from '@/ui/index.js';

const FIRST_ROWS = 30;

/** `renderRow(student, setMark)` draws a row, and `footer(students)` what goes under them. */
export function LessonList(props) {
  return useAcademy().tutoring ? <TutoredStudents {...props} /> : null;
}

function TutoredStudents({ date, title, renderRow, footer }) {
  const { t } = useLocale();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const result = useRead(readLessons, { date, limit: limit + 1 });
  const setMarkOf = (student) => (mark) =>
    runAction(() => runWrite(saveLesson, student.id, date, mark));
  return (
    <ReadResult result={result}>
      {(students) => (
        <VStack gap="sm">
          {title ? <Subheading>{title}</Subheading> : null}
          <ListGroup>
            {students.slice(0, limit).map((student) => (
              <Fragment key={student.id}>{renderRow(student, setMarkOf(student))}</Fragment>
            ))}
            {students.length === 0 && (
              <ListItem
                icon="person-add-outline"
                title={t('lessons.addFirst')}
                detail={t('lessons.addFirstHint')}
                onPress={goToNewStudent}
              />
            )}
            {students.length > limit && (
              <AppButton
                kind="quiet"
                title={t('lessons.showMore')}
                onPress={() => setLimit(limit * 2)}
              />
            )}
          </ListGroup>
          {footer?.(students)}
        </VStack>
      )}
    </ReadResult>
  );
}
