// Collection: what came in on any day, or over several, by method.
import { router } from 'expo-router';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { CollectionList } from '@/components/payments/CollectionList.jsx';
import { DayRange, useRangeStart } from '@/components/payments/DayRange.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { dayInMonth, monthOf } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { PageFrame } from '@/ui/index.js';

export default function CollectionScreen() {
  const { t } = useLocale();
  const today = useToday();
  const [day, setDay] = useRouteDay();
  const [first, setFirst] = useRangeStart(day);
  return (
    <PageFrame
      tab
      title={t('tabs.collection')}
      actions={[
        {
          icon: first ? 'close' : 'calendar-outline',
          label: t(first ? 'collection.chooseDay' : 'collection.chooseRange'),
          onPress: () => setFirst(first ? null : dayInMonth(monthOf(day), 1)),
        },
        {
          icon: 'add',
          label: t('payments.add'),
          onPress: () => router.push(`/pay?date=${day === today ? '' : day}`),
        },
      ]}
      pinned={
        first ? (
          <DayRange first={first} last={day} onFirst={setFirst} onLast={setDay} />
        ) : (
          <DayStepper value={day} onChange={setDay} />
        )
      }
    >
      <CollectionList first={first ?? day} last={day} />
    </PageFrame>
  );
}
