// The fields that Onboarding asks for, and that Settings lets the owner change.
import { BoundNumber, BoundText } from '@/components/common/formFields.jsx';
import { useWords } from '@/state/useLocale.js';
import { Across, Ink } from '@/ui/index.js';

export function AcademyFields({ form }) {
  const { t } = useWords();
  return (
    <>
      <BoundText form={form} name="name" label={t('academy.name')} autoCapitalize="words" />
      <BoundText form={form} name="currency" label={t('academy.currency')} />
      <Across even>
        <BoundNumber form={form} name="feeDay" label={t('academy.feeDay')} />
        <BoundNumber form={form} name="graceDays" label={t('academy.graceDays')} />
      </Across>
      <Ink kind="secondary">{t('academy.graceHint')}</Ink>
    </>
  );
}
