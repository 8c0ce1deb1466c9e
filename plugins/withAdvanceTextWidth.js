// A config plugin that keeps short Urdu labels whole. React Native sizes a text's box by its letters'
// advances, but Android 15 wraps by their ink, so a last word that overhangs drops out of sight.
const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: 'AppTextView', parent: 'Widget.AppCompat.TextView' };

module.exports = function withAdvanceTextWidth(appConfig) {
  return withAndroidStyles(appConfig, (config) => {
    for (const item of [
      { parent: TEXT_STYLE, name: 'android:useBoundsForWidth', value: 'false', targetApi: '35' },
      {
        parent: getAppThemeGroup(),
        name: 'android:textViewStyle',
        value: `@style/${TEXT_STYLE.name}`,
      },
    ])
      config.modResults = assignStylesValue(config.modResults, { add: true, ...item });
    return config;
  });
};
