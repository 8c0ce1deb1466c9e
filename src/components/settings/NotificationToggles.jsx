// The reminders in Settings: a switch and a time for each, and a banner if the phone forbids them.
import { openSettings } from 'expo-linking';
import { runAction } from '@/components/common/actions.js';
import { useLocale } from '@/i18n/useLocale.js';
import { BACKUP_WEEKDAY } from '@/rules/notifications.js';
import { useAcademy } from '@/state/database.js';
import { updateNotification, useNotifications } from '@/state/notifications.js';
import { usePreferences } from '@/state/preferences.js';
import { DateTimeField, Notice, Surface, SwitchRow, TitledSection } from '@/ui/index.js';

export function NotificationToggles() {
  const { t, time } = useLocale();
  const choices = Object.entries(usePreferences((preferences) => preferences.reminders));
  const permission = useNotifications((phone) => phone.permission);
  const days = { feeDay: useAcademy().feeDay, weekday: t(`calendar.weekdays.${BACKUP_WEEKDAY}`) };
  const choose = (kind, change) => runAction(() => updateNotification(kind, change));
  return (
    <TitledSection title={t('notifications.title')}>
      {permission === 'denied' && choices.some(([, { on }]) => on) && (
        <Notice
          tone="warn"
          action={{ title: t('notifications.allow'), onPress: () => runAction(openSettings) }}
        >
          {t('notifications.denied')}
        </Notice>
      )}
      {permission === 'unsupported' && <Notice>{t('notifications.unsupported')}</Notice>}
      {choices.map(([kind, choice]) => (
        <Surface key={kind}>
          <SwitchRow
            label={t(`notifications.${kind}.label`)}
            detail={t(`notifications.${kind}.when`, days)}
            value={choice.on}
            onChange={(on) => choose(kind, { on })}
          />
          {choice.on && (
            <DateTimeField
              mode="time"
              label={t(`notifications.${kind}.time`)}
              value={choice.time}
              shown={time(choice.time)}
              onChange={(picked) => choose(kind, { time: picked })}
            />
          )}
        </Surface>
      ))}
    </TitledSection>
  );
}
