// Moves the students ticked to another class, showing first what each will pay.
import { useState } from 'react';
import { EffectList } from '@/components/common/EffectList.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { useAttempt } from '@/components/common/actions.js';
import { foreseeMove, moveToClass } from '@/data/classes/classActions.js';
import { readClasses } from '@/data/classes/classes.js';
import { useToday, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Advice,
  ChoiceEntry,
  Labelled,
  ListLine,
  PushButton,
  Ruled,
  SheetFrame,
  flash,
  lowerSheet,
} from '@/ui/index.js';

export function MoveSheet({ group, students, onSaved }) {
  const { t } = useWords();
  return (
    <WhenRead reading={useRead(readClasses)}>
      {(classes) => {
        const options = classes
          .filter(({ id, active }) => active && id !== group.id)
          .map(({ id, name }) => ({ value: id, label: name }));
        if (options.length > 0) return <MoveChoice {...{ group, students, options, onSaved }} />;
        return (
          <SheetFrame title={t('move.title')}>
            <Advice>{t('move.nowhere')}</Advice>
          </SheetFrame>
        );
      }}
    </WhenRead>
  );
}

function MoveChoice({ group, students, options, onSaved }) {
  const { t, money, monthName, who } = useWords();
  const month = monthName(useToday());
  const [toClassId, setToClassId] = useState(options[0].value);
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = { classId: group.id, toClassId, studentIds: students.map(({ id }) => id) };
  const reading = useRead(foreseeMove, wanted);
  const repriced = reading.data?.some(({ monthlyFee, newFee }) => monthlyFee !== newFee);

  const [move, busy] = useAttempt(async () => {
    await writeBooks(moveToClass, { ...wanted, thisMonth: thisMonth && repriced });
    lowerSheet();
    flash(t('move.done'));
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
        <PushButton
          title={t('move.confirm', { count: students.length })}
          busy={busy}
          onPress={move}
        />
      }
    >
      <ChoiceEntry
        label={t('move.to')}
        options={options}
        value={toClassId}
        onChange={setToClassId}
      />
      <Labelled label={t('move.fees')}>
        <WhenRead reading={reading}>
          {(effects) => <EffectList students={effects} describe={describeFee} />}
        </WhenRead>
      </Labelled>
      {repriced && (
        <Ruled>
          <ListLine
            title={t('reprice.now', { month })}
            detail={t('reprice.skips')}
            ticked={thisMonth}
            onPress={() => setThisMonth(!thisMonth)}
          />
        </Ruled>
      )}
    </SheetFrame>
  );
}
