// The last message that was opened for a student.
import { readLastMessage } from '@/data/messages/messageLog.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppText } from '@/ui/index.js';

function described({ data: opening, error }, { t, joinDetails, shortDay }) {
  if (error) return t('common.readFailed');
  // The line keeps its height while it is read, so that the page does not jump.
  if (opening === undefined) return '\u00A0';
  if (opening === null) return t('messages.noneOpened');
  return joinDetails(
    t(`messages.latest.${opening.kind}`, { channel: t(`messages.channels.${opening.channel}`) }),
    shortDay(opening.day),
  );
}

export function LastMessage({ studentId }) {
  return (
    <AppText kind="secondary" centered>
      {described(useRead(readLastMessage, studentId), useLocale())}
    </AppText>
  );
}
