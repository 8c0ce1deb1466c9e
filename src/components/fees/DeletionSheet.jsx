// Deletes something from the ledger, after saying what that will do and asking why.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { FormReason } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { reasonSchema } from '@/rules/inputs.js';
import { AppText } from '@/ui/index.js';

export function DeletionSheet({ title, effect, remove, children }) {
  const { t } = useLocale();
  return (
    <FormSheet
      title={title}
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={remove}
      button={{ kind: 'danger', title: t('common.yesDelete') }}
      done={t('common.deleted')}
    >
      {(form) => (
        <>
          <AppText>{effect}</AppText>
          {children}
          <FormReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
