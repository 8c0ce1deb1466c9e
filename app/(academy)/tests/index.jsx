// Tests, by class.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { TestList, startTest } from '@/components/exams/TestList.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { FloatingAdd, PageFrame, PushButton } from '@/ui/index.js';

export default function TestShelf() {
  const { t } = useWords();
  const [classId, setClassId] = useState(undefined);
  const { data: classes } = useRead(readClasses);
  const addTest = () => startTest(classId);
  if (classes?.length === 0) {
    return (
      <PageFrame title={t('more.tests')}>
        <NoClasses />
      </PageFrame>
    );
  }
  return (
    <PageFrame
      title={t('more.tests')}
      pinned={<ClassChips classes={classes} value={classId} onChange={setClassId} />}
    >
      <TestList
        floating
        classId={classId}
        nextStep={<PushButton icon="add" title={t('tests.add')} onPress={addTest} />}
      />
      <FloatingAdd title={t('common.add')} onPress={addTest} />
    </PageFrame>
  );
}
