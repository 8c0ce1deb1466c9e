// Points out the students who missed a class's last three lessons, with Call, Message and Mark left.
import { StyleSheet } from 'react-native';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { TextButton } from '@/components/common/TextButton.jsx';
import { runAction } from '@/components/common/actions.js';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { LeavingSheet } from '@/components/students/LeavingSheet.jsx';
import { StudentListItem } from '@/components/students/StudentListItem.jsx';
import { readMissedLessons } from '@/data/attendance/missedLessons.js';
import { callPhone } from '@/device/dialer.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AttentionRow, GAP, HStack, ListGroup, SheetFrame, openSheet } from '@/ui/index.js';

/** Draws nothing if there are none. */
export function MissedLessonsLine({ classId }) {
  const { t } = useLocale();
  const count = useRead(readMissedLessons, classId).data?.students.length;
  if (!count) return null;
  return (
    <AttentionRow
      text={t('missedLessons.line', { count })}
      onPress={() => openSheet(MissedLessonsSheet, { classId })}
    />
  );
}

function MissedLessonsSheet({ classId }) {
  const title = useLocale().t('missedLessons.title');
  return (
    <ReadSheet result={useRead(readMissedLessons, classId)} title={title}>
      {({ classGroup, date, students }) => (
        <SheetFrame title={title}>
          <ListGroup>
            {students.map((student) => (
              <MissingStudent
                key={student.id}
                student={student}
                classGroup={classGroup}
                date={date}
              />
            ))}
          </ListGroup>
        </SheetFrame>
      )}
    </ReadSheet>
  );
}

function MissingStudent({ student, classGroup, date }) {
  const { t, shortDay } = useLocale();
  const message = useMessageButton({ kind: 'absence', classId: classGroup.id, date }, [student]);
  const { name, lastCame } = student;
  const phone = student.phoneKey ?? student.phoneKey2;
  return (
    <>
      <StudentListItem
        student={student}
        detail={
          lastCame
            ? t('missedLessons.lastCame', { day: shortDay(lastCame) })
            : t('missedLessons.neverCame')
        }
        trail={null}
      />
      <HStack wrap spread gap="none" style={styles.actions}>
        {phone ? (
          <>
            <TextButton
              icon="call-outline"
              title={t('student.call')}
              about={name}
              onPress={() => runAction(() => callPhone(phone))}
            />
            <TextButton {...message} title={t('missedLessons.message')} about={name} />
          </>
        ) : (
          <PhoneHint student={student} />
        )}
        <TextButton
          icon="exit-outline"
          title={t('leaving.mark')}
          about={name}
          onPress={() => openSheet(LeavingSheet, { students: [student], classGroup })}
        />
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: GAP.sm, marginTop: -GAP.sm } });
