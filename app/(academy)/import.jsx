// Imports students: first the choice of a file, then its preview.
import { useState } from 'react';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { useAction } from '@/components/common/actions.js';
import { BlankSpreadsheetRow } from '@/components/import/BlankSpreadsheetRow.jsx';
import { ImportPreview } from '@/components/import/ImportPreview.jsx';
import { readAcademyForImport } from '@/data/import/importStudents.js';
import { chooseFile } from '@/device/files';
import { useLocale } from '@/i18n/useLocale.js';
import { openSpreadsheet } from '@/spreadsheet/import/file.js';
import { withProgress } from '@/state/progress.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, EmptyMessage, PageFrame, ScrollBody } from '@/ui/index.js';

export default function ImportScreen() {
  const { t } = useLocale();
  const result = useRead(readAcademyForImport);
  const [opened, setOpened] = useState(null);
  const [pick, picking] = useAction(async () => {
    const file = await chooseFile();
    if (file)
      setOpened(await withProgress('readingFile', (report) => openSpreadsheet(file, report)));
  });
  const title = t('settings.importStudents');

  if (opened) {
    return (
      <ReadPage result={result} title={title}>
        {(academy) => (
          <ImportPreview opened={opened} academy={academy} onAnother={() => setOpened(null)} />
        )}
      </ReadPage>
    );
  }
  return (
    <PageFrame title={title}>
      <ScrollBody>
        <EmptyMessage icon="grid-outline" title={t('import.intro')} detail={t('import.introHint')}>
          <AppButton
            icon="folder-open-outline"
            title={t('import.choose')}
            busy={picking}
            onPress={pick}
          />
        </EmptyMessage>
        <BlankSpreadsheetRow />
      </ScrollBody>
    </PageFrame>
  );
}
