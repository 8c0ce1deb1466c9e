// Waives a class's month, showing first what it does to each student.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { MonthStepper } from '@/components/common/MonthStepper.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { FormReason } from '@/components/common/formFields.jsx';
import { LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { waiveClassMonth } from '@/data/fees/waivers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { sumBy } from '@/lib/lists.js';
import { monthOf } from '@/rules/days.js';
import { reasonSchema } from '@/rules/inputs.js';
import { runWrite, useToday } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { FieldFrame, FigureRow, Notice, SegmentedButtons } from '@/ui/index.js';

/** Without `studentIds` it is for everyone who was billed for the class, leavers included. */
export function ClassWaiverSheet({ classGroup, studentIds, onSaved }) {
  const { t, money } = useLocale();
  const [month, setMonth] = useState(monthOf(useToday()));
  const [whole, setWhole] = useState(true);
  const wanted = { classId: classGroup.id, studentIds, month, whole };
  const preview = usePreview(waiveClassMonth, wanted);
  const { students = [], holdsMoney } = preview.data ?? {};
  const billed = ({ waived, paid, amount }) => (waived ? paid : amount);
  const total = sumBy(
    students.flatMap(({ dues }) => dues),
    ({ before, after }) => billed(before ?? after) - billed(after),
  );

  const paidLabel = t('classWaiver.alreadyPaid');
  const paidOptions = [
    { value: true, label: t('classWaiver.toAdvance') },
    { value: false, label: t('classWaiver.stays') },
  ];
  return (
    <FormSheet
      title={t('classWaiver.title')}
      detail={classGroup.name}
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={(typed) => runWrite(waiveClassMonth, { ...wanted, ...typed })}
      button={{
        title:
          students.length > 0
            ? t('classWaiver.confirm', { count: students.length })
            : t('fees.waiveMonth'),
        disabled: !preview.current || students.length === 0,
      }}
      done={t('fees.waiverSaved')}
      onSaved={onSaved}
    >
      {(form) => (
        <>
          <MonthStepper value={month} onChange={setMonth} />
          {holdsMoney && (
            <FieldFrame label={paidLabel}>
              <SegmentedButtons
                label={paidLabel}
                options={paidOptions}
                value={whole}
                onChange={setWhole}
              />
            </FieldFrame>
          )}
          <FormReason form={form} />
          <ReadResult result={preview}>
            {() =>
              students.length > 0 ? (
                <>
                  <FigureRow label={t('classWaiver.total')} value={money(total)} />
                  <LedgerChanges named students={students} />
                </>
              ) : (
                <Notice>{t('classWaiver.nothing')}</Notice>
              )
            }
          </ReadResult>
        </>
      )}
    </FormSheet>
  );
}
