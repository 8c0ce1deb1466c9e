// A class's fees for a month: due, paid and outstanding, in columns that add up down the list.
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, GAP, HStack, Touchable, VStack } from '@/ui/index.js';

/** A null `classId` is for the fees that belong to no class. */
export function goToClassFees(classId, month) {
  router.push(`/class-fees?classId=${classId ?? ''}&month=${month}`);
}

export function ClassFeesRow({ title, fees, onPress }) {
  const { t, money } = useLocale();
  const tones = { due: 'text', paid: 'good', outstanding: 'bad' };
  const figures = Object.entries(tones).map(([name, tone]) => ({
    label: t(`figures.${name}`),
    value: money(fees[name]),
    tone: fees[name] ? tone : 'text',
  }));
  const label = [title, ...figures.map((figure) => `${figure.label} ${figure.value}`)].join(' ');
  const content = (
    <>
      <AppText kind="strong">{title}</AppText>
      <HStack wrap gap="none">
        {figures.map(({ label: name, value, tone }) => (
          <VStack key={name} style={styles.column}>
            <AppText kind="secondary">{name}</AppText>
            <AppText kind="small" tone={tone}>
              {value}
            </AppText>
          </VStack>
        ))}
      </HStack>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { padding: GAP.md, gap: GAP.xs },
  column: { minWidth: '33%', paddingEnd: GAP.sm },
});
