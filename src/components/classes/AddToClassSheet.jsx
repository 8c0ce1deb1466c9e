// Takes the students ticked into a class, showing first what each will pay.
import { useState } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { LedgerChanges } from '@/components/fees/LedgerChanges.jsx';
import { formatFeeChange } from '@/components/students/feeText.js';
import { addToClass } from '@/data/classes/addToClass.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite, useToday } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { ListGroup, ListItem } from '@/ui/index.js';

export function AddToClassSheet({ classGroup, studentIds, onSaved }) {
  const locale = useLocale();
  const { t, isolate, monthName } = locale;
  const month = monthName(useToday());
  const [thisMonth, setThisMonth] = useState(false);
  const wanted = { classId: classGroup.id, studentIds, thisMonth };
  const preview = usePreview(addToClass, wanted);
  const lead = (student) => formatFeeChange(student, locale) ?? t('move.sameFee');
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
        <ReadResult result={preview}>
          {({ students, result: repricings }) => (
            <>
              {repricings.length > 0 && (
                <ListGroup>
                  <ListItem
                    title={t('reprice.now', { month })}
                    ticked={thisMonth}
                    onPress={() => setThisMonth(!thisMonth)}
                  />
                </ListGroup>
              )}
              <LedgerChanges named students={students} lead={lead} />
            </>
          )}
        </ReadResult>
      )}
    </FormSheet>
  );
}
