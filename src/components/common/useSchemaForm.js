// A form that is checked by the same schema as the write behind it.
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { refusalToIssue } from '@/rules/inputs.js';
import { useAction } from './actions.js';

/** What `save` gives when the owner backs out of a question, so that the form stays as it is. */
export const NOT_SAVED = Symbol('not saved');

/**
 * `save(values)` gets the values as typed. If it fails the form keeps them and says why; otherwise
 * `after(result, values, …)` runs, with any arguments given to `submit`.
 * Gives react-hook-form's own object, plus `submit`, `saving` and `unsaved`.
 */
export function useSchemaForm({ schema, initial, save, after }) {
  const form = useForm({
    defaultValues: initial,
    resolver: valibotResolver(schema),
    // So that a rule over several fields is checked even while another field is wrong.
    criteriaMode: 'all',
  });

  async function saveValid(extra) {
    const values = form.getValues();
    let result;
    try {
      result = await save(values);
    } catch (error) {
      if (!error.values?.field) throw error;
      form.setError(error.values.field, { message: refusalToIssue(error) }, { shouldFocus: true });
      return;
    }
    if (result === NOT_SAVED) return;
    form.reset(values);
    await after(result, values, ...extra);
  }

  const [submit, saving] = useAction((...extra) => form.handleSubmit(() => saveValid(extra))());
  return { ...form, submit, saving, unsaved: form.formState.isDirty };
}
