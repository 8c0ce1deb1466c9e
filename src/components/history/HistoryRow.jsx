// An entry of the history, or all the entries of one action.
import { StyleSheet } from 'react-native';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { describeHistory } from '@/i18n/historyText.js';
import { useLocale } from '@/i18n/useLocale.js';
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

export function NoHistory() {
  const { t } = useLocale();
  return (
    <EmptyMessage icon="time-outline" title={t('history.none')} detail={t('history.noneHint')} />
  );
}

/** With `named`, it says whose entry it is. `more` is a line about the rest of the action. */
export function HistoryRow({ entry, named, more, onPress }) {
  const locale = useLocale();
  const { sentence, details } = describeHistory(entry, locale);
  const content = (
    <HStack style={styles.row}>
      <VStack grow>
        <AppText kind="label">
          {locale.joinDetails(locale.shortDay(entry.date), named && entry.studentName)}
        </AppText>
        <AppText>{sentence}</AppText>
        {details.length > 0 && <AppText kind="secondary">{details.join('\n')}</AppText>}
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

function NamedRow({ entry }) {
  function goToTheirPage() {
    closeSheet();
    goToStudent(entry.studentId);
  }
  return <HistoryRow named entry={entry} onPress={entry.studentId ? goToTheirPage : undefined} />;
}

/** An action on a whole class takes one row, which opens all its entries. */
export function HistoryActionRow({ entries }) {
  const { t } = useLocale();
  if (entries.length === 1) return <NamedRow entry={entries[0]} />;
  return (
    <HistoryRow
      named
      entry={entries[0]}
      more={t('history.andMore', { others: entries.length - 1 })}
      onPress={() => openSheet(ActionEntriesSheet, { entries })}
    />
  );
}

function ActionEntriesSheet({ entries }) {
  return (
    <SheetFrame title={useLocale().t('more.history')}>
      <ListGroup>
        {entries.map((entry) => (
          <NamedRow key={entry.id} entry={entry} />
        ))}
      </ListGroup>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: GAP.md, paddingVertical: 10 } });
