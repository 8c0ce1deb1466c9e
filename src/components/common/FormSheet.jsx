// A sheet that holds one small form, and closes with a confirmation once it is saved.
import { useLocale } from '@/i18n/useLocale.js';
import { SheetFrame, closeSheet, showSnackbar } from '@/ui/index.js';
import { SubmitButton } from './formFields.jsx';
import { useSchemaForm } from './useSchemaForm.js';

/**
 * `schema`, `initial` and `save` are `useSchemaForm`'s; `children` is a function of the form.
 * `button` changes the Save button and `done` the confirmation. The rest is SheetFrame's.
 */
export function FormSheet({ schema, initial, save, onSaved, button, done, children, ...frame }) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema,
    initial,
    save,
    after(result, values) {
      closeSheet();
      showSnackbar(done ?? t('common.saved'));
      onSaved?.(values);
    },
  });
  return (
    <SheetFrame unsaved={form.unsaved} footer={<SubmitButton form={form} {...button} />} {...frame}>
      {children(form)}
    </SheetFrame>
  );
}
