// A notice's fields: what it is about, whom it is for, and the days or time that its wording needs.
import {
  FormDay,
  FormOptions,
  FormText,
  FormTime,
  useFormField,
} from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { NOTICE_TYPES } from '@/rules/notices.js';
import { useToday } from '@/state/database.js';
import { ChipGroup, FieldFrame, HStack } from '@/ui/index.js';

const EVERYONE = 0;

export function NoticeFields({ form, notice: { type, date, lastDate }, classes }) {
  const { t } = useLocale();
  const today = useToday();
  return (
    <>
      <FormOptions
        form={form}
        name="type"
        label={t('notices.type')}
        options={NOTICE_TYPES.map((value) => ({ value, label: t(`notices.types.${value}`) }))}
      />
      {classes.length > 0 && <NoticeClasses form={form} classes={classes} />}
      {type !== 'other' && (
        <HStack even>
          <FormDay
            form={form}
            label={t(type === 'test' ? 'common.date' : 'notices.from')}
            anyDay
            earliest={today}
          />
          {type === 'holiday' && (
            <FormDay
              form={form}
              name="lastDate"
              label={t('notices.until')}
              value={lastDate || date}
              anyDay
              earliest={date}
            />
          )}
          {type === 'time' && <FormTime form={form} name="time" label={t('notices.time')} />}
        </HStack>
      )}
      <FormText
        form={form}
        name="note"
        label={t(type === 'other' ? 'templates.body' : 'notices.note')}
        placeholder={t(`notices.noteExamples.${type}`)}
        multiline={type === 'other'}
      />
    </>
  );
}

function NoticeClasses({ form, classes }) {
  const { t } = useLocale();
  const label = t('notices.for');
  const [{ value, onChange }] = useFormField({ form, name: 'classIds' });
  const options = [{ id: EVERYONE, name: t('notices.everyone') }, ...classes];
  return (
    <FieldFrame label={label}>
      <ChipGroup
        label={label}
        options={options.map(({ id, name }) => ({ value: id, label: name }))}
        value={value.length > 0 ? value : [EVERYONE]}
        onChange={(ids) =>
          onChange(ids.at(-1) === EVERYONE ? [] : ids.filter((id) => id !== EVERYONE))
        }
      />
    </FieldFrame>
  );
}
