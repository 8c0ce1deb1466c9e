// What Home starts with until there is a student.
import { router } from 'expo-router';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import { ListGroup, ListItem, TitledSection } from '@/ui/index.js';

export function FirstSteps({ hasClasses }) {
  const { t } = useLocale();
  const { tutoring } = useAcademy();
  return (
    <TitledSection title={t('home.firstSteps')}>
      <ListGroup>
        {!hasClasses && !tutoring && (
          <ListItem
            icon="book-outline"
            title={t('classes.addFirst')}
            detail={t('classes.noneHint')}
            onPress={() => router.push('/class/form')}
          />
        )}
        <ListItem
          icon="person-add-outline"
          title={t('home.firstStudent')}
          onPress={goToNewStudent}
        />
        <ListItem
          icon="grid-outline"
          title={t('settings.importStudents')}
          detail={t('home.importHint')}
          onPress={() => router.push('/import')}
        />
      </ListGroup>
    </TitledSection>
  );
}
