// Bulk reminders under way: one parent's message at a time, and the count at the end.
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { tryAndTell, useAttempt } from '@/components/common/actions.js';
import { StudentLine, visitStudent } from '@/components/students/StudentListItem.jsx';
import { divideHalfUp } from '@/rules/money.js';
import { endRound, skipInRound } from '@/state/reminderRound.js';
import { useWords } from '@/state/useLocale.js';
import {
  Across,
  Gauge,
  Ink,
  NothingYet,
  PageFrame,
  PushButton,
  Ruled,
  Scrolling,
  Slab,
  leavePage,
} from '@/ui/index.js';
import { SpeechBubble, useMessageLanguage } from './InLanguage.jsx';
import { useMessageButton } from './useMessageButton.js';

/** `progress` and `next` come from `readReminderRound`. */
export function ParentsTurn({ progress, next: { subject, students, text, channel } }) {
  const { t } = useWords();
  const language = useMessageLanguage();
  const open = useMessageButton(subject, students);
  const [run] = useAttempt((step) => step());
  const done = progress.opened + progress.skipped;
  const turn = t('round.turn', { turn: done + 1, parents: progress.parents });
  const footer = (
    <>
      <PushButton
        {...open}
        title={t('round.open', { channel: t(`messages.channels.${channel}`) })}
      />
      <Across even>
        <PushButton kind="outline" title={t('round.stop')} onPress={() => run(endRound)} />
        <PushButton
          kind="outline"
          title={t('round.skip')}
          onPress={() => run(() => skipInRound(subject.studentIds))}
        />
      </Across>
    </>
  );
  return (
    <PageFrame title={t('more.reminders')} footer={footer}>
      <Scrolling>
        <Slab>
          <Across spread wrap>
            <Ink kind="heading" aria-live="polite">
              {turn}
            </Ink>
            <Ink kind="secondary">{t('round.tally', progress)}</Ink>
          </Across>
          <Gauge label={turn} fill="gold" percent={divideHalfUp(done * 100, progress.parents)} />
        </Slab>
        <Ruled>
          {students.map((student) => (
            <StudentLine
              key={student.id}
              student={student}
              onPress={() => visitStudent(student.id)}
            />
          ))}
        </Ruled>
        <SpeechBubble language={language} text={text} />
      </Scrolling>
    </PageFrame>
  );
}

export function RoundFinished({ progress }) {
  const { t } = useWords();
  const navigation = useNavigation();
  // However the owner leaves this screen, the next visit starts a new round.
  useEffect(() => navigation.addListener('beforeRemove', () => tryAndTell(endRound)), [navigation]);
  return (
    <PageFrame title={t('more.reminders')}>
      <NothingYet
        icon="checkmark-done"
        title={t('round.finished')}
        detail={t('round.tally', progress)}
      >
        <PushButton title={t('common.done')} onPress={leavePage} />
      </NothingYet>
    </PageFrame>
  );
}
