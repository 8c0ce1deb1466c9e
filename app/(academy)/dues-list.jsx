// The dues list: everyone who owes, in one class or all, to read here or share as a PDF.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { StudentLine, visitStudent } from '@/components/students/StudentListItem.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { readDuesList } from '@/data/reports/duesList.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead, useRead } from '@/state/useRead.js';
import {
  Ink,
  NothingYet,
  PageFrame,
  PushButton,
  Slab,
  Tallies,
  Tally,
  leavePage,
} from '@/ui/index.js';

export default function WhoOwes() {
  const { t } = useWords();
  const [classId, setClassId] = useState();
  const reading = usePagedRead(readDuesList, { classId });
  const share = usePaperButton('duesList', { classId });
  const count = reading.data?.count ?? 0;
  const nextStep = classId
    ? { title: t('classes.all'), onPress: setClassId }
    : { title: t('common.goBack'), onPress: leavePage };
  return (
    <PageFrame
      title={t('more.duesList')}
      detail={count > 0 && t('students.count', { count })}
      pinned={
        <ClassChips classes={useRead(readClasses).data} value={classId} onChange={setClassId} />
      }
      footer={count > 0 && <PushButton {...share} title={t('papers.share')} />}
    >
      <ReadList
        reading={reading}
        itemsOf={({ students }) => students}
        header={count > 0 && <OwedTogether {...reading.data} />}
        empty={
          <NothingYet icon="checkmark-done" title={t('ledger.nothingOwed')}>
            <PushButton kind="outline" {...nextStep} />
          </NothingYet>
        }
        renderLine={(student) => (
          <StudentLine student={student} onPress={() => visitStudent(student.id)} />
        )}
      />
    </PageFrame>
  );
}

function OwedTogether({ owe, overdue, className }) {
  const { t, own, money } = useWords();
  return (
    <Slab>
      <Tallies>
        <Tally kind="figure" label={t('duesList.total')} value={money(owe)} />
        <Tally
          kind="figure"
          label={t('status.overdue')}
          value={money(overdue)}
          tone={overdue ? 'bad' : 'text'}
        />
      </Tallies>
      {className ? (
        <Ink kind="secondary">{t('duesList.wholeBalance', { name: own(className) })}</Ink>
      ) : null}
    </Slab>
  );
}
