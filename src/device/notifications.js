// Local notifications, which the phone repeats by itself. Nothing is pushed from a server.
import {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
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

// One that is already as planned is left alone. It may be late, and scheduling it again would put
// it off to next week or next month.
async function scheduleOnly(planned, renew) {
  const missing = new Map(planned.map((one) => [JSON.stringify(one), one]));
  for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
    if (renew.includes(identifier) || !missing.delete(content.data?.plan))
      await cancelScheduledNotificationAsync(identifier);
  }
  for (const [plan, { kind, title, body, ...when }] of missing) {
    await scheduleNotificationAsync({
      identifier: kind,
      content: { title, body, sound: true, data: { plan } },
      trigger: triggerFor(when),
    });
  }
}

/**
 * Makes `planned` the only notifications to come, and with `ask` seeks permission first. Gives
 * 'allowed' or 'denied'. Android lists them in its settings under `channelName`. The kinds in
 * `renew` are scheduled again even if they have not changed.
 */
export async function replaceNotifications(planned, { channelName, ask, renew }) {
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
  await scheduleOnly(granted ? planned : [], renew);
  if (!granted) return 'denied';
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
