// Six months of collected against expenses. A month's bars open that month's report.
import { View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { TREND_SERIES, withBars } from '@/rules/trend.js';
import { AppText, GAP, HStack, Subheading, Surface, Touchable, makeStyles } from '@/ui/index.js';

export function TrendChart({ trend, onMonth }) {
  const { t, money } = useLocale();
  const styles = useStyles();
  const months = withBars(trend);
  const tallest = Math.max(0, ...months.flatMap(({ bars }) => bars.map((bar) => bar.amount)));
  return (
    <Surface>
      <Subheading>{t('reports.trend')}</Subheading>
      <HStack gap="md" wrap>
        {TREND_SERIES.map((series) => (
          <HStack key={series} gap="xs">
            <View style={[styles.swatch, styles[series]]} />
            <AppText kind="secondary">{t(`figures.${series}`)}</AppText>
          </HStack>
        ))}
      </HStack>
      <AppText kind="label">{money(tallest)}</AppText>
      <View style={styles.plot}>
        {months.map((column) => (
          <MonthBars
            key={column.month}
            {...column}
            chosen={column === months.at(-1)}
            onPress={() => onMonth(column.month)}
          />
        ))}
      </View>
    </Surface>
  );
}

function MonthBars({ month, bars, chosen, onPress }) {
  const locale = useLocale();
  const styles = useStyles();
  const amounts = bars.map(
    ({ series, amount }) => `${locale.t(`figures.${series}`)} ${locale.money(amount)}`,
  );
  const name = locale.shortMonthName(month);
  return (
    <Touchable
      label={locale.list([`${name} ${month.slice(0, 4)}`, ...amounts])}
      onPress={onPress}
      style={styles.month}
    >
      <View style={styles.bars}>
        {bars.map(({ series, height }) => {
          const tall = { height: `${height}%` };
          return <View key={series} style={[styles.bar, styles[series], tall]} />;
        })}
      </View>
      <AppText kind="label" tone={chosen ? 'text' : 'secondary'} centered lines={1}>
        {name}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  // The chart takes the card's padding too, so that six months stay a thumb wide at 320 dp.
  plot: {
    flexDirection: 'row',
    marginHorizontal: -GAP.lg,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  month: { flex: 1, gap: GAP.xs },
  bars: {
    height: 120,
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'flex-end',
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  bar: { width: 14, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  collected: { backgroundColor: palette.brand },
  expenses: { backgroundColor: palette.fill.gold },
}));
