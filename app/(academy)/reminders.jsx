// Bulk reminders: choose among the overdue, then go round their parents one at a time.
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { ReminderChecklist } from '@/components/messages/ReminderChecklist.jsx';
import { RoundFinished, RoundStep } from '@/components/messages/RoundSteps.jsx';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { readReminderRound } from '@/data/messages/reminderRound.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useReminderRound } from '@/state/reminderRound.js';
import { useRead } from '@/state/useRead.js';

export default function RemindersScreen() {
  return (
    <ProOnly feature="bulkReminders">
      <ReminderRound />
    </ProOnly>
  );
}

function ReminderRound() {
  const { t, language } = useLocale();
  return (
    <ReadPage
      result={useRead(readReminderRound, useReminderRound(), language)}
      title={t('more.reminders')}
    >
      {({ overdue, progress, next }) => {
        if (next) return <RoundStep progress={progress} next={next} />;
        return progress ? (
          <RoundFinished progress={progress} />
        ) : (
          <ReminderChecklist students={overdue} />
        );
      }}
    </ReadPage>
  );
}
