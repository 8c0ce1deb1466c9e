// A class's saved registers, newest first.
import { ReadList } from '@/components/common/ReadResult.jsx';
import { readClassRegisters } from '@/data/attendance/registers.js';
import { useToday } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { usePagedRead } from '@/state/useRead.js';
import { NothingYet, PushButton } from '@/ui/index.js';
import { visitRegister } from './RegisterLink.jsx';
import { RegisterLine } from './RegisterRow.jsx';

export function RegistersTab({ group, header }) {
  const { t } = useWords();
  const today = useToday();
  return (
    <ReadList
      reading={usePagedRead(readClassRegisters, { classId: group.id })}
      keyOf={(register) => register.date}
      header={
        <>
          {header}
          <PushButton
            kind="outline"
            icon="checkmark-done"
            title={t('register.take')}
            onPress={() => visitRegister(group.id, today)}
          />
        </>
      }
      empty={<NothingYet icon="checkmark-done" title={t('register.none')} />}
      renderLine={(register) => (
        <RegisterLine register={register} onPress={() => visitRegister(group.id, register.date)} />
      )}
    />
  );
}
