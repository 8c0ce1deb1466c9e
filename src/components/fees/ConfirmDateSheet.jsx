// After the phone's date has jumped, the owner types today's. Nothing is saved until the two agree.
import { useEffect } from 'react';
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormNumber, FormPicker } from '@/components/common/formFields.jsx';
import { NOT_SAVED } from '@/components/common/useSchemaForm.js';
import { confirmDate } from '@/data/fees/clock.js';
import { useLocale } from '@/i18n/useLocale.js';
import { typedDateSchema } from '@/rules/clock.js';
import { parseInput } from '@/rules/inputs.js';
import { Refusal } from '@/rules/refusal.js';
import { confirmPhoneDate } from '@/state/clock.js';
import { previewWrite, useDatabase, useToday } from '@/state/database.js';
import { AppText, HStack, closeSheet, openSheet, showDialog } from '@/ui/index.js';

export function askAboutDate() {
  openSheet(ConfirmDateSheet);
}

/** Gives the options for `confirmDate`, or undefined if the owner backs out. */
async function askWhatToBill({ t, money, month }, today) {
  const options = [{}, { fromThisMonth: true }];
  const [all, latest] = await Promise.all(
    options.map((option) => previewWrite(confirmDate, option)),
  );
  if (all.count === latest.count) return options[0];
  return showDialog({
    title: t('clock.billTitle'),
    body: t('clock.billBody'),
    choices: [
      {
        title: t('clock.billAll', { fees: all.count, amount: money(all.amount) }),
        value: options[0],
      },
      {
        title: t('clock.billLatest', { month: month(today), amount: money(latest.amount) }),
        value: options[1],
        kind: 'outline',
      },
    ],
  });
}

// The phone's date is not shown until the owner has typed theirs, so that it cannot be copied.
function ConfirmDateSheet() {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const months = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: t(`calendar.months.${index}`),
  }));

  // The owner may go and put the phone's date right instead.
  const dateUnconfirmed = useDatabase((state) => state.dateUnconfirmed);
  useEffect(() => {
    if (!dateUnconfirmed) closeSheet();
  }, [dateUnconfirmed]);

  async function confirmTyped(typed) {
    const date = parseInput(typedDateSchema, typed);
    if (date !== today) throw new Refusal('dateDiffers', { date: today });
    const options = await askWhatToBill(locale, today);
    return options ? confirmPhoneDate({ ...options, date }) : NOT_SAVED;
  }

  return (
    <FormSheet
      title={t('clock.title')}
      schema={typedDateSchema}
      initial={{ day: '', month: '', year: '' }}
      save={confirmTyped}
      button={{ title: t('clock.confirm') }}
      done={t('clock.confirmed')}
    >
      {(form) => (
        <>
          <AppText>{t('clock.why')}</AppText>
          <HStack even>
            <FormNumber form={form} name="day" label={t('clock.day')} />
            <FormPicker
              form={form}
              name="month"
              label={t('common.month')}
              options={[{ value: '', label: '' }, ...months]}
            />
          </HStack>
          <FormNumber form={form} name="year" label={t('clock.year')} />
        </>
      )}
    </FormSheet>
  );
}
