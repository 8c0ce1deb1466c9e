// Makes one Excel workbook of all the records.
import { readAllRecords } from '../../src/data/recordsExport.js';
import { useAttempt } from '../../src/parts/attempts.js';
import { AtWork } from '../../src/parts/roster/AtWork.jsx';
import { FileReadySheet } from '../../src/parts/roster/FileReadySheet.jsx';
import { TemplateLine } from '../../src/parts/roster/TemplateLine.jsx';
import { useProgress } from '../../src/parts/roster/useProgress.js';
import { recordsWorkbook } from '../../src/print/workbook.js';
import { readBooks } from '../../src/state/books.js';
import { useWords } from '../../src/state/useWords.js';
import {
  Advice,
  Ink,
  ListLine,
  PageFrame,
  PushButton,
  Ruled,
  Scrolling,
  raiseSheet,
} from '../../src/ui/index.js';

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
  const [percent, track] = useProgress();
  const [make] = useAttempt(async () => {
    const file = await track(async (stage) =>
      recordsWorkbook(await readBooks(readAllRecords, stage(0, 20)), words, stage(40, 100)),
    );
    raiseSheet(FileReadySheet, { file });
  });
  const footer =
    percent === null ? (
      <PushButton icon="grid-outline" title={t('workbook.make')} onPress={make} />
    ) : (
      <AtWork label={t('workbook.making')} percent={percent} />
    );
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
