// A receipt goes to the parent in two steps, because the share sheet takes a file and no text.
import { usePaperButton } from '@/components/common/usePdfButton.js';
import { useOpenedIds } from '@/components/messages/MessageButton.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useMessageButton } from '@/components/messages/useMessageButton.js';
import { useWords } from '@/state/useLocale.js';
import { Across, PushButton } from '@/ui/index.js';

export function ReceiptSharing({ receiptNo, students }) {
  const { t } = useWords();
  const topic = { kind: 'receipt', receiptNo };
  const message = useMessageButton(topic, students);
  const opened = useOpenedIds(topic, students).length > 0;
  return (
    <>
      <Across even>
        <PushButton {...usePaperButton('receipt', receiptNo)} title={t('papers.shareReceipt')} />
        <PushButton
          {...message}
          icon={opened ? 'checkmark-circle' : message.icon}
          title={t('messages.sendReceipt')}
        />
      </Across>
      <PhoneHint student={students[0]} />
    </>
  );
}
