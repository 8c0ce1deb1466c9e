// Imports students: first the choice of a file, beside what earlier imports left, then its preview.
import { router } from 'expo-router';
import { useState } from 'react';
import { ReadList, ReadPage } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { BlankSpreadsheetRow } from '@/components/import/BlankSpreadsheetRow.jsx';
import { ImportPreview } from '@/components/import/ImportPreview.jsx';
import { LastImport } from '@/components/import/LastImport.jsx';
import { readAcademyForImport } from '@/data/import/importStudents.js';
import { readImportFollowUp } from '@/data/import/imports.js';
import { chooseFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { progressRange } from '@/lib/progress.js';
import { openSpreadsheet } from '@/spreadsheet/import/file.js';
import { readLayouts } from '@/spreadsheet/import/layouts.js';
import { parseImportRows } from '@/spreadsheet/import/rows.js';
import { runRead } from '@/state/database.js';
import { withProgress } from '@/state/progress.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, ListItem, PageFrame, Subheading } from '@/ui/index.js';

/** Gives the file's `sheets`, their `reading`, and the `rows` too if nothing has to be asked first. */
async function readPickedFile(file, report) {
  const academy = await runRead(readAcademyForImport);
  const sheets = await openSpreadsheet(file, report);
  const reading = readLayouts(sheets, academy);
  const rows =
    reading.ready && (await parseImportRows(reading, academy, progressRange(report, 0.5, 1)));
  return { sheets, reading, rows };
}

export default function ImportScreen() {
  const { t, isolate } = useLocale();
  const academy = useRead(readAcademyForImport);
  const followUp = useRead(readImportFollowUp);
  const [opened, setOpened] = useState(null);
  const [pick, picking] = useAction(async () => {
    const file = await chooseFile('/import');
    if (!file) return;
    setOpened(await withProgress('readingFile', (report) => readPickedFile(file, report)));
  });
  const title = t('settings.importStudents');

  if (opened) {
    return (
      <ReadPage result={academy} title={title}>
        {(data) => (
          <ImportPreview opened={opened} academy={data} onAnother={() => setOpened(null)} />
        )}
      </ReadPage>
    );
  }
  const { undoable, toFix = [] } = followUp.data ?? {};
  const header = (
    <>
      <EmptyMessage icon="grid-outline" title={t('import.intro')} detail={t('import.introHint')}>
        <AppButton
          icon="folder-open-outline"
          title={t('import.choose')}
          busy={picking}
          onPress={pick}
        />
      </EmptyMessage>
      <BlankSpreadsheetRow />
      {undoable && <LastImport undoable={undoable} />}
      {toFix.length > 0 && <Subheading>{t('import.toFix')}</Subheading>}
    </>
  );
  return (
    <PageFrame title={title}>
      <ReadList
        result={followUp}
        itemsOf={(data) => data.toFix}
        keyOf={({ studentId, field }) => `${studentId} ${field}`}
        header={header}
        empty={null}
        renderRow={({ studentId, name, field, text }) => (
          <ListItem
            title={name}
            detail={`${t(`import.meanings.${field}`)}: ${isolate(text)}`}
            onPress={() => router.push(`/student/form?id=${studentId}`)}
          />
        )}
      />
    </PageFrame>
  );
}
