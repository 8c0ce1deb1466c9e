// Collection: what came in on any day, by method.
import { router } from 'expo-router';
import { DayStepper, useRouteDay } from '@/components/common/DayStepper.jsx';
import { CollectionList } from '@/components/payments/CollectionList.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { PageFrame } from '@/ui/index.js';

export default function CollectionScreen() {
  const { t } = useLocale();
  const today = useToday();
  const [day, setDay] = useRouteDay();
  return (
    <PageFrame
      tab
      title={t('tabs.collection')}
      actions={[
        {
          icon: 'add',
          label: t('payments.add'),
          onPress: () => router.push(`/pay?date=${day === today ? '' : day}`),
        },
      ]}
      pinned={<DayStepper value={day} onChange={setDay} />}
    >
      <CollectionList first={day} last={day} isToday={day === today} />
    </PageFrame>
  );
}
