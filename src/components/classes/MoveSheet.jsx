// Moves the students ticked to another class, showing first what each will pay.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadResult, ReadSheet } from '@/components/common/ReadResult.jsx';
import { LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { moveToClass } from '@/data/classes/classActions.js';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useToday } from '@/state/database.js';
import { usePreview, useRead } from '@/state/useRead.js';
import { ListGroup, ListItem, Notice, PickerField, SheetFrame } from '@/ui/index.js';

export function MoveSheet({ classGroup, students, onSaved }) {
  const { t } = useLocale();
  return (
    <ReadSheet result={useRead(readClasses)} title={t('move.title')}>
      {(classes) => {
        const options = classes
          .filter(({ id, active }) => active && id !== classGroup.id)
          .map(({ id, name }) => ({ value: id, label: name }));
        if (options.length > 0)
          return <MoveChoice {...{ classGroup, students, options, onSaved }} />;
        return (
          <SheetFrame title={t('move.title')}>
            <Notice>{t('move.nowhere')}</Notice>
          </SheetFrame>
        );
      }}
    </ReadSheet>
  );
}

function MoveChoice({ classGroup, students, options, onSaved }) {
  const { t, money, monthName, who } = useLocale();
  const month = monthName(useToday());
  const [toClassId, setToClassId] = useState(options[0].value);
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = {
    classId: classGroup.id,
    toClassId,
    thisMonth,
    studentIds: students.map(({ id }) => id),
  };
  const preview = usePreview(moveToClass, wanted);

  function describeFee({ plan }) {
    const [from, to] = [plan?.before, plan?.after].map((each) => each?.monthlyFee ?? 0);
    return from === to ? t('move.sameFee') : t('move.newFee', { from: money(from), to: money(to) });
  }

  return (
    <FormSheet
      title={t('move.title')}
      detail={who(students)}
      save={() => runWrite(moveToClass, wanted)}
      button={{ title: t('move.confirm', { count: students.length }), disabled: !preview.ready }}
      done={t('move.done')}
      onSaved={onSaved}
    >
      {() => (
        <>
          <PickerField
            label={t('move.to')}
            options={options}
            value={toClassId}
            onChange={setToClassId}
          />
          {preview.data?.result.length > 0 && (
            <ListGroup>
              <ListItem
                title={t('reprice.now', { month })}
                ticked={thisMonth}
                onPress={() => setThisMonth(!thisMonth)}
              />
            </ListGroup>
          )}
          <ReadResult result={preview}>
            {(changes) => <LedgerChanges students={changes.students} lead={describeFee} />}
          </ReadResult>
        </>
      )}
    </FormSheet>
  );
}
