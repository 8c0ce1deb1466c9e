// A class's students: a payment one tap from each, or ticks for acting on several at once.
import { ChargeSheet } from '@/components/fees/ChargeSheet.jsx';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { startAdmission } from '@/components/pro/paywall.js';
import { LeavingSheet } from '@/components/students/LeavingSheet.jsx';
import { StudentLine, visitStudent } from '@/components/students/StudentListItem.jsx';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  Down,
  GlyphButton,
  ListLine,
  LongList,
  NothingYet,
  PushButton,
  raiseSheet,
  toggled,
} from '@/ui/index.js';
import { ClassWaiverSheet } from './ClassWaiverSheet.jsx';
import { MoveSheet } from './MoveSheet.jsx';

const ACTION_ROWS = [
  { 'charge.add': ChargeSheet, 'classWaiver.title': ClassWaiverSheet },
  { 'move.short': MoveSheet, 'leaving.mark': LeavingSheet },
];

export function PupilsTab({ group, students, header, tickedIds, onTick }) {
  const { t, dotted } = useWords();
  if (tickedIds) return <TickList students={students} tickedIds={tickedIds} onTick={onTick} />;
  return (
    <LongList
      items={students}
      header={
        <>
          {header}
          <Across even>
            {group.active && (
              <PushButton
                kind="outline"
                title={t('students.add')}
                onPress={() => startAdmission(group.id)}
              />
            )}
            {students.length > 0 && (
              <PushButton
                kind="outline"
                title={t('classes.select')}
                onPress={() => onTick(new Set())}
              />
            )}
          </Across>
        </>
      }
      empty={<NothingYet icon="people-outline" title={t('classes.noStudents')} />}
      renderLine={(student) => (
        <Across gap="none">
          <Down grow>
            <StudentLine
              student={student}
              detail={dotted(student.rollNo, student.fatherName)}
              onPress={() => visitStudent(student.id)}
            />
          </Down>
          <GlyphButton
            icon="cash-outline"
            label={`${t('payment.add')}: ${student.name}`}
            onPress={() => startPayment(student.id)}
          />
        </Across>
      )}
    />
  );
}

function TickList({ students, tickedIds, onTick }) {
  const { t } = useWords();
  const everyone = tickedIds.size === students.length;
  return (
    <LongList
      items={students}
      header={
        <Across>
          <Down grow>
            <ListLine
              title={t('common.selectAll')}
              detail={t('common.selected', { students: tickedIds.size })}
              ticked={everyone}
              onPress={() => onTick(new Set(everyone ? [] : students.map(({ id }) => id)))}
            />
          </Down>
          <PushButton kind="quiet" title={t('common.cancel')} onPress={() => onTick(null)} />
        </Across>
      }
      renderLine={(student) => (
        <StudentLine
          student={student}
          ticked={tickedIds.has(student.id)}
          onPress={() => onTick(new Set(toggled([...tickedIds], student.id)))}
        />
      )}
    />
  );
}

/** Each action opens a sheet that shows its effect before anything is saved. */
export function TickedActions(ticked) {
  const { t } = useWords();
  return ACTION_ROWS.map((row, index) => (
    <Across even key={index}>
      {Object.entries(row).map(([title, Sheet]) => (
        <PushButton
          key={title}
          kind="outline"
          title={t(title)}
          disabled={ticked.students.length === 0}
          onPress={() => raiseSheet(Sheet, ticked)}
        />
      ))}
    </Across>
  ));
}
