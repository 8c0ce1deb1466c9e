// The dues list: everyone who owes, in one class or all, to read here or share as a PDF.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { PdfButton } from '@/components/common/PdfButton.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import {
  STUDENT_ROW_HEIGHT,
  StudentListItem,
  goToStudent,
} from '@/components/students/StudentListItem.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { readDuesList } from '@/data/reports/duesList.js';
import { useLocale } from '@/i18n/useLocale.js';
import { duesListPdf } from '@/pdf/duesList.js';
import { usePagedRead, useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  FigureGroup,
  FigureText,
  PageFrame,
  Surface,
  goBack,
} from '@/ui/index.js';

const DUES_LIST_PDF = { read: readDuesList, render: duesListPdf };

export default function DuesListScreen() {
  const { t } = useLocale();
  const [classId, setClassId] = useState();
  const result = usePagedRead(readDuesList, { classId });

  const count = result.data?.count ?? 0;
  const nextStep = classId
    ? { title: t('classes.all'), onPress: setClassId }
    : { title: t('common.goBack'), onPress: goBack };
  return (
    <PageFrame
      title={t('more.duesList')}
      detail={count > 0 && t('students.count', { count })}
      pinned={<ClassFilter value={classId} onChange={setClassId} />}
      footer={count > 0 && <PdfButton pdf={DUES_LIST_PDF} which={{ classId }} />}
    >
      <ReadList
        rowHeight={STUDENT_ROW_HEIGHT}
        result={result}
        itemsOf={({ students }) => students}
        header={count > 0 && <DuesTotals {...result.data} />}
        empty={
          <EmptyMessage icon="checkmark-done" title={t('fees.nothingOwed')}>
            <AppButton kind="outline" {...nextStep} />
          </EmptyMessage>
        }
        renderRow={(student) => (
          <StudentListItem student={student} onPress={() => goToStudent(student.id)} />
        )}
      />
    </PageFrame>
  );
}

// Apart from the screen, so that reading the classes does not redraw the list.
function ClassFilter(chips) {
  return <ClassChips classes={useRead(readClasses).data} {...chips} />;
}

function DuesTotals({ owe, overdue, className }) {
  const { t, isolate, money } = useLocale();
  return (
    <Surface>
      <FigureGroup>
        <FigureText kind="figure" label={t('duesList.total')} value={money(owe)} />
        <FigureText
          kind="figure"
          label={t('status.overdue')}
          value={money(overdue)}
          tone={overdue ? 'bad' : 'text'}
        />
      </FigureGroup>
      {className ? (
        <AppText kind="secondary">
          {t('duesList.wholeBalance', { name: isolate(className) })}
        </AppText>
      ) : null}
    </Surface>
  );
}
