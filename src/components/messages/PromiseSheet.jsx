// Notes the day on which a parent will pay, for one child or for all of theirs who owe.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { FormDay, useFormField } from '@/components/common/formFields.jsx';
import { deletePromise, readFamilyPromises, savePromise } from '@/data/messages/promises.js';
import { useLocale } from '@/i18n/useLocale.js';
import { dayInMonth, monthOf, shiftDay, shiftMonth } from '@/rules/days.js';
import { promiseSchema } from '@/rules/promises.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  ChipRow,
  ListGroup,
  ListItem,
  VStack,
  closeSheet,
  showSnackbar,
} from '@/ui/index.js';

export function PromiseSheet({ studentId, onSaved }) {
  const { t } = useLocale();
  return (
    <ReadSheet result={useRead(readFamilyPromises, studentId)} title={t('promises.title')}>
      {([student, ...siblings]) => (
        <PromiseForm student={student} siblings={siblings} onSaved={onSaved} />
      )}
    </ReadSheet>
  );
}

function PromiseForm({ student, siblings, onSaved }) {
  const { t, balance, list } = useLocale();
  const today = useToday();
  const { name, promisedOn } = student;
  // A sibling with another day of their own keeps it, unless the owner says otherwise.
  const [forSiblings, setForSiblings] = useState(
    siblings.every((sibling) => sibling.promisedOn === promisedOn),
  );
  const studentIds = [student, ...(forSiblings ? siblings : [])].map(({ id }) => id);
  const [remove] = useAction(async () => {
    await runWrite(deletePromise, studentIds);
    closeSheet();
    showSnackbar(t('promises.removed'));
  });
  return (
    <FormSheet
      title={name}
      detail={balance(student)}
      schema={promiseSchema(today)}
      initial={{ date: promisedOn && promisedOn >= today ? promisedOn : shiftDay(today, 1) }}
      save={(typed) => runWrite(savePromise, studentIds, typed)}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <VStack gap="xs">
            <FormDay form={form} label={t('promises.day')} anyDay earliest={today} />
            <QuickDays form={form} today={today} />
          </VStack>
          {siblings.length > 0 && (
            <ListGroup>
              <ListItem
                title={t('promises.alsoFor', {
                  names: list(siblings.map((sibling) => sibling.name)),
                })}
                ticked={forSiblings}
                onPress={() => setForSiblings(!forSiblings)}
              />
            </ListGroup>
          )}
          {promisedOn ? (
            <AppButton kind="quiet" title={t('promises.remove')} onPress={remove} />
          ) : null}
        </>
      )}
    </FormSheet>
  );
}

function QuickDays({ form, today }) {
  const { t, dayAndMonth } = useLocale();
  const [{ value, onChange }] = useFormField({ form, name: 'date' });
  const payDay = dayInMonth(shiftMonth(monthOf(today), 1), 1);
  const labels = {
    [today]: t('calendar.today'),
    [shiftDay(today, 1)]: t('promises.tomorrow'),
    [shiftDay(today, 7)]: t('promises.inAWeek'),
    [payDay]: dayAndMonth(payDay),
  };
  return (
    <ChipRow
      label={t('promises.quickDays')}
      options={Object.entries(labels).map(([day, label]) => ({ value: day, label }))}
      value={value}
      onChange={onChange}
    />
  );
}
