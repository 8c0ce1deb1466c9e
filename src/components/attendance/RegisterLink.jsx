// A class on a given day: whether its register is taken, and the way to it.
import { router } from 'expo-router';
import { useWords } from '@/state/useLocale.js';
import { ListLine, StatusTag } from '@/ui/index.js';

export function visitRegister(classId, date) {
  router.push({ pathname: '/register', params: { classId, date } });
}

export function RegisterLink({ group, date }) {
  const { t, dotted, timeSpan } = useWords();
  const taken = group.present !== null;
  return (
    <ListLine
      title={group.name}
      detail={dotted(
        timeSpan(group.startTime, group.endTime),
        t('students.count', { count: group.headcount }),
      )}
      trail={
        <StatusTag tone={taken ? 'good' : 'warn'}>
          {taken ? t('register.somePresent', { students: group.present }) : t('register.notTaken')}
        </StatusTag>
      }
      onPress={() => visitRegister(group.id, date)}
    />
  );
}
