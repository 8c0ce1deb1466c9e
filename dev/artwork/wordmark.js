// The app's name in white Nastaliq.
import { readFileSync } from 'node:fs';

const FONT = '@expo-google-fonts/noto-nastaliq-urdu/600SemiBold/NotoNastaliqUrdu_600SemiBold.ttf';

export function wordmark() {
  const font = readFileSync(new URL(import.meta.resolve(FONT)), 'base64');
  return `<svg viewBox="0 0 360 180">
    <style>@font-face { font-family: Nastaliq; src: url(data:font/ttf;base64,${font}); }</style>
    <text x="180" y="136" text-anchor="middle" direction="rtl" lang="ur"
      font-family="Nastaliq" font-size="90" fill="white">قلمدان</text>
  </svg>`;
}
