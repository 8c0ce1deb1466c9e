// A row's message button in a list of parents to tell. It turns into a tick once opened.
import { TextButton } from '@/components/common/TextButton.jsx';
import { readOpenedIds } from '@/data/messages/messageLog.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { useMessageButton } from './useMessageButton.js';

const NO_IDS = [];

/** The ids of those `students` for whom the message on this `topic` has been opened. */
export function useOpenedIds(topic, students) {
  const { data } = useRead(readOpenedIds, { ...topic, studentIds: students.map(({ id }) => id) });
  return data?.length ? data : NO_IDS;
}

export function MessageButton({ title, topic, student, opened }) {
  const { t } = useLocale();
  const button = useMessageButton(topic, [student]);
  const ticked = opened && { title: t('messages.opened'), icon: 'checkmark-circle', tone: 'good' };
  return <TextButton {...button} title={title} about={student.name} {...ticked} />;
}
