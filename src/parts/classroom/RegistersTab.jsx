// A class's saved registers, newest first.
import { readClassRegisters } from '../../data/attendance.js';
import { ATTENDANCE_MARKS, presenceRate } from '../../rules/attendance.js';
import { useToday } from '../../state/books.js';
import { usePagedRead } from '../../state/useRead.js';
import { useWords } from '../../state/useWords.js';
import { Ink, ListLine, NothingYet, PushButton } from '../../ui/index.js';
import { ReadList } from '../WhenRead.jsx';
import { visitRegister } from './RegisterLink.jsx';

export function RegistersTab({ group, header }) {
  const { t, namedDay, dotted, percent } = useWords();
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
        <ListLine
          title={namedDay(register.date)}
          detail={dotted(
            ...ATTENDANCE_MARKS.map((mark) => `${t(`register.${mark}`)} ${register[mark]}`),
          )}
          trail={<Ink kind="strong">{percent(presenceRate(register))}</Ink>}
          onPress={() => visitRegister(group.id, register.date)}
        />
      )}
    />
  );
}
