// Why automatic copies have stopped, with the way to start them again.
import { useLocale } from '@/i18n/useLocale.js';
import { makeDueCopiesNow } from '@/state/automaticCopies.js';
import { useBackupLog } from '@/state/backupLog.js';
import { Notice } from '@/ui/index.js';
import { chooseDailyFolder } from './dailyFolder.jsx';

/** `attempt` runs a job, unless the screen has another at work. */
export function StoppedCopiesNotice({ attempt }) {
  const { t } = useLocale();
  const problem = useBackupLog((log) => log.problem);
  if (!problem) return null;
  const titles = { folder: 'daily.choose', damage: 'damage.seeChoices' };
  const onPress = () => attempt(problem === 'folder' ? chooseDailyFolder : makeDueCopiesNow);
  return (
    <Notice tone="bad" action={{ title: t(titles[problem] ?? 'common.tryAgain'), onPress }}>
      {t(`copies.problems.${problem}`)}
    </Notice>
  );
}
