// What a teacher earned each month. A share opens the fees that it is a share of.
import { StyleSheet } from 'react-native';
import { goToClassFees } from '@/components/reports/ClassFeesRow.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import {
  AppText,
  EmptyMessage,
  GAP,
  HStack,
  ListItem,
  Touchable,
  VStack,
  VirtualList,
} from '@/ui/index.js';

export function EarningsTab({ teacher, header }) {
  const { t } = useLocale();
  return (
    <VirtualList
      items={teacher.months}
      keyOf={({ month }) => month}
      header={header}
      empty={
        <EmptyMessage
          icon="wallet-outline"
          title={t('teachers.nothingEarned')}
          detail={t('teachers.nothingEarnedHint')}
        />
      }
      renderRow={(earning) => <MonthEarnings {...earning} />}
    />
  );
}

function MonthEarnings({ month, salary, shares, earned }) {
  const locale = useLocale();
  const { t, money, joinDetails } = locale;
  const working = ({ percent, feesPaid }) =>
    t('teachers.percentOfPaid', { percent: locale.percent(percent), amount: money(feesPaid) });
  if (shares.length + (salary > 0 ? 1 : 0) === 1) {
    const [share] = shares;
    return (
      <ListItem
        title={locale.month(month)}
        detail={share ? joinDetails(share.className, working(share)) : t('expenses.kinds.salary')}
        trail={<AppText kind="strong">{money(earned)}</AppText>}
        onPress={share && (() => goToClassFees(share.classId, month))}
      />
    );
  }
  return (
    <VStack gap="xs" style={styles.month}>
      <HStack>
        <AppText kind="strong" grow>
          {locale.month(month)}
        </AppText>
        <AppText kind="strong">{money(earned)}</AppText>
      </HStack>
      {salary > 0 && <EarningLine title={t('expenses.kinds.salary')} amount={salary} />}
      {shares.map((share) => (
        <Touchable key={share.classId} onPress={() => goToClassFees(share.classId, month)}>
          <EarningLine title={share.className} detail={working(share)} amount={share.earned} />
        </Touchable>
      ))}
    </VStack>
  );
}

function EarningLine({ title, detail, amount }) {
  return (
    <HStack>
      <VStack grow>
        <AppText>{title}</AppText>
        {detail ? <AppText kind="secondary">{detail}</AppText> : null}
      </VStack>
      <AppText>{useLocale().money(amount)}</AppText>
    </HStack>
  );
}

const styles = StyleSheet.create({ month: { padding: GAP.md } });
