// Takes the students ticked into a class, showing first what each will pay.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { addToClass } from '@/data/classes/addToClass.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { ClassChangePreview } from './ClassChangePreview.jsx';

export function AddToClassSheet({ classGroup, studentIds, onSaved }) {
  const { t, isolate } = useLocale();
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = { classId: classGroup.id, studentIds, thisMonth };
  const preview = usePreview(addToClass, wanted);

  return (
    <FormSheet
      title={t('addToClass.to', { name: isolate(classGroup.name) })}
      save={() => runWrite(addToClass, wanted)}
      button={{
        title: t('addToClass.confirm', { count: studentIds.length }),
        disabled: !preview.ready,
      }}
      done={t('addToClass.done')}
      onSaved={onSaved}
    >
      {() => (
        <ClassChangePreview preview={preview} thisMonth={thisMonth} onThisMonth={setThisMonth} />
      )}
    </FormSheet>
  );
}
