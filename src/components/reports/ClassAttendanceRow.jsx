// A class's attendance over a month, which opens the registers behind it.
import { StyleSheet } from 'react-native';
import { countsLine } from '@/components/attendance/AttendanceCounts.jsx';
import { visitRegister } from '@/components/attendance/RegisterLink.jsx';
import { RegisterLine } from '@/components/attendance/RegisterRow.jsx';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { readClassRegisters } from '@/data/attendance/registers.js';
import { presenceRate } from '@/rules/attendance.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  GAP,
  Gauge,
  Ink,
  ListLine,
  Ruled,
  SheetFrame,
  Touch,
  lowerSheet,
  raiseSheet,
} from '@/ui/index.js';

export function ClassPresence({ group, month }) {
  const words = useWords();
  const rate = presenceRate(group);
  const shown = <Ink kind="strong">{words.percent(rate)}</Ink>;
  if (group.registers === 0)
    return <ListLine title={group.name} detail={words.t('register.notTaken')} trail={shown} />;
  return (
    <Touch
      label={`${group.name} ${words.percent(rate)}`}
      onPress={() => raiseSheet(MonthRegistersSheet, { group, month })}
      style={styles.line}
    >
      <Across>
        <Ink kind="strong" grow>
          {group.name}
        </Ink>
        {shown}
      </Across>
      <Gauge label={group.name} percent={rate ?? 0} />
      <Ink kind="secondary">{countsLine(group, words)}</Ink>
    </Touch>
  );
}

function MonthRegistersSheet({ group, month }) {
  const words = useWords();

  function visitDay(date) {
    lowerSheet();
    visitRegister(group.id, date);
  }

  return (
    <SheetFrame title={group.name} detail={words.month(month)}>
      <WhenRead reading={useRead(readClassRegisters, { classId: group.id, month })}>
        {(days) => (
          <Ruled>
            {days.map((day) => (
              <RegisterLine
                key={day.date}
                register={day}
                onPress={group.deleted ? undefined : () => visitDay(day.date)}
              />
            ))}
          </Ruled>
        )}
      </WhenRead>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ line: { padding: GAP.md, gap: 6 } });
