// Add payment: find the student, and their sheet opens.
import { useState } from 'react';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { NoStudents } from '@/components/students/NoStudents.jsx';
import { StudentLine } from '@/components/students/StudentListItem.jsx';
import { searchStudents } from '@/data/students/studentList.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { PageFrame, SearchEntry, leavePage } from '@/ui/index.js';

export default function WhoIsPaying() {
  const { t } = useWords();
  const [query, setQuery] = useState('');
  return (
    <PageFrame
      title={t('payment.add')}
      detail={t('payment.who')}
      pinned={
        <SearchEntry autoFocus label={t('students.search')} value={query} onChange={setQuery} />
      }
    >
      <ReadList
        reading={usePagedRead(searchStudents, { chip: 'payers', query })}
        itemsOf={({ students }) => students}
        empty={<NoStudents query={query} onClear={() => setQuery('')} />}
        renderLine={(student) => (
          <StudentLine student={student} onPress={() => startPayment(student.id, leavePage)} />
        )}
      />
    </PageFrame>
  );
}
