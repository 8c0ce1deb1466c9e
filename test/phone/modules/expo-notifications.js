// Local notifications. The owner allows them when asked, unless a test changes `tray.answer`.
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { MONTHLY: 'monthly', WEEKLY: 'weekly' };

/** What the phone holds. It outlives the app, and `freshTray` makes it a new phone's. */
export const tray = {};

export function freshTray() {
  Object.assign(tray, { answer: true, granted: false, scheduled: {}, channels: {}, tapped: null });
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
  tray.scheduled[identifier] = { identifier, ...rest };
  return identifier;
}

export async function cancelAllScheduledNotificationsAsync() {
  tray.scheduled = {};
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
