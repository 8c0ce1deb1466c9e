// The line over the student form's Save that says what it will bill, from a preview of that write.
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { admitNewStudent } from '@/data/students/admission.js';
import { updateStudentDetails } from '@/data/students/students.js';
import { useLocale } from '@/i18n/useLocale.js';
import { monthOf } from '@/rules/days.js';
import { useToday } from '@/state/database.js';
import { usePreview } from '@/state/useRead.js';
import { AppText } from '@/ui/index.js';
import { formatBill, formatFeeChange, newDues } from './feeText.js';

const PRICED_BY = ['classIds', 'discountType', 'discountValue', 'agreedFee', 'joinDate'];

// Previews wait in the same queue as Save, so one is not started for every key pressed.
const TYPING_PAUSE_MS = 200;

/** These fields as they stood when typing last paused. */
function useFields(form, names) {
  const values = useWatch({ control: form.control, name: names });
  const latest = JSON.stringify(
    Object.fromEntries(names.map((name, index) => [name, values[index]])),
  );
  const [settled, setSettled] = useState(latest);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(latest), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [latest]);
  return JSON.parse(settled);
}

function EffectLine({ tone, sentences }) {
  const text = sentences.filter(Boolean).join(' ');
  return text ? (
    <AppText kind="small" tone={tone} aria-live="polite">
      {text}
    </AppText>
  ) : null;
}

export function AdmissionEffect({ form }) {
  const locale = useLocale();
  const { t, month } = locale;
  const today = useToday();
  const typed = useFields(form, [...PRICED_BY, 'firstFee', 'admissionFee', 'feeDay']);
  const { data } = usePreview(admitNewStudent, { ...typed, name: '?', chargeName: '?' });
  const named = useWatch({ control: form.control, name: 'name', compute: Boolean });
  if (!data) return null;
  const { dues, monthlyFee, billFrom } = data;
  const unbilled = monthlyFee === null;
  return (
    <EffectLine
      tone={unbilled ? 'warn' : 'text'}
      sentences={[
        dues.length > 0 && t('admission.willBill', { bill: formatBill(dues, locale) }),
        unbilled && named && t('admission.noFee'),
        !unbilled && billFrom > monthOf(today) && t('fees.startsIn', { month: month(billFrom) }),
        !unbilled && data.feeDay && t('admission.dueOn', { day: data.feeDay }),
      ]}
    />
  );
}

export function EditEffect({ form, studentId }) {
  const locale = useLocale();
  const { data } = usePreview(updateStudentDetails, studentId, useFields(form, PRICED_BY));
  if (!data) return null;
  const [student] = data.students;
  const billed = newDues(student);
  return (
    <EffectLine
      tone={student.plan?.after.monthlyFee === null ? 'warn' : 'text'}
      sentences={[
        billed.length > 0
          ? locale.t('admission.willBill', { bill: formatBill(billed, locale) })
          : formatFeeChange(student, locale),
      ]}
    />
  );
}
