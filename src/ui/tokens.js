// The theme as values: colours for each mode and accent, type, gaps and corners.

export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { sm: 8, md: 12, lg: 16, sheet: 20, pill: 999 };
export const TOUCH_TARGET = 48;
export const COLUMN_WIDTH = 480;

export const TYPE = {
  hero: { size: 26, weight: '800' },
  title: { size: 22, weight: '800' },
  figure: { size: 20, weight: '800' },
  heading: { size: 16, weight: '700' },
  strong: { size: 15, weight: '700' },
  body: { size: 15, weight: '400' },
  small: { size: 13, weight: '700' },
  secondary: { size: 13, weight: '400' },
  label: { size: 12, weight: '600' },
};

// `deep` fills headers, and buttons by day; `bright` fills buttons, and `tint` writes, at night.
export const ACCENTS = {
  navy: { deep: '#1B3A6B', bright: '#2F5FA8', tint: '#9DBCEB' },
  teal: { deep: '#0B525B', bright: '#0F717D', tint: '#7DD3DC' },
  green: { deep: '#17502F', bright: '#217344', tint: '#8FD9AA' },
  maroon: { deep: '#6E1B32', bright: '#A3304F', tint: '#F2A7BA' },
  purple: { deep: '#47287D', bright: '#6B45B3', tint: '#C7B2F2' },
  charcoal: { deep: '#2B3441', bright: '#526075', tint: '#C3CCD9' },
};

const MODES = {
  light: {
    page: '#F4F6FA',
    card: '#FFFFFF',
    text: '#0F172A',
    secondary: '#586880',
    border: '#E2E8F0',
    outline: '#C3CDDB',
    good: '#147638',
    warn: '#A64B06',
    bad: '#B91C1C',
    info: '#0369A1',
  },
  dark: {
    page: '#0F172A',
    card: '#1E293B',
    text: '#F1F5F9',
    secondary: '#A3B1C4',
    border: '#334155',
    outline: '#4A5A72',
    good: '#4ADE80',
    warn: '#FBBF24',
    bad: '#FCA5A5',
    info: '#7DD3FC',
  },
};

/** The colours that text can take on a page or card. Each has a `wash` to sit on. */
export const TONES = ['text', 'secondary', 'brand', 'good', 'warn', 'bad', 'info'];

function blend(colour, ground, strength) {
  const channel = (hex, at) => parseInt(hex.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map(
    (at) => channel(colour, at) * strength + channel(ground, at) * (1 - strength),
  );
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}

export function paletteFor(mode, accent) {
  const { deep, bright, tint } = ACCENTS[accent] ?? ACCENTS.navy;
  const dark = mode === 'dark';
  const colours = { ...MODES[mode], brand: dark ? tint : deep };
  return {
    ...colours,
    wash: Object.fromEntries(TONES.map((tone) => [tone, blend(colours[tone], colours.card, 0.11)])),
    header: deep,
    // Solid grounds. Text on gold is `onGold`; on the rest, and on the header, `onFill`.
    fill: { brand: dark ? bright : deep, good: '#15803D', bad: '#B91C1C', gold: '#C9961A' },
    onFill: '#FFFFFF',
    onFillSoft: '#D9E2F1',
    onGold: '#0F172A',
    goldOnFill: '#F2CB66',
    scrim: '#00000066',
  };
}
