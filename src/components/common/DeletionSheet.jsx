// Deletes something from the ledger, after saying what that will do and asking why.
import { useLocale } from '@/i18n/useLocale.js';
import { reasonSchema } from '@/rules/inputs.js';
import { AppText } from '@/ui/index.js';
import { FormSheet } from './FormSheet.jsx';
import { FormReason } from './formFields.jsx';

export function DeletionSheet({ title, effect, remove, disabled, children }) {
  const { t } = useLocale();
  return (
    <FormSheet
      title={title}
      schema={reasonSchema}
      initial={{ reason: '' }}
      save={remove}
      button={{ kind: 'danger', disabled, title: t('common.yesDelete') }}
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
