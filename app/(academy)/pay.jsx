// Add payment: find the student, and their sheet opens.
import { useState } from 'react';
import { searchStudents } from '../../src/data/studentList.js';
import { startPayment } from '../../src/parts/payment/PaymentSheet.jsx';
import { NoStudents } from '../../src/parts/student/NoStudents.jsx';
import { StudentLine } from '../../src/parts/StudentLine.jsx';
import { ReadList } from '../../src/parts/WhenRead.jsx';
import { usePagedRead } from '../../src/state/useRead.js';
import { useWords } from '../../src/state/useWords.js';
import { PageFrame, SearchEntry, leavePage } from '../../src/ui/index.js';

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
