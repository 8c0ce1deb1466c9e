// The phone's language.
export const getLocales = jest.fn(() => [{ languageCode: 'en' }]);
