// The academy's name, fee settings, wallets, country and receipt numbers.
import { FormNumber, FormText, SubmitButton } from '@/components/common/formFields.jsx';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { AcademyFields, TutoringSwitches } from '@/components/settings/AcademyFields.jsx';
import { updateAcademy } from '@/data/settings/academy.js';
import { useLocale } from '@/i18n/useLocale.js';
import { academyFormValues, academySchema } from '@/rules/academy.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { HStack, PageFrame, ScrollBody, goBack, showSnackbar } from '@/ui/index.js';

export default function AcademySettingsScreen() {
  const { t } = useLocale();
  const academy = useAcademy();

  const form = useSchemaForm({
    schema: academySchema(academy),
    initial: academyFormValues(academy),
    save: (typed) => runWrite(updateAcademy, typed),
    after() {
      showSnackbar(t('common.saved'));
      goBack();
    },
  });

  return (
    <PageFrame
      title={t('academy.title')}
      unsaved={form.unsaved}
      footer={<SubmitButton form={form} />}
    >
      <ScrollBody>
        <AcademyFields form={form} />
        <TutoringSwitches form={form} />
        <HStack even>
          <FormText form={form} name="walletA" label={t('academy.walletA')} />
          <FormText form={form} name="walletB" label={t('academy.walletB')} />
        </HStack>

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
