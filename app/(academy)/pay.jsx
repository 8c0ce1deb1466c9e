// Add payment: find the student, and their sheet opens.
import { useState } from 'react';
import { useRouteDay } from '@/components/common/DayStepper.jsx';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { NoStudents } from '@/components/students/NoStudents.jsx';
import { STUDENT_ROW_HEIGHT, StudentListItem } from '@/components/students/StudentListItem.jsx';
import { searchStudents } from '@/data/students/studentList.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { usePagedRead } from '@/state/useRead.js';
import { PageFrame, SearchInput, goBack } from '@/ui/index.js';

export default function ChoosePayerScreen() {
  const { t, longDay } = useLocale();
  const [day] = useRouteDay();
  const date = day === useToday() ? '' : day;
  const [query, setQuery] = useState('');
  return (
    <PageFrame
      title={t('payments.add')}
      detail={date ? longDay(date) : t('payments.who')}
      pinned={
        <SearchInput autoFocus label={t('students.search')} value={query} onChange={setQuery} />
      }
    >
      <ReadList
        rowHeight={STUDENT_ROW_HEIGHT}
        result={usePagedRead(searchStudents, { chip: 'payers', query })}
        itemsOf={({ students }) => students}
        empty={<NoStudents query={query} onClear={() => setQuery('')} />}
        renderRow={(student) => (
          <StudentListItem
            student={student}
            onPress={() => startPayment(student.id, { date, onSaved: goBack })}
          />
        )}
      />
    </PageFrame>
  );
}
