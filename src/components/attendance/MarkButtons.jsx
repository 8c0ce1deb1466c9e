// A student's three segments: present, absent and leave. On a narrow screen they show letters.
import { StyleSheet } from 'react-native';
import { useLocale } from '@/i18n/useLocale.js';
import { ATTENDANCE_MARKS } from '@/rules/attendance.js';
import { SegmentedButtons, TOUCH_TARGET, useIsNarrow } from '@/ui/index.js';

const FILLS = { present: 'good', absent: 'bad', leave: 'gold' };
const WORD_WIDTH = 58;

export function MarkButtons({ student, value, onChange }) {
  const { t } = useLocale();
  const narrow = useIsNarrow();
  return (
    <SegmentedButtons
      small
      label={student.name}
      options={ATTENDANCE_MARKS.map((mark) => ({
        value: mark,
        fill: FILLS[mark],
        label: t(`attendance.${mark}`),
        short: narrow && t(`attendance.letters.${mark}`),
      }))}
      value={value}
      onChange={onChange}
      style={narrow ? styles.letters : styles.words}
    />
  );
}

const styles = StyleSheet.create({
  words: { width: 3 * WORD_WIDTH + 2 },
  letters: { width: 3 * TOUCH_TARGET + 2 },
});
