// Deletes something from the ledger, after saying what that will do and asking why.
import { reasonEntry } from '../../rules/entries.js';
import { useWords } from '../../state/useWords.js';
import { Ink } from '../../ui/index.js';
import { BoundReason } from '../fields.jsx';
import { FormSheet } from '../FormSheet.jsx';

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
