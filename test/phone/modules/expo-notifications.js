// Local notifications. The owner allows them when asked, unless a test changes `tray.answer`.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { MONTHLY: 'monthly', WEEKLY: 'weekly' };

/** What the phone holds. `late` ones are due but have yet to fire, and a force-stop drops the `alarms`.
 * It outlives the app, and `freshTray` makes it a new phone's. */
export const tray = {};

export function freshTray() {
  Object.assign(tray, {
    answer: true,
    granted: false,
    scheduled: {},
    channels: {},
    tapped: null,
    alarms: new Set(),
    late: new Set(),
  });
}
freshTray();

const listeners = new Set();

export function tapNotification(identifier) {
  tray.tapped = { notification: { request: tray.scheduled[identifier] } };
  listeners.forEach((listener) => listener(tray.tapped));
}

export const setNotificationHandler = jest.fn();

/** Once a channel exists, only the owner can change its importance. */
export async function setNotificationChannelAsync(id, { name, importance }) {
  tray.channels[id] = { importance, ...tray.channels[id], name };
  return tray.channels[id];
}

export async function getPermissionsAsync() {
  return { granted: tray.granted };
}

export const requestPermissionsAsync = jest.fn(() => {
  const prompts = Platform.OS === 'ios' || Object.keys(tray.channels).length > 0;
  tray.granted ||= prompts && tray.answer;
  return getPermissionsAsync();
});

export async function scheduleNotificationAsync({ identifier = String(Math.random()), ...rest }) {
  // Its alarm is set for the next time to come, whether or not the last one has fired.
  tray.late.delete(identifier);
  tray.alarms.add(identifier);
  tray.scheduled[identifier] = { identifier, ...rest };
  return identifier;
}

export async function getAllScheduledNotificationsAsync() {
  return Object.values(tray.scheduled);
}

export async function cancelScheduledNotificationAsync(identifier) {
  tray.late.delete(identifier);
  tray.alarms.delete(identifier);
  delete tray.scheduled[identifier];
}

export function getLastNotificationResponse() {
  return tray.tapped;
}

export function clearLastNotificationResponse() {
  tray.tapped = null;
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
