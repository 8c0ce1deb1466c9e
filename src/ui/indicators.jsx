// Things that only tell: tags, bars, figures, notices and empty states.
import { Children, memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useLocale } from '../i18n/useLocale.js';
import { AppIcon, AppText } from './AppText.jsx';
import { AppButton, Touchable } from './buttons.jsx';
import { HStack, VStack } from './layout.jsx';
import { makeStyles, useTheme } from './theme.jsx';
import { GAP, RADIUS, TONES } from './tokens.js';

/** A status, as a word on its tint. */
export const StatusTag = memo(function StatusTag({ tone, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, styles[tone]]}>
      <AppText kind="label" tone={tone} lines={1}>
        {children}
      </AppText>
    </View>
  );
});

function fillFor(percent) {
  if (percent >= 70) return 'good';
  return percent >= 40 ? 'gold' : 'bad';
}

/** A bar: green from 70% and amber from 40%, unless `fill` names its colour. */
export function PercentBar({ label, percent, fill = fillFor(percent) }) {
  const styles = useStyles();
  const filled = { width: `${percent}%`, backgroundColor: useTheme().palette.fill[fill] };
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

function AccessibleGroup({ name, onPress, children }) {
  if (onPress)
    return (
      <Touchable label={name} onPress={onPress}>
        {children}
      </Touchable>
    );
  return (
    <View accessible role="group" aria-label={name}>
      {children}
    </View>
  );
}

/** A label over its value. With `onPress` it opens the list behind the figure. */
export function FigureText({ label, value, tone, kind = 'strong', onPress }) {
  return (
    <AccessibleGroup name={`${label} ${value}`} onPress={onPress}>
      <AppText kind="secondary">{label}</AppText>
      <AppText kind={kind} tone={tone}>
        {value}
      </AppText>
    </AccessibleGroup>
  );
}

/** Figures side by side. One that has no room drops below, so that no amount breaks in two. */
export function FigureGroup({ children }) {
  const styles = useStyles();
  return (
    <HStack wrap style={styles.figures}>
      {Children.map(children, (figure) => (
        <View style={styles.share}>{figure}</View>
      ))}
    </HStack>
  );
}

/** A figure on one line, with the value at its end. */
export function FigureRow({ label, value, tone, kind = 'strong', onPress }) {
  return (
    <AccessibleGroup name={`${label} ${value}`} onPress={onPress}>
      <HStack>
        <AppText kind="secondary" grow>
          {label}
        </AppText>
        <AppText kind={kind} tone={tone}>
          {value}
        </AppText>
      </HStack>
    </AccessibleGroup>
  );
}

const NOTICE_ICONS = {
  bad: 'alert-circle',
  warn: 'warning',
  info: 'information-circle',
  good: 'checkmark-circle',
};

/** A tinted message, with an optional `action` as `{ title, onPress }`. */
export function Notice({ tone = 'info', action, children }) {
  const styles = useStyles();
  return (
    <View role={tone === 'bad' ? 'alert' : undefined} style={[styles.notice, styles[tone]]}>
      <HStack>
        <AppIcon name={NOTICE_ICONS[tone]} size={20} tone={tone} />
        <AppText kind="secondary" tone="text" grow>
          {children}
        </AppText>
      </HStack>
      {action ? <AppButton kind="outline" {...action} /> : null}
    </View>
  );
}

/** One tinted line about something that needs attention, which opens it. */
export function AttentionRow({ tone = 'warn', icon = NOTICE_ICONS[tone], text, ...touch }) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.attention, styles[tone]]} {...touch}>
      <AppIcon name={icon} size={20} tone={tone} />
      <AppText kind="small" grow>
        {text}
      </AppText>
      <AppIcon name="chevron-forward" size={18} />
    </Touchable>
  );
}

/** What a list shows when it is empty. Its children are the buttons for the next step. */
export function EmptyMessage({ icon, title, detail, children }) {
  const styles = useStyles();
  return (
    <VStack gap="sm" align="center" style={styles.empty}>
      <View style={[styles.iconCircle, styles.brand]}>
        <AppIcon name={icon} size={32} tone="brand" />
      </View>
      <AppText kind="heading" centered>
        {title}
      </AppText>
      {detail ? (
        <AppText kind="secondary" centered>
          {detail}
        </AppText>
      ) : null}
      <VStack gap="sm" style={styles.nextSteps}>
        {children}
      </VStack>
    </VStack>
  );
}

export function LoadingIndicator() {
  const { t } = useLocale();
  return (
    <ActivityIndicator
      aria-label={t('common.waiting')}
      color={useTheme().palette.brand}
      style={useStyles().empty}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  ...Object.fromEntries(TONES.map((tone) => [tone, { backgroundColor: palette.wash[tone] }])),
  tag: { paddingHorizontal: 9, paddingVertical: 2, borderRadius: RADIUS.pill },
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
    overflow: 'hidden',
  },
  bar: { height: 8, borderRadius: RADIUS.pill },
  figures: { columnGap: GAP.lg },
  share: { flexGrow: 1 },
  notice: { padding: GAP.md, gap: GAP.sm, borderRadius: RADIUS.sm },
  attention: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.md,
  },
  empty: { padding: GAP.xl },
  iconCircle: { padding: GAP.lg, borderRadius: RADIUS.pill },
  nextSteps: { marginTop: GAP.xs, minWidth: 200 },
}));
