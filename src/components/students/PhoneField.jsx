// A parent's phone. A number that no message could reach is kept, with a word of warning.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FormText } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { internationalPhone } from '@/rules/phones.js';
import { useAcademy } from '@/state/database.js';

export function PhoneField({ form, name, label }) {
  const { t } = useLocale();
  const { country } = useAcademy();
  const [typing, setTyping] = useState(false);
  const phone = useWatch({ control: form.control, name });
  const unusable = !typing && phone.trim() && !internationalPhone(phone, country);
  return (
    <FormText
      digits
      form={form}
      name={name}
      label={label}
      inputMode="tel"
      hint={unusable && t('student.phoneUnusable')}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
    />
  );
}
