// Shown in place of the app when its database cannot be opened. Nothing is deleted or replaced.
import { StyleSheet } from 'react-native';
import { openBooks, turnToToday } from '../../state/books.js';
import { useWords } from '../../state/useWords.js';
import { Down, NothingYet, PushButton } from '../../ui/index.js';
import { useAttempt } from '../attempts.js';

export function BooksWontOpen({ failure }) {
  const { t, problem } = useWords();
  const [retry, busy] = useAttempt(() => openBooks().then(turnToToday));
  return (
    <Down grow style={styles.middle}>
      <NothingYet icon="alert-circle-outline" title={t('start.wontOpen')} detail={problem(failure)}>
        <PushButton title={t('common.tryAgain')} busy={busy} onPress={retry} />
      </NothingYet>
    </Down>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: 'center' } });
