// The start of bulk reminders: the overdue students, all ticked until the owner says otherwise.
import { router } from 'expo-router';
import { useState } from 'react';
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { beginRound } from '@/state/reminderRound.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  ListGroup,
  ListItem,
  PageFrame,
  VirtualList,
  toggleItem,
} from '@/ui/index.js';
import { PhoneHint } from './PhoneHint.jsx';

export function ReminderChecklist({ students }) {
  const { t } = useLocale();
  const [untickedIds, setUntickedIds] = useState(new Set());
  const reachableIds = students.filter(({ phoneKey }) => phoneKey).map(({ id }) => id);
  const tickedIds = reachableIds.filter((id) => !untickedIds.has(id));
  const everyone = tickedIds.length > 0 && tickedIds.length === reachableIds.length;
  const [begin, busy] = useAction(() => beginRound(tickedIds));

  if (students.length === 0) return <NoOneOverdue />;
  return (
    <PageFrame
      title={t('more.reminders')}
      detail={t('home.overdue', { students: students.length })}
      footer={
        <AppButton
          title={t('bulkReminders.begin')}
          busy={busy}
          disabled={tickedIds.length === 0}
          onPress={begin}
        />
      }
    >
      <VirtualList
        items={students}
        header={
          <>
            <AppText kind="secondary">{t('bulkReminders.hint')}</AppText>
            <ListGroup>
              <ListItem
                title={t('common.selectAll')}
                trail={
                  <AppText kind="secondary">
                    {t('common.selected', { students: tickedIds.length })}
                  </AppText>
                }
                ticked={everyone}
                onPress={() => setUntickedIds(new Set(everyone ? reachableIds : []))}
              />
            </ListGroup>
          </>
        }
        renderRow={(student) => (
          <OverdueRow
            student={student}
            ticked={tickedIds.includes(student.id)}
            onPress={() => setUntickedIds(new Set(toggleItem([...untickedIds], student.id)))}
          />
        )}
      />
    </PageFrame>
  );
}

function OverdueRow({ student, ...tick }) {
  const { t, money, shortDay } = useLocale();
  const { name, overdue, remindedOn, phoneKey } = student;
  return (
    <>
      <ListItem
        title={name}
        detail={
          remindedOn
            ? t('bulkReminders.remindedOn', { day: shortDay(remindedOn) })
            : t('bulkReminders.neverReminded')
        }
        trail={
          <AppText kind="strong" tone="bad">
            {money(overdue)}
          </AppText>
        }
        disabled={!phoneKey}
        {...tick}
      />
      <PhoneHint student={student} />
    </>
  );
}

function NoOneOverdue() {
  const { t } = useLocale();
  return (
    <PageFrame title={t('more.reminders')}>
      <EmptyMessage
        icon="checkmark-done"
        title={t('students.noneUnder.overdue')}
        detail={t('bulkReminders.none')}
      >
        <AppButton
          kind="outline"
          title={t('more.duesList')}
          onPress={() => router.replace('/dues-list')}
        />
      </EmptyMessage>
    </PageFrame>
  );
}
