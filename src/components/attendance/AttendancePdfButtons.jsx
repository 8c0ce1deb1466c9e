// Shares a month's attendance sheet, filled in or blank.
import { StyleSheet } from 'react-native';
import { usePdfButton } from '@/components/common/usePdfButton.js';
import { readAttendanceGrid, readBlankAttendanceGrid } from '@/data/attendance/attendanceGrid.js';
import { useLocale } from '@/i18n/useLocale.js';
import { attendanceGridPdf } from '@/pdf/attendanceGrid.js';
import { shiftMonth } from '@/rules/days.js';
import { AppButton, HStack, SheetFrame, openSheet } from '@/ui/index.js';

const FILLED_PDF = { read: readAttendanceGrid, render: attendanceGridPdf };
const BLANK_PDF = { read: readBlankAttendanceGrid, render: attendanceGridPdf };

/** The filled sheet is offered once any register is `taken`. */
export function AttendancePdfButtons({ classId, month, taken }) {
  const { t } = useLocale();
  const filled = usePdfButton(FILLED_PDF, { classId, month });
  return (
    <HStack wrap>
      <AppButton
        kind="outline"
        icon="print-outline"
        style={styles.button}
        title={t('grids.blank')}
        onPress={() => openSheet(BlankSheetMonths, { classId, month })}
      />
      {taken && <AppButton title={t('pdf.share')} style={styles.button} {...filled} />}
    </HStack>
  );
}

/** A blank sheet is often printed ahead, so the month after is offered too. */
function BlankSheetMonths({ classId, month }) {
  const { t } = useLocale();
  return (
    <SheetFrame title={t('grids.blank')} detail={t('grids.blankHint')}>
      <BlankSheetButton classId={classId} month={month} />
      <BlankSheetButton classId={classId} month={shiftMonth(month, 1)} />
    </SheetFrame>
  );
}

function BlankSheetButton(which) {
  return (
    <AppButton
      kind="outline"
      title={useLocale().month(which.month)}
      {...usePdfButton(BLANK_PDF, which)}
    />
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
