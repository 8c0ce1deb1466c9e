// The student form's classes, each with its price. One added from here comes back ticked.
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/common/TextButton.jsx';
import { useFormField } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, ChipGroup, GAP, HStack, VStack } from '@/ui/index.js';

export function ClassesField({ form, classes }) {
  const { t, money, joinDetails } = useLocale();
  const [{ value, onChange }] = useFormField({ form, name: 'classIds' });

  const seen = useRef(classes);
  useEffect(() => {
    const added = classes.filter(({ id }) => !seen.current.some((known) => known.id === id));
    seen.current = classes;
    if (added.length > 0) onChange([...value, ...added.map(({ id }) => id)]);
  }, [classes, value, onChange]);

  const options = classes.map(({ id, name, active, monthlyFee }) => ({
    value: id,
    label: joinDetails(name, active ? monthlyFee && money(monthlyFee) : t('classes.inactive')),
  }));

  return (
    <VStack style={styles.field}>
      <HStack spread>
        <AppText kind="label">{t(options.length > 0 ? 'tabs.classes' : 'classes.none')}</AppText>
        <TextButton
          icon="add"
          title={t('classes.add')}
          onPress={() => router.push('/class/form')}
        />
      </HStack>
      {options.length > 0 && (
        <ChipGroup label={t('tabs.classes')} options={options} value={value} onChange={onChange} />
      )}
    </VStack>
  );
}

// The button and the chips bring their own space around them.
const styles = StyleSheet.create({ field: { marginTop: -GAP.md, marginBottom: -GAP.xs } });
