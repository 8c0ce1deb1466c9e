// Tests and exams, by class.
import { router } from 'expo-router';
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { NoClasses } from '@/components/classes/NoClasses.jsx';
import { TestList } from '@/components/exams/TestList.jsx';
import { goToNewTest } from '@/components/exams/testRoutes.js';
import { readClassesToTest } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  FloatingAddButton,
  ListGroup,
  ListItem,
  PageFrame,
  ScrollBody,
} from '@/ui/index.js';

export default function TestsScreen() {
  const { t } = useLocale();
  const [classId, setClassId] = useState(undefined);
  const { data: classes } = useRead(readClassesToTest);
  const addTest = () => goToNewTest(classId);
  if (classes?.length === 0) {
    return (
      <PageFrame title={t('more.tests')}>
        <ScrollBody>
          <NoClasses />
        </ScrollBody>
      </PageFrame>
    );
  }
  return (
    <PageFrame
      title={t('more.tests')}
      pinned={
        classes?.length !== 1 && (
          <ClassChips classes={classes} value={classId} onChange={setClassId} />
        )
      }
    >
      <TestList
        floating
        classId={classId}
        header={
          <ListGroup>
            <ListItem
              icon="add-circle-outline"
              tone="brand"
              title={t('exams.add')}
              detail={t('exams.addHint')}
              onPress={() => router.push({ pathname: '/exams/form', params: { classId } })}
            />
          </ListGroup>
        }
        nextStep={<AppButton icon="add" title={t('tests.add')} onPress={addTest} />}
      />
      <FloatingAddButton title={t('common.add')} onPress={addTest} />
    </PageFrame>
  );
}
