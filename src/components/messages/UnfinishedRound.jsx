// Says that a round was left unfinished, and when it began, and leads back into it.
import { readRound } from '@/data/messages/rounds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRound } from '@/state/rounds.js';
import { useRead } from '@/state/useRead.js';
import { Notice } from '@/ui/index.js';
import { goToRound } from './RoundButton.jsx';

export function UnfinishedRound({ kind }) {
  const round = useRound(kind);
  return round && <RoundNotice round={round} />;
}

function RoundNotice({ round }) {
  const { t, language, shortDay } = useLocale();
  const { data } = useRead(readRound, round, language);
  if (!data || data.opened === data.parents.length) return null;
  return (
    <Notice action={{ title: t('round.continue'), onPress: () => goToRound(round.topic.kind) }}>
      {t('round.unfinished', {
        opened: data.opened,
        parents: data.parents.length,
        day: shortDay(round.beganOn),
      })}
    </Notice>
  );
}
