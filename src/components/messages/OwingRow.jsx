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
  const amount = money(overdue || owes);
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
      <Touchable
        label={`${title}: ${name}, ${amount}`}
        style={styles.promise}
        onPress={() => openSheet(PromiseSheet, { studentId: student.id })}
      >
        <AppText kind="strong" tone={STATUS_TONES[balanceStatus(student)]}>
          {amount}
        </AppText>
        <AppText kind="small" tone={tone} style={styles.label}>
          {title}
        </AppText>
      </Touchable>
    </HStack>
  );
}

const useStyles = makeStyles((palette, rtl) => ({
  // On a phone 'right' already means the side where writing ends.
  label: { textAlign: rtl && Platform.OS === 'web' ? 'left' : 'right' },
  promise: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    maxWidth: '42%',
    paddingEnd: GAP.md,
    paddingVertical: GAP.sm,
  },
}));
