// What a screen that needs a class shows until there is one.
import { router } from 'expo-router';
import { useWords } from '@/state/useLocale.js';
import { NothingYet, PushButton } from '@/ui/index.js';

export function NoClasses() {
  const { t } = useWords();
  return (
    <NothingYet icon="book-outline" title={t('classes.none')} detail={t('classes.noneHint')}>
      <PushButton icon="add" title={t('classes.add')} onPress={() => router.push('/class/form')} />
    </NothingYet>
  );
}
