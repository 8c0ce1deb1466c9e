// The academy's name, fee settings, wallets, country and receipt numbers.
import {
  BoundChoice,
  BoundNumber,
  BoundText,
  SubmitButton,
} from '@/components/common/formFields.jsx';
import { useEntryForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields } from '@/components/settings/AcademyFields.jsx';
import { amendAcademy } from '@/data/settings/academy.js';
import { academyEntry } from '@/rules/academy.js';
import { PHONE_COUNTRIES } from '@/rules/phones.js';
import { useAcademy, writeBooks } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Across, PageFrame, Scrolling, flash, leavePage } from '@/ui/index.js';

export default function AcademyDetails() {
  const { t } = useWords();
  const academy = useAcademy();
  const schema = academyEntry(academy);
  const form = useEntryForm({
    schema,
    initial: Object.fromEntries(
      Object.keys(schema.entries).map((name) => [name, String(academy[name])]),
    ),
    save: (typed) => writeBooks(amendAcademy, typed),
    after() {
      flash(t('common.saved'));
      leavePage();
    },
  });
  const countries = PHONE_COUNTRIES.map((value) => ({
    value,
    label: t(`academy.countries.${value}`),
  }));
  return (
    <PageFrame
      title={t('academy.title')}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} />}
    >
      <Scrolling>
        <AcademyFields form={form} />
        <Across even>
          <BoundText form={form} name="walletA" label={t('academy.walletA')} />
          <BoundText form={form} name="walletB" label={t('academy.walletB')} />
        </Across>
        <BoundChoice form={form} name="country" label={t('academy.country')} options={countries} />
        <BoundNumber
          form={form}
          name="nextReceiptNo"
          label={t('academy.nextReceipt')}
          hint={t('academy.nextReceiptHint')}
        />
      </Scrolling>
    </PageFrame>
  );
}
