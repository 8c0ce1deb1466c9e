// The theme and the accent colour.
import { StyleSheet, View } from 'react-native';
import { tryAndTell } from '@/components/common/actions.js';
import { THEMES, prefer, usePreferences } from '@/state/preferences.js';
import { useWords } from '@/state/useLocale.js';
import {
  ACCENTS,
  Glyph,
  Labelled,
  Segments,
  TARGET,
  Touch,
  paletteFor,
  useLook,
} from '@/ui/index.js';

export function LookChoices() {
  const { t } = useWords();
  const { mode } = useLook();
  const chosen = usePreferences();
  const themes = THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <>
      <Labelled label={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={themes}
          value={chosen.theme}
          onChange={(theme) => tryAndTell(() => prefer({ theme }))}
        />
      </Labelled>
      <Labelled label={t('settings.accent')}>
        <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
          {Object.keys(ACCENTS).map((accent) => {
            const colour = { backgroundColor: paletteFor(mode, accent).fill.brand };
            return (
              <Touch
                key={accent}
                role="radio"
                label={t(`settings.accents.${accent}`)}
                aria-checked={accent === chosen.accent}
                onPress={() => tryAndTell(() => prefer({ accent }))}
                style={styles.target}
              >
                <View style={[styles.swatch, colour]}>
                  {accent === chosen.accent && <Glyph name="checkmark" tone="onFill" />}
                </View>
              </Touch>
            );
          })}
        </View>
      </Labelled>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: TARGET, alignItems: 'center' },
  swatch: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
