// A rank and a score, as a ranking and a student's results show them.
import { View } from 'react-native';
import { marksOutOf, marksPercent } from '@/rules/marks.js';
import { useWords } from '@/state/useLocale.js';
import { CORNER, Down, Ink, StatusTag, stylesFrom } from '@/ui/index.js';

/** Gold for the first three, and a dash for the unranked. */
export function RankBadge({ rank }) {
  const { t } = useWords();
  const styles = useStyles();
  const leading = rank !== null && rank <= 3;
  return (
    <View
      role="img"
      aria-label={rank ? t('tests.rank', { rank }) : t('tests.unranked')}
      style={[styles.badge, leading && styles.leading]}
    >
      <Ink kind="strong" tone={leading ? 'onGold' : 'secondary'} centred>
        {rank ?? '—'}
      </Ink>
    </View>
  );
}

export function ScoreTrail({ result: { marks, absent }, maxMarks }) {
  const { t, ltr, percent } = useWords();
  if (absent) return <StatusTag tone="bad">{t('register.absent')}</StatusTag>;
  if (marks === null) return <StatusTag tone="secondary">{t('tests.noMarks')}</StatusTag>;
  return (
    <Down align="end">
      <Ink kind="strong">{ltr(marksOutOf(marks, maxMarks))}</Ink>
      <Ink kind="secondary">{percent(marksPercent(marks, maxMarks))}</Ink>
    </Down>
  );
}

const useStyles = stylesFrom((palette) => ({
  badge: {
    minWidth: 36,
    minHeight: 36,
    justifyContent: 'center',
    borderRadius: CORNER.pill,
    backgroundColor: palette.wash.secondary,
  },
  leading: { backgroundColor: palette.fill.gold },
}));
