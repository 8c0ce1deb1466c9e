// The last message that was opened for a student, once there is one.
import { readLastMessage } from '@/data/messages/messageLog.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppText } from '@/ui/index.js';

export function LastMessage({ studentId }) {
  const { t, joinDetails, shortDay } = useLocale();
  const { data: opening } = useRead(readLastMessage, studentId);
  if (!opening) return null;
  const channel = t(`messages.channels.${opening.channel}`);
  return (
    <AppText kind="secondary" centered>
      {joinDetails(t(`messages.latest.${opening.kind}`, { channel }), shortDay(opening.day))}
    </AppText>
  );
}
