// Things that only tell: tags, bars, figures, notices and empty states.
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Glyph, Ink } from './AppText.jsx';
import { PushButton, Touch } from './buttons.jsx';
import { Across, Down } from './layout.jsx';
import { stylesFrom, useLook } from './theme.jsx';
import { CORNER, GAP, TONES } from './tokens.js';

/** A status, as a word on its tint. */
export function StatusTag({ tone, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <Ink kind="label" tone={tone} lines={1}>
        {children}
      </Ink>
    </View>
  );
}

function fillFor(percent) {
  if (percent >= 70) return 'good';
  return percent >= 40 ? 'gold' : 'bad';
}

/** A bar: green from 70% and amber from 40%, unless `fill` names its colour. */
export function Gauge({ label, percent, fill = fillFor(percent) }) {
  const styles = useStyles();
  const filled = { width: `${percent}%`, backgroundColor: useLook().palette.fill[fill] };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, filled]} />
    </View>
  );
}

function ReadAsOne({ name, onPress, children }) {
  if (onPress)
    return (
      <Touch label={name} onPress={onPress}>
        {children}
      </Touch>
    );
  return (
    <View accessible role="group" aria-label={name}>
      {children}
    </View>
  );
}

/** A label over its value. With `onPress` it opens the list behind the figure. */
export function Tally({ label, value, tone, kind = 'strong', onPress }) {
  return (
    <ReadAsOne name={`${label} ${value}`} onPress={onPress}>
      <Ink kind="secondary">{label}</Ink>
      <Ink kind={kind} tone={tone}>
        {value}
      </Ink>
    </ReadAsOne>
  );
}

/** Tallies side by side. One that has no room drops below, so that no amount breaks in two. */
export function Tallies({ children }) {
  const styles = useStyles();
  return (
    <Across wrap style={styles.tallies}>
      {Children.map(children, (tally) => (
        <View style={styles.share}>{tally}</View>
      ))}
    </Across>
  );
}

/** A tally on one line, with the value at its end. */
export function TallyLine({ label, value, tone, kind = 'strong', onPress }) {
  return (
    <ReadAsOne name={`${label} ${value}`} onPress={onPress}>
      <Across>
        <Ink kind="secondary" grow>
          {label}
        </Ink>
        <Ink kind={kind} tone={tone}>
          {value}
        </Ink>
      </Across>
    </ReadAsOne>
  );
}

const ADVICE_ICONS = {
  bad: 'alert-circle',
  warn: 'warning',
  info: 'information-circle',
  good: 'checkmark-circle',
};

/** A tinted message, with an optional `action` as `{ title, onPress }`. */
export function Advice({ tone = 'info', action, children }) {
  const styles = useStyles();
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.advice, styles[tone]]}>
      <Across>
        <Glyph name={ADVICE_ICONS[tone]} size={20} tone={tone} />
        <Ink kind="secondary" tone="text" grow>
          {children}
        </Ink>
      </Across>
      {action ? <PushButton kind="outline" {...action} /> : null}
    </View>
  );
}

/** What a list shows when it is empty. Its children are the buttons for the next step. */
export function NothingYet({ icon, title, detail, children }) {
  const styles = useStyles();
  return (
    <Down gap="sm" align="centre" style={styles.nothing}>
      <View style={[styles.halo, styles.brand]}>
        <Glyph name={icon} size={32} tone="brand" />
      </View>
      <Ink kind="heading" centred>
        {title}
      </Ink>
      {detail ? (
        <Ink kind="secondary" centred>
          {detail}
        </Ink>
      ) : null}
      <Down gap="sm" style={styles.nextSteps}>
        {children}
      </Down>
    </Down>
  );
}

export function Waiting() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t('common.waiting')}
      color={useLook().palette.brand}
      style={useStyles().nothing}
    />
  );
}

const useStyles = stylesFrom((palette) => ({
  ...Object.fromEntries(TONES.map((tone) => [tone, { backgroundColor: palette.wash[tone] }])),
  tag: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: CORNER.pill },
  track: {
    height: 8,
    borderRadius: CORNER.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  bar: { height: 8, borderRadius: CORNER.pill },
  tallies: { columnGap: GAP.lg },
  share: { flexGrow: 1 },
  advice: { padding: GAP.md, gap: GAP.sm, borderRadius: CORNER.sm },
  nothing: { padding: GAP.xl },
  halo: { padding: GAP.lg, borderRadius: CORNER.pill },
  nextSteps: { marginTop: GAP.xs, minWidth: 200 },
}));
