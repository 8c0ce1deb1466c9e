// Tests, by class.
import { useState } from 'react';
import { readClasses } from '../../../src/data/classes.js';
import { TestList, startTest } from '../../../src/parts/classroom/TestList.jsx';
import { ClassChips } from '../../../src/parts/group/ClassChips.jsx';
import { NoClasses } from '../../../src/parts/group/NoClasses.jsx';
import { useRead } from '../../../src/state/useRead.js';
import { useWords } from '../../../src/state/useWords.js';
import { FloatingAdd, PageFrame, PushButton } from '../../../src/ui/index.js';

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
