// Six months of collected against expenses. A month's bars open that month's report.
import { View } from 'react-native';
import { TREND_SERIES, withBars } from '@/rules/trend.js';
import { useWords } from '@/state/useLocale.js';
import { Across, GAP, Ink, Slab, Subheading, Touch, stylesFrom } from '@/ui/index.js';

export function TrendChart({ trend, onMonth }) {
  const { t, money } = useWords();
  const styles = useStyles();
  const months = withBars(trend);
  const tallest = Math.max(0, ...months.flatMap(({ bars }) => bars.map((bar) => bar.amount)));
  return (
    <Slab>
      <Subheading>{t('report.trend')}</Subheading>
      <Across gap="md" wrap>
        {TREND_SERIES.map((series) => (
          <Across key={series} gap="xs">
            <View style={[styles.swatch, styles[series]]} />
            <Ink kind="secondary">{t(`figures.${series}`)}</Ink>
          </Across>
        ))}
      </Across>
      <Ink kind="label">{money(tallest)}</Ink>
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
    </Slab>
  );
}

function MonthBars({ month, bars, chosen, onPress }) {
  const words = useWords();
  const styles = useStyles();
  const amounts = bars.map(
    ({ series, amount }) => `${words.t(`figures.${series}`)} ${words.money(amount)}`,
  );
  const name = words.monthName(month);
  return (
    <Touch
      label={words.list([words.month(month), ...amounts])}
      onPress={onPress}
      style={styles.month}
    >
      <View style={styles.bars}>
        {bars.map(({ series, height }) => {
          const tall = { height: `${height}%` };
          return <View key={series} style={[styles.bar, styles[series], tall]} />;
        })}
      </View>
      <Ink kind="label" tone={chosen ? 'text' : 'secondary'} centred lines={1}>
        {words.rtl ? name : name.slice(0, 3)}
      </Ink>
    </Touch>
  );
}

const useStyles = stylesFrom((palette) => ({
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
