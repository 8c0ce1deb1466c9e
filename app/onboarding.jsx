// The first run: the language, and the academy's name and fee settings, or a backup to restore.
import { Image, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RestoreButton } from '@/components/backup/restoreActions.jsx';
import { SubmitButton } from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields } from '@/components/settings/AcademyFields.jsx';
import { LanguageChoice } from '@/components/settings/LanguagePicker.jsx';
import { foundAcademy } from '@/data/settings/academy.js';
import { firstRunEntry } from '@/rules/academy.js';
import { writeBooks } from '@/state/database.js';
import { prefer } from '@/state/preferences.js';
import { useWords } from '@/state/useLocale.js';
import { Down, GAP, Ink, stylesFrom } from '@/ui/index.js';

export default function FirstRun() {
  const { t, language, rtl } = useWords();
  const styles = useStyles();
  const form = useEntryForm({
    schema: firstRunEntry,
    initial: { name: '', currency: 'Rs', feeDay: '1', graceDays: '10' },
    save: (typed) => writeBooks(foundAcademy, typed),
    // From here on, the language no longer follows the phone's.
    after: () => prefer({ language }),
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={['top']} style={styles.navy} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Down align="centre" style={[styles.navy, styles.welcome]}>
          <Image aria-hidden source={require('../assets/mark.png')} style={styles.mark} />
          {rtl ? (
            <Image
              alt={t('common.appName')}
              aria-label={t('common.appName')}
              source={require('../assets/wordmark.png')}
              style={styles.wordmark}
            />
          ) : (
            <Ink kind="hero" tone="onFill" role="heading">
              {t('common.appName')}
            </Ink>
          )}
          <Ink tone="onFillSoft" centred>
            {t('start.promise')}
          </Ink>
        </Down>
        <Down gap="md" style={styles.form}>
          <LanguageChoice />
          <AcademyFields form={form} />
          <SubmitButton form={form} title={t('start.begin')} />
          <RestoreButton />
        </Down>
      </ScrollView>
      <SafeAreaView edges={['bottom']} />
    </KeyboardAvoidingView>
  );
}

const useStyles = stylesFrom((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  navy: { backgroundColor: palette.header },
  welcome: { padding: GAP.xl, gap: GAP.xs },
  mark: { width: 80, height: 80 },
  wordmark: { width: 120, height: 60 },
  form: { padding: GAP.lg },
}));
