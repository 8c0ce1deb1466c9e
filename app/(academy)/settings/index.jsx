// Settings, with what is needed most often first.
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useLastBackupText } from '@/components/backup/lastBackup.jsx';
import { AccountsRow } from '@/components/messages/AccountsRow.jsx';
import { PinRow } from '@/components/pin/PinSettings.jsx';
import { ProStatus } from '@/components/pro/ProStatus.jsx';
import { ErrorLogRow } from '@/components/settings/ErrorLogRow.jsx';
import { LanguagePicker } from '@/components/settings/LanguagePicker.jsx';
import { NotificationToggles } from '@/components/settings/NotificationToggles.jsx';
import { ThemeSettings } from '@/components/settings/ThemeSettings.jsx';
import { useLocale } from '@/i18n/useLocale.js';
import { useAcademy } from '@/state/database.js';
import {
  AppText,
  ListGroup,
  ListItem,
  PageFrame,
  ScrollBody,
  Surface,
  TitledSection,
} from '@/ui/index.js';

export default function SettingsScreen() {
  const { t } = useLocale();
  const academy = useAcademy();
  return (
    <PageFrame title={t('more.settings')}>
      <ScrollBody>
        <ListGroup>
          <ListItem
            icon="cloud-upload-outline"
            title={t('backup.title')}
            detail={useLastBackupText()}
            onPress={() => router.push('/settings/backup')}
          />
          <ListItem
            icon="grid-outline"
            title={t('settings.importStudents')}
            onPress={() => router.push('/import')}
          />
          <ListItem
            icon="download-outline"
            title={t('settings.exportRecords')}
            onPress={() => router.push('/export')}
          />
        </ListGroup>
        <ListGroup>
          <ListItem
            icon="business-outline"
            title={t('academy.title')}
            detail={t('academy.summary', { feeDay: academy.feeDay, count: academy.graceDays })}
            onPress={() => router.push('/settings/academy')}
          />
          <AccountsRow />
          <ListItem
            icon="document-text-outline"
            title={t('letterhead.title')}
            detail={t('letterhead.hint')}
            onPress={() => router.push('/settings/letterhead')}
          />
          <PinRow />
        </ListGroup>
        <Surface>
          <LanguagePicker />
          <ThemeSettings />
        </Surface>
        <NotificationToggles />
        <TitledSection title={t('pro.title')}>
          <ProStatus />
        </TitledSection>
        <ErrorLogRow />
        <AppText kind="secondary" centered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollBody>
    </PageFrame>
  );
}
