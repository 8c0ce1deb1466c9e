// Makes one Excel workbook of all the records.
import { useAction } from '@/components/common/actions.js';
import { FileReadySheet } from '@/components/export/FileReadySheet.jsx';
import { BlankSpreadsheetRow } from '@/components/import/BlankSpreadsheetRow.jsx';
import { exportRecords, readOptionalSheets } from '@/data/export/records.js';
import { useLocale } from '@/i18n/useLocale.js';
import { recordsWorkbook } from '@/spreadsheet/export/workbook.js';
import { runLongJob } from '@/state/database.js';
import { withProgress } from '@/state/progress.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppText,
  ListGroup,
  ListItem,
  Notice,
  PageFrame,
  ScrollBody,
  openSheet,
} from '@/ui/index.js';

const SHEET_ICONS = {
  students: 'people-outline',
  fees: 'calendar-outline',
  payments: 'wallet-outline',
  expenses: 'receipt-outline',
  attendance: 'checkmark-done-outline',
  marks: 'school-outline',
  exams: 'ribbon-outline',
  teachers: 'easel-outline',
};

export default function ExportScreen() {
  const locale = useLocale();
  const { t } = locale;
  const [make] = useAction(async () => {
    const file = await withProgress('exporting', (report) =>
      recordsWorkbook((add) => runLongJob(exportRecords, add, report), locale),
    );
    openSheet(FileReadySheet, { file });
  });
  const { data: inUse = { exams: 0, teachers: 0 } } = useRead(readOptionalSheets);
  const sheets = Object.entries(SHEET_ICONS).filter(([name]) => inUse[name] ?? true);
  const footer = <AppButton icon="grid-outline" title={t('export.make')} onPress={make} />;
  return (
    <PageFrame title={t('settings.exportRecords')} footer={footer}>
      <ScrollBody>
        <AppText>{t('export.intro')}</AppText>
        <ListGroup>
          {sheets.map(([name, icon]) => (
            <ListItem
              key={name}
              icon={icon}
              title={t(`export.sheets.${name}`)}
              detail={t(`export.holds.${name}`)}
            />
          ))}
        </ListGroup>
        <Notice>{t('export.notBackup')}</Notice>
        <BlankSpreadsheetRow />
      </ScrollBody>
    </PageFrame>
  );
}
