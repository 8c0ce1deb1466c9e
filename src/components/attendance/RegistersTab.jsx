// A class's saved registers, newest first.
import { router } from 'expo-router';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClassRegisters } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useToday } from '@/state/database.js';
import { usePagedRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, HStack } from '@/ui/index.js';
import { MissedLessonsLine } from './MissedLessons.jsx';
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
          <HStack even>
            <AppButton
              kind="outline"
              title={t('attendance.take')}
              onPress={() => goToRegister(classGroup.id, today)}
            />
            <AppButton
              kind="outline"
              title={t('grids.attendance')}
              onPress={() => router.push(`/attendance-grid?classId=${classGroup.id}`)}
            />
          </HStack>
          <MissedLessonsLine classId={classGroup.id} />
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
