// What a list of students shows when a search finds no one, or there is no one yet.
import { router } from 'expo-router';
import { startAdmission } from '@/components/pro/paywall.js';
import { useWords } from '@/state/useLocale.js';
import { NothingYet, PushButton } from '@/ui/index.js';

export function NoStudents({ query, onClear }) {
  const { t } = useWords();
  if (query) {
    return (
      <NothingYet icon="search" title={t('students.noMatch')} detail={t('students.noMatchHint')}>
        <PushButton kind="outline" title={t('students.clearSearch')} onPress={onClear} />
      </NothingYet>
    );
  }
  return (
    <NothingYet icon="people-outline" title={t('students.none')} detail={t('students.noneHint')}>
      <PushButton icon="person-add-outline" title={t('students.add')} onPress={startAdmission} />
      <PushButton
        kind="outline"
        icon="grid-outline"
        title={t('settings.importStudents')}
        onPress={() => router.push('/import')}
      />
    </NothingYet>
  );
}
