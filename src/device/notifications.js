// Local notifications, which the phone repeats by itself. Nothing is pushed from a server.
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelAllScheduledNotificationsAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL = 'reminders';

setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerFor({ day, weekday, hour, minute }) {
  const { MONTHLY, WEEKLY } = SchedulableTriggerInputTypes;
  // The phone counts Sunday as 1.
  const when = day ? { type: MONTHLY, day } : { type: WEEKLY, weekday: weekday + 1 };
  return { ...when, hour, minute, channelId: CHANNEL };
}

/**
 * Makes `planned` the only notifications to come, and with `ask` seeks permission first. Gives
 * 'allowed' or 'denied'. Android lists them in its settings under `channelName`.
 */
export async function replaceNotifications(planned, { channelName, ask }) {
  // Android shows its permission prompt only once there is a channel.
  const channel =
    Platform.OS === 'android'
      ? await setNotificationChannelAsync(CHANNEL, {
          name: channelName,
          importance: AndroidImportance.DEFAULT,
        })
      : null;
  const { granted } = await (ask
    ? requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
    : getPermissionsAsync());
  await cancelAllScheduledNotificationsAsync();
  if (!granted) return 'denied';
  for (const { kind, title, body, ...when } of planned) {
    await scheduleNotificationAsync({
      identifier: kind,
      content: { title, body, sound: true },
      trigger: triggerFor(when),
    });
  }
  return channel?.importance === AndroidImportance.NONE ? 'denied' : 'allowed';
}

/** Calls `open(kind)` for each tap, the one that started the app included. Gives a way to stop. */
export function onNotificationTap(open) {
  function follow(response) {
    clearLastNotificationResponse();
    open(response.notification.request.identifier);
  }
  const first = getLastNotificationResponse();
  if (first) follow(first);
  const listener = addNotificationResponseReceivedListener(follow);
  return () => listener.remove();
}
