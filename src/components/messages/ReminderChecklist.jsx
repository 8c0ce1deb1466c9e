// The start of bulk reminders: those who owe, by list and by class, each with a tick.
import { useState } from 'react';
import { ClassChips } from '@/components/classes/ClassChips.jsx';
import { useAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { REMINDER_LISTS } from '@/rules/recipients.js';
import {
  AppButton,
  AppText,
  EmptyMessage,
  ListGroup,
  ListItem,
  PageFrame,
  UnderlinedTabs,
  VirtualList,
} from '@/ui/index.js';
import { OwingRow } from './OwingRow.jsx';
import { PhoneHint } from './PhoneHint.jsx';
import { startRound } from './RoundButton.jsx';
import { UnfinishedRound } from './UnfinishedRound.jsx';

const LISTS = Object.keys(REMINDER_LISTS);

/** `students` come from `readStudentsToRemind`. A round is made from the list on show. */
export function ReminderChecklist({ students }) {
  const { t } = useLocale();
  const [list, setList] = useState(LISTS.find((name) => students.some(REMINDER_LISTS[name])));
  const [chosenClass, setChosenClass] = useState();
  const [ownTicks, setOwnTicks] = useState({});

  const classNames = [...new Set(students.flatMap((student) => student.classNames))].filter(
    Boolean,
  );
  classNames.sort((one, other) => one.localeCompare(other, 'en', { numeric: true }));
  const className = classNames.find((name) => name === chosenClass);
  const inClass = students.filter(
    (student) => !className || student.classNames.includes(className),
  );
  const shown = inClass.filter(REMINDER_LISTS[list]);
  const reachable = shown.filter((student) => student.reachable);
  const isTicked = (student) => student.reachable && (ownTicks[tickKey(student)] ?? student.ticked);
  const tickedCount = reachable.filter(isTicked).length;
  const everyone = tickedCount > 0 && tickedCount === reachable.length;
  const tick = (some, ticked) =>
    setOwnTicks({
      ...ownTicks,
      ...Object.fromEntries(some.map((student) => [tickKey(student), ticked])),
    });

  const [begin, busy] = useAction(async () => {
    // Those with no number come along, to be named at the end.
    const chosen = shown.filter((student) => isTicked(student) || !student.reachable);
    await startRound(
      { kind: 'reminder' },
      chosen.map(({ id }) => id),
    );
  });

  const filters = (
    <>
      <UnderlinedTabs
        options={LISTS.filter(
          (name) => name === list || name !== 'left' || students.some(REMINDER_LISTS.left),
        ).map((name) => ({
          value: name,
          label: `${t(`status.${name}`)} ${inClass.filter(REMINDER_LISTS[name]).length}`,
        }))}
        value={list}
        onChange={setList}
      />
      {classNames.length > 1 && (
        <ClassChips
          classes={classNames.map((name) => ({ id: name, name }))}
          value={className}
          onChange={setChosenClass}
        />
      )}
    </>
  );
  return (
    <PageFrame
      title={t('more.reminders')}
      pinned={filters}
      footer={
        <AppButton
          title={t('bulkReminders.begin')}
          busy={busy}
          disabled={tickedCount === 0}
          onPress={begin}
        />
      }
    >
      <VirtualList
        items={shown}
        header={
          <>
            <UnfinishedRound kind="reminder" />
            {shown.length > 0 && (
              <ListGroup>
                <ListItem
                  title={t('common.selectAll')}
                  trail={
                    <AppText kind="secondary">
                      {t('common.selected', { students: tickedCount })}
                    </AppText>
                  }
                  ticked={everyone}
                  onPress={() => tick(reachable, !everyone)}
                />
              </ListGroup>
            )}
          </>
        }
        empty={<EmptyMessage icon="checkmark-done" title={t('bulkReminders.noneHere')} />}
        renderRow={(student) => (
          <>
            <OwingRow
              student={student}
              ticked={isTicked(student)}
              disabled={!student.reachable}
              onPress={() => tick([student], !isTicked(student))}
            />
            <PhoneHint student={student} />
          </>
        )}
      />
    </PageFrame>
  );
}

/** The owner's own tick lapses once that parent has been reminded or has named a day. */
function tickKey({ id, remindedOn, promisedOn }) {
  return [id, remindedOn, promisedOn].join('/');
}
