// A rank and a score, as a ranking and a student's results show them.
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { marksOutOf, marksPercent } from '@/rules/marks.js';
import { AppText, RADIUS, StatusTag, VStack, makeStyles } from '@/ui/index.js';

/** Gold for the first three, and a dash for the unranked. */
export function RankBadge({ rank }) {
  const { t } = useLocale();
  const styles = useStyles();
  const leading = rank !== null && rank <= 3;
  return (
    <View
      role="img"
      aria-label={rank ? t('tests.rank', { rank }) : t('tests.unranked')}
      style={[styles.badge, leading && styles.leading]}
    >
      <AppText kind="strong" tone={leading ? 'onGold' : 'secondary'} centered>
        {rank ?? '—'}
      </AppText>
    </View>
  );
}

export function ScoreTrail({ result: { marks, absent }, maxMarks }) {
  const { t, ltr, percent } = useLocale();
  if (absent) return <StatusTag tone="bad">{t('attendance.absent')}</StatusTag>;
  if (marks === null) return <StatusTag tone="secondary">{t('tests.noMarks')}</StatusTag>;
  return (
    <VStack align="end">
      <AppText kind="strong">{ltr(marksOutOf(marks, maxMarks))}</AppText>
      <AppText kind="secondary">{percent(marksPercent(marks, maxMarks))}</AppText>
    </VStack>
  );
}

const useStyles = makeStyles((palette) => ({
  badge: {
    minWidth: 36,
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.wash.secondary,
  },
  leading: { backgroundColor: palette.fill.gold },
}));
