// The fields that Onboarding asks for, and that Settings lets the owner change.
import { FormNumber, FormText } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { AppText, HStack } from '@/ui/index.js';

export function AcademyFields({ form }) {
  const { t } = useLocale();
  return (
    <>
      <FormText form={form} name="name" label={t('academy.name')} autoCapitalize="words" />
      <FormText form={form} name="currency" label={t('academy.currency')} />
      <HStack even>
        <FormNumber form={form} name="feeDay" label={t('academy.feeDay')} />
        <FormNumber form={form} name="graceDays" label={t('academy.graceDays')} />
      </HStack>
      <AppText kind="secondary">{t('academy.graceHint')}</AppText>
    </>
  );
}
