// All text keeps a contrast of 4.5:1, in every accent and mode.
import { ACCENTS, TONES, paletteFor } from '../../src/ui/tokens.js';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
  return (light + 0.05) / (dark + 0.05);
}

const looks = ['light', 'dark'].flatMap((mode) =>
  Object.keys(ACCENTS).map((accent) => [mode, accent]),
);

test('the measure gives 21 for black on white', () => {
  expect(contrast(['#000000', '#FFFFFF'])).toBeCloseTo(21);
});

test.each(looks)('%s %s', (mode, accent) => {
  const palette = paletteFor(mode, accent);
  const { page, card, wash, fill, header } = palette;
  const pairs = [
    ...TONES.flatMap((tone) => [page, card, wash[tone]].map((ground) => [palette[tone], ground])),
    ...TONES.map((tone) => [palette.text, wash[tone]]),
    ...[header, fill.brand, fill.good, fill.bad].map((ground) => [palette.onFill, ground]),
    [palette.onFillSoft, header],
    [palette.onGold, fill.gold],
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
