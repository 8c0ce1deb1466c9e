// A position and a score, as a ranking and a student's results show them.
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { isTopPosition, marksOutOf, marksPercent } from '@/rules/marks.js';
import { AppText, HStack, RADIUS, StatusTag, VStack, makeStyles } from '@/ui/index.js';

/** Gold for the first three, and a dash for those with none. */
export function PositionBadge({ position }) {
  const { t } = useLocale();
  const styles = useStyles();
  const leading = isTopPosition(position);
  return (
    <View
      role="img"
      aria-label={position ? t('tests.position', { position }) : t('tests.noPosition')}
      style={[styles.badge, leading && styles.leading]}
    >
      <AppText kind="strong" tone={leading ? 'onGold' : 'secondary'} centered>
        {position ?? '—'}
      </AppText>
    </View>
  );
}

/** The marks over their percentage, or `inline` beside it. */
export function ScoreTrail({ result: { marks, absent, grade }, maxMarks, inline }) {
  const { t, ltr, percent, joinDetails } = useLocale();
  if (absent) return <StatusTag tone="bad">{t('attendance.absent')}</StatusTag>;
  if (marks === null) return <StatusTag tone="secondary">{t('tests.noMarks')}</StatusTag>;
  const Stack = inline ? HStack : VStack;
  return (
    <Stack align="end">
      <AppText kind="strong">{ltr(marksOutOf(marks, maxMarks))}</AppText>
      <AppText kind="secondary">
        {joinDetails(percent(marksPercent(marks, maxMarks)), grade)}
      </AppText>
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    minWidth: 32,
    minHeight: 32,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.wash.secondary,
  },
  leading: { backgroundColor: palette.fill.gold },
}));
