// One day's saved register, as a row: its counts and its percentage.
import { useLocale } from '@/i18n/useLocale.js';
import { attendancePercent } from '@/rules/attendance.js';
import { AppText, ListItem } from '@/ui/index.js';
import { formatAttendanceCounts } from './AttendanceCounts.jsx';

export function RegisterRow({ register, onPress }) {
  const locale = useLocale();
  return (
    <ListItem
      title={locale.longDay(register.date)}
      detail={formatAttendanceCounts(register, locale)}
      trail={<AppText kind="strong">{locale.percent(attendancePercent(register))}</AppText>}
      onPress={onPress}
    />
  );
}
