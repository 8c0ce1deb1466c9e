// Home's line for the promises that fall today or have been missed. With none it draws nothing.
import { router } from 'expo-router';
import { memo } from 'react';
import { useLocale } from '@/i18n/useLocale.js';
import { AttentionRow } from '@/ui/index.js';

export const DuePromises = memo(function DuePromises({ today, missed }) {
  const { t, joinDetails } = useLocale();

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
});
