// The theme and the accent colour.
import { StyleSheet, View } from 'react-native';
import { runAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { THEMES, savePreferences, usePreferences } from '@/state/preferences.js';
import {
  ACCENTS,
  AppIcon,
  FieldFrame,
  SegmentedButtons,
  TOUCH_TARGET,
  Touchable,
  paletteFor,
  useTheme,
} from '@/ui/index.js';

export function ThemeSettings() {
  const { t } = useLocale();
  const { mode } = useTheme();
  const chosen = usePreferences();
  const themes = THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }));
  return (
    <>
      <FieldFrame label={t('settings.theme')}>
        <SegmentedButtons
          label={t('settings.theme')}
          options={themes}
          value={chosen.theme}
          onChange={(theme) => runAction(() => savePreferences({ theme }))}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.accent')}>
        <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
          {Object.keys(ACCENTS).map((accent) => {
            const colour = { backgroundColor: paletteFor(mode, accent).fill.brand };
            return (
              <Touchable
                key={accent}
                role="radio"
                label={t(`settings.accents.${accent}`)}
                aria-checked={accent === chosen.accent}
                onPress={() => runAction(() => savePreferences({ accent }))}
                style={styles.target}
              >
                <View style={[styles.swatch, colour]}>
                  {accent === chosen.accent && <AppIcon name="checkmark" tone="onFill" />}
                </View>
              </Touchable>
            );
          })}
        </View>
      </FieldFrame>
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: TOUCH_TARGET, alignItems: 'center' },
  swatch: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
