// A class's saved registers, newest first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClassRegisters } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage } from '@/ui/index.js';
import { goToRegister } from './RegisterLink.jsx';
import { RegisterRow } from './RegisterRow.jsx';

export function RegistersTab({ classGroup, header }) {
  const { t } = useLocale();
  const today = useToday();
  return (
    <ReadList
      result={usePagedRead(readClassRegisters, { classId: classGroup.id })}
      keyOf={(register) => register.date}
      header={
        <>
          {header}
          <AppButton
            kind="outline"
            icon="checkmark-done"
            title={t('attendance.take')}
            onPress={() => goToRegister(classGroup.id, today)}
          />
        </>
      }
      empty={<EmptyMessage icon="checkmark-done" title={t('attendance.none')} />}
      renderRow={(register) => (
        <RegisterRow
          register={register}
          onPress={() => goToRegister(classGroup.id, register.date)}
        />
      )}
    />
  );
}
