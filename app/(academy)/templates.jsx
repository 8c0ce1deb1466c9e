// Message templates: the four kinds in each language, and which language and app messages use.
import { useState } from 'react';
import { WhenRead } from '@/components/common/ReadResult.jsx';
import { tryAndTell } from '@/components/common/actions.js';
import { InLanguage, useMessageLanguage } from '@/components/messages/InLanguage.jsx';
import { WordingSheet } from '@/components/messages/TemplateSheet.jsx';
import { LANGUAGE_OPTIONS } from '@/components/settings/LanguagePicker.jsx';
import {
  chooseMessageChannel,
  chooseMessageLanguage,
  readOwnWording,
} from '@/data/messages/templates.js';
import { standardWording } from '@/i18n/messageText.js';
import { MESSAGE_CHANNELS, MESSAGE_KINDS } from '@/rules/templates.js';
import { useAcademy, writeBooks } from '@/state/database.js';
import { useWords, wordsNow } from '@/state/useLocale.js';
import { useRead } from '@/state/useRead.js';
import {
  Across,
  Glyph,
  Ink,
  Labelled,
  PageFrame,
  Scrolling,
  Segments,
  Slab,
  StatusTag,
  Touch,
  UnderlinedTabs,
  flash,
  raiseSheet,
} from '@/ui/index.js';

export default function MessageWording() {
  const { t } = useWords();
  const inUse = useMessageLanguage();
  const [lookedAt, setLookedAt] = useState(null);
  const language = lookedAt ?? inUse;
  return (
    <PageFrame title={t('more.templates')}>
      <Scrolling>
        <Slab>
          <MessageChoice
            label={t('wording.language')}
            options={[{ value: null, label: t('wording.likeApp') }, ...LANGUAGE_OPTIONS]}
            setting="messageLanguage"
            write={chooseMessageLanguage}
          />
          <MessageChoice
            label={t('wording.channel')}
            hint={t('wording.channelHint')}
            options={MESSAGE_CHANNELS.map((value) => ({
              value,
              label: t(`messages.channels.${value}`),
            }))}
            setting="messageChannel"
            write={chooseMessageChannel}
          />
        </Slab>
        <UnderlinedTabs options={LANGUAGE_OPTIONS} value={language} onChange={setLookedAt} />
        <WordingCards key={language} language={language} />
      </Scrolling>
    </PageFrame>
  );
}

function MessageChoice({ label, hint, options, setting, write }) {
  const { t } = useWords();
  const choose = (value) =>
    tryAndTell(async () => {
      await writeBooks(write, value);
      flash(t('common.saved'));
    });
  return (
    <Labelled label={label} hint={hint}>
      <Segments label={label} options={options} value={useAcademy()[setting]} onChange={choose} />
    </Labelled>
  );
}

function WordingCards({ language }) {
  return (
    <WhenRead reading={useRead(readOwnWording, language)}>
      {(own) =>
        MESSAGE_KINDS.map((kind) => (
          <WordingCard key={kind} kind={kind} language={language} ownBody={own[kind]} />
        ))
      }
    </WhenRead>
  );
}

function WordingCard({ kind, language, ownBody }) {
  const { t } = useWords();
  const body = ownBody ?? standardWording(kind, wordsNow(language));
  return (
    <Touch onPress={() => raiseSheet(WordingSheet, { kind, language, body })}>
      <Slab>
        <Across>
          <Ink kind="heading" grow>
            {t(`wording.kinds.${kind}`)}
          </Ink>
          {ownBody ? <StatusTag tone="info">{t('wording.changed')}</StatusTag> : null}
          <Glyph name="create-outline" tone="brand" />
        </Across>
        <InLanguage language={language}>
          <Ink kind="secondary">{body}</Ink>
        </InLanguage>
      </Slab>
    </Touch>
  );
}
