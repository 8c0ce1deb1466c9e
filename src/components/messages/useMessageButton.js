// What any button that opens a message needs: its icon, its press, and whether it can be pressed.
import { useAction } from '@/components/common/actions.js';
import { messagePhone } from '@/rules/recipients.js';
import { useAcademy } from '@/state/database.js';
import { openMessage } from '@/state/messages.js';

export const CHANNEL_ICONS = { messaging_app: 'logo-whatsapp', sms: 'chatbox-outline' };

/** `topic` is a message's subject, less its `studentIds`. It goes to the first student's number. */
export function useMessageButton(topic, students) {
  const studentIds = students.map(({ id }) => id);
  const [onPress, busy] = useAction(() => openMessage({ ...topic, studentIds }));
  const icon = CHANNEL_ICONS[useAcademy().messageChannel];
  return { icon, onPress, busy, disabled: !messagePhone(students[0]) };
}

/** The same for a reminder, which also needs something to be owed. */
export function useReminderButton(students) {
  const owing = students.filter(({ owes }) => owes > 0);
  const button = useMessageButton({ kind: 'reminder' }, owing.length > 0 ? owing : students);
  return { ...button, disabled: button.disabled || owing.length === 0 };
}
