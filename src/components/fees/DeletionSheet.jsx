// Deletes something from the ledger, after saying what that will do and asking why.
import { FormSheet } from '@/components/common/FormSheet.jsx';
import { BoundReason } from '@/components/common/formFields.jsx';
import { reasonEntry } from '@/rules/inputs.js';
import { useWords } from '@/state/useLocale.js';
import { Ink } from '@/ui/index.js';

export function DeletionSheet({ title, effect, remove, children }) {
  const { t } = useWords();
  return (
    <FormSheet
      title={title}
      schema={reasonEntry}
      initial={{ reason: '' }}
      save={remove}
      button={{ kind: 'danger', title: t('common.yesDelete') }}
      done={t('common.deleted')}
    >
      {(form) => (
        <>
          <Ink>{effect}</Ink>
          {children}
          <BoundReason form={form} />
        </>
      )}
    </FormSheet>
  );
}
