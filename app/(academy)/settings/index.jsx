// Settings: the academy, backups, the look, reminders, the records and Pro.
import { router } from 'expo-router';
import Constants from 'expo-constants';
import { useLastCopySentence } from '../../../src/parts/backup/lastCopy.jsx';
import { ReminderChoices } from '../../../src/parts/backup/ReminderChoices.jsx';
import { LanguageChoice } from '../../../src/parts/LanguageChoice.jsx';
import { LookChoices } from '../../../src/parts/LookChoices.jsx';
import { ProStatus } from '../../../src/parts/pro/ProStatus.jsx';
import { useAcademy } from '../../../src/state/books.js';
import { useWords } from '../../../src/state/useWords.js';
import { Headed, Ink, ListLine, PageFrame, Ruled, Scrolling, Slab } from '../../../src/ui/index.js';

export default function SettingsHome() {
  const { t, dotted } = useWords();
  const academy = useAcademy();
  return (
    <PageFrame title={t('more.settings')}>
      <Scrolling>
        <Ruled>
          <ListLine
            icon="business-outline"
            title={t('academy.title')}
            detail={dotted(
              academy.name,
              t('academy.summary', { feeDay: academy.feeDay, count: academy.graceDays }),
            )}
            onPress={() => router.push('/settings/academy')}
          />
          <ListLine
            icon="cloud-upload-outline"
            title={t('backup.title')}
            detail={useLastCopySentence()}
            onPress={() => router.push('/settings/backup')}
          />
        </Ruled>
        <Slab>
          <LanguageChoice />
          <LookChoices />
        </Slab>
        <ReminderChoices />
        <Headed title={t('settings.records')}>
          <Ruled>
            <ListLine
              icon="grid-outline"
              title={t('settings.importStudents')}
              onPress={() => router.push('/import')}
            />
            <ListLine
              icon="download-outline"
              title={t('settings.exportRecords')}
              onPress={() => router.push('/export')}
            />
          </Ruled>
        </Headed>
        <Headed title={t('pro.title')}>
          <ProStatus />
        </Headed>
        <Ink kind="secondary" centred>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Ink>
      </Scrolling>
    </PageFrame>
  );
}
