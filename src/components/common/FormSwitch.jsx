// A switch joined to a form. It takes the `form`, the field's `name`, a `label` and a `detail`.
import { SwitchRow } from '@/ui/index.js';
import { useFormField } from './formFields.jsx';

export function FormSwitch(props) {
  return <SwitchRow {...useFormField(props)[0]} />;
}
