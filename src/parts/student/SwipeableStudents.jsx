// The students list. A swipe uncovers a row's quick actions.
import { useState } from 'react';
import { View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { useWords } from '../../state/useWords.js';
import { CardSlice, Glyph, Ink, Touch, stylesFrom, useListProps } from '../../ui/index.js';
import { startPayment } from '../payment/PaymentSheet.jsx';
import { StudentLine, visitStudent } from '../StudentLine.jsx';

const ACTION_WIDTH = 84;

const QUICK_ACTIONS = [
  {
    title: 'students.pay',
    icon: 'cash-outline',
    fill: 'good',
    act: (student) => startPayment(student.id),
  },
];

/** Takes LongList's props. */
export function SwipeableStudents(list) {
  const { rtl } = useWords();
  // Only the row being swiped has its actions drawn, which keeps the others cheap.
  const [swiped, setSwiped] = useState(null);
  const reach = QUICK_ACTIONS.length * ACTION_WIDTH;
  const count = list.items.length;
  return (
    <SwipeListView
      {...useListProps(list)}
      // The library knows only left and right, so Urdu asks for the other side.
      leftOpenValue={reach}
      rightOpenValue={-reach}
      stopLeftSwipe={reach}
      stopRightSwipe={-reach}
      disableLeftSwipe={rtl}
      disableRightSwipe={!rtl}
      disableHiddenLayoutCalculation
      closeOnRowBeginSwipe
      swipeGestureBegan={setSwiped}
      onRowDidClose={(closed) => setSwiped((open) => (open === closed ? null : open))}
      renderItem={({ item, index }) => (
        <SlidingLine
          student={item}
          index={index}
          count={count}
          onPress={() => visitStudent(item.id)}
        />
      )}
      renderHiddenItem={({ item }, rows) => (
        <Uncovered
          student={swiped === String(item.id) && item}
          onUsed={() => rows[item.id].closeRow()}
        />
      )}
    />
  );
}

function SlidingLine({ student, index, count, onPress }) {
  return (
    <CardSlice index={index} count={count}>
      <StudentLine student={student} onPress={onPress} />
    </CardSlice>
  );
}

function Uncovered({ student, onUsed }) {
  const { t } = useWords();
  const styles = useStyles();
  if (!student) return null;
  return (
    <View style={styles.actions}>
      {QUICK_ACTIONS.map(({ title, icon, fill, act }) => (
        <Touch
          key={title}
          style={[styles.action, styles[fill]]}
          onPress={() => {
            onUsed();
            act(student);
          }}
        >
          <Glyph name={icon} tone="onFill" />
          <Ink kind="label" tone="onFill" centred>
            {t(title)}
          </Ink>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = stylesFrom((palette) => ({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center' },
  good: { backgroundColor: palette.fill.good },
  brand: { backgroundColor: palette.fill.brand },
}));
