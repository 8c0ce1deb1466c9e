// An entry of the history, or all the entries of one action.
import { StyleSheet } from 'react-native';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { describeHistory } from '@/i18n/historyText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { groupBy } from '@/lib/lists.js';
import {
  AppIcon,
  AppText,
  EmptyMessage,
  GAP,
  HStack,
  ListGroup,
  SheetFrame,
  Touchable,
  VStack,
  closeSheet,
  openSheet,
} from '@/ui/index.js';

const ICONS = {
  waived: 'gift-outline',
  waiverUndone: 'arrow-undo-outline',
  undone: 'arrow-undo-outline',
  dueAdded: 'add-circle-outline',
  refunded: 'return-down-back-outline',
  paymentDeleted: 'close-circle-outline',
  paymentReplaced: 'close-circle-outline',
  paymentMovedOut: 'close-circle-outline',
  paymentMovedIn: 'swap-horizontal-outline',
  registerMoved: 'calendar-outline',
  left: 'exit-outline',
  restored: 'person-add-outline',
  moved: 'swap-horizontal-outline',
  dateConfirmed: 'calendar-outline',
  monthsSkipped: 'calendar-outline',
};

function iconOf({ kind }) {
  return ICONS[kind] ?? (kind.endsWith('Deleted') ? 'trash-outline' : 'create-outline');
}

export function NoHistory() {
  const { t } = useLocale();
  return (
    <EmptyMessage icon="time-outline" title={t('history.none')} detail={t('history.noneHint')} />
  );
}

/** One student's `entries`. With `named`, it says whose. `more` is a line about other students. */
export function HistoryRow({ entries, named, more, onPress }) {
  const { joinDetails, shortDay } = useLocale();
  const [first] = entries;
  const content = (
    <HStack gap="md" style={styles.row}>
      <AppIcon name={iconOf(first)} tone="brand" />
      <VStack grow>
        <AppText kind="label">
          {joinDetails(shortDay(first.date), named && first.studentName)}
        </AppText>
        {entries.map((entry) => (
          <HistorySentence key={entry.id} entry={entry} />
        ))}
        {more ? (
          <AppText kind="small" tone="brand">
            {more}
          </AppText>
        ) : null}
      </VStack>
      {onPress && <AppIcon name="chevron-forward" size={18} />}
    </HStack>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

function HistorySentence({ entry }) {
  const { sentence, details } = describeHistory(entry, useLocale());
  return (
    <>
      <AppText>{sentence}</AppText>
      {details.length > 0 && <AppText kind="secondary">{details.join('\n')}</AppText>}
    </>
  );
}

function NamedRow({ entries }) {
  const [{ studentId }] = entries;
  function goToTheirPage() {
    closeSheet();
    goToStudent(studentId);
  }
  return <HistoryRow named entries={entries} onPress={studentId ? goToTheirPage : undefined} />;
}

/** An action on a whole class takes one row, which opens a row for each student. */
export function HistoryActionRow({ entries }) {
  const { t } = useLocale();
  const byStudent = [...groupBy([...entries].reverse(), (entry) => entry.studentId).values()];
  if (byStudent.length === 1) return <NamedRow entries={byStudent[0]} />;
  return (
    <HistoryRow
      named
      entries={byStudent[0]}
      more={t('history.andMore', { others: byStudent.length - 1 })}
      onPress={() => openSheet(ActionEntriesSheet, { byStudent })}
    />
  );
}

function ActionEntriesSheet({ byStudent }) {
  const { t } = useLocale();
  return (
    <SheetFrame title={t('more.history')} detail={t('students.count', { count: byStudent.length })}>
      <ListGroup>
        {byStudent.map((entries) => (
          <NamedRow key={entries[0].id} entries={entries} />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GAP.md, paddingVertical: 10 } });
