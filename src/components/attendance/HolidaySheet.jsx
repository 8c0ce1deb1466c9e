// Marks a holiday for some classes or all, and lists those marked so that one can be taken back.
import { useWatch } from 'react-hook-form';
import { ReadSheet } from '@/components/common/ReadResult.jsx';
import { confirmWithUndo } from '@/components/common/actions.js';
import { FormDay, FormOptions, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { deleteHolidays, markHoliday, readHolidaysFrom } from '@/data/attendance/holidays.js';
import { readClasses } from '@/data/classes/classes.js';
import { useLocale } from '@/i18n/useLocale.js';
import { holidaySchema } from '@/rules/attendance.js';
import { runWrite } from '@/state/database.js';
import { useRead } from '@/state/useRead.js';
import { HStack, SheetFrame, TitledSection, closeSheet } from '@/ui/index.js';
import { HolidayList } from './HolidayList.jsx';

export function HolidaySheet({ date }) {
  const { t } = useLocale();
  const days = useRead(readHolidaysFrom, date).data ?? [];
  return (
    <ReadSheet result={useRead(readClasses)} title={t('holiday.mark')}>
      {(classes) => (
        <HolidayForm date={date} classes={classes.filter(({ active }) => active)} days={days} />
      )}
    </ReadSheet>
  );
}

function HolidayForm({ date, classes, days }) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema: holidaySchema,
    initial: { first: date, last: '', classIds: [] },
    save: (typed) => runWrite(markHoliday, typed),
    after(added) {
      closeSheet();
      confirmWithUndo(t('holiday.marked'), () => runWrite(deleteHolidays, added));
    },
  });
  const { first, last, classIds } = useWatch({ control: form.control });
  const title =
    classIds.length > 0
      ? t('holiday.saveFor', { count: classIds.length })
      : t('holiday.saveForAll');
  return (
    <SheetFrame
      title={t('holiday.mark')}
      detail={t('holiday.effect')}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} title={title} />}
    >
      <HStack even>
        <FormDay anyDay form={form} name="first" label={t('holiday.first')} />
        <FormDay anyDay form={form} name="last" label={t('holiday.last')} value={last || first} />
      </HStack>
      {classes.length > 1 && (
        <FormOptions
          several
          form={form}
          name="classIds"
          label={t('holiday.onlyFor')}
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {days.length > 0 && (
        <TitledSection title={t('holiday.already')}>
          <HolidayList days={days} />
        </TitledSection>
      )}
    </SheetFrame>
  );
}
