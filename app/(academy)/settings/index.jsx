// Settings: the academy, backups, the look, reminders, the records and Pro.
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useLastCopySentence } from '@/components/backup/lastBackup.jsx';
import { ProStatus } from '@/components/pro/ProStatus.jsx';
import { LanguageChoice } from '@/components/settings/LanguagePicker.jsx';
import { ReminderChoices } from '@/components/settings/NotificationSettings.jsx';
import { LookChoices } from '@/components/settings/ThemeSettings.jsx';
import { useAcademy } from '@/state/database.js';
import { useWords } from '@/state/useLocale.js';
import { Headed, Ink, ListLine, PageFrame, Ruled, Scrolling, Slab } from '@/ui/index.js';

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
