// Calls a student's parent. With two numbers, it asks which.
import { useAction } from '@/components/common/actions.js';
import { callPhone } from '@/device/dialer.js';
import { useLocale } from '@/i18n/useLocale.js';
import { IconOnlyButton, showDialog } from '@/ui/index.js';

export function CallButton({ student }) {
  const { t, ltr } = useLocale();
  const numbers = [
    { title: ltr(student.phone), value: student.phoneKey ?? student.phone },
    { title: ltr(student.phone2), value: student.phoneKey2 ?? student.phone2 },
  ].filter(({ value }) => value);
  const [call] = useAction(async () => {
    const number =
      numbers.length === 1
        ? numbers[0].value
        : await showDialog({ title: t('student.call'), choices: numbers });
    if (number) await callPhone(number);
  });
  return <IconOnlyButton icon="call-outline" label={t('student.call')} onPress={call} />;
}
