// The students list. A swipe uncovers a row's quick actions.
import { useState } from 'react';
import { Platform, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { shallow } from 'zustand/shallow';
import { goToPhoneField } from '@/components/messages/PhoneHint.jsx';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { messagePhone } from '@/rules/recipients.js';
import {
  AppIcon,
  AppText,
  ListItemFrame,
  Touchable,
  makeStyles,
  useListProps,
} from '@/ui/index.js';
import { STUDENT_ROW_HEIGHT, StudentListItem, goToStudent } from './StudentListItem.jsx';

const ACTION_WIDTH = 96;
const REACH = 2 * ACTION_WIDTH;

/** Takes VirtualList's props. */
export function SwipeableStudents({ items, ...list }) {
  const { rtl } = useLocale();
  // Only the row being swiped has its actions drawn, which keeps the others cheap.
  const [swiped, setSwiped] = useState(null);
  const rows = items.map((student, index) => ({
    id: student.id,
    student,
    index,
    count: items.length,
    open: swiped === String(student.id),
  }));
  return (
    <SwipeListView
      {...useListProps({ ...list, items: rows, rowHeight: STUDENT_ROW_HEIGHT })}
      shouldItemUpdate={(before, after) => !shallow(before, after)}
      style={useStyles().list}
      // The library knows only left and right, so Urdu asks for the other side.
      leftOpenValue={REACH}
      rightOpenValue={-REACH}
      stopLeftSwipe={REACH}
      stopRightSwipe={-REACH}
      disableLeftSwipe={rtl}
      disableRightSwipe={!rtl}
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      swipeGestureBegan={setSwiped}
      onRowDidClose={(closed) => setSwiped((open) => (open === closed ? null : open))}
      renderItem={({ item }) => <SwipeRow {...item} onPress={() => goToStudent(item.id)} />}
      renderHiddenItem={({ item }, drawn) => (
        <SwipeActions
          student={item.open && item.student}
          onUsed={() => drawn[item.id].closeRow()}
        />
      )}
    />
  );
}

function SwipeRow({ student, index, count, onPress }) {
  return (
    <ListItemFrame index={index} count={count}>
      <StudentListItem student={student} onPress={onPress} />
    </ListItemFrame>
  );
}

function SwipeActions({ student, onUsed }) {
  const { t } = useLocale();
  const styles = useStyles();
  if (!student) return null;
  return (
    <View style={styles.actions}>
      <SwipeReminder student={student} onUsed={onUsed} />
      <SwipeButton
        title={t('students.pay')}
        icon="cash-outline"
        fill="good"
        onUsed={onUsed}
        onPress={() => startPayment(student.id)}
      />
    </View>
  );
}

/** Where no reminder can go, the button's title says why. */
function SwipeReminder({ student, onUsed }) {
  const { t } = useLocale();
  const { icon, disabled, onPress } = useReminderButton([student]);
  if (student.owes > 0 && !messagePhone(student))
    return (
      <SwipeButton
        title={t('messages.addPhone')}
        icon="call-outline"
        onUsed={onUsed}
        onPress={() => goToPhoneField(student)}
      />
    );
  return (
    <SwipeButton
      title={t(disabled ? 'fees.nothingOwed' : 'messages.remind')}
      icon={icon}
      disabled={disabled}
      onUsed={onUsed}
      onPress={onPress}
    />
  );
}

function SwipeButton({ title, icon, fill = 'brand', disabled, onUsed, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      disabled={disabled}
      style={[styles.action, styles[fill]]}
      onPress={() => {
        onUsed();
        onPress();
      }}
    >
      <AppIcon name={icon} tone="onFill" />
      <AppText kind="label" tone="onFill" centered>
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  // A browser would take Urdu's swipe to the right for its own Back.
  list: Platform.select({ web: { touchAction: 'pan-y' }, default: {} }),
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
  good: { backgroundColor: palette.fill.good },
  brand: { backgroundColor: palette.fill.brand },
}));
