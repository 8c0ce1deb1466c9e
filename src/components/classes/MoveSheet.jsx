// Moves the students ticked to another class, showing first what each will pay.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { moveToClass } from '@/data/classes/classActions.js';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { usePreview, useRead } from '@/state/useRead.js';
import { Notice, PickerField, SheetFrame } from '@/ui/index.js';
import { ClassChangePreview } from './ClassChangePreview.jsx';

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
  const { t, who } = useLocale();
  const [toClassId, setToClassId] = useState(options[0].value);
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = {
    classId: classGroup.id,
    toClassId,
    thisMonth,
    studentIds: students.map(({ id }) => id),
  };
  const preview = usePreview(moveToClass, wanted);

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
          <ClassChangePreview preview={preview} thisMonth={thisMonth} onThisMonth={setThisMonth} />
        </>
      )}
    </FormSheet>
  );
}
