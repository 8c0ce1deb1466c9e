// Imports students: first the choice of a file, then its preview.
import { useState } from 'react';
import { readAcademyForImport } from '../../src/data/rosterImport.js';
import { chooseFile } from '../../src/device/files';
import { useAttempt } from '../../src/parts/attempts.js';
import { ImportPreview } from '../../src/parts/roster/ImportPreview.jsx';
import { TemplateLine } from '../../src/parts/roster/TemplateLine.jsx';
import { PageWhenRead } from '../../src/parts/WhenRead.jsx';
import { openRoster } from '../../src/rules/roster/file.js';
import { showingProgress } from '../../src/state/longWork.js';
import { useRead } from '../../src/state/useRead.js';
import { useWords } from '../../src/state/useWords.js';
import { NothingYet, PageFrame, PushButton, Scrolling } from '../../src/ui/index.js';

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
