// A receipt goes to the parent in two steps, because the share sheet takes a file and no text.
import { useWords } from '../../state/useWords.js';
import { Across, PushButton } from '../../ui/index.js';
import { useOpenedIds } from '../messages/MessageTick.jsx';
import { PhoneHint } from '../messages/PhoneHint.jsx';
import { useMessageButton } from '../messages/useMessageButton.js';
import { usePaperButton } from './usePaperButton.js';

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
