// A class's saved registers, newest first.
import { readClassRegisters } from '../../data/attendance.js';
import { useToday } from '../../state/books.js';
import { usePagedRead } from '../../state/useRead.js';
import { useWords } from '../../state/useWords.js';
import { NothingYet, PushButton } from '../../ui/index.js';
import { ReadList } from '../WhenRead.jsx';
import { RegisterLine } from './RegisterLine.jsx';
import { visitRegister } from './RegisterLink.jsx';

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
