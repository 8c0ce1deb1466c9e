// Waives a month for the students ticked, showing first what it does to each.
import { useState } from 'react';
import { EffectList } from '@/components/common/EffectList.jsx';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { FormReason } from '@/components/common/formFields.jsx';
import { previewClassWaiver, waiveClassMonth } from '@/data/classes/classActions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { monthOf } from '@/rules/days.js';
import { reasonSchema } from '@/rules/inputs.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { FieldFrame, FigureRow, SegmentedButtons } from '@/ui/index.js';

export function ClassWaiverSheet({ classGroup, students, onSaved }) {
  const { t, money, who } = useLocale();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [whole, setWhole] = useState(true);
  const wanted = { classId: classGroup.id, studentIds: students.map(({ id }) => id), month, whole };
  const result = useRead(previewClassWaiver, wanted);
  const effects = result.data ?? [];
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
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={(typed) => runWrite(waiveClassMonth, { ...wanted, ...typed })}
      button={{
        title: t('classWaiver.confirm', { count: changes.length }),
        disabled: !result.current || changes.length === 0,
      }}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <MonthStepper value={month} onChange={setMonth} />
          {effects.some(({ due }) => due?.paid > 0) && (
            <FieldFrame label={paidLabel}>
              <SegmentedButtons
                label={paidLabel}
                options={paidOptions}
                value={whole}
                onChange={setWhole}
              />
            </FieldFrame>
          )}
          <ReadResult result={result}>
            {() => <EffectList students={effects} describe={describeEffect} />}
          </ReadResult>
          <FigureRow
            label={t('classWaiver.total')}
            value={money(
              sumBy(
                changes,
                ({ due, waived, keeps, amount }) => due.amount - (waived ? keeps : amount),
              ),
            )}
          />
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
