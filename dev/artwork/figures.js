// The cartoons given by default: flat figures of no age or sex, told apart by shape and colour.

const INK = '#1B2437';

// Ground, head and clothes.
const COLOURS = [
  ['#1B3A6B', '#F2CB66', '#5B8BD0'],
  ['#DCE8FA', '#7FA8E6', '#1B3A6B'],
  ['#0F717D', '#BFE8E4', '#F2CB66'],
  ['#FBE1DF', '#EE9C8C', '#8C2F45'],
  ['#5B3F96', '#DCCDF7', '#EE9C8C'],
  ['#D9F0E1', '#7CC79B', '#17502F'],
  ['#B4532A', '#FBDDB5', '#5A2A17'],
  ['#FBEFCF', '#E8B83F', '#0F717D'],
  ['#3D4A5E', '#C9D6E8', '#E8B83F'],
  ['#E8E1F7', '#B29BE3', '#47287D'],
];

// On a 144 grid: a circle, a tile, an arch, a hexagon, an oval, a dome, an octagon and a leaf.
const HEADS = [
  'M72 28a38 38 0 1 0 .01 0Z',
  'M54 30h36q18 0 18 18v36q0 18-18 18H54q-18 0-18-18V48q0-18 18-18Z',
  'M72 22q36 18 36 44v18q0 20-20 20H56q-20 0-20-20V66q0-26 36-44Z',
  'M72 25l36 20v41l-36 20-36-20V45Z',
  'M39 56a33 33 0 0 1 66 0v16a33 33 0 0 1-66 0Z',
  'M31 72a41 43 0 0 1 82 0v14q0 16-16 16H47q-16 0-16-16Z',
  'M56 28h32l22 22v32l-22 22H56L34 82V50Z',
  'M72 29h36v37a37 37 0 0 1-37 37H36V66a37 37 0 0 1 36-37Z',
];

const DOTS = `<g fill="${INK}" stroke="none"><ellipse cx="58" cy="63" rx="3.6" ry="4.8"/><ellipse cx="86" cy="63" rx="3.6" ry="4.8"/></g>`;
const FACES = [
  `${DOTS}<path d="M62 81q10 8 20 0"/>`,
  `${DOTS}<g stroke-width="2.6"><circle cx="57" cy="63" r="11"/><circle cx="87" cy="63" r="11"/><path d="M68 62h8"/></g><path d="M65 86q7 4 14 0"/>`,
  `${DOTS}<path d="M52 51l11-2M81 49l11 2M64 84q11 3 19-4"/>`,
  `<path d="M52 63q6 6 12 0M80 63q6 6 12 0M65 83q7 5 14 0"/>`,
  `${DOTS}<g stroke-width="2.6"><rect x="45" y="54" width="23" height="18" rx="5"/><rect x="76" y="54" width="23" height="18" rx="5"/><path d="M68 61h8"/></g><path d="M63 84q9 6 18 0"/>`,
  `${DOTS}<path d="M73 66l3 9h-5M64 86q8 4 16 0"/>`,
  `${DOTS}<path d="M62 79h20a10 9 0 0 1-20 0Z" fill="#FFFFFF" stroke-width="3"/>`,
];

/** Forty, of which no two have both the same shape and the same colours. */
export function neutralFigures() {
  return Array.from({ length: 40 }, (_, index) => {
    const [ground, head, clothes] = COLOURS[index % COLOURS.length];
    return `<rect width="144" height="144" fill="${ground}"/>
      <ellipse cx="72" cy="152" rx="52" ry="42" fill="${clothes}"/>
      <path d="${HEADS[index % HEADS.length]}" fill="${head}" stroke="${head}" stroke-width="6" stroke-linejoin="round"/>
      <g fill="none" stroke="${INK}" stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round">${FACES[index % FACES.length]}</g>`;
  });
}
