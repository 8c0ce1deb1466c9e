// Shown in place of the app when its database cannot be opened. Only a restore replaces it.
import { reloadAppAsync } from 'expo';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAction } from '@/components/common/actions.js';
import { openAppDatabase, startDay } from '@/state/database.js';
import { resumeRestore } from '@/state/restore.js';
import { useLocale } from '@/state/useLocale.js';
import { AppButton, EmptyMessage, makeStyles } from '@/ui/index.js';
import { RestoreButton } from './restoreActions.jsx';

export function DatabaseErrorScreen({ failure }) {
  const { t, errorText } = useLocale();
  const styles = useStyles();
  const elsewhere = failure.code === 'openElsewhere';
  // Once another tab has refused it the files, the browser's SQLite never asks for them again.
  const [retry, busy] = useAction(() =>
    elsewhere ? reloadAppAsync() : openAppDatabase().then(resumeRestore).then(startDay),
  );
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <ScrollView contentContainerStyle={styles.middle}>
        <EmptyMessage
          icon="alert-circle-outline"
          title={t('onboarding.wontOpen')}
          detail={errorText(failure)}
        >
          <AppButton title={t('common.tryAgain')} busy={busy} onPress={retry} />
          {!elsewhere && <RestoreButton />}
        </EmptyMessage>
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  statusBar: { backgroundColor: palette.header },
  middle: { flexGrow: 1, justifyContent: 'center' },
}));
