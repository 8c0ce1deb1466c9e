// The last message that was opened for a student.
import { readLatestOpening } from '@/data/messages/messageLog.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink } from '@/ui/index.js';

function described({ data: opening, error }, { t, dotted, nearDay }) {
  if (error) return t('common.readFailed');
  // The line keeps its height while it is read, so that the page does not jump.
  if (opening === undefined) return '\u00A0';
  if (opening === null) return t('messages.noneOpened');
  return dotted(
    t(`messages.latest.${opening.kind}`, { channel: t(`messages.channels.${opening.channel}`) }),
    nearDay(opening.day),
  );
}

export function LatestOpening({ studentId }) {
  return (
    <Ink kind="secondary" centred>
      {described(useRead(readLatestOpening, studentId), useWords())}
    </Ink>
  );
}
