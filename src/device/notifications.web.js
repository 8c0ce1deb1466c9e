// A closed browser tab cannot be woken without a server, so a browser has no notifications.

export async function replaceNotifications() {
  return 'unsupported';
}

export function onNotificationTap() {}
