// When a copy last left the phone: as a sentence, as a card, and as Home's nudge.
import { useAttempt } from '@/components/common/actions.js';
import { readUncopied } from '@/data/backup/contents.js';
import { NUDGE_AFTER, copyIsDue } from '@/rules/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Across, Advice, Down, Glyph, Ink, Slab } from '@/ui/index.js';
import { shareBackup } from './backupActions.jsx';

export function useLastCopySentence() {
  const { t, nearDay } = useWords();
  const today = useToday();
  const { left, since } = useBackupLog((log) => log.lastCopy) ?? {};
  if (!left) return t('backup.neverLeft');
  return since === today ? t('backup.leftToday') : t('backup.leftOn', { date: nearDay(since) });
}

function useUncopied(most) {
  const today = useToday();
  const { left, since = today, fromReceiptNo = 1 } = useBackupLog((log) => log.lastCopy) ?? {};
  const { data, current } = useRead(readUncopied, { fromReceiptNo, most });
  if (!data || !current) return { left };
  return { left, payments: data.payments, due: copyIsDue({ ...data, since }, today) };
}

export function LastCopyCard({ children }) {
  const { t } = useWords();
  const { left, payments, due } = useUncopied();
  const safe = left && !due;
  return (
    <Slab>
      <Across gap="md">
        <Glyph
          name={safe ? 'shield-checkmark' : 'warning'}
          size={28}
          tone={safe ? 'good' : 'warn'}
        />
        <Down grow>
          <Ink kind="strong">{useLastCopySentence()}</Ink>
          {payments > 0 && <Ink kind="secondary">{t('backup.uncopied', { count: payments })}</Ink>}
        </Down>
      </Across>
      {children}
    </Slab>
  );
}

export function BackupNudge() {
  const { t } = useWords();
  const sentence = useLastCopySentence();
  const [share, busy] = useAttempt(shareBackup);
  if (!useUncopied(NUDGE_AFTER.payments).due) return null;
  return (
    <Advice tone="warn" action={{ title: t('backup.now'), busy, onPress: share }}>
      {t('backup.nudge', { sentence })}
    </Advice>
  );
}
