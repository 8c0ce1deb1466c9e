// The phone's language and time zone.
export const getLocales = jest.fn(() => [{ languageCode: 'en' }]);
export const getCalendars = jest.fn(() => [{ timeZone: 'Asia/Karachi' }]);
