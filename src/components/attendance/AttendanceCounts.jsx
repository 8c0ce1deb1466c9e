// How many were present, absent and on leave.
import { useLocale } from '@/i18n/useLocale.js';
import { ATTENDANCE_MARKS } from '@/rules/attendance.js';
import { HStack, StatusTag } from '@/ui/index.js';

export const ATTENDANCE_TONES = { present: 'good', absent: 'bad', leave: 'warn' };

export function formatAttendanceCounts(counts, { t, joinDetails }) {
  return joinDetails(
    ...ATTENDANCE_MARKS.map((mark) => `${t(`attendance.${mark}`)} ${counts[mark]}`),
  );
}

export function AttendanceCounts({ counts, unmarked = 0 }) {
  const { t } = useLocale();
  return (
    <HStack wrap gap="xs" grow>
      {ATTENDANCE_MARKS.map((mark) => (
        <StatusTag
          key={mark}
          tone={ATTENDANCE_TONES[mark]}
        >{`${t(`attendance.${mark}`)} ${counts[mark]}`}</StatusTag>
      ))}
      {unmarked > 0 && (
        <StatusTag tone="secondary">{`${t('attendance.unmarked')} ${unmarked}`}</StatusTag>
      )}
    </HStack>
  );
}
