// The reminders in Settings: a switch and a time for each, and a banner if the phone forbids them.
import { openSettings } from 'expo-linking';
import { tryAndTell } from '@/components/common/actions.js';
import { BACKUP_WEEKDAY } from '@/rules/notifications.js';
import { useAcademy } from '@/state/database.js';
import { chooseReminder, useNotifications } from '@/state/notifications.js';
import { usePreferences } from '@/state/preferences.js';
import { useWords } from '@/state/useLocale.js';
import { Advice, Headed, MomentEntry, Slab, SwitchLine } from '@/ui/index.js';

export function ReminderChoices() {
  const { t, time } = useWords();
  const choices = Object.entries(usePreferences((preferences) => preferences.reminders));
  const permission = useNotifications((phone) => phone.permission);
  const days = { feeDay: useAcademy().feeDay, weekday: t(`calendar.weekdays.${BACKUP_WEEKDAY}`) };
  const choose = (kind, change) => tryAndTell(() => chooseReminder(kind, change));
  return (
    <Headed title={t('ownReminders.title')}>
      {permission === 'denied' && choices.some(([, { on }]) => on) && (
        <Advice
          tone="warn"
          action={{ title: t('ownReminders.allow'), onPress: () => tryAndTell(openSettings) }}
        >
          {t('ownReminders.denied')}
        </Advice>
      )}
      {permission === 'unsupported' && <Advice>{t('ownReminders.unsupported')}</Advice>}
      {choices.map(([kind, choice]) => (
        <Slab key={kind}>
          <SwitchLine
            label={t(`ownReminders.${kind}.label`)}
            detail={t(`ownReminders.${kind}.when`, days)}
            value={choice.on}
            onChange={(on) => choose(kind, { on })}
          />
          {choice.on && (
            <MomentEntry
              mode="time"
              label={t(`ownReminders.${kind}.time`)}
              value={choice.time}
              shown={time(choice.time)}
              onChange={(picked) => choose(kind, { time: picked })}
            />
          )}
        </Slab>
      ))}
    </Headed>
  );
}
