// Those absent from a saved register, each with a message for their parent, or all in a round.
import { useLocalSearchParams } from 'expo-router';
import { useRouteDay } from '@/components/common/DayStepper.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { MessageButton, useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { RoundButton } from '@/components/messages/RoundButton.jsx';
import { StudentListItem } from '@/components/students/StudentListItem.jsx';
import { readRegister } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, AppText, EmptyMessage, PageFrame, VirtualList, goBack } from '@/ui/index.js';

export default function AbsenteesScreen() {
  const { t } = useLocale();
  const [date] = useRouteDay();
  const result = useRead(readRegister, Number(useLocalSearchParams().classId), date);
  return (
    <ReadPage result={result} title={t('absentees.title')}>
      {(register) => <AbsenteeList {...register} />}
    </ReadPage>
  );
}

function AbsenteeList({ classGroup, date, students }) {
  const { t, joinDetails, longDay } = useLocale();
  const absentees = students.filter(({ mark }) => mark === 'absent');
  const topic = { kind: 'absence', classId: classGroup.id, date };
  const openedIds = useOpenedIds(topic, absentees);
  const untold = absentees.filter(({ id }) => !openedIds.includes(id));
  const progress = t('absentees.progress', {
    opened: openedIds.length,
    students: absentees.length,
  });
  return (
    <PageFrame
      title={t('absentees.title')}
      detail={longDay(date)}
      footer={
        <>
          {untold.length > 1 && (
            <RoundButton
              kind="outline"
              title={t('absentees.notifyAll')}
              topic={topic}
              students={absentees}
            />
          )}
          <AppButton title={t('common.done')} onPress={goBack} />
        </>
      }
    >
      <VirtualList
        items={absentees}
        header={
          absentees.length > 0 && (
            <AppText kind="secondary">{joinDetails(classGroup.name, progress)}</AppText>
          )
        }
        empty={<EmptyMessage icon="checkmark-done" title={t('absentees.none')} />}
        renderRow={(student) => (
          <>
            <StudentListItem
              student={student}
              trail={
                <MessageButton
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
