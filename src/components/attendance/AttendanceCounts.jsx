// How many were present, absent and on leave.
import { ATTENDANCE_MARKS } from '@/rules/attendance.js';
import { useWords } from '@/state/useLocale.js';
import { Across, StatusTag } from '@/ui/index.js';

export const MARK_TONES = { present: 'good', absent: 'bad', leave: 'warn' };

export function countsLine(counts, { t, dotted }) {
  return dotted(...ATTENDANCE_MARKS.map((mark) => `${t(`register.${mark}`)} ${counts[mark]}`));
}

export function MarkCounts({ counts, unmarked = 0 }) {
  const { t } = useWords();
  return (
    <Across wrap gap="xs" grow>
      {ATTENDANCE_MARKS.map((mark) => (
        <StatusTag
          key={mark}
          tone={MARK_TONES[mark]}
        >{`${t(`register.${mark}`)} ${counts[mark]}`}</StatusTag>
      ))}
      {unmarked > 0 && (
        <StatusTag tone="secondary">{`${t('register.unmarked')} ${unmarked}`}</StatusTag>
      )}
    </Across>
  );
}
