// Imports students: first the choice of a file, then its preview.
import { useState } from 'react';
import { PageWhenRead } from '@/components/common/ReadResult.jsx';
import { useAttempt } from '@/components/common/actions.js';
import { TemplateLine } from '@/components/import/BlankSpreadsheetRow.jsx';
import { ImportPreview } from '@/components/import/ImportPreview.jsx';
import { readAcademyForImport } from '@/data/import/importStudents.js';
import { chooseFile } from '@/device/files';
import { openRoster } from '@/spreadsheet/import/file.js';
import { showingProgress } from '@/state/progress.js';
import { useWords } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import { NothingYet, PageFrame, PushButton, Scrolling } from '@/ui/index.js';

export default function RosterImportPage() {
  const { t } = useWords();
  const reading = useRead(readAcademyForImport);
  const [opened, setOpened] = useState(null);
  const [pick, picking] = useAttempt(async () => {
    const file = await chooseFile();
    if (file)
      setOpened(await showingProgress('readingRoster', (report) => openRoster(file, report)));
  });
  const title = t('settings.importStudents');

  if (opened) {
    return (
      <PageWhenRead reading={reading} title={title}>
        {(academy) => (
          <ImportPreview opened={opened} academy={academy} onAnother={() => setOpened(null)} />
        )}
      </PageWhenRead>
    );
  }
  return (
    <PageFrame title={title}>
      <Scrolling>
        <NothingYet icon="grid-outline" title={t('roster.intro')} detail={t('roster.introHint')}>
          <PushButton
            icon="folder-open-outline"
            title={t('roster.choose')}
            busy={picking}
            onPress={pick}
          />
        </NothingYet>
        <TemplateLine />
      </Scrolling>
    </PageFrame>
  );
}
