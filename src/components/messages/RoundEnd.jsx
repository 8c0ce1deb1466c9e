// The end of a round. It names whoever was skipped or has no number, and leads back to each.
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { runAction, useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { withTurnOf } from '@/rules/rounds.js';
import { endRound, saveRound } from '@/state/rounds.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  HStack,
  PageFrame,
  Subheading,
  VStack,
  VirtualList,
  goBack,
} from '@/ui/index.js';
import { ParentListItem } from './ParentListItem.jsx';
import { goToPhoneField } from './PhoneHint.jsx';
import { RoundStateTag } from './RoundStep.jsx';

/** `progress` comes from `readRound`. */
export function RoundEnd({ title, round, progress: { parents, withoutPhone, opened, skipped } }) {
  const { t } = useLocale();

  const navigation = useNavigation();
  const { kind } = round.topic;
  // However the owner leaves this screen, the round is over.
  useEffect(
    () => navigation.addListener('beforeRemove', () => runAction(() => endRound(kind))),
    [navigation, kind],
  );

  const [goBackTo] = useAction((parent) => saveRound(withTurnOf(round, parent)));
  const leftOut = [
    ...parents
      .filter(({ state }) => state === 'skipped')
      .flatMap((parent) =>
        parent.students.map((student) => ({
          student,
          state: 'skipped',
          onPress: () => goBackTo(parent),
        })),
      ),
    ...withoutPhone.map((student) => ({
      student,
      state: 'withoutPhone',
      onPress: () => goToPhoneField(student),
    })),
  ];
  const counts = t('round.counts', { opened, skipped });
  const footer = (
    <HStack even>
      {parents.length > 0 && (
        <AppButton
          kind="outline"
          title={t('round.previous')}
          onPress={() => goBackTo(parents.at(-1))}
        />
      )}
      <AppButton title={t('common.done')} onPress={goBack} />
    </HStack>
  );
  return (
    <PageFrame title={title} detail={counts} footer={footer}>
      <VirtualList
        items={leftOut}
        keyOf={({ student }) => student.id}
        header={
          leftOut.length > 0 && (
            <VStack>
              <Subheading>{t('round.leftOut')}</Subheading>
              <AppText kind="secondary">{t('round.leftOutHint')}</AppText>
            </VStack>
          )
        }
        empty={
          <EmptyMessage
            icon="checkmark-done"
            title={t(opened > 0 ? 'round.finished' : 'round.none')}
          />
        }
        renderRow={({ state, ...row }) => (
          <ParentListItem {...row} trail={<RoundStateTag state={state} />} />
        )}
      />
    </PageFrame>
  );
}
