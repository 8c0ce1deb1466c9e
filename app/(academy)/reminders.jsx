// Bulk reminders: choose among the overdue, then go round their parents one at a time.
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { OverdueTicks } from '@/components/messages/ReminderChecklist.jsx';
import { ParentsTurn, RoundFinished } from '@/components/messages/RoundSteps.jsx';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { readReminderRound } from '@/state/reminderRound.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';

export default function BulkReminders() {
  return (
    <ProOnly feature="bulkReminders">
      <ReminderRound />
    </ProOnly>
  );
}

function ReminderRound() {
  const { t } = useWords();
  return (
    <PageWhenRead reading={useRead(readReminderRound)} title={t('more.reminders')}>
      {({ overdue, progress, next }) => {
        if (next) return <ParentsTurn progress={progress} next={next} />;
        return progress ? (
          <RoundFinished progress={progress} />
        ) : (
          <OverdueTicks students={overdue} />
        );
      }}
    </PageWhenRead>
  );
}
