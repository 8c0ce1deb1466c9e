// Bulk reminders: choose among the overdue, then go round their parents one at a time.
import { OverdueTicks } from '../../src/parts/messages/OverdueTicks.jsx';
import { ParentsTurn, RoundFinished } from '../../src/parts/messages/RoundSteps.jsx';
import { ProOnly } from '../../src/parts/pro/ProOnly.jsx';
import { PageWhenRead } from '../../src/parts/WhenRead.jsx';
import { readReminderRound } from '../../src/state/reminderRound.js';
import { useRead } from '../../src/state/useRead.js';
import { useWords } from '../../src/state/useWords.js';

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
