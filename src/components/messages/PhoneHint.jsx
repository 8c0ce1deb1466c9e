// Says why a student cannot be messaged, and leads to the form where that is put right.
import { router } from 'expo-router';
import { LineAction } from '@/components/common/TextButton.jsx';
import { useWords } from '@/state/useLocale.js';
import { lowerSheet } from '@/ui/index.js';

export function mendPhone(student) {
  lowerSheet();
  router.push(`/student/form?id=${student.id}`);
}

/** Draws nothing for a student whose number is usable. */
export function PhoneHint({ student }) {
  const { t } = useWords();
  if (student.phoneKey) return null;
  return (
    <LineAction
      icon="call-outline"
      tone="warn"
      title={t('messages.needsPhone')}
      about={student.name}
      onPress={() => mendPhone(student)}
    />
  );
}
