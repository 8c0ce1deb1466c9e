// A receipt goes to the parent in two steps, because the share sheet takes a file and no text.
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { useLocale } from '@/i18n/useLocale.js';
import { AppButton, HStack } from '@/ui/index.js';

export function ReceiptSharing({ receiptNo, students }) {
  const { t } = useLocale();
  const topic = { kind: 'receipt', receiptNo };
  const message = useMessageButton(topic, students);
  const opened = useOpenedIds(topic, students).length > 0;
  return (
    <>
      <HStack even>
        <AppButton {...usePdfButton('receipt', receiptNo)} title={t('pdf.shareReceipt')} />
        <AppButton
          {...message}
          icon={opened ? 'checkmark-circle' : message.icon}
          title={t('messages.sendReceipt')}
        />
      </HStack>
      <PhoneHint student={students[0]} />
    </>
  );
}
