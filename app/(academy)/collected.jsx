// The payments behind a month's Collected.
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { useRouteMonth } from '@/components/common/useRouteMonth.js';
import { CollectionList } from '@/components/payments/CollectionList.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { monthSpan } from '@/rules/days.js';
import { PageFrame } from '@/ui/index.js';

export default function CollectedScreen() {
  const { t } = useLocale();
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
