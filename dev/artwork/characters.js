// Eight characters that suit any child, outlined in black on a 144 grid to match Open Peeps.
const CREAM = '#FFF6E3';
const PINK = '#F7A8B0';
const YELLOW = '#FFCF4D';
const RED = '#EE5D4F';
const GREEN = '#6CC467';
const BLUE = '#8FA7DF';
const TEAL = '#5FC4C0';

function shape(outline, fill) {
  return `<path d="${outline}" fill="${fill}"/>`;
}

function line(outline) {
  return `<path d="${outline}" stroke-width="2.6"/>`;
}

function oval(x, y, rx, ry, fill) {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

function spot(x, y, rx, ry, fill) {
  return `<g stroke="none">${oval(x, y, rx, ry, fill)}</g>`;
}

function eye(x, y) {
  return spot(x, y, 3.2, 4.8, 'black');
}

function moved(transform, ...parts) {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

/** The left-hand parts together with their mirror image. */
function pair(...parts) {
  return parts.join('') + moved('matrix(-1 0 0 1 144 0)', ...parts);
}

function smile(y) {
  return line(`M64 ${y}q8 9 16 0`);
}

function muzzle(y, fill) {
  return pair(line(`M72 ${y + 4}v3c-1 6-9 7-12 2`)) + shape(`M67.5 ${y}h9l-4.5 4.5Z`, fill);
}

function shirt(fill) {
  return (
    shape('M24 150C24 120 44 108 72 108S120 120 120 150Z', fill) +
    pair(shape('M53 106L49 113L61 126L72 114Z', 'white'))
  );
}

function parrot() {
  return [
    shape('M62 32Q48 26 50 18Q60 18 66 25Q64 16 70 12Q78 18 78 30Z', GREEN),
    shape('M22 150C24 120 36 104 36 70C36 16 104 14 104 68C104 100 114 116 108 150Z', GREEN),
    shape('M35 91Q66 108 106 94L108 103Q66 118 33 100Z', PINK),
    shape('M22 150C22 112 70 110 66 150Z', '#3E9E56'),
    shape('M88 74Q88 92 106 88L110 72Z', '#B93A32'),
    shape('M98 50C122 46 130 76 114 94Q110 78 86 75Q86 58 98 50Z', RED),
    oval(71, 58, 10, 11, 'white'),
    eye(73, 58),
    spot(62, 80, 7, 5, YELLOW),
  ];
}

function cat() {
  const fur = '#F6AE62';
  return [
    shirt(TEAL),
    pair(shape('M34 62Q28 40 35 24Q52 28 62 42Z', fur), shape('M39 48L40 34L51 42Z', PINK)),
    shape('M72 38C100 38 114 58 114 78S96 112 72 112S30 98 30 78S44 38 72 38Z', fur),
    spot(72, 92, 21, 15, CREAM),
    line('M72 39v14'),
    pair(line('M62 40l2 10M42 84L22 81M43 91L24 96'), eye(55, 72)),
    muzzle(83, PINK),
  ];
}

function rabbit() {
  return [
    shirt(RED),
    pair(shape('M50 62C36 38 40 13 52 13S70 38 66 60Z', 'white')),
    pair(moved('rotate(-9 54 38)', spot(54, 38, 5, 16, PINK))),
    shape('M72 51C96 51 108 70 108 88S90 115 72 115S36 106 36 88S48 51 72 51Z', 'white'),
    pair(eye(57, 79), spot(48, 92, 6, 4.5, PINK)),
    line('M67 100v7h10v-7'),
    muzzle(87, PINK),
  ];
}

function lionCub() {
  const tuft = shape('M59 27C59 11 85 11 85 27', '#CE7535');
  return [
    shirt(BLUE),
    ...Array.from({ length: 10 }, (_, index) => moved(`rotate(${index * 36} 72 67)`, tuft)),
    spot(72, 67, 41, 41, '#CE7535'),
    pair(oval(48, 44, 9, 9, YELLOW)),
    oval(72, 70, 33, 31, YELLOW),
    spot(72, 83, 18, 13, CREAM),
    pair(eye(59, 65), line('M54 55q4-3 8-2')),
    muzzle(75, 'black'),
  ];
}

function panda() {
  return [
    shirt(YELLOW),
    pair(oval(41, 39, 13, 13, 'black')),
    oval(72, 73, 42, 39, 'white'),
    pair(moved('rotate(25 54 71)', spot(54, 71, 10, 13, 'black'))),
    pair(spot(56, 69, 4.8, 5.4, 'white'), spot(56.8, 69, 3.4, 4.2, 'black')),
    pair(spot(45, 90, 6, 4, PINK)),
    muzzle(84, 'black'),
  ];
}

function kite() {
  const parts = [
    shape('M72 108L87 130H57Z', YELLOW),
    shape('M72 14L124 64L72 116L20 64Z', TEAL),
    shape('M72 14L112 52.5Q72 32 32 52.5Z', RED),
    line('M72 14V42'),
    pair(eye(59, 66), spot(51, 77, 5.5, 4, CREAM)),
    smile(79),
  ];
  return [moved('rotate(12 72 72)', ...parts)];
}

function star() {
  const outline = `M67 21Q72 12 77 21L91 47L120 52Q129 54 123 62L103 83L107 113Q108 123 98 119
    L72 106L46 119Q36 123 37 113L41 83L21 62Q15 54 24 52L53 47Z`;
  const parts = [shape(outline, YELLOW), pair(eye(60, 68), spot(52, 79, 5.5, 4, PINK)), smile(81)];
  return [moved('rotate(-8 72 72)', ...parts)];
}

function pencil() {
  const parts = [
    shape('M44 58H100V160H44Z', '#F9A23F'),
    shape('M72 12L100 58Q91 69 82 59Q72 70 62 59Q53 69 44 58Z', CREAM),
    shape('M72 12L83 30Q72 35 61 30Z', 'black'),
    pair(eye(61, 83), spot(54, 95, 5, 3.8, CREAM), line('M61 116V160')),
    smile(96),
  ];
  return [moved('rotate(10 72 72)', ...parts)];
}

/** Each character as SVG elements with no ground. */
export function characters() {
  return [parrot, cat, rabbit, lionCub, panda, kite, star, pencil].map(
    (draw) => `<g fill="none" stroke="black" stroke-width="3" stroke-linecap="round"
      stroke-linejoin="round">${draw().join('')}</g>`,
  );
}
