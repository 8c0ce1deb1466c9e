// Makes one Excel workbook of all the records.
import { useAttempt } from '@/components/common/actions.js';
import { FileReadySheet } from '@/components/export/FileReadySheet.jsx';
import { TemplateLine } from '@/components/import/BlankSpreadsheetRow.jsx';
import { readAllRecords } from '@/data/export/records.js';
import { stretch } from '@/lib/progress.js';
import { recordsWorkbook } from '@/spreadsheet/export/workbook.js';
import { readBooks } from '@/state/database.js';
import { showingProgress } from '@/state/progress.js';
import { useWords } from '@/state/useLocale.js';
import {
  Advice,
  Ink,
  ListLine,
  PageFrame,
  PushButton,
  Ruled,
  Scrolling,
  raiseSheet,
} from '@/ui/index.js';

const SHEET_ICONS = {
  students: 'people-outline',
  fees: 'calendar-outline',
  payments: 'wallet-outline',
  expenses: 'receipt-outline',
  attendance: 'checkmark-done-outline',
  marks: 'ribbon-outline',
};

export default function RecordsExportPage() {
  const words = useWords();
  const { t } = words;
  const [make] = useAttempt(async () => {
    const file = await showingProgress('exporting', async (report) => {
      const records = await readBooks(readAllRecords, stretch(report, 0, 0.2));
      return recordsWorkbook(records, words, stretch(report, 0.4, 1));
    });
    raiseSheet(FileReadySheet, { file });
  });
  const footer = <PushButton icon="grid-outline" title={t('workbook.make')} onPress={make} />;
  return (
    <PageFrame title={t('settings.exportRecords')} footer={footer}>
      <Scrolling>
        <Ink>{t('workbook.intro')}</Ink>
        <Ruled>
          {Object.entries(SHEET_ICONS).map(([name, icon]) => (
            <ListLine
              key={name}
              icon={icon}
              title={t(`workbook.sheets.${name}`)}
              detail={t(`workbook.holds.${name}`)}
            />
          ))}
        </Ruled>
        <Advice>{t('workbook.notBackup')}</Advice>
        <TemplateLine />
      </Scrolling>
    </PageFrame>
  );
}
