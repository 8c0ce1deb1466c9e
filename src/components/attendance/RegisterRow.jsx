// One day's saved register, as a row: its counts and its percentage.
import { presenceRate } from '@/rules/attendance.js';
import { useWords } from '@/state/useLocale.js';
import { Ink, ListLine } from '@/ui/index.js';
import { countsLine } from './AttendanceCounts.jsx';

export function RegisterLine({ register, onPress }) {
  const words = useWords();
  return (
    <ListLine
      title={words.namedDay(register.date)}
      detail={countsLine(register, words)}
      trail={<Ink kind="strong">{words.percent(presenceRate(register))}</Ink>}
      onPress={onPress}
    />
  );
}
