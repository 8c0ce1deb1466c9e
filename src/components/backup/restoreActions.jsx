// The ways into a restore. Each shows the comparison, and asks before anything is replaced.
import { useAttempt } from '@/components/common/actions.js';
import { chooseFile } from '@/device/files';
import { restoreFromFile, safetyFile } from '@/state/restore.js';
import { useWords, wordsNow } from '@/state/useLocale.js';
import { PushButton, askOwner } from '@/ui/index.js';
import { Comparison } from './BackupComparison.jsx';

function agreesToRestore(examined) {
  const { t } = wordsNow();
  const yes =
    examined.here || examined.unreadable
      ? { title: t('restoring.replace'), kind: 'danger' }
      : { title: t('restoring.go') };
  return askOwner({
    title: t(examined.undoing ? 'restoring.askUndo' : 'restoring.ask'),
    content: <Comparison {...examined} />,
    choices: [{ ...yes, value: true }],
  });
}

export async function restorePickedFile() {
  const file = await chooseFile();
  if (file) await restoreFromFile(file, agreesToRestore);
}

export function goBackTo(safetyCopy) {
  return restoreFromFile(safetyFile(safetyCopy), agreesToRestore);
}

/** For the screens that have no records behind them. */
export function RestoreButton() {
  const { t } = useWords();
  const [restore, busy] = useAttempt(restorePickedFile);
  return <PushButton kind="outline" title={t('restoring.start')} busy={busy} onPress={restore} />;
}
