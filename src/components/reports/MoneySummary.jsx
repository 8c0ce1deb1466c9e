// The academy's money in a month, and the six months up to it. Each figure opens the list behind it.
import { router } from 'expo-router';
import { useLocale } from '@/i18n/useLocale.js';
import { FigureGroup, FigureText, Separator, Subheading, Surface } from '@/ui/index.js';
import { MonthFigures } from './MonthFigures.jsx';
import { TrendChart } from './TrendChart.jsx';

export function MoneySummary({ figures, adjustments, trend, onMonth }) {
  const { t, money } = useLocale();
  const { month, expenses, net } = figures;
  const goToExpenses = () => router.push(`/expenses?month=${month}`);
  const adjusted = Object.entries(adjustments).filter(([, amount]) => amount > 0);
  return (
    <>
      <Surface>
        <Subheading>{t('reports.fees')}</Subheading>
        <MonthFigures figures={figures} />
        {adjusted.length > 0 && (
          <>
            <Separator />
            <FigureGroup>
              {adjusted.map(([kind, amount]) => (
                <FigureText
                  key={kind}
                  label={t(`reports.${kind}`)}
                  value={money(amount)}
                  onPress={() => router.push({ pathname: '/adjustments', params: { kind, month } })}
                />
              ))}
            </FigureGroup>
          </>
        )}
      </Surface>
      <Surface>
        <FigureGroup>
          <FigureText
            kind="figure"
            label={t('figures.expenses')}
            value={money(expenses)}
            onPress={goToExpenses}
          />
          <FigureText
            kind="figure"
            label={t('figures.net')}
            value={money(net)}
            tone={net < 0 ? 'bad' : 'good'}
            onPress={goToExpenses}
          />
        </FigureGroup>
      </Surface>

      {trend.some((each) => each.collected || each.expenses) && (
        <TrendChart trend={trend} onMonth={onMonth} />
      )}
    </>
  );
}
