// Bulk reminders under way: one parent's message at a time, and the count at the end.
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { StudentListItem, goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { divideHalfUp } from '@/rules/money.js';
import { composeMessage } from '@/state/messages.js';
import { endRound, skipInRound } from '@/state/reminderRound.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  HStack,
  ListGroup,
  PageFrame,
  PercentBar,
  ScrollBody,
  Surface,
  goBack,
} from '@/ui/index.js';
import { SpeechBubble, useMessageLanguage } from './InLanguage.jsx';
import { useMessageButton } from './useMessageButton.js';

/** `progress` and `next` come from `readReminderRound`. */
export function RoundStep({ progress, next: { subject, ...message } }) {
  const { students, text, channel } = composeMessage(message);
  const { t } = useLocale();
  const language = useMessageLanguage();
  const open = useMessageButton(subject, students);
  const [run] = useAction((step) => step());
  const done = progress.opened + progress.skipped;
  const turn = t('bulkReminders.turn', { turn: done + 1, parents: progress.parents });
  const footer = (
    <>
      <AppButton
        {...open}
        title={t('bulkReminders.open', { channel: t(`messages.channels.${channel}`) })}
      />
      <HStack even>
        <AppButton kind="outline" title={t('bulkReminders.stop')} onPress={() => run(endRound)} />
        <AppButton
          kind="outline"
          title={t('bulkReminders.skip')}
          onPress={() => run(() => skipInRound(subject.studentIds))}
        />
      </HStack>
    </>
  );
  return (
    <PageFrame title={t('more.reminders')} footer={footer}>
      <ScrollBody>
        <Surface>
          <HStack spread wrap>
            <AppText kind="heading" aria-live="polite">
              {turn}
            </AppText>
            <AppText kind="secondary">{t('bulkReminders.tally', progress)}</AppText>
          </HStack>
          <PercentBar
            label={turn}
            fill="gold"
            percent={divideHalfUp(done * 100, progress.parents)}
          />
        </Surface>
        <ListGroup>
          {students.map((student) => (
            <StudentListItem
              key={student.id}
              student={student}
              onPress={() => goToStudent(student.id)}
            />
          ))}
        </ListGroup>
        <SpeechBubble language={language} text={text} />
      </ScrollBody>
    </PageFrame>
  );
}

export function RoundFinished({ progress }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  // However the owner leaves this screen, the next visit starts a new round.
  useEffect(() => navigation.addListener('beforeRemove', () => runAction(endRound)), [navigation]);
  return (
    <PageFrame title={t('more.reminders')}>
      <EmptyMessage
        icon="checkmark-done"
        title={t('bulkReminders.finished')}
        detail={t('bulkReminders.tally', progress)}
      >
        <AppButton title={t('common.done')} onPress={goBack} />
      </EmptyMessage>
    </PageFrame>
  );
}
