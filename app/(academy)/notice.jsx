// A notice to the parents of some classes, or of everyone: shared to a group, or sent to each in turn.
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { ReadPage } from '@/components/common/ReadResult.jsx';
import { confirmWithUndo } from '@/components/common/actions.js';
import { useSchemaForm } from '@/components/common/useSchemaForm.js';
import { SpeechBubble, useMessageLanguage } from '@/components/messages/InLanguage.jsx';
import { NoticeFields } from '@/components/messages/NoticeFields.jsx';
import { startRound } from '@/components/messages/RoundButton.jsx';
import { UnfinishedRound } from '@/components/messages/UnfinishedRound.jsx';
import { deleteHolidays, markHoliday } from '@/data/attendance/holidays.js';
import { readClasses } from '@/data/classes/classes.js';
import { readNoticeRecipientIds } from '@/data/messages/recipients.js';
import { shareText } from '@/device/messenger';
import { createLocale } from '@/i18n/locale.js';
import { noticeText } from '@/i18n/messageText.js';
import { useLocale } from '@/i18n/useLocale.js';
import { DEFAULT_TIMETABLE } from '@/rules/classes.js';
import { shiftDay } from '@/rules/days.js';
import { noticeSchema, parseNoticeHoliday } from '@/rules/notices.js';
import { runRead, runWrite, useAcademy, useToday } from '@/state/database.js';
import { getLocale } from '@/state/locale.js';
import { useRead } from '@/state/useRead.js';
import { AppButton, HStack, PageFrame, ScrollBody, SwitchRow } from '@/ui/index.js';

export default function NoticeScreen() {
  const { t } = useLocale();
  return (
    <ReadPage result={useRead(readClasses)} title={t('notices.title')}>
      {(classes) => <NoticeForm classes={classes.filter(({ active, name }) => active && name)} />}
    </ReadPage>
  );
}

async function markAnnouncedHoliday(holiday) {
  const added = await runWrite(markHoliday, holiday);
  if (added.length > 0)
    confirmWithUndo(getLocale().t('notices.holidayMarked'), () => runWrite(deleteHolidays, added));
}

function NoticeForm({ classes }) {
  const { t } = useLocale();
  const today = useToday();
  const academy = useAcademy();
  const language = useMessageLanguage();
  const [marksHoliday, setMarksHoliday] = useState(true);
  const form = useSchemaForm({
    schema: noticeSchema(today),
    initial: {
      type: 'holiday',
      classIds: [],
      date: shiftDay(today, 1),
      lastDate: '',
      time: DEFAULT_TIMETABLE.startTime,
      note: '',
    },
    async save(typed) {
      const holiday = typed.type === 'holiday' && parseNoticeHoliday(typed);
      if (holiday && marksHoliday) await markAnnouncedHoliday(holiday);
    },
    after: (result, typed, send) => send(),
  });

  const values = useWatch({ control: form.control });
  const classNames = classes
    .filter(({ id }) => values.classIds.includes(id))
    .map(({ name }) => name);
  const notice = { ...values, classNames };
  const text = noticeText(notice, { locale: createLocale(language), academy });
  const sendToEach = async () =>
    startRound({ kind: 'notice', notice }, await runRead(readNoticeRecipientIds, notice.classIds));

  const footer = (
    <HStack even>
      <AppButton
        kind="outline"
        title={t('notices.toEach')}
        disabled={form.saving}
        onPress={() => form.submit(sendToEach)}
      />
      <AppButton
        title={t('notices.toGroup')}
        disabled={form.saving}
        onPress={() => form.submit(() => shareText(text))}
      />
    </HStack>
  );
  return (
    <PageFrame
      title={t('notices.title')}
      unsaved={form.unsaved && notice.note !== ''}
      footer={footer}
    >
      <ScrollBody>
        <UnfinishedRound kind="notice" />
        <NoticeFields form={form} notice={notice} classes={classes} />
        <SpeechBubble language={language} text={text} />
        {notice.type === 'holiday' && (
          <SwitchRow
            label={t('notices.markHoliday')}
            detail={t('notices.markHolidayHint')}
            value={marksHoliday}
            onChange={setMarksHoliday}
          />
        )}
      </ScrollBody>
    </PageFrame>
  );
}
