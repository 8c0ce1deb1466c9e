// Tests, by class.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { TestList, goToNewTest } from '@/components/exams/TestList.jsx';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, FloatingAddButton, PageFrame } from '@/ui/index.js';

export default function TestsScreen() {
  const { t } = useLocale();
  const [classId, setClassId] = useState(undefined);
  const { data: classes } = useRead(readClasses);
  const addTest = () => goToNewTest(classId);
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
        nextStep={<AppButton icon="add" title={t('tests.add')} onPress={addTest} />}
      />
      <FloatingAddButton title={t('common.add')} onPress={addTest} />
    </PageFrame>
  );
}
