// Home's line for the promises that fall today or have been missed. With none it draws nothing.
import { router } from 'expo-router';
import { countDuePromises } from '@/data/messages/promises.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AttentionRow } from '@/ui/index.js';

export function DuePromises() {
  const { t, joinDetails } = useLocale();
  const { today = 0, missed = 0 } = useRead(countDuePromises).data ?? {};
  if (today + missed === 0) return null;
  const counts = joinDetails(
    today > 0 && t('promises.countToday', { students: today }),
    missed > 0 && t('promises.countMissed', { students: missed }),
  );
  return (
    <AttentionRow
      icon="calendar-outline"
      tone={missed > 0 ? 'bad' : 'warn'}
      text={t('promises.home', { counts })}
      onPress={() => router.push('/promises')}
    />
  );
}
