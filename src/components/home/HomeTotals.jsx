// Home's two cards of figures: what was collected today, and this month's fees.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { MonthFigures } from '@/components/reports/MonthFigures.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import {
  AppIcon,
  AppText,
  HStack,
  StatusTag,
  Subheading,
  Surface,
  Touchable,
  VStack,
} from '@/ui/index.js';

export function CollectedToday({ collectedToday, paymentsToday }) {
  const { t, money, joinDetails } = useLocale();
  return (
    <Touchable onPress={() => router.navigate('/collection?date=')}>
      <Surface today>
        <HStack>
          <VStack grow>
            <AppText kind="secondary">
              {joinDetails(
                t('home.collectedToday'),
                paymentsToday > 0 && t('collection.payments', { count: paymentsToday }),
              )}
            </AppText>
            <AppText kind="hero">{money(collectedToday)}</AppText>
          </VStack>
          <AppIcon name="chevron-forward" size={20} />
        </HStack>
      </Surface>
    </Touchable>
  );
}

export function ThisMonth({ figures, overdueCount }) {
  const { t, monthName } = useLocale();
  return (
    <Surface style={styles.month}>
      <HStack spread>
        <Subheading>{monthName(figures.month)}</Subheading>
        <Touchable onPress={() => router.navigate(`/students?chip=overdue&visit=${Date.now()}`)}>
          <StatusTag tone={overdueCount ? 'bad' : 'good'}>
            {t('home.overdue', { students: overdueCount })}
          </StatusTag>
        </Touchable>
      </HStack>
      <MonthFigures figures={figures} />
    </Surface>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: 0, paddingBottom: 6, gap: 0 } });
