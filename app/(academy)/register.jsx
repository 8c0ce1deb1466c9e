// A class's register for one day.
import { useLocalSearchParams } from 'expo-router';
import { RegisterForm } from '@/components/attendance/RegisterForm.jsx';
import { useRouteDay } from '@/components/common/DayStepper.jsx';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { readRegister } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { useRead } from '@/state/useRead.js';

export default function RegisterScreen() {
  const { t } = useLocale();
  const [date, setDate] = useRouteDay({ keepsDay: true });
  const result = useRead(readRegister, Number(useLocalSearchParams().classId), date);
  return (
    <ReadPage result={result} title={t('more.attendance')}>
      {(register) => <RegisterForm {...register} onDate={setDate} />}
    </ReadPage>
  );
}
