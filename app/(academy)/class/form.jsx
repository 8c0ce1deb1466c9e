// Opens a class, or with `id` changes or deletes one.
import { useLocalSearchParams } from 'expo-router';
import { ClassGroupForm } from '@/components/classes/ClassGroupForm.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { readClassForm } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';

export default function ClassFormScreen() {
  const { t } = useLocale();
  const classId = Number(useLocalSearchParams().id) || null;
  const title = t(classId ? 'classes.edit' : 'classes.add');
  return (
    <ReadPage result={useRead(readClassForm, classId)} title={title}>
      {({ classGroup }) => <ClassGroupForm title={title} classGroup={classGroup} />}
    </ReadPage>
  );
}
