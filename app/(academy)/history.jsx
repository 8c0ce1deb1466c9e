// The academy's history: every change made by hand, newest first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { HistoryActionRow, NoHistory } from '@/components/history/HistoryRow.jsx';
import { readAcademyHistory } from '@/data/history/history.js';
import { useLocale } from '@/i18n/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { PageFrame } from '@/ui/index.js';

export default function HistoryScreen() {
  return (
    <PageFrame title={useLocale().t('more.history')}>
      <ReadList
        result={usePagedRead(readAcademyHistory, {})}
        keyOf={([entry]) => entry.id}
        empty={<NoHistory />}
        renderRow={(entries) => <HistoryActionRow entries={entries} />}
      />
    </PageFrame>
  );
}
