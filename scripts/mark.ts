// The app's mark, in SVG.

const FELT = '#124734';
const PAPER = '#FBF6E9';
const BRASS = '#E6B655';

// Shapes are drawn about the origin of a canvas 1000 units wide.
const SPADE =
  'M0-50C-14-28-46-12-46 12C-46 27-35 35-24 35C-15 35-8 31-4 24C-5 36-9 44-17 50H17' +
  'C9 44 5 36 4 24C8 31 15 35 24 35C35 35 46 27 46 12C46-12 14-28 0-50Z';
const DIAMOND = 'M0-50Q16-22 38 0Q16 22 0 50Q-16 22-38 0Q-16-22 0-50Z';

const card = (paint: string) =>
  `<rect x="-195" y="-275" width="390" height="550" rx="44" ${paint}/>`;

/** Two fanned cards. The front one has a spade over a bookkeeper's double rule. */
const cards = (back: string, front: string, ink: string) => `
  <g transform="translate(-80 20) rotate(-13)">
    ${card(`fill="${back}"`)}
    <path d="${DIAMOND}" transform="translate(-132 -196) scale(.82)" fill="${ink}"/>
  </g>
  <g transform="translate(86 -8) rotate(8)">
    ${card(`fill="${front}" stroke="${ink}" stroke-width="30" paint-order="stroke"`)}
    <path d="${SPADE}" transform="translate(0 -58) scale(2.75)" fill="${ink}"/>
    <path d="M-116 146H116M-116 192H116" stroke="${ink}" stroke-width="20" stroke-linecap="round"/>
  </g>`;

export const felt = (corner = 0) => {
  const area = `x="-500" y="-500" width="1000" height="1000" rx="${corner}"`;
  return `
    <pattern id="pips" width="200" height="200" patternUnits="userSpaceOnUse" fill="${PAPER}">
      <path d="${SPADE}" transform="translate(50 50) scale(.44)"/>
      <path d="${DIAMOND}" transform="translate(150 150) scale(.44)"/>
    </pattern>
    <rect ${area} fill="${FELT}"/><rect ${area} fill="url(#pips)" opacity=".07"/>`;
};

const scaled = (scale: number, drawing: string) => `<g transform="scale(${scale})">${drawing}</g>`;
export const mark = (scale: number) => scaled(scale, cards(BRASS, PAPER, FELT));

/** Android tints this one itself, so the ink is cut out rather than painted. */
export const stencil = (scale: number) => `
  <mask id="cut">${scaled(scale, cards('white', 'white', 'black'))}</mask>
  <rect x="-500" y="-500" width="1000" height="1000" fill="white" mask="url(#cut)"/>`;

/** Shown while the app starts, on a phone and in a browser. */
export const SPLASH = felt(500) + mark(0.95);

export const svgOf = (drawing: string) =>
  `<svg viewBox="-500 -500 1000 1000" display="block">${drawing}</svg>`;
