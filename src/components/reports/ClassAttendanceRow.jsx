// A class's attendance over a month, which opens the registers behind it.
import { StyleSheet } from 'react-native';
import { formatAttendanceCounts } from '@/components/attendance/AttendanceCounts.jsx';
import { goToRegister } from '@/components/attendance/RegisterLink.jsx';
import { RegisterRow } from '@/components/attendance/RegisterRow.jsx';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { readClassRegisters } from '@/data/attendance/registers.js';
import { useLocale } from '@/i18n/useLocale.js';
import { attendancePercent } from '@/rules/attendance.js';
import { useRead } from '@/state/useRead.js';
import {
  AppText,
  GAP,
  HStack,
  ListGroup,
  PercentBar,
  SheetFrame,
  Touchable,
  VStack,
  closeSheet,
  openSheet,
} from '@/ui/index.js';

export function ClassAttendanceRow({ classGroup, month }) {
  const locale = useLocale();
  const rate = attendancePercent(classGroup);

  return (
    <Touchable
      onPress={() => openSheet(MonthRegistersSheet, { classGroup, month })}
      style={styles.line}
    >
      <HStack>
        <AppText kind="strong" grow>
          {classGroup.name}
        </AppText>
        <AppText kind="strong">{locale.percent(rate)}</AppText>
      </HStack>
      <VStack aria-hidden>
        <PercentBar label={classGroup.name} percent={rate ?? 0} />
      </VStack>
      <AppText kind="secondary">{formatAttendanceCounts(classGroup, locale)}</AppText>
    </Touchable>
  );
}

function MonthRegistersSheet({ classGroup, month }) {
  const locale = useLocale();

  function goToDay(date) {
    closeSheet();
    goToRegister(classGroup.id, date);
  }

  return (
    <SheetFrame title={classGroup.name} detail={locale.month(month)}>
      <ReadResult result={useRead(readClassRegisters, { classId: classGroup.id, month })}>
        {(days) => (
          <ListGroup>
            {days.map((day) => (
              <RegisterRow
                key={day.date}
                register={day}
                onPress={classGroup.deleted ? undefined : () => goToDay(day.date)}
              />
            ))}
          </ListGroup>
        )}
      </ReadResult>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ line: { padding: GAP.md, gap: 6 } });
