// Rows of fields that the owner adds to a form and removes from it.
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { issueToRefusal } from '@/rules/inputs.js';
import { IconOnlyButton } from '@/ui/index.js';

/** react-hook-form's field array, with the translated `error` of the list as a whole. */
export function useFormRows({ control }, name) {
  const { errorText } = useLocale();
  const issue = useFormState({ control, name }).errors[name];
  const message = issue?.root?.message ?? issue?.message;
  return {
    ...useFieldArray({ control, name }),
    error: message && errorText(issueToRefusal(message)),
  };
}

/** The props that end a text field with a button to remove its row. */
export function removable(label, onPress) {
  return {
    trail: <IconOnlyButton icon="trash-outline" tone="secondary" label={label} onPress={onPress} />,
    style: styles.removable,
  };
}

const styles = StyleSheet.create({ removable: { paddingEnd: 0 } });
