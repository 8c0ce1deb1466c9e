// The one way that components, the kit's included, reach translations and formats.
import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/** See `createLocale`. */
export function useLocale() {
  return useContext(LocaleContext);
}
