// Bulk reminders: choose among those who owe today, then go round their parents.
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { ReminderChecklist } from '@/components/messages/ReminderChecklist.jsx';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { readStudentsToRemind } from '@/data/messages/recipients.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, PageFrame, goBack } from '@/ui/index.js';

export default function RemindersScreen() {
  return (
    <ProOnly feature="bulkReminders">
      <StudentsToRemind />
    </ProOnly>
  );
}

function StudentsToRemind() {
  const { t } = useLocale();
  return (
    <ReadPage result={useRead(readStudentsToRemind)} title={t('more.reminders')}>
      {(students) =>
        students.length > 0 ? <ReminderChecklist students={students} /> : <NoOneOwes />
      }
    </ReadPage>
  );
}

function NoOneOwes() {
  const { t } = useLocale();
  return (
    <PageFrame title={t('more.reminders')}>
      <EmptyMessage
        icon="checkmark-done"
        title={t('bulkReminders.none')}
        detail={t('bulkReminders.noneHint')}
      >
        <AppButton kind="outline" title={t('common.goBack')} onPress={goBack} />
      </EmptyMessage>
    </PageFrame>
  );
}
