// When a backup last left the phone, as a sentence and as a card, and Home's line about backups.
import { router } from 'expo-router';
import { memo } from 'react';
import { useAction } from '@/components/common/actions.js';
import { readPaymentsSinceBackup } from '@/data/backup/contents.js';
import { useLocale } from '@/i18n/useLocale.js';
import { BACKUP_DUE_AFTER, needsBackup } from '@/rules/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { useToday } from '@/state/database.js';
import { prefetchRead, useRead } from '@/state/useRead.js';
import { AppIcon, AppText, AttentionRow, HStack, Surface, VStack } from '@/ui/index.js';
import { backUpNow } from './backupActions.jsx';
import { showPaymentsToEnter } from './paymentsToEnter.jsx';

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

/** So that the line is on Home from the first, and does not push the figures down. */
export function prefetchBackupNotice() {
  const { fromReceiptNo = 1 } = useBackupLog.getState().lastCopy ?? {};
  return prefetchRead(readPaymentsSinceBackup, { fromReceiptNo, most: BACKUP_DUE_AFTER.payments });
}

/** One line, about whatever is most pressing. */
export const BackupNotice = memo(function BackupNotice() {
  const { t } = useLocale();
  const sentence = useLastBackupText();
  const problem = useBackupLog((log) => log.problem);
  const toEnter = useBackupLog((log) => log.paymentsToEnter?.count);
  const { due } = usePaymentsSinceBackup(BACKUP_DUE_AFTER.payments);
  const [attempt] = useAction((job) => job());
  if (problem)
    return (
      <AttentionRow
        tone="bad"
        text={t(problem === 'damage' ? 'damage.title' : 'copies.stopped')}
        onPress={() => router.push('/settings/backup')}
      />
    );
  if (toEnter)
    return (
      <AttentionRow
        tone="bad"
        text={t('damage.toEnter', { count: toEnter })}
        onPress={() => attempt(showPaymentsToEnter)}
      />
    );
  return due ? (
    <AttentionRow
      icon="cloud-upload-outline"
      text={t('backup.notice', { sentence })}
      onPress={() => attempt(backUpNow)}
    />
  ) : null;
});
