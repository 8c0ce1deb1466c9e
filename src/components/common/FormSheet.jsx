// A sheet that holds one small form, and closes with a confirmation once it is saved.
import * as v from 'valibot';
import { undoChanges } from '@/data/fees/changeTracking.js';
import { useLocale } from '@/i18n/useLocale.js';
import { runWrite } from '@/state/database.js';
import { SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';
import { confirmWithUndo } from './actions.js';
import { SubmitButton } from './formFields.jsx';
import { useSchemaForm } from './useSchemaForm.js';

const NO_FIELDS = v.object({});

/**
 * `schema`, `initial` and `save` are `useSchemaForm`'s; `children` is a function of the form.
 * `button` changes the Save button and `done` the confirmation. The rest is SheetFrame's.
 * A write that tracks its changes gets Undo on its confirmation.
 */
export function FormSheet({
  schema = NO_FIELDS,
  initial,
  save,
  onSaved,
  button,
  done,
  children,
  ...frame
}) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema,
    initial,
    save,
    after(result, values) {
      closeSheet();
      const text = done ?? t('common.saved');
      if (result?.undo) confirmWithUndo(text, () => runWrite(undoChanges, result.undo));
      else showSnackbar(text);
      onSaved?.(values, result);
    },
  });
  return (
    <SheetFrame unsaved={form.unsaved} footer={<SubmitButton form={form} {...button} />} {...frame}>
      {children(form)}
    </SheetFrame>
  );
}
