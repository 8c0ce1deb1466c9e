// Says how many of a spreadsheet's students the free tier has room for, when that is not all of them.
import { openPaywall } from '@/components/pro/paywall.js';
import { useLocale } from '@/i18n/useLocale.js';
import { refreshScreens } from '@/state/database.js';
import { Notice } from '@/ui/index.js';

export function FreeLimitNotice({ plan: { students, noRoom } }) {
  const { t } = useLocale();
  if (noRoom.length === 0) return null;
  return (
    <Notice
      tone="warn"
      action={{ title: t('pro.get'), onPress: () => openPaywall('students', refreshScreens) }}
    >
      {t('import.fit', { fit: students.length, all: students.length + noRoom.length })}
    </Notice>
  );
}
