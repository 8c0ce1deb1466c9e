// What a screen that needs a class shows until there is one.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import { AppButton, EmptyMessage } from '@/ui/index.js';

export function NoClasses() {
  const { t } = useLocale();
  const { tutoring } = useAcademy();
  return (
    <EmptyMessage
      icon="book-outline"
      title={t('classes.none')}
      detail={t(tutoring ? 'classes.noneForTutor' : 'classes.noneHint')}
    >
      <AppButton icon="add" title={t('classes.add')} onPress={() => router.push('/class/form')} />
    </EmptyMessage>
  );
}
