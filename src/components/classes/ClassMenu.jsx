// The less frequent things to do for a whole class.
import { AddChargeSheet } from '@/components/fees/AddChargeSheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { ActionList, SheetFrame, openSheet } from '@/ui/index.js';
import { ClassWaiverSheet } from './ClassWaiverSheet.jsx';

export function ClassMenu({ classGroup, students }) {
  const { t } = useLocale();
  return (
    <SheetFrame title={classGroup.name}>
      <ActionList
        actions={[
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
