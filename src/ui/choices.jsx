// Ways to choose. Each takes `options` as `{ value, label }`, the chosen `value` and `onChange`.
import { ScrollView, Switch, View } from 'react-native';
import { Ink } from './AppText.jsx';
import { GlyphButton, Touch } from './buttons.jsx';
import { Across, Down } from './layout.jsx';
import { stylesFrom, useLook } from './theme.jsx';
import { CORNER, GAP, TARGET } from './tokens.js';

function Lozenge({ label, chosen, role, onPress }) {
  const styles = useStyles();
  return (
    <Touch role={role} aria-checked={chosen} onPress={onPress} style={styles.lozengeTarget}>
      <View style={[styles.lozenge, chosen && styles.lozengeChosen]}>
        <Ink kind="small" tone={chosen ? 'onFill' : 'text'} centred lines={1}>
          {label}
        </Ink>
      </View>
    </Touch>
  );
}

/** One of several, on a line that scrolls to the edges of the page. */
export function ChipLine({ label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.chipLine}
    >
      {options.map((option) => (
        <Lozenge
          key={option.value}
          role="radio"
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

/** The list with `one` taken out if it was there, and added if not. */
export function toggled(list, one) {
  return list.includes(one) ? list.filter((other) => other !== one) : [...list, one];
}

/** Any of several. `value` is a list. */
export function ChipSet({ label, options, value, onChange }) {
  return (
    <View role="group" aria-label={label} style={useStyles().chipSet}>
      {options.map((option) => (
        <Lozenge
          key={option.value}
          role="checkbox"
          label={option.label}
          chosen={value.includes(option.value)}
          onPress={() => onChange(toggled(value, option.value))}
        />
      ))}
    </View>
  );
}

/** Equal segments. An option's `fill` is its colour when chosen: 'brand', 'good', 'bad' or 'gold'. */
export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, style]}>
      {options.map(({ fill = 'brand', ...option }) => {
        const chosen = option.value === value;
        const onFill = fill === 'gold' ? 'onGold' : 'onFill';
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles[fill]]}
          >
            <Ink kind={chosen ? 'small' : 'secondary'} tone={chosen ? onFill : 'secondary'} centred>
              {option.label}
            </Ink>
          </Touch>
        );
      })}
    </View>
  );
}

/** One segment on its own, which turns red while it is `on`. */
export function ToggleButton({ title, on, ...touch }) {
  const styles = useStyles();
  return (
    <Touch
      role="checkbox"
      aria-checked={on}
      style={[styles.box, styles.toggle, on && styles.bad]}
      {...touch}
    >
      <Ink kind="secondary" tone={on ? 'onFill' : 'secondary'}>
        {title}
      </Ink>
    </Touch>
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
      contentContainerStyle={styles.tabLine}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touch
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, chosen && styles.tabChosen]}
          >
            <Ink kind="small" tone={chosen ? 'brand' : 'secondary'} centred lines={1}>
              {option.label}
            </Ink>
          </Touch>
        );
      })}
    </ScrollView>
  );
}

/** Back and forward around a day or a month. Either is `{ label, onPress, disabled }`. */
export function BackAndForth({ back, forward, children }) {
  const styles = useStyles();
  return (
    <Across style={styles.box} gap="xs">
      <GlyphButton icon="chevron-back" {...back} />
      <Down grow>{children}</Down>
      <GlyphButton icon="chevron-forward" {...forward} />
    </Across>
  );
}

export function SwitchLine({ label, detail, value, onChange }) {
  const { palette } = useLook();
  const styles = useStyles();
  return (
    <Across gap="md" style={styles.switchLine}>
      <Down grow>
        <Ink>{label}</Ink>
        {detail ? <Ink kind="secondary">{detail}</Ink> : null}
      </Down>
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
    </Across>
  );
}

const useStyles = stylesFrom((palette) => {
  const boxed = { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.card };
  const fills = Object.entries(palette.fill).map(([name, backgroundColor]) => [
    name,
    { backgroundColor },
  ]);
  return {
    ...Object.fromEntries(fills),
    lozengeTarget: { maxWidth: '100%' },
    lozenge: {
      ...boxed,
      minWidth: TARGET,
      minHeight: 36,
      justifyContent: 'center',
      paddingHorizontal: GAP.md,
      borderRadius: CORNER.pill,
    },
    lozengeChosen: { backgroundColor: palette.fill.brand, borderColor: palette.fill.brand },
    bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.lg },
    chipLine: { gap: 6, paddingHorizontal: GAP.lg },
    chipSet: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.sm },
    segments: { ...boxed, flexDirection: 'row', borderRadius: CORNER.sm, overflow: 'hidden' },
    segment: { flex: 1, paddingHorizontal: 1 },
    tabLine: { flexGrow: 1 },
    tabs: { flexGrow: 0, borderBottomWidth: 1, borderBottomColor: palette.border },
    tab: {
      flexGrow: 1,
      minWidth: TARGET,
      paddingHorizontal: GAP.xs,
      borderBottomWidth: 3,
      borderBottomColor: 'transparent',
    },
    tabChosen: { borderBottomColor: palette.fill.gold },
    box: { ...boxed, borderRadius: CORNER.sm },
    toggle: { paddingHorizontal: GAP.sm },
    switchLine: { minHeight: TARGET },
  };
});
