// When a copy last left the phone: as a sentence, as a card, and as Home's nudge.
import { useAction } from '@/components/common/actions.js';
import { readPaymentsSinceBackup } from '@/data/backup/contents.js';
import { useLocale } from '@/i18n/useLocale.js';
import { BACKUP_DUE_AFTER, needsBackup } from '@/rules/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { AppIcon, AppText, HStack, Notice, Surface, VStack } from '@/ui/index.js';
import { shareBackup } from './backupActions.jsx';

export function useLastBackupText() {
  const { t, shortDay } = useLocale();
  const today = useToday();
  const { left, since } = useBackupLog((log) => log.lastCopy) ?? {};
  if (!left) return t('backup.neverLeft');
  return since === today ? t('backup.leftToday') : t('backup.leftOn', { date: shortDay(since) });
}

function usePaymentsSinceBackup(most) {
  const today = useToday();
  const { left, since = today, fromReceiptNo = 1 } = useBackupLog((log) => log.lastCopy) ?? {};
  const { data, current } = useRead(readPaymentsSinceBackup, { fromReceiptNo, most });
  if (!data || !current) return { left };
  return { left, payments: data.payments, due: needsBackup({ ...data, since }, today) };
}

export function LastBackupCard({ children }) {
  const { t } = useLocale();
  const { left, payments, due } = usePaymentsSinceBackup();
  const safe = left && !due;
  return (
    <Surface>
      <HStack gap="md">
        <AppIcon
          name={safe ? 'shield-checkmark' : 'warning'}
          size={28}
          tone={safe ? 'good' : 'warn'}
        />
        <VStack grow>
          <AppText kind="strong">{useLastBackupText()}</AppText>
          {payments > 0 && (
            <AppText kind="secondary">{t('backup.notBackedUp', { count: payments })}</AppText>
          )}
        </VStack>
      </HStack>
      {children}
    </Surface>
  );
}

export function BackupNotice() {
  const { t } = useLocale();
  const sentence = useLastBackupText();
  const [share, busy] = useAction(shareBackup);
  if (!usePaymentsSinceBackup(BACKUP_DUE_AFTER.payments).due) return null;
  return (
    <Notice tone="warn" action={{ title: t('backup.now'), busy, onPress: share }}>
      {t('backup.notice', { sentence })}
    </Notice>
  );
}
