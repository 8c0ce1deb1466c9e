// What restores have replaced: the safety copies, and any records that would not open.
import { useEffect, useState } from 'react';
import { tryAndTell } from '@/components/common/actions.js';
import { offerFile } from '@/device/files';
import { SAFETY_COPIES_KEPT } from '@/rules/backup.js';
import { hasSetAside, setAsideAsFile } from '@/state/backup.js';
import { useBackupLog } from '@/state/backupLog.js';
import { useWords } from '@/state/useLocale.js';
import { Headed, Ink, ListLine, Ruled } from '@/ui/index.js';
import { madeWhen } from './formatBackupTime.js';
import { goBackTo } from './restoreActions.jsx';

/** `attempt` runs a job, unless the screen has another at work. */
export function KeptCopies({ attempt }) {
  const words = useWords();
  const { t, dotted, own } = words;
  const copies = useBackupLog((log) => log.safetyCopies);
  const [unreadable, setUnreadable] = useState(false);
  useEffect(() => void tryAndTell(() => hasSetAside().then(setUnreadable)), []);
  if (copies.length === 0 && !unreadable) return null;

  function summary({ name, students, payments }) {
    const counts = [
      t('students.count', { count: students }),
      t('collection.payments', { count: payments }),
    ];
    return `${own(name)}\n${dotted(...counts)}`;
  }

  return (
    <Headed title={t('restoring.safetyCopies')}>
      <Ink kind="secondary">{t('restoring.safetyHint', { most: SAFETY_COPIES_KEPT })}</Ink>
      <Ruled>
        {copies.map((copy) => (
          <ListLine
            key={copy.name}
            icon="arrow-undo-outline"
            title={t('restoring.backTo', { when: madeWhen(words, copy.madeAt) })}
            detail={summary(copy.outline)}
            onPress={() => attempt(() => goBackTo(copy))}
          />
        ))}
        {unreadable && (
          <ListLine
            icon="medkit-outline"
            title={t('restoring.setAside')}
            detail={t('restoring.setAsideHint')}
            onPress={() => attempt(() => setAsideAsFile().then(offerFile))}
          />
        )}
      </Ruled>
    </Headed>
  );
}
