// The academy's name, fee settings, wallets, country and receipt numbers.
import { FormNumber, FormPicker, FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields } from '@/components/settings/AcademyFields.jsx';
import { updateAcademy } from '@/data/settings/academy.js';
import { useLocale } from '@/i18n/useLocale.js';
import { academySchema } from '@/rules/academy.js';
import { PHONE_COUNTRIES } from '@/rules/phones.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { HStack, PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';

export default function AcademySettingsScreen() {
  const { t } = useLocale();
  const academy = useAcademy();
  const schema = academySchema(academy);
  const form = useSchemaForm({
    schema,
    initial: Object.fromEntries(
      Object.keys(schema.entries).map((name) => [
        name,
        ['tutoring', 'feeDayFromJoining'].includes(name)
          ? Boolean(academy[name])
          : String(academy[name]),
      ]),
    ),
    save: (typed) => runWrite(updateAcademy, typed),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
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
      <ScrollBody>
        <AcademyFields form={form} />
        <HStack even>
          <FormText form={form} name="walletA" label={t('academy.walletA')} />
          <FormText form={form} name="walletB" label={t('academy.walletB')} />
        </HStack>
        <FormPicker form={form} name="country" label={t('academy.country')} options={countries} />
        <FormNumber
          form={form}
          name="nextReceiptNo"
          label={t('academy.nextReceipt')}
          hint={t('academy.nextReceiptHint')}
        />
      </ScrollBody>
    </PageFrame>
  );
}
