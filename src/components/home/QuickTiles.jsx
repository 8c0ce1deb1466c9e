// Home's three quick jobs.
import { router } from 'expo-router';
import { memo } from 'react';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { useLocale } from '@/i18n/useLocale.js';
import { HStack, QuickTile } from '@/ui/index.js';

export const QuickTiles = memo(function QuickTiles() {
  const { t } = useLocale();
  return (
    <HStack even>
      <QuickTile
        icon="checkmark-done"
        title={t('attendance.take')}
        onPress={() => router.push('/attendance')}
      />
      <QuickTile
        icon="cash-outline"
        title={t('payments.add')}
        onPress={() => router.push('/pay')}
      />
      <QuickTile icon="person-add-outline" title={t('students.add')} onPress={goToNewStudent} />
    </HStack>
  );
});
