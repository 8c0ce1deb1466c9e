// The start of bulk reminders: the overdue students, all ticked until the owner says otherwise.
import { router } from 'expo-router';
import { useState } from 'react';
import { useAttempt } from '@/components/common/actions.js';
import { beginRound } from '@/state/reminderRound.js';
import { useWords } from '@/state/useLocale.js';
import {
  Ink,
  ListLine,
  LongList,
  NothingYet,
  PageFrame,
  PushButton,
  Ruled,
  toggled,
} from '@/ui/index.js';
import { PhoneHint } from './PhoneHint.jsx';

export function OverdueTicks({ students }) {
  const { t } = useWords();
  const [untickedIds, setUntickedIds] = useState(new Set());
  const reachableIds = students.filter(({ phoneKey }) => phoneKey).map(({ id }) => id);
  const tickedIds = reachableIds.filter((id) => !untickedIds.has(id));
  const everyone = tickedIds.length > 0 && tickedIds.length === reachableIds.length;
  const [begin, busy] = useAttempt(() => beginRound(tickedIds));

  if (students.length === 0) return <NoOneOverdue />;
  return (
    <PageFrame
      title={t('more.reminders')}
      detail={t('home.overdue', { students: students.length })}
      footer={
        <PushButton
          title={t('round.begin')}
          busy={busy}
          disabled={tickedIds.length === 0}
          onPress={begin}
        />
      }
    >
      <LongList
        items={students}
        header={
          <>
            <Ink kind="secondary">{t('round.hint')}</Ink>
            <Ruled>
              <ListLine
                title={t('common.selectAll')}
                trail={
                  <Ink kind="secondary">{t('common.selected', { students: tickedIds.length })}</Ink>
                }
                ticked={everyone}
                onPress={() => setUntickedIds(new Set(everyone ? reachableIds : []))}
              />
            </Ruled>
          </>
        }
        renderLine={(student) => (
          <OverdueLine
            student={student}
            ticked={tickedIds.includes(student.id)}
            onPress={() => setUntickedIds(new Set(toggled([...untickedIds], student.id)))}
          />
        )}
      />
    </PageFrame>
  );
}

function OverdueLine({ student, ...tick }) {
  const { t, money, nearDay } = useWords();
  const { name, overdue, remindedOn, phoneKey } = student;
  return (
    <>
      <ListLine
        title={name}
        detail={
          remindedOn
            ? t('round.remindedOn', { day: nearDay(remindedOn) })
            : t('round.neverReminded')
        }
        trail={
          <Ink kind="strong" tone="bad">
            {money(overdue)}
          </Ink>
        }
        disabled={!phoneKey}
        {...tick}
      />
      <PhoneHint student={student} />
    </>
  );
}

function NoOneOverdue() {
  const { t } = useWords();
  return (
    <PageFrame title={t('more.reminders')}>
      <NothingYet
        icon="checkmark-done"
        title={t('students.noneUnder.overdue')}
        detail={t('round.none')}
      >
        <PushButton
          kind="outline"
          title={t('more.duesList')}
          onPress={() => router.replace('/dues-list')}
        />
      </NothingYet>
    </PageFrame>
  );
}
