// Shares a month's attendance sheet, filled in or blank.
import { StyleSheet } from 'react-native';
import { PdfButton } from '@/components/common/PdfButton.jsx';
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
  return (
    <HStack wrap>
      <AppButton
        kind="outline"
        icon="print-outline"
        style={styles.button}
        title={t('grids.blank')}
        onPress={() => openSheet(BlankSheetMonths, { classId, month })}
      />
      {taken && <PdfButton pdf={FILLED_PDF} which={{ classId, month }} style={styles.button} />}
    </HStack>
  );
}

/** A blank sheet is often printed ahead, so the month after is offered too. */
function BlankSheetMonths({ classId, month: first }) {
  const locale = useLocale();
  return (
    <SheetFrame title={locale.t('grids.blank')} detail={locale.t('grids.blankHint')}>
      {[first, shiftMonth(first, 1)].map((month) => (
        <PdfButton
          key={month}
          kind="outline"
          title={locale.month(month)}
          pdf={BLANK_PDF}
          which={{ classId, month }}
        />
      ))}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
