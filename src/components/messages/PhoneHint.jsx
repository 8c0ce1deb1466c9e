// Says why a student cannot be messaged, and leads to the form where that is put right.
import { router } from 'expo-router';
import { TextButton } from '@/components/common/TextButton.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { messagePhone } from '@/rules/recipients.js';
import { closeSheet } from '@/ui/index.js';

export function goToPhoneField(student) {
  closeSheet();
  router.push(`/student/form?id=${student.id}`);
}

/** Draws nothing for a student whose number is usable. */
export function PhoneHint({ student }) {
  const { t } = useLocale();
  if (messagePhone(student)) return null;
  return (
    <TextButton
      icon="call-outline"
      tone="warn"
      title={t(student.phoneKey ? 'messages.needsMobile' : 'messages.needsPhone')}
      about={student.name}
      onPress={() => goToPhoneField(student)}
    />
  );
}
