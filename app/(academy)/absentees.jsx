// Those absent from a saved register, each with a message for their parent.
import { useLocalSearchParams } from 'expo-router';
import { useRouteDay } from '@/components/common/DayStepper.jsx';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { MessageTick, useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { StudentLine } from '@/components/students/StudentListItem.jsx';
import { readRegister } from '@/data/attendance/registers.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Ink, LongList, NothingYet, PageFrame, PushButton, leavePage } from '@/ui/index.js';

export default function Absentees() {
  const { t } = useWords();
  const [date] = useRouteDay();
  const reading = useRead(readRegister, Number(useLocalSearchParams().classId), date);
  return (
    <PageWhenRead reading={reading} title={t('absentees.title')}>
      {(register) => <AbsenteeList {...register} />}
    </PageWhenRead>
  );
}

function AbsenteeList({ group, date, students }) {
  const { t, dotted, namedDay } = useWords();
  const absentees = students.filter(({ mark }) => mark === 'absent');
  const topic = { kind: 'absence', classId: group.id, date };
  const openedIds = useOpenedIds(topic, absentees);
  const progress = t('absentees.progress', {
    opened: openedIds.length,
    students: absentees.length,
  });
  return (
    <PageFrame
      title={t('absentees.title')}
      detail={dotted(group.name, namedDay(date))}
      footer={<PushButton title={t('common.done')} onPress={leavePage} />}
    >
      <LongList
        items={absentees}
        header={absentees.length > 0 && <Ink kind="secondary">{progress}</Ink>}
        empty={<NothingYet icon="checkmark-done" title={t('absentees.none')} />}
        renderLine={(student) => (
          <>
            <StudentLine
              student={student}
              trail={
                <MessageTick
                  title={t('messages.notify')}
                  topic={topic}
                  student={student}
                  opened={openedIds.includes(student.id)}
                />
              }
            />
            <PhoneHint student={student} />
          </>
        )}
      />
    </PageFrame>
  );
}
