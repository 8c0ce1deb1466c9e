// Where the phone says it is.
import { getCalendars, getLocales } from 'expo-localization';

export function readPhoneRegion() {
  return { timeZone: getCalendars()[0]?.timeZone, region: getLocales()[0]?.regionCode };
}
