// The teachers, and what remains to be paid to each.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { TeacherListItem } from '@/components/teachers/TeacherListItem.jsx';
import { readTeacherAccounts } from '@/data/teachers/accounts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  EmptyMessage,
  FigureText,
  FloatingAddButton,
  PageFrame,
  Surface,
} from '@/ui/index.js';

export default function TeachersScreen() {
  const { t, money } = useLocale();
  const result = useRead(readTeacherAccounts);
  const hasTeachers = result.data?.length > 0;
  const toPay = sumBy(result.data ?? [], ({ remaining }) => Math.max(remaining, 0));
  const addTeacher = () => router.push('/teachers/form');
  return (
    <PageFrame title={t('more.teachers')}>
      <ReadList
        floating
        result={result}
        header={
          hasTeachers && (
            <Surface>
              <FigureText kind="hero" label={t('teachers.toPay')} value={money(toPay)} />
            </Surface>
          )
        }
        empty={
          <EmptyMessage
            icon="easel-outline"
            title={t('teachers.none')}
            detail={t('teachers.noneHint')}
          >
            <AppButton icon="add" title={t('teachers.add')} onPress={addTeacher} />
          </EmptyMessage>
        }
        renderRow={(teacher) => <TeacherListItem teacher={teacher} />}
      />
      {hasTeachers && <FloatingAddButton title={t('common.add')} onPress={addTeacher} />}
    </PageFrame>
  );
}
