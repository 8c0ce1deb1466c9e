// What a list of students shows when a search finds no one, or there is no one yet.
import { router } from 'expo-router';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, EmptyMessage } from '@/ui/index.js';

export function NoStudents({ query, onClear }) {
  const { t } = useLocale();
  if (query) {
    return (
      <EmptyMessage icon="search" title={t('students.noMatch')} detail={t('students.noMatchHint')}>
        <AppButton kind="outline" title={t('students.clearSearch')} onPress={onClear} />
      </EmptyMessage>
    );
  }
  return (
    <EmptyMessage icon="people-outline" title={t('students.none')} detail={t('students.noneHint')}>
      <AppButton icon="person-add-outline" title={t('students.add')} onPress={goToNewStudent} />
      <AppButton
        kind="outline"
        icon="grid-outline"
        title={t('settings.importStudents')}
        onPress={() => router.push('/import')}
      />
    </EmptyMessage>
  );
}
