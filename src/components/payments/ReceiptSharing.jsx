// A receipt goes to the parent in two steps, because the share sheet takes a file and no text: the
// PDF, and then the message.
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { readReceipt } from '@/data/payments/receipts.js';
import { useLocale } from '@/i18n/useLocale.js';
import { receiptPdf } from '@/pdf/receipt.js';
import { messagePhone } from '@/rules/recipients.js';
import { AppButton, HStack } from '@/ui/index.js';

/** The message goes to the number of the child with `studentId`, from whose page it was opened. */
export function ReceiptSharing({ receiptNo, students, studentId }) {
  const { t } = useLocale();
  const topic = { kind: 'receipt', receiptNo };
  const recipient =
    students.find(({ id }) => id === studentId) ?? students.find(messagePhone) ?? students[0];
  const message = useMessageButton(topic, [...new Set([recipient, ...students])]);
  const pdf = usePdfButton({ read: readReceipt, render: receiptPdf }, receiptNo, {
    after: message.disabled ? undefined : message.onPress,
  });
  const opened = useOpenedIds(topic, students).length > 0;
  return (
    <>
      <HStack even>
        <AppButton {...pdf} title={t('pdf.shareReceipt')} />
        <AppButton
          {...message}
          kind="outline"
          icon={opened ? 'checkmark-circle' : message.icon}
          title={t('messages.sendReceipt')}
        />
      </HStack>
      <PhoneHint student={recipient} />
    </>
  );
}
