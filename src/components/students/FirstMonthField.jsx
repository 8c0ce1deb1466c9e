// A new student's fee for the month they join. Once opened, it starts at the part month.
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/common/TextButton.jsx';
import { FormAmount } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { joiningFeeDay, partMonth } from '@/rules/admission.js';
import { monthOf } from '@/rules/days.js';
import { formatAmount } from '@/rules/money.js';
import { useToday } from '@/state/database.js';
import { GAP, VStack } from '@/ui/index.js';
import { useSuggestion } from './useSuggestion.js';

/** `fee` is the monthly fee, if there is one. `firstFee` is null until the field is opened. */
export function FirstMonthField({ form, fee }) {
  const { t, money, monthName } = useLocale();
  const today = useToday();
  const [joinDate, feeDay, firstFee] = useWatch({
    control: form.control,
    name: ['joinDate', 'feeDay', 'firstFee'],
  });
  // Someone who pays on their joining day has a whole month before the next fee.
  const part = fee && Number(feeDay) !== joiningFeeDay(joinDate) ? partMonth(fee, joinDate) : null;
  const suggestion = fee ? formatAmount(part?.amount ?? fee) : '';
  useSuggestion(form, 'firstFee', suggestion);

  // A month that lies ahead has no fee to change yet.
  const ahead = monthOf(joinDate) > monthOf(today);
  const { setValue } = form;
  useEffect(() => {
    if (ahead) setValue('firstFee', null);
  }, [ahead, setValue]);

  const month = monthName(joinDate);
  const partValues = part && { count: part.days, month, amount: money(part.amount) };
  if (firstFee !== null)
    return (
      <FormAmount
        form={form}
        name="firstFee"
        label={t('admission.firstFee', { month })}
        hint={part && t('admission.partMonth', partValues)}
      />
    );
  if (!fee || ahead) return null;
  return (
    <VStack align="start" style={styles.offer}>
      <TextButton
        icon="create-outline"
        title={part ? t('admission.offerPart', partValues) : t('admission.changeFirst', { month })}
        onPress={() => setValue('firstFee', suggestion, { shouldDirty: true })}
      />
    </VStack>
  );
}

const styles = StyleSheet.create({
  offer: { marginVertical: -GAP.md },
});
