// The less frequent things to do for a whole class.
import { router } from 'expo-router';
import { AddChargeSheet } from '@/components/fees/AddChargeSheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { ActionList, SheetFrame, closeSheet, openSheet } from '@/ui/index.js';
import { ClassWaiverSheet } from './ClassWaiverSheet.jsx';

export function ClassMenu({ classGroup, students }) {
  const { t } = useLocale();
  function open(pathname) {
    closeSheet();
    router.push({ pathname, params: { classId: classGroup.id } });
  }
  return (
    <SheetFrame title={classGroup.name}>
      <ActionList
        actions={[
          {
            icon: 'calendar-outline',
            title: t('grids.attendance'),
            onPress: () => open('/attendance-grid'),
          },
          { icon: 'grid-outline', title: t('grids.fees'), onPress: () => open('/fee-grid') },
          students.length > 0 && {
            icon: 'add-circle-outline',
            title: t('charge.add'),
            onPress: () => openSheet(AddChargeSheet, { students }),
          },
          {
            icon: 'gift-outline',
            title: t('classWaiver.title'),
            onPress: () => openSheet(ClassWaiverSheet, { classGroup }),
          },
        ]}
      />
    </SheetFrame>
  );
}
