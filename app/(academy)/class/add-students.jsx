// Finds and ticks students to take into the class `id`.
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { AddToClassSheet } from '@/components/classes/AddToClassSheet.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { NoStudents } from '@/components/students/NoStudents.jsx';
import { StudentListItem } from '@/components/students/StudentListItem.jsx';
import { readStudentsOutside } from '@/data/classes/addToClass.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import {
  AppButton,
  EmptyMessage,
  PageFrame,
  SearchInput,
  goBack,
  openSheet,
  toggleItem,
} from '@/ui/index.js';

export default function AddToClassScreen() {
  const { t } = useLocale();
  const classId = Number(useLocalSearchParams().id);
  const [query, setQuery] = useState('');
  const [studentIds, setStudentIds] = useState([]);
  const result = usePagedRead(readStudentsOutside, { classId, query });
  const classGroup = result.data?.classGroup;
  return (
    <PageFrame
      title={t('addToClass.title')}
      detail={classGroup?.name}
      pinned={<SearchInput label={t('students.search')} value={query} onChange={setQuery} />}
      footer={
        studentIds.length > 0 && (
          <AppButton
            title={t('addToClass.next', { count: studentIds.length })}
            onPress={() =>
              openSheet(AddToClassSheet, { classGroup, studentIds, onSaved: () => goBack() })
            }
          />
        )
      }
    >
      <ReadList
        result={result}
        itemsOf={({ students }) => students}
        empty={
          query ? (
            <NoStudents query={query} onClear={() => setQuery('')} />
          ) : (
            <EmptyMessage icon="people-outline" title={t('addToClass.noOne')}>
              <AppButton
                icon="person-add-outline"
                title={t('students.add')}
                onPress={() => goToNewStudent(classId)}
              />
            </EmptyMessage>
          )
        }
        renderRow={(student) => (
          <StudentListItem
            student={student}
            trail={null}
            ticked={studentIds.includes(student.id)}
            onPress={() => setStudentIds(toggleItem(studentIds, student.id))}
          />
        )}
      />
    </PageFrame>
  );
}
