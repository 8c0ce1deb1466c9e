// Shown in place of the app when its database cannot be opened. Only a restore replaces it.
import { reloadAppAsync } from 'expo';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAttempt } from '@/components/common/actions.js';
import { openBooks, turnToToday } from '@/state/database.js';
import { resumeRestore } from '@/state/restore.js';
import { useWords } from '@/state/useLocale.js';
import { NothingYet, PushButton, stylesFrom } from '@/ui/index.js';
import { RestoreButton } from './restoreActions.jsx';

export function BooksWontOpen({ failure }) {
  const { t, problem } = useWords();
  const styles = useStyles();
  const elsewhere = failure.code === 'openElsewhere';
  // Once another tab has refused it the files, the browser's SQLite never asks for them again.
  const [retry, busy] = useAttempt(() =>
    elsewhere ? reloadAppAsync() : openBooks().then(resumeRestore).then(turnToToday),
  );
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <ScrollView contentContainerStyle={styles.middle}>
        <NothingYet
          icon="alert-circle-outline"
          title={t('start.wontOpen')}
          detail={problem(failure)}
        >
          <PushButton title={t('common.tryAgain')} busy={busy} onPress={retry} />
          {!elsewhere && <RestoreButton />}
        </NothingYet>
      </ScrollView>
    </>
  );
}

const useStyles = stylesFrom((palette) => ({
  statusBar: { backgroundColor: palette.header },
  middle: { flexGrow: 1, justifyContent: 'center' },
}));
