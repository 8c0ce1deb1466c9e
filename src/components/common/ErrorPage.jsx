// A page shown in place of the whole app. Its children are the buttons that lead out of it.
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorLogRow } from '@/components/settings/ErrorLogRow.jsx';
import { EmptyMessage, GAP, makeStyles } from '@/ui/index.js';

export function ErrorPage(message) {
  const styles = useStyles();
  return (
    <>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <ScrollView contentContainerStyle={styles.middle}>
        <EmptyMessage icon="alert-circle-outline" {...message} />
        <ErrorLogRow />
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  statusBar: { backgroundColor: palette.header },
  middle: { flexGrow: 1, justifyContent: 'center', padding: GAP.lg },
}));
