// The payments behind a month's Collected.
import { CollectionList } from '../../src/parts/CollectionList.jsx';
import { MonthStepper } from '../../src/parts/MonthStepper.jsx';
import { useRouteMonth } from '../../src/parts/useRouteMonth.js';
import { monthSpan } from '../../src/rules/days.js';
import { useWords } from '../../src/state/useWords.js';
import { PageFrame } from '../../src/ui/index.js';

export default function MonthCollection() {
  const { t } = useWords();
  const [month, setMonth] = useRouteMonth();
  const [first, last] = monthSpan(month);
  return (
    <PageFrame
      title={t('figures.collected')}
      pinned={<MonthStepper value={month} onChange={setMonth} />}
    >
      <CollectionList first={first} last={last} />
    </PageFrame>
  );
}
