// How and when a payment was made: its method, any transaction number, its date and a note.
import { StyleSheet } from 'react-native';
import { FormDay, FormText, memoFields, useFormField } from '@/components/common/formFields.jsx';
import { readReceiptsByTransaction } from '@/data/payments/receipts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { PAYMENT_METHODS } from '@/rules/payments.js';
import { runRead } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { ChipGroup, HStack, PickerField, VStack, showDialog } from '@/ui/index.js';

/** `usualMethod` is the last one used other than cash, which is offered as a chip. */
export const PaymentDetailFields = memoFields(function PaymentDetailFields({ form, usualMethod }) {
  const { t, method: methodName } = useLocale();
  const [method] = useFormField({ form, name: 'method', label: t('payments.method') });
  const optionOf = (value) => ({ value, label: methodName(value) });
  return (
    <>
      <HStack style={styles.bottom}>
        <VStack grow>
          <PickerField {...method} options={PAYMENT_METHODS.map(optionOf)} />
        </VStack>
        {usualMethod && (
          <VStack style={styles.chip}>
            <ChipGroup
              label={t('payments.lastMethod')}
              options={[optionOf(usualMethod)]}
              value={[method.value]}
              onChange={() => method.onChange(method.value === usualMethod ? 'cash' : usualMethod)}
            />
          </VStack>
        )}
      </HStack>
      {method.value !== 'cash' && (
        <FormText
          digits
          form={form}
          name="transactionNo"
          label={t('payments.transactionField')}
          autoCapitalize="characters"
        />
      )}
      <HStack even>
        <FormDay form={form} />
        <FormText form={form} name="note" label={t('payments.note')} />
      </HStack>
    </>
  );
});

/** False if another receipt has this transaction number, and the owner then backs out. */
export async function confirmTransactionNo({ method, transactionNo }, ownReceiptNo) {
  if (method === 'cash' || !transactionNo) return true;
  const receipts = await runRead(readReceiptsByTransaction, transactionNo);
  if (receipts.length === 0 || receipts.some(({ receiptNo }) => receiptNo === ownReceiptNo))
    return true;
  const { t, money, list, date } = getLocale();
  const [receipt] = receipts;
  return showDialog({
    title: t('payments.repeatedTitle', { number: receipt.receiptNo }),
    body: t('payments.repeatedBody', {
      amount: money(receipt.amount),
      names: list(receipt.names),
      date: date(receipt.date),
    }),
    choices: [{ title: t('payments.saveAnyway'), value: true, kind: 'outline' }],
  });
}

const styles = StyleSheet.create({ bottom: { alignItems: 'flex-end' }, chip: { maxWidth: '50%' } });
