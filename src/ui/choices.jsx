// Ways to choose. Each takes `options` as `{ value, label }`, the chosen `value` and `onChange`.
import { memo, useCallback, useDeferredValue } from 'react';
import { ScrollView, Switch, View } from 'react-native';
import { AppText } from './AppText.jsx';
import { IconOnlyButton, Touchable } from './buttons.jsx';
import { HStack, VStack } from './layout.jsx';
import { makeStyles, useTheme } from './theme.jsx';
import { GAP, RADIUS, TOUCH_TARGET } from './tokens.js';

// More chips than fit on a line, and than fit on a screen under other fields.
const FIRST_IN_ROW = 8;
const FIRST_IN_GROUP = 16;

/** Of many `options`, those after the `first` few are drawn a moment later than the screen. */
function useDrawnOptions(options, first) {
  return options.slice(0, useDeferredValue(Math.max(first, options.length), first));
}

const ChoiceChip = memo(function ChoiceChip({ label, value, chosen, role, onChoose }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={chosen}
      onPress={() => onChoose(value)}
      style={styles.chipTarget}
    >
      <View style={[styles.chip, chosen && styles.chipChosen]}>
        <AppText kind="small" tone={chosen ? 'onFill' : 'text'} centered lines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
});

/** One of several, on a line that scrolls to the edges of the page. */
export function ChipRow({ label, options, value, onChange }) {
  const drawn = useDrawnOptions(options, FIRST_IN_ROW);
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chipRow}
    >
      {drawn.map((option) => (
        <ChoiceChip
          key={option.value}
          role="radio"
          label={option.label}
          value={option.value}
          chosen={option.value === value}
          onChoose={onChange}
        />
      ))}
    </ScrollView>
  );
}

/** The list with `one` taken out if it was there, and added if not. */
export function toggleItem(list, one) {
  return list.includes(one) ? list.filter((other) => other !== one) : [...list, one];
}

/** Any of several. `value` is a list. */
export function ChipGroup({ label, options, value, onChange }) {
  const toggle = useCallback((one) => onChange(toggleItem(value, one)), [onChange, value]);
  return (
    <View role="group" aria-label={label} style={useStyles().chipSet}>
      {useDrawnOptions(options, FIRST_IN_GROUP).map((option) => (
        <ChoiceChip
          key={option.value}
          role="checkbox"
          label={option.label}
          value={option.value}
          chosen={value.includes(option.value)}
          onChoose={toggle}
        />
      ))}
    </View>
  );
}

/**
 * Equal segments. An option's `fill` is its colour when chosen: 'brand', 'good', 'bad' or 'gold'.
 * Its `short` is shown in place of its label. `small` sets the words smaller, for a row of a list.
 */
export function SegmentedButtons({ label, options, value, onChange, small, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, style]}>
      {options.map(({ fill = 'brand', ...option }) => {
        const chosen = option.value === value;
        const onFill = fill === 'gold' ? 'onGold' : 'onFill';
        const kind = chosen ? 'small' : 'secondary';
        return (
          <Touchable
            key={option.value}
            label={option.short ? option.label : undefined}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles[fill]]}
          >
            <AppText
              kind={small && !option.short ? 'label' : kind}
              tone={chosen ? onFill : 'secondary'}
              centered
            >
              {option.short || option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** One segment on its own, which turns red while it is `on`. */
export function ToggleButton({ title, on, ...touch }) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      style={[styles.box, styles.toggle, on && styles.bad]}
      {...touch}
    >
      <AppText kind="secondary" tone={on ? 'onFill' : 'secondary'}>
        {title}
      </AppText>
    </Touchable>
  );
}

export function UnderlinedTabs({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.tabs}
      contentContainerStyle={styles.tabRow}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.tabChosen]}
          >
            <AppText kind="small" tone={chosen ? 'brand' : 'secondary'} centered lines={1}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

/** Back and forward around a day or a month. Either is `{ label, onPress, disabled }`. */
export function ArrowStepper({ back, forward, children }) {
  const styles = useStyles();
  return (
    <HStack style={styles.box} gap="xs">
      <IconOnlyButton icon="chevron-back" repeatable {...back} />
      <VStack grow>{children}</VStack>
      <IconOnlyButton icon="chevron-forward" repeatable {...forward} />
    </HStack>
  );
}

export function SwitchRow({ label, detail, value, onChange }) {
  const { palette } = useTheme();
  const styles = useStyles();
  return (
    <HStack gap="md" style={styles.switchRow}>
      <VStack grow>
        <AppText>{label}</AppText>
        {detail ? <AppText kind="secondary">{detail}</AppText> : null}
      </VStack>
      {/* The browser's switch draws its thumb outside the track when right to left. */}
      <View dir="ltr">
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.outline, true: palette.fill.brand }}
          thumbColor={palette.onFill}
          activeThumbColor={palette.onFill}
        />
      </View>
    </HStack>
  );
}

const useStyles = makeStyles((palette) => {
  const boxed = { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card };
  const fills = Object.entries(palette.fill).map(([name, backgroundColor]) => [
    name,
    { backgroundColor },
  ]);
  return {
    ...Object.fromEntries(fills),
    chipTarget: { maxWidth: '100%' },
    chip: {
      ...boxed,
      minWidth: TOUCH_TARGET,
      minHeight: 36,
      justifyContent: 'center',
      paddingHorizontal: GAP.md,
      borderRadius: RADIUS.pill,
    },
    chipChosen: { backgroundColor: palette.fill.brand, borderColor: palette.fill.brand },
    bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.lg },
    chipRow: { gap: 6, paddingHorizontal: GAP.lg },
    chipSet: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.sm },
    segments: { ...boxed, flexDirection: 'row', borderRadius: RADIUS.sm, overflow: 'hidden' },
    segment: { flex: 1, paddingHorizontal: 1 },
    tabRow: { flexGrow: 1 },
    tabs: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: palette.border },
    tab: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET,
      paddingHorizontal: GAP.xs,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    tabChosen: { borderBottomColor: palette.fill.gold },
    box: { ...boxed, borderRadius: RADIUS.sm },
    toggle: { paddingHorizontal: GAP.sm },
    switchRow: { minHeight: TOUCH_TARGET },
  };
});
