// The first run: the language, and the academy's name and fee settings, or a backup to restore.
import { Image, KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RestoreButton } from '@/components/backup/restoreActions.jsx';
import { SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields } from '@/components/settings/AcademyFields.jsx';
import { LanguagePicker } from '@/components/settings/LanguagePicker.jsx';
import { createAcademy } from '@/data/settings/academy.js';
import { useLocale } from '@/i18n/useLocale.js';
import { onboardingSchema } from '@/rules/academy.js';
import { runWrite, useToday } from '@/state/database.js';
import { savePreferences } from '@/state/preferences.js';
import { AppText, GAP, VStack, makeStyles } from '@/ui/index.js';

export default function OnboardingScreen() {
  const { t, language, rtl, date } = useLocale();
  const styles = useStyles();
  const form = useSchemaForm({
    schema: onboardingSchema,
    initial: { name: '', currency: 'Rs', feeDay: '1', graceDays: '10' },
    save: (typed) => runWrite(createAcademy, typed),
    // From here on, the language no longer follows the phone's.
    after: () => savePreferences({ language }),
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={['top']} style={styles.navy} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <VStack align="centre" style={[styles.navy, styles.welcome]}>
          <Image aria-hidden source={require('../assets/mark.png')} style={styles.mark} />
          {rtl ? (
            <Image
              alt={t('common.appName')}
              aria-label={t('common.appName')}
              source={require('../assets/wordmark.png')}
              style={styles.wordmark}
            />
          ) : (
            <AppText kind="hero" tone="onFill" role="heading">
              {t('common.appName')}
            </AppText>
          )}
          <AppText tone="onFillSoft" centered>
            {t('onboarding.promise')}
          </AppText>
        </VStack>
        <VStack gap="md" style={styles.form}>
          <LanguagePicker />
          <AcademyFields form={form} />
          <AppText kind="secondary">{t('onboarding.today', { date: date(useToday()) })}</AppText>
          <SubmitButton form={form} title={t('onboarding.begin')} />
          <RestoreButton />
        </VStack>
      </ScrollView>
      <SafeAreaView edges={['bottom']} />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  navy: { backgroundColor: palette.header },
  welcome: { padding: GAP.xl, gap: GAP.xs },
  mark: { width: 80, height: 80 },
  wordmark: { width: 120, height: 60 },
  form: { padding: GAP.lg },
}));
