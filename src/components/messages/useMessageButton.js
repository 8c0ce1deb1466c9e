// What any button that opens a message needs: its icon, its press, and whether it can be pressed.
import { useAction } from '@/components/common/actions.js';
import { useAcademy } from '@/state/database.js';
import { openMessage } from '@/state/messages.js';

const CHANNEL_ICONS = { messaging_app: 'logo-whatsapp', sms: 'chatbox-outline' };

/** `topic` is a message's subject, less its `studentIds`. It goes to the first student's number. */
export function useMessageButton(topic, students) {
  const studentIds = students.map(({ id }) => id);
  const [onPress, busy] = useAction(() => openMessage({ ...topic, studentIds }));
  const icon = CHANNEL_ICONS[useAcademy().messageChannel];
  return { icon, onPress, busy, disabled: !students[0].phoneKey };
}

/** The same for a reminder, which also needs something to be owed. */
export function useReminderButton(students) {
  const button = useMessageButton({ kind: 'reminder' }, students);
  return { ...button, disabled: button.disabled || students.every(({ owes }) => owes === 0) };
}
