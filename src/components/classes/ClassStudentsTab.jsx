// A class's students: a payment one tap from each, or ticks for acting on several at once.
import { router } from 'expo-router';
import { TextButton } from '@/components/common/TextButton.jsx';
import { AddChargeSheet } from '@/components/fees/AddChargeSheet.jsx';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { goToNewStudent } from '@/components/pro/paywall.js';
import { LeavingSheet } from '@/components/students/LeavingSheet.jsx';
import { StudentListItem, goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  HStack,
  IconOnlyButton,
  ListGroup,
  ListItem,
  TitledSection,
  VStack,
  VirtualList,
  openSheet,
  toggleItem,
  useIsNarrow,
} from '@/ui/index.js';
import { ClassWaiverSheet } from './ClassWaiverSheet.jsx';
import { MoveSheet } from './MoveSheet.jsx';

const ACTION_ROWS = [
  { 'charge.add': AddChargeSheet, 'classWaiver.title': ClassWaiverSheet },
  { 'move.short': MoveSheet, 'leaving.mark': LeavingSheet },
];

export function ClassStudentsTab({ classGroup, students, former, header, tickedIds, onTick }) {
  const { t, joinDetails } = useLocale();
  if (tickedIds) return <TickList students={students} tickedIds={tickedIds} onTick={onTick} />;
  return (
    <VirtualList
      items={students}
      header={
        <>
          {header}
          <HStack wrap spread={students.length > 0}>
            {classGroup.active && (
              <>
                <TextButton
                  icon="person-add-outline"
                  title={t('students.add')}
                  onPress={() => goToNewStudent(classGroup.id)}
                />
                <TextButton
                  icon="people-outline"
                  title={t('addToClass.short')}
                  onPress={() => router.push(`/class/add-students?id=${classGroup.id}`)}
                />
              </>
            )}
            {students.length > 0 && <SelectButton onPress={() => onTick(new Set())} />}
          </HStack>
        </>
      }
      empty={<EmptyMessage icon="people-outline" title={t('classes.noStudents')} />}
      footer={former.length > 0 && <FormerStudents students={former} />}
      renderRow={(student) => (
        <HStack gap="none">
          <VStack grow>
            <StudentListItem
              student={student}
              detail={joinDetails(
                student.rollNo && t('student.roll', { rollNo: student.rollNo }),
                student.fatherName,
              )}
              onPress={() => goToStudent(student.id)}
            />
          </VStack>
          <IconOnlyButton
            icon="cash-outline"
            label={`${t('payments.add')}: ${student.name}`}
            onPress={() => startPayment(student.id)}
          />
        </HStack>
      )}
    />
  );
}

function SelectButton({ onPress }) {
  const { t } = useLocale();
  const button = { icon: 'checkbox-outline', label: t('classes.select'), onPress };
  return useIsNarrow() ? (
    <IconOnlyButton {...button} />
  ) : (
    <TextButton title={t('classes.selectShort')} {...button} />
  );
}

function FormerStudents({ students }) {
  const { t, money } = useLocale();
  return (
    <TitledSection title={t('classes.formerOwing')}>
      <ListGroup>
        {students.map((student) => (
          <StudentListItem
            key={student.id}
            student={student}
            trail={
              <AppText kind="strong" tone="bad">
                {money(student.unpaid)}
              </AppText>
            }
            onPress={() => goToStudent(student.id)}
          />
        ))}
      </ListGroup>
    </TitledSection>
  );
}

function TickList({ students, tickedIds, onTick }) {
  const { t } = useLocale();
  const everyone = tickedIds.size === students.length;
  return (
    <VirtualList
      items={students}
      header={
        <HStack>
          <VStack grow>
            <ListItem
              title={t('common.selectAll')}
              detail={t('common.selected', { students: tickedIds.size })}
              ticked={everyone}
              onPress={() => onTick(new Set(everyone ? [] : students.map(({ id }) => id)))}
            />
          </VStack>
          <AppButton kind="quiet" title={t('common.cancel')} onPress={() => onTick(null)} />
        </HStack>
      }
      renderRow={(student) => (
        <StudentListItem
          student={student}
          ticked={tickedIds.has(student.id)}
          onPress={() => onTick(new Set(toggleItem([...tickedIds], student.id)))}
        />
      )}
    />
  );
}

/** Each action opens a sheet that shows its effect before anything is saved. */
export function TickedActions({ everyone, ...ticked }) {
  const { t } = useLocale();
  const studentIds = everyone ? undefined : ticked.students.map(({ id }) => id);
  return ACTION_ROWS.map((row, index) => (
    <HStack even key={index}>
      {Object.entries(row).map(([title, Sheet]) => (
        <AppButton
          key={title}
          kind="outline"
          title={t(title)}
          disabled={ticked.students.length === 0}
          onPress={() => openSheet(Sheet, { ...ticked, studentIds })}
        />
      ))}
    </HStack>
  ));
}
