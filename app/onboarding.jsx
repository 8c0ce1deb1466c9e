// The first run: the language, and an academy's or a tutor's settings, or a backup to restore.
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RestoreButton } from '@/components/backup/restoreActions.jsx';
import { SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields, OwnerKindField } from '@/components/settings/AcademyFields.jsx';
import { LanguagePicker } from '@/components/settings/LanguagePicker.jsx';
import { WelcomeBanner } from '@/components/settings/WelcomeBanner.jsx';
import { createAcademy } from '@/data/settings/academy.js';
import { readPhoneRegion } from '@/device/region.js';
import { useLocale } from '@/i18n/useLocale.js';
import { onboardingSchema } from '@/rules/academy.js';
import { guessCountry, usualCurrency } from '@/rules/countries.js';
import { runWrite, useToday } from '@/state/database.js';
import { savePreferences } from '@/state/preferences.js';
import { AppText, GAP, HStack, VStack, makeStyles } from '@/ui/index.js';

export default function OnboardingScreen() {
  const { t, language, date } = useLocale();
  const styles = useStyles();
  const [country] = useState(() => guessCountry(readPhoneRegion()));
  const form = useSchemaForm({
    schema: onboardingSchema,
    initial: {
      tutoring: false,
      name: '',
      country,
      currency: usualCurrency(country),
      feeDay: '1',
      graceDays: '10',
    },
    save: (typed) => runWrite(createAcademy, typed),
    // From here on, the language no longer follows the phone's.
    after: () => savePreferences({ language }),
  });
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView edges={['top']} style={styles.statusBar} />
      <ScrollView keyboardShouldPersistTaps="handled">
        <WelcomeBanner />
        <VStack gap="md" style={styles.form}>
          <LanguagePicker />
          <OwnerKindField form={form} />
          <AcademyFields form={form} firstRun />
        </VStack>
      </ScrollView>
      <SafeAreaView edges={['bottom']} style={styles.footer}>
        <AppText kind="secondary">{t('onboarding.today', { date: date(useToday()) })}</AppText>
        <HStack even>
          <RestoreButton />
          <SubmitButton form={form} title={t('onboarding.begin')} />
        </HStack>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  statusBar: { backgroundColor: palette.header },
  form: { padding: GAP.lg },
  footer: {
    gap: GAP.sm,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.card,
  },
}));
