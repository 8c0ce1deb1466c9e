// Moves the students ticked to another class, showing first what each will pay.
import { useState } from 'react';
import { EffectList } from '@/components/common/EffectList.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { moveToClass, previewMove } from '@/data/classes/classActions.js';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useToday } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  FieldFrame,
  ListGroup,
  ListItem,
  Notice,
  PickerField,
  SheetFrame,
  closeSheet,
  showSnackbar,
} from '@/ui/index.js';

export function MoveSheet({ classGroup, students, onSaved }) {
  const { t } = useLocale();
  return (
    <ReadResult result={useRead(readClasses)}>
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
    </ReadResult>
  );
}

function MoveChoice({ classGroup, students, options, onSaved }) {
  const { t, money, monthName, who } = useLocale();
  const month = monthName(useToday());
  const [toClassId, setToClassId] = useState(options[0].value);
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = { classId: classGroup.id, toClassId, studentIds: students.map(({ id }) => id) };
  const result = useRead(previewMove, wanted);
  const repriced = result.data?.some(({ monthlyFee, newFee }) => monthlyFee !== newFee);

  const [move, busy] = useAction(async () => {
    await runWrite(moveToClass, { ...wanted, thisMonth: thisMonth && repriced });
    closeSheet();
    showSnackbar(t('move.done'));
    onSaved();
  });

  function describeFee({ monthlyFee, newFee }) {
    if (monthlyFee === newFee) return t('move.sameFee', { amount: money(newFee) });
    return t('common.fromTo', { from: money(monthlyFee ?? 0), to: money(newFee) });
  }

  return (
    <SheetFrame
      title={t('move.title')}
      detail={who(students)}
      footer={
        <AppButton
          title={t('move.confirm', { count: students.length })}
          busy={busy}
          onPress={move}
        />
      }
    >
      <PickerField
        label={t('move.to')}
        options={options}
        value={toClassId}
        onChange={setToClassId}
      />
      <FieldFrame label={t('move.fees')}>
        <ReadResult result={result}>
          {(effects) => <EffectList students={effects} describe={describeFee} />}
        </ReadResult>
      </FieldFrame>
      {repriced && (
        <ListGroup>
          <ListItem
            title={t('reprice.now', { month })}
            detail={t('reprice.skips')}
            ticked={thisMonth}
            onPress={() => setThisMonth(!thisMonth)}
          />
        </ListGroup>
      )}
    </SheetFrame>
  );
}
