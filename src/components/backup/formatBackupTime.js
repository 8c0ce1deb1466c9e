// When a backup was made, as it is written on screen.

/** '2027-03-10 15:00' is "Today, 3:00 pm" or "10 March, 3:00 pm". */
export function formatBackupTime({ t, shortDay, time }, madeAt) {
  const [day, clock] = madeAt.split(' ');
  return shortDay(day) + t('common.comma') + time(clock);
}
