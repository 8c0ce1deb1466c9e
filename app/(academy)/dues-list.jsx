// The dues list: everyone who owes, in one class or all, to read here or share as a PDF.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { StudentListItem, goToStudent } from '@/components/students/StudentListItem.jsx';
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

export default function DuesListScreen() {
  const { t } = useLocale();
  const [classId, setClassId] = useState();
  const result = usePagedRead(readDuesList, { classId });
  const share = usePdfButton({ read: readDuesList, render: duesListPdf }, { classId });
  const count = result.data?.count ?? 0;
  const nextStep = classId
    ? { title: t('classes.all'), onPress: setClassId }
    : { title: t('common.goBack'), onPress: goBack };
  return (
    <PageFrame
      title={t('more.duesList')}
      detail={count > 0 && t('students.count', { count })}
      pinned={
        <ClassChips classes={useRead(readClasses).data} value={classId} onChange={setClassId} />
      }
      footer={count > 0 && <AppButton {...share} title={t('pdf.share')} />}
    >
      <ReadList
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
