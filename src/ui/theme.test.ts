import { CHIP_COLORS, themes } from './theme';

/** WCAG 2's relative luminance. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const PAPER_INKS = ['text', 'muted', 'primary', 'brassInk', 'gain', 'loss', 'caution'];
const PAPERS = [
  'background',
  'surface',
  'sunken',
  'primaryTint',
  'brassTint',
  'gainTint',
  'lossTint',
  'cautionTint',
];
const FELT_INKS = ['onFelt', 'mutedOnFelt', 'brass', 'gainOnFelt', 'lossOnFelt', 'cautionOnFelt'];

// axe cannot judge text over the felt's lattice or a chip's drawing, so the tokens are checked here.
describe.each(Object.entries(themes))('the %s theme', (_, { colors }) => {
  const tooFaint = (inks, grounds, least) =>
    inks.flatMap((ink) =>
      grounds
        .filter((ground) => contrast(colors[ink], colors[ground] ?? ground) < least)
        .map((ground) => `${ink} on ${ground}`),
    );

  test.each([
    [PAPER_INKS, PAPERS, 4.5],
    [FELT_INKS, ['felt', 'feltDeep'], 4.5],
    [['onPrimary'], ['primary'], 4.5],
    [['onBrass'], ['brass'], 4.5],
    [['redSuit', 'blackSuit'], ['card'], 4.5],
    [['onFelt'], CHIP_COLORS, 4.5],
    [['edge'], ['background', 'surface'], 3],
  ])('%j can be read on %j', (inks, grounds, least) => {
    expect(tooFaint(inks, grounds, least)).toEqual([]);
  });
});
