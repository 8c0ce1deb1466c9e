// One parent's turn in a round: who they are, their message, and the ways on and back.
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { TextButton } from '@/components/common/TextButton.jsx';
import { useAction } from '@/components/common/actions.js';
import { goToStudent } from '@/components/students/StudentListItem.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { divideHalfUp } from '@/rules/money.js';
import { withSkipped, withTurnOf } from '@/rules/rounds.js';
import { useToday } from '@/state/database.js';
import { composeMessage, openMessage } from '@/state/messages.js';
import { saveRound } from '@/state/rounds.js';
import {
  AppButton,
  AppText,
  HStack,
  ListGroup,
  Notice,
  PageFrame,
  PercentBar,
  ScrollBody,
  StatusTag,
  Surface,
  VStack,
  openSheet,
} from '@/ui/index.js';
import { FamilyLanguageSheet } from './FamilyLanguageSheet.jsx';
import { SpeechBubble } from './InLanguage.jsx';
import { OwingRow } from './OwingRow.jsx';
import { ParentListItem } from './ParentListItem.jsx';
import { CHANNEL_ICONS } from './useMessageButton.js';

/** `progress` comes from `readRound`. */
export function RoundStep({ title, round, progress }) {
  const { t, shortDay } = useLocale();
  const [move] = useAction(saveRound);
  const { parents, turn, message } = progress;
  const parent = parents[turn];
  const { text, channel } = composeMessage(message);
  const reminding = round.topic.kind === 'reminder';
  const waiting = parent.state === 'waiting';
  const stale = round.beganOn !== useToday();

  const [open, opening] = useAction(async () => {
    await openMessage({ ...round.topic, studentIds: parent.students.map(({ id }) => id) });
    await saveRound(withTurnOf(round));
  });

  const footer = (
    <>
      <AppButton
        icon={CHANNEL_ICONS[channel]}
        title={t(parent.state === 'opened' ? 'round.openAgain' : 'round.open', {
          channel: t(`messages.channels.${channel}`),
        })}
        busy={opening}
        onPress={open}
      />
      <HStack even>
        <AppButton
          kind="outline"
          title={t('round.previous')}
          disabled={opening || turn === 0}
          onPress={() => move(withTurnOf(round, parents[turn - 1]))}
        />
        <AppButton
          kind="outline"
          title={t(waiting ? 'round.skip' : 'round.next')}
          disabled={opening}
          onPress={() =>
            move(waiting ? withSkipped(round, [parent]) : withTurnOf(round, parents[turn + 1]))
          }
        />
      </HStack>
    </>
  );
  const todaysList = {
    title: t('round.todaysList'),
    onPress: () => router.dismissTo('/reminders'),
  };
  const StudentRow = reminding ? OwingRow : ParentListItem;
  return (
    <PageFrame title={title} footer={footer}>
      <ScrollBody>
        {stale && (
          <Notice tone="warn" action={reminding && todaysList}>
            {t('round.began', { day: shortDay(round.beganOn) })}
          </Notice>
        )}
        <TurnCard
          progress={progress}
          onStop={() =>
            move(
              withSkipped(
                round,
                parents.filter(({ state }) => state === 'waiting'),
              ),
            )
          }
        />
        <ListGroup>
          {parent.students.map((student) => (
            <StudentRow
              key={student.id}
              student={student}
              onPress={() => goToStudent(student.id)}
            />
          ))}
        </ListGroup>
        <VStack>
          <SpeechBubble language={message.language} text={text} />
          <VStack align="end">
            <TextButton
              icon="language-outline"
              title={t(`templates.languages.${message.language}`)}
              about={t('templates.language')}
              onPress={() => openSheet(FamilyLanguageSheet, { student: parent.students[0] })}
            />
          </VStack>
        </VStack>
      </ScrollBody>
    </PageFrame>
  );
}

function TurnCard({ progress: { parents, turn, opened, skipped }, onStop }) {
  const { t } = useLocale();
  const heading = t('round.turn', { turn: turn + 1, parents: parents.length });
  return (
    <Surface style={styles.card}>
      <HStack>
        <AppText kind="heading" grow aria-live="polite">
          {heading}
        </AppText>
        <TextButton icon="stop-circle-outline" title={t('round.stop')} onPress={onStop} />
      </HStack>
      <PercentBar
        label={heading}
        fill="gold"
        percent={divideHalfUp((opened + skipped) * 100, parents.length)}
      />
      <HStack spread wrap style={styles.counts}>
        <AppText kind="secondary">{t('round.counts', { opened, skipped })}</AppText>
        {parents[turn].state !== 'waiting' && <RoundStateTag state={parents[turn].state} />}
      </HStack>
    </Surface>
  );
}

const STATE_TONES = { opened: 'good', skipped: 'warn', withoutPhone: 'bad' };

export function RoundStateTag({ state }) {
  return <StatusTag tone={STATE_TONES[state]}>{useLocale().t(`round.states.${state}`)}</StatusTag>;
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  counts: { minHeight: 44, alignContent: 'center' },
});
