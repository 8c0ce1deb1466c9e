// Says how many of a roster's students the free tier has room for, when that is not all of them.
import { offerPro } from '@/components/pro/paywall.js';
import { readAgain } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Advice } from '@/ui/index.js';

export function FreeRoom({ plan: { students, noRoom } }) {
  const { t } = useWords();
  if (noRoom.length === 0) return null;
  return (
    <Advice
      tone="warn"
      action={{ title: t('pro.get'), onPress: () => offerPro('students', readAgain) }}
    >
      {t('roster.fit', { fit: students.length, all: students.length + noRoom.length })}
    </Advice>
  );
}
