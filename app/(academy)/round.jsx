// A round of reminders, absences, results or a notice: one parent's message at a time.
import { useLocalSearchParams } from 'expo-router';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { RoundEnd } from '@/components/messages/RoundEnd.jsx';
import { RoundStep } from '@/components/messages/RoundStep.jsx';
import { ProOnly } from '@/components/pro/ProOnly.jsx';
import { readRound } from '@/data/messages/rounds.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRound } from '@/state/rounds.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, PageFrame, goBack } from '@/ui/index.js';

export default function RoundScreen() {
  const { t } = useLocale();
  const { kind } = useLocalSearchParams();
  const round = useRound(kind);
  if (!round)
    return (
      <PageFrame title={t('common.appName')}>
        <EmptyMessage icon="checkmark-done" title={t('round.none')}>
          <AppButton kind="outline" title={t('common.goBack')} onPress={goBack} />
        </EmptyMessage>
      </PageFrame>
    );
  const steps = <RoundSteps round={round} />;
  return kind === 'reminder' ? <ProOnly feature="bulkReminders">{steps}</ProOnly> : steps;
}

function RoundSteps({ round }) {
  const { t, language } = useLocale();
  const title = t(`round.titles.${round.topic.kind}`);
  return (
    <ReadPage result={useRead(readRound, round, language)} title={title}>
      {(progress) => {
        const parent = progress.parents[progress.turn];
        const Page = parent ? RoundStep : RoundEnd;
        return <Page key={parent?.id} title={title} round={round} progress={progress} />;
      }}
    </ReadPage>
  );
}
