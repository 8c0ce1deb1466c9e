// Message templates: the four kinds in each language, and which language and app messages use.
import { useState } from 'react';
import { ReadResult } from '@/components/common/ReadResult.jsx';
import { runAction } from '@/components/common/actions.js';
import { InLanguage, useMessageLanguage } from '@/components/messages/InLanguage.jsx';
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
  AppIcon,
  AppText,
  FieldFrame,
  HStack,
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
  const { t } = useLocale();
  const inUse = useMessageLanguage();
  const [lookedAt, setLookedAt] = useState(null);
  const language = lookedAt ?? inUse;
  return (
    <PageFrame title={t('more.templates')}>
      <ScrollBody>
        <Surface>
          <MessageChoice
            label={t('templates.language')}
            options={[{ value: null, label: t('templates.likeApp') }, ...LANGUAGE_OPTIONS]}
            setting="messageLanguage"
            write={updateMessageLanguage}
          />
          <MessageChoice
            label={t('templates.channel')}
            hint={t('templates.channelHint')}
            options={MESSAGE_CHANNELS.map((value) => ({
              value,
              label: t(`messages.channels.${value}`),
            }))}
            setting="messageChannel"
            write={updateMessageChannel}
          />
        </Surface>
        <UnderlinedTabs options={LANGUAGE_OPTIONS} value={language} onChange={setLookedAt} />
        <TemplateCards key={language} language={language} />
      </ScrollBody>
    </PageFrame>
  );
}

function MessageChoice({ label, hint, options, setting, write }) {
  const { t } = useLocale();
  const choose = (value) =>
    runAction(async () => {
      await runWrite(write, value);
      showSnackbar(t('common.saved'));
    });
  return (
    <FieldFrame label={label} hint={hint}>
      <SegmentedButtons
        label={label}
        options={options}
        value={useAcademy()[setting]}
        onChange={choose}
      />
    </FieldFrame>
  );
}

function TemplateCards({ language }) {
  return (
    <ReadResult result={useRead(readCustomTemplates, language)}>
      {(isolate) =>
        MESSAGE_KINDS.map((kind) => (
          <MessageTemplateCard key={kind} kind={kind} language={language} ownBody={isolate[kind]} />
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
        <InLanguage language={language}>
          <AppText kind="secondary">{body}</AppText>
        </InLanguage>
      </Surface>
    </Touchable>
  );
}
