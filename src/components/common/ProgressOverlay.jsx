// Covers the screens during long work such as a backup or an import, and shows how far it has come.
import { useKeepAwake } from 'expo-keep-awake';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { useProgress } from '@/state/progress.js';
import { Layer } from '@/ui/Layer';
import { AppText, GAP, HStack, PercentBar, Surface, makeStyles, useTheme } from '@/ui/index.js';
import { useBackKey } from '@/ui/useBackKey';

export function ProgressOverlay({ children }) {
  const step = useProgress((work) => work.step);
  return (
    <>
      <Layer covered={step !== null}>{children}</Layer>
      {step !== null && <ProgressDialog step={step} />}
    </>
  );
}

function ProgressDialog({ step }) {
  const { t, percent } = useLocale();
  const styles = useStyles();
  const done = useProgress((work) => work.percent);
  const title = t(`progress.${step}`);
  // Back would leave the screen, or the app, under the work.
  useBackKey(() => {});
  // When the screen times out, Android stops the timers that the work runs on.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Surface role="dialog" aria-label={title} aria-modal style={styles.card}>
        <HStack>
          <ActivityIndicator color={useTheme().palette.brand} aria-hidden />
          <AppText kind="heading" aria-live="polite" grow>
            {title}
          </AppText>
          <AppText kind="secondary">{percent(done)}</AppText>
        </HStack>
        <PercentBar label={title} percent={done} fill="gold" />
        <AppText kind="secondary">{t('progress.keepOpen')}</AppText>
      </Surface>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim, justifyContent: 'center', padding: GAP.lg },
  card: { paddingVertical: GAP.lg, gap: GAP.md },
}));
