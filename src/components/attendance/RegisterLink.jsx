// A class on a given day: whether its register is taken, and the way to it.
import { router } from 'expo-router';
import { memo } from 'react';
import { useLocale } from '@/i18n/useLocale.js';
import { registerDraftName, useHasDraft } from '@/state/sheetDrafts.js';
import { ListItem, StatusTag } from '@/ui/index.js';

export function goToRegister(classId, date) {
  router.push({ pathname: '/register', params: { classId, date } });
}

export const RegisterLink = memo(function RegisterLink({ classGroup, date }) {
  const { t, joinDetails, timeSpan } = useLocale();
  return (
    <ListItem
      title={classGroup.name}
      detail={joinDetails(
        timeSpan(classGroup.startTime, classGroup.endTime),
        t('students.count', { count: classGroup.headcount }),
      )}
      trail={<RegisterStatus classGroup={classGroup} date={date} />}
      onPress={() => goToRegister(classGroup.id, date)}
    />
  );
});

function RegisterStatus({ classGroup, date }) {
  const { t } = useLocale();
  const { present, holiday } = classGroup;
  if (useHasDraft(registerDraftName(classGroup, date)))
    return <StatusTag tone="bad">{t('drafts.notSaved')}</StatusTag>;
  if (present !== null)
    return <StatusTag tone="good">{t('attendance.somePresent', { students: present })}</StatusTag>;
  if (holiday) return <StatusTag tone="info">{t('holiday.title')}</StatusTag>;
  return <StatusTag tone="warn">{t('attendance.notTaken')}</StatusTag>;
}
