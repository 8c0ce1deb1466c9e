// Waives a month for the students ticked, showing first what it does to each.
import { useState } from 'react';
import { EffectList } from '@/components/common/EffectList.jsx';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { BoundReason } from '@/components/common/formFields.jsx';
import { foreseeClassWaiver, waiveClassMonth } from '@/data/classes/classActions.js';
import { sumOf } from '@/lib/lists.js';
import { monthOf } from '@/rules/days.js';
import { reasonEntry } from '@/rules/inputs.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { Labelled, Segments, TallyLine } from '@/ui/index.js';

export function ClassWaiverSheet({ group, students, onSaved }) {
  const { t, money, who } = useWords();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [whole, setWhole] = useState(true);
  const wanted = { classId: group.id, studentIds: students.map(({ id }) => id), month, whole };
  const reading = useRead(foreseeClassWaiver, wanted);
  const effects = reading.data ?? [];
  const changes = effects.filter((effect) => !effect.skipped);

  function describeEffect({ skipped, waived, due, amount }) {
    if (skipped) return t(`classWaiver.skipped.${skipped}`);
    return waived
      ? t('status.waived')
      : t('classWaiver.lowered', { from: money(due.amount), to: money(amount) });
  }

  const paidLabel = t('classWaiver.alreadyPaid');
  const paidOptions = [
    { value: true, label: t('classWaiver.toAdvance') },
    { value: false, label: t('classWaiver.stays') },
  ];
  return (
    <FormSheet
      title={t('classWaiver.title')}
      detail={who(students)}
      schema={reasonEntry}
      initial={{ reason: '' }}
      save={(typed) => writeBooks(waiveClassMonth, { ...wanted, ...typed })}
      button={{
        title: t('classWaiver.confirm', { count: changes.length }),
        disabled: !reading.current || changes.length === 0,
      }}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <MonthStepper value={month} onChange={setMonth} />
          {effects.some(({ due }) => due?.paid > 0) && (
            <Labelled label={paidLabel}>
              <Segments label={paidLabel} options={paidOptions} value={whole} onChange={setWhole} />
            </Labelled>
          )}
          <WhenRead reading={reading}>
            {() => <EffectList students={effects} describe={describeEffect} />}
          </WhenRead>
          <TallyLine
            label={t('classWaiver.total')}
            value={money(
              sumOf(
                changes,
                ({ due, waived, keeps, amount }) => due.amount - (waived ? keeps : amount),
              ),
            )}
          />
          <BoundReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
