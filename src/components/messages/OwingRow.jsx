// A student who owes: the amount that a reminder asks for, over their promise or the way to note one.
import { Platform } from 'react-native';
import { STATUS_TONES } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { balanceStatus } from '@/rules/fees.js';
import { AppText, GAP, HStack, Touchable, VStack, makeStyles, openSheet } from '@/ui/index.js';
import { ParentListItem } from './ParentListItem.jsx';
import { usePromiseLabel } from './PromiseButton.jsx';
import { PromiseSheet } from './PromiseSheet.jsx';

/** Takes ParentListItem's props. The student has `promisedOn` and `remindedOn`. */
export function OwingRow({ student, ...row }) {
  const { t, money, shortDay } = useLocale();
  const styles = useStyles();
  const { name, overdue, owes, promisedOn, remindedOn } = student;
  const { title, tone } = usePromiseLabel(promisedOn);

  return (
    <HStack gap="none">
      <VStack grow>
        <ParentListItem
          student={student}
          note={remindedOn && t('bulkReminders.remindedOn', { day: shortDay(remindedOn) })}
          trail={null}
          {...row}
        />
      </VStack>
      <VStack style={styles.end}>
        <AppText kind="strong" tone={STATUS_TONES[balanceStatus(student)]} style={styles.atEnd}>
          {money(overdue || owes)}
        </AppText>
        <Touchable
          label={`${title}: ${name}`}
          style={styles.promise}
          onPress={() => openSheet(PromiseSheet, { studentId: student.id })}
        >
          <AppText kind="small" tone={tone} style={styles.atEnd}>
            {title}
          </AppText>
        </Touchable>
      </VStack>
    </HStack>
  );
}

const useStyles = makeStyles((palette, rtl) => ({
  // On a phone 'right' already means the side where writing ends.
  atEnd: { textAlign: rtl && Platform.OS === 'web' ? 'left' : 'right' },
  end: { maxWidth: '42%', paddingEnd: GAP.md, paddingTop: GAP.sm },
  // The button reaches up over the amount, so that the two lines are one target.
  promise: { marginTop: -GAP.xl, paddingTop: GAP.xl, paddingBottom: GAP.sm },
}));
