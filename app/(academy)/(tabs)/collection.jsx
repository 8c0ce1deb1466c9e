// Collection: what came in on any day, by method.
import { CollectionList } from '../../../src/parts/CollectionList.jsx';
import { DayStepper, useRouteDay } from '../../../src/parts/DayStepper.jsx';
import { useToday } from '../../../src/state/books.js';
import { useWords } from '../../../src/state/useWords.js';
import { PageFrame } from '../../../src/ui/index.js';

export default function DayCollection() {
  const { t } = useWords();
  const today = useToday();
  const [day, setDay] = useRouteDay();
  return (
    <PageFrame
      tab
      title={t('tabs.collection')}
      pinned={<DayStepper value={day} onChange={setDay} />}
    >
      <CollectionList first={day} last={day} isToday={day === today} />
    </PageFrame>
  );
}
