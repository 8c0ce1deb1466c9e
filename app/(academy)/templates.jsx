// Message templates, each as a parent will read it, and which language and app messages use.
import { useState } from 'react';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { runAction } from '@/components/common/actions.js';
import { AccountsRow } from '@/components/messages/AccountsRow.jsx';
import { useMessageLanguage } from '@/components/messages/InLanguage.jsx';
import { TemplatePreview } from '@/components/messages/TemplatePreview.jsx';
import { TemplateSheet } from '@/components/messages/TemplateSheet.jsx';
import { LANGUAGE_OPTIONS } from '@/components/settings/LanguagePicker.jsx';
import {
  readCustomTemplates,
  updateMessageChannel,
  updateMessageLanguage,
} from '@/data/messages/templates.js';
import { defaultTemplate } from '@/i18n/messageText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { MESSAGE_CHANNELS, MESSAGE_KINDS } from '@/rules/templates.js';
import { runWrite, useAcademy } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { useRead } from '@/state/useRead.js';
import {
  AppButton,
  AppIcon,
  AppText,
  FieldFrame,
  HStack,
  ListGroup,
  Notice,
  PageFrame,
  ScrollBody,
  SegmentedButtons,
  StatusTag,
  Surface,
  Touchable,
  UnderlinedTabs,
  openSheet,
  showSnackbar,
} from '@/ui/index.js';

export default function TemplatesScreen() {
  const { t, language: appLanguage } = useLocale();
  const [language, setLanguage] = useState(appLanguage);
  const tabs = [...LANGUAGE_OPTIONS, { value: 'roman', label: t('templates.languages.roman') }];
  return (
    <PageFrame
      title={t('more.templates')}
      pinned={<UnderlinedTabs options={tabs} value={language} onChange={setLanguage} />}
    >
      <ScrollBody>
        <LanguageInUse language={language} />
        <TemplateCards key={language} language={language} />
        <ListGroup>
          <AccountsRow />
        </ListGroup>
        <ChannelChoice />
      </ScrollBody>
    </PageFrame>
  );
}

function saveChoice(write, value) {
  return runAction(async () => {
    await runWrite(write, value);
    showSnackbar(getLocale().t('common.saved'));
  });
}

/** Says that messages go in the `language` on show, or offers to send them in it. */
function LanguageInUse({ language }) {
  const { t, language: appLanguage } = useLocale();
  const named = { language: t(`templates.languages.${language}`) };
  if (useMessageLanguage() === language) return <Notice>{t('templates.inUse', named)}</Notice>;
  return (
    <AppButton
      title={t('templates.use', named)}
      onPress={() => saveChoice(updateMessageLanguage, language === appLanguage ? null : language)}
    />
  );
}

function ChannelChoice() {
  const { t } = useLocale();
  const label = t('templates.channel');
  return (
    <Surface>
      <FieldFrame label={label} hint={t('templates.channelHint')}>
        <SegmentedButtons
          label={label}
          options={MESSAGE_CHANNELS.map((value) => ({
            value,
            label: t(`messages.channels.${value}`),
          }))}
          value={useAcademy().messageChannel}
          onChange={(channel) => saveChoice(updateMessageChannel, channel)}
        />
      </FieldFrame>
    </Surface>
  );
}

function TemplateCards({ language }) {
  return (
    <ReadResult result={useRead(readCustomTemplates, language)}>
      {(ownBodies) =>
        MESSAGE_KINDS.map((kind) => (
          <MessageTemplateCard
            key={kind}
            kind={kind}
            language={language}
            ownBody={ownBodies[kind]}
          />
        ))
      }
    </ReadResult>
  );
}

function MessageTemplateCard({ kind, language, ownBody }) {
  const { t } = useLocale();
  const body = ownBody ?? defaultTemplate(kind, getLocale(language));
  return (
    <Touchable onPress={() => openSheet(TemplateSheet, { kind, language, body })}>
      <Surface>
        <HStack>
          <AppText kind="heading" grow>
            {t(`templates.kinds.${kind}`)}
          </AppText>
          {ownBody ? <StatusTag tone="info">{t('templates.changed')}</StatusTag> : null}
          <AppIcon name="create-outline" tone="brand" />
        </HStack>
        <TemplatePreview kind={kind} language={language} body={body} />
      </Surface>
    </Touchable>
  );
}
