// The chart of collected against expenses, as the screen and the PDF both draw it.

export const TREND_SERIES = ['collected', 'expenses'];

/** Gives each month its `bars`, with a `height` in per cent of the tallest in the chart. */
export function withBars(trend) {
  const tallest = Math.max(1, ...trend.flatMap((month) => TREND_SERIES.map((name) => month[name])));
  return trend.map((figures) => ({
    month: figures.month,
    bars: TREND_SERIES.map((series) => ({
      series,
      amount: figures[series],
      height: Math.ceil((Math.max(0, figures[series]) * 100) / tallest),
    })),
  }));
}
