// A class on a given day: whether its register is taken, and the way to it.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { ListItem, StatusTag } from '@/ui/index.js';

export function goToRegister(classId, date) {
  router.push({ pathname: '/register', params: { classId, date } });
}

export function RegisterLink({ classGroup, date }) {
  const { t, joinDetails, timeSpan } = useLocale();
  const taken = classGroup.present !== null;
  return (
    <ListItem
      title={classGroup.name}
      detail={joinDetails(
        timeSpan(classGroup.startTime, classGroup.endTime),
        t('students.count', { count: classGroup.headcount }),
      )}
      trail={
        <StatusTag tone={taken ? 'good' : 'warn'}>
          {taken
            ? t('attendance.somePresent', { students: classGroup.present })
            : t('attendance.notTaken')}
        </StatusTag>
      }
      onPress={() => goToRegister(classGroup.id, date)}
    />
  );
}
