// The parent's phone. A number that no message could reach is kept, with a word of warning.
import { useState } from 'react';
import { FormText } from '@/components/common/formFields.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { internationalPhone } from '@/rules/phones.js';
import { useAcademy } from '@/state/database.js';

export function PhoneField({ form }) {
  const { t } = useLocale();
  const { country } = useAcademy();
  const [typing, setTyping] = useState(false);
  const phone = form.getValues('phone');
  const unusable = !typing && phone.trim() && !internationalPhone(phone, country);
  return (
    <FormText
      digits
      form={form}
      name="phone"
      label={t('student.phone')}
      inputMode="tel"
      hint={unusable && t('student.phoneUnusable')}
      onFocus={() => setTyping(true)}
      onBlur={() => setTyping(false)}
    />
  );
}
