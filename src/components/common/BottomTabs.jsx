// The tab bar.
import { memo } from 'react';
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { AppIcon, AppText, Touchable, makeStyles } from '@/ui/index.js';

/** Each tab's route, with its icon. */
export const TAB_ICONS = {
  index: 'home',
  students: 'people',
  classes: 'book',
  collection: 'wallet',
  more: 'ellipsis-horizontal',
};

export function BottomTabs({ state, navigation, insets }) {
  const styles = useStyles();
  const overHomeBar = { paddingBottom: insets.bottom };
  return (
    <View role="tablist" style={[styles.bar, overHomeBar]}>
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          chosen={index === state.index}
          navigate={navigation.navigate}
        />
      ))}
    </View>
  );
}

const TabButton = memo(function TabButton({ name, chosen, navigate }) {
  const { t } = useLocale();
  const tone = chosen ? 'brand' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={chosen}
      onPress={() => navigate(name)}
      style={useStyles().tab}
    >
      <AppIcon
        name={chosen ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
        tone={tone}
        size={23}
      />
      <AppText kind="label" tone={tone} lines={1} centered>
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
});

const useStyles = makeStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  tab: { flexGrow: 1, flexShrink: 1, minWidth: 48, minHeight: 58, alignItems: 'center' },
}));
