// The app's mark: three calligraphy pens standing in a case pierced with a tilework flower.
const NAVY = '#1B3A6B';
const GOLD = '#C9961A';
const WHITE = '#FFFFFF';

// A slit nib, cut at a slant, above its shaft.
const PEN = `M-4.8 27L-7.6 19L-1.9 1.6L-.55 1V15.6a2.1 2.1 0 1 0 1.1 0V.5L1.6 0L7.6 19L4.8 27Z
  M-4.8 29H4.8L4.2 70H-4.2Z`;

function pen(angle, top) {
  return `<path d="${PEN}" transform="rotate(${angle} 50 96) translate(50 ${top})"/>`;
}

function flower() {
  return [0, 45, 90, 135, 180, 225, 270, 315]
    .map((angle) => `<path d="M0-2.6Q-5-8 0-12.5Q5-8 0-2.6Z" transform="rotate(${angle})"/>`)
    .join('');
}

/** `share` is the mark's height as a part of the square picture's side. */
export function appMark({ share, opaque = false, monochrome = false }) {
  const side = 100 / share;
  const edge = 50 - side / 2;
  return `<svg viewBox="${edge} ${edge} ${side} ${side}">
    <clipPath id="above-case"><rect width="100" height="51"/></clipPath>
    <mask id="pierced">
      <rect width="100" height="100" fill="white"/>
      <g transform="translate(50 76.5)">${flower()}</g>
    </mask>
    <rect x="${edge}" y="${edge}" width="100%" height="100%" fill="${opaque ? NAVY : 'none'}"/>
    <g fill="${WHITE}" clip-path="url(#above-case)">${pen(-19, 4)}${pen(0, 0)}${pen(19, 4)}</g>
    <g fill="${monochrome ? WHITE : GOLD}" mask="url(#pierced)">
      <rect x="25" y="53" width="50" height="5" rx="2"/>
      <rect x="26.5" y="60" width="47" height="33"/>
      <rect x="25" y="95" width="50" height="5" rx="2"/>
    </g>
  </svg>`;
}
