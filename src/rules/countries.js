// Which country a phone is in, to start its phone numbers and currency from.

export const DEFAULT_COUNTRY = 'PK';

const CANADIAN_CITIES =
  'Toronto|Vancouver|Edmonton|Winnipeg|Regina|Halifax|Moncton|St_Johns|Whitehorse';
const US_CITIES =
  'New_York|Chicago|Denver|Phoenix|Los_Angeles|Detroit|Boise|Anchorage|Indiana|Kentucky';

const COUNTRIES = {
  PK: { currency: 'Rs', zones: /^Asia\/Karachi/ },
  IN: { currency: 'Rs', zones: /^Asia\/(Kolkata|Calcutta)/ },
  BD: { currency: 'Tk', zones: /^Asia\/(Dhaka|Dacca)/ },
  AF: { currency: 'AFN', zones: /^Asia\/Kabul/ },
  AE: { currency: 'AED', zones: /^Asia\/Dubai/ },
  SA: { currency: 'SAR', zones: /^Asia\/Riyadh/ },
  QA: { currency: 'QAR', zones: /^Asia\/Qatar/ },
  OM: { currency: 'OMR', zones: /^Asia\/Muscat/ },
  KW: { currency: 'KWD', zones: /^Asia\/Kuwait/ },
  BH: { currency: 'BHD', zones: /^Asia\/Bahrain/ },
  GB: { currency: '£', zones: /^Europe\/(London|Belfast)/ },
  US: { currency: '$', zones: new RegExp(`^America/(${US_CITIES})`) },
  CA: { currency: '$', zones: new RegExp(`^America/(${CANADIAN_CITIES})`) },
  AU: { currency: '$', zones: /^Australia\// },
};

/** The time zone counts first. English (United States) says nothing: phones anywhere come set to it. */
export function guessCountry({ timeZone, region }) {
  const byZone = Object.keys(COUNTRIES).find((code) => COUNTRIES[code].zones.test(timeZone ?? ''));
  return byZone ?? (region in COUNTRIES && region !== 'US' ? region : DEFAULT_COUNTRY);
}

export function usualCurrency(country) {
  return COUNTRIES[country].currency;
}
