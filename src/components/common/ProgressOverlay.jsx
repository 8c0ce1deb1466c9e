// Covers the screens during a backup, restore, import or export, and shows how far it has come.
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLongWork } from '@/state/progress.js';
import { useWords } from '@/state/useLocale.js';
import { Covered } from '@/ui/Layer';
import { Across, GAP, Gauge, Ink, Slab, stylesFrom, useLook } from '@/ui/index.js';
import { useBackKey } from '@/ui/useBackKey';

export function WorkCurtain({ children }) {
  const step = useLongWork((work) => work.step);
  return (
    <>
      <Covered covered={step !== null}>{children}</Covered>
      {step !== null && <WorkProgress step={step} />}
    </>
  );
}

function WorkProgress({ step }) {
  const { t, percent } = useWords();
  const styles = useStyles();
  const done = useLongWork((work) => work.percent);
  const title = t(`work.${step}`);
  // Back would leave the screen, or the app, under the work.
  useBackKey(() => {});
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Slab role="dialog" aria-label={title} aria-modal style={styles.card}>
        <Across>
          <ActivityIndicator color={useLook().palette.brand} aria-hidden />
          <Ink kind="heading" aria-live="polite" grow>
            {title}
          </Ink>
          <Ink kind="secondary">{percent(done)}</Ink>
        </Across>
        <Gauge label={title} percent={done} fill="gold" />
        <Ink kind="secondary">{t('work.keepOpen')}</Ink>
      </Slab>
    </View>
  );
}

const useStyles = stylesFrom((palette) => ({
  scrim: { backgroundColor: palette.scrim, justifyContent: 'center', padding: GAP.lg },
  card: { paddingVertical: GAP.lg, gap: GAP.md },
}));
