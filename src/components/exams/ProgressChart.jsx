// A student's latest percentages as bars, oldest first. Exams are gold.
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, GAP, HStack, Separator, Subheading, Surface, makeStyles } from '@/ui/index.js';

const MOST_BARS = 6;
const TALLEST = 88;

/** `results` are newest first. With fewer than two there is no progress to draw. */
export function ProgressChart({ results }) {
  const { t, list, percent, shortMonthName } = useLocale();
  const styles = useStyles();
  const points = results
    .filter((result) => result.percent !== null)
    .slice(0, MOST_BARS)
    .reverse();
  if (points.length < 2) return null;
  const mixed = points.some(({ examId }) => examId) && points.some(({ testId }) => testId);
  return (
    <Surface>
      <HStack>
        <Subheading grow>{t('exams.progress')}</Subheading>
        {mixed && (
          <HStack gap="xs">
            <View style={[styles.swatch, styles.exam]} />
            <AppText kind="secondary">{t('exams.title')}</AppText>
          </HStack>
        )}
      </HStack>
      <View
        accessible
        role="img"
        aria-label={list(points.map((point) => `${point.title} ${percent(point.percent)}`))}
        style={styles.plot}
      >
        {points.map((point, index) => {
          const tall = { height: Math.max(1, (TALLEST * point.percent) / 100) };
          return (
            <View key={index} style={styles.column}>
              <AppText kind="label" tone="text" centered lines={1}>
                {percent(point.percent)}
              </AppText>
              <View style={[styles.bar, point.examId ? styles.exam : styles.test, tall]} />
              <Separator />
              <AppText kind="label" centered lines={1}>
                {shortMonthName(point.date)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Surface>
  );
}

const useStyles = makeStyles((palette) => ({
  plot: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -GAP.sm },
  column: { flex: 1 },
  bar: { width: 22, alignSelf: 'center', borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  test: { backgroundColor: palette.brand },
  exam: { backgroundColor: palette.fill.gold },
}));
