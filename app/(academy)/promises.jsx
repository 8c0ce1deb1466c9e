// Promises to pay: today's, the missed and the coming, each with a reminder and a payment at hand.
import { StyleSheet } from 'react-native';
import { ReadList } from '@/components/common/ReadResult.jsx';
import { TextButton } from '@/components/common/TextButton.jsx';
import { OwingRow } from '@/components/messages/OwingRow.jsx';
import { PhoneHint } from '@/components/messages/PhoneHint.jsx';
import { useReminderButton } from '@/components/messages/useMessageButton.js';
import { startPayment } from '@/components/payments/PaymentSheet.jsx';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { readPromises } from '@/data/messages/promises.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, GAP, HStack, PageFrame, goBack } from '@/ui/index.js';

export default function PromisesScreen() {
  const { t } = useLocale();
  return (
    <PageFrame title={t('promises.title')}>
      <ReadList
        result={useRead(readPromises)}
        renderRow={(student) => <PromiseRow student={student} />}
        empty={
          <EmptyMessage
            icon="checkmark-done"
            title={t('promises.none')}
            detail={t('promises.noneHint')}
          >
            <AppButton kind="outline" title={t('common.goBack')} onPress={goBack} />
          </EmptyMessage>
        }
      />
    </PageFrame>
  );
}

function PromiseRow({ student }) {
  const { t } = useLocale();
  return (
    <>
      <OwingRow student={student} onPress={() => goToStudent(student.id)} />
      <HStack wrap spread gap="none" style={styles.actions}>
        <TextButton
          {...useReminderButton([student])}
          title={t('messages.remind')}
          about={student.name}
        />
        <TextButton
          icon="cash-outline"
          title={t('payments.add')}
          about={student.name}
          onPress={() => startPayment(student.id)}
        />
      </HStack>
      <PhoneHint student={student} />
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: GAP.sm } });
