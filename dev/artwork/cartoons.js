// The student cartoons. The girls and boys are Open Peeps by Pablo Stanley (CC0).
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { characters } from './characters.js';
import { neutralFigures } from './figures.js';

const GROUNDS = ['#FBEFCF', '#DCE8FA', '#D9F0E1', '#E8E1F7', '#FBE1DF'];
const SKIN = { fair: 'f0c49c', wheat: 'e0ac7e', tan: 'd09a68', brown: 'bc8456' };

const GIRLS = [
  { head: 'hijab', face: 'smile', skin: 'wheat', clothes: '5fc4c0' },
  { head: 'hijab', face: 'calm', skin: 'fair', clothes: 'ee8fb0' },
  { head: 'hijab', face: 'smile', skin: 'tan', clothes: 'ffffff', glasses: 'glasses' },
  { head: 'long', face: 'smile', skin: 'wheat', clothes: 'ffcf4d' },
  { head: 'bangs', face: 'calm', skin: 'tan', clothes: 'ee7d6f' },
  { head: 'mediumBangs', face: 'smile', skin: 'fair', clothes: '6cc48f' },
  { head: 'medium2', face: 'smile', skin: 'brown', clothes: '8fa7df' },
  { head: 'medium3', face: 'smile', skin: 'wheat', clothes: 'b596e0', glasses: 'glasses2' },
];

const BOYS = [
  { head: 'short1', face: 'smile', skin: 'wheat', clothes: '8fa7df' },
  { head: 'short5', face: 'smile', skin: 'fair', clothes: 'ffcf4d' },
  { head: 'short4', face: 'calm', skin: 'tan', clothes: '6cc48f' },
  { head: 'short2', face: 'smile', skin: 'wheat', clothes: 'ffffff', glasses: 'glasses' },
  { head: 'short3', face: 'smile', skin: 'brown', clothes: '5fc4c0' },
  { head: 'short2', face: 'calm', skin: 'fair', clothes: 'ee7d6f' },
  { head: 'short5', face: 'smile', skin: 'tan', clothes: '8fa7df', glasses: 'glasses2' },
  { head: 'pomp', face: 'smile', skin: 'wheat', clothes: 'f9a23f' },
];

function child({ head, face, skin, clothes, glasses }) {
  const avatar = createAvatar(openPeeps, {
    head: [head],
    face: [face],
    skinColor: [SKIN[skin]],
    clothingColor: [clothes],
    headContrastColor: ['2c1b18'],
    accessories: glasses ? [glasses] : [],
    accessoriesProbability: glasses ? 100 : 0,
    facialHairProbability: 0,
    maskProbability: 0,
    // Centres the head and brings the shoulders inside the circle that the app clips to.
    scale: 93,
    translateX: -5,
    translateY: -4,
  });
  return `<image href="${avatar.toDataUri()}" width="144" height="144"/>`;
}

/** Eight for young children, eight girls, eight boys, then the defaults. A student keeps an index into this. */
export function cartoons() {
  return [...characters(), ...GIRLS.map(child), ...BOYS.map(child), ...neutralFigures()].map(
    (figure, index) => `<svg viewBox="0 0 144 144">
      <rect width="144" height="144" fill="${GROUNDS[index % GROUNDS.length]}"/>${figure}
    </svg>`,
  );
}
