// Every change made by hand to the student's records.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readStudentHistory } from '@/data/history/history.js';
import { useRead } from '@/state/useRead.js';
import { HistoryRow, NoHistory } from './HistoryRow.jsx';

export function StudentHistoryTab({ student, header }) {
  return (
    <ReadList
      result={useRead(readStudentHistory, student.id)}
      header={header}
      empty={<NoHistory />}
      renderRow={(entry) => <HistoryRow entries={[entry]} />}
    />
  );
}
