const light = {
  background: '#F5EFE2',
  surface: '#FFFCF5',
  sunken: '#EBE3D1',
  rule: '#DDD3BD',
  /** The outline of a field or a tick box, which needs a contrast of 3. */
  edge: '#8E8873',
  text: '#1B2620',
  muted: '#586259',
  primary: '#155740',
  onPrimary: '#FFFCF5',
  primaryTint: '#DFEBDD',
  brass: '#E6B655',
  onBrass: '#2A1E05',
  /** Brass dark enough to read on paper. */
  brassInk: '#7A5200',
  brassTint: '#F9EBC8',
  gain: '#17663F',
  gainTint: '#DFEEDD',
  loss: '#A5321F',
  lossTint: '#F9E3DA',
  caution: '#7F5300',
  cautionTint: '#F9EBC8',
  felt: '#124734',
  feltDeep: '#0C3526',
  feltRule: '#356351',
  onFelt: '#FBF6E9',
  mutedOnFelt: '#BCD3C4',
  gainOnFelt: '#A5E8BF',
  lossOnFelt: '#FFBBAA',
  cautionOnFelt: '#F3CF85',
  card: '#FFFFFF',
  redSuit: '#B02E1C',
  blackSuit: '#1B2620',
  pressed: 'rgba(20, 30, 24, 0.12)',
  scrim: 'rgba(10, 20, 15, 0.55)',
};

export type ColorName = keyof typeof light;

const dark: Record<ColorName, string> = {
  ...light,
  background: '#0E1613',
  surface: '#18231E',
  sunken: '#22302A',
  rule: '#2D3D35',
  edge: '#66796E',
  text: '#F1ECDF',
  muted: '#A3B0A6',
  primary: '#7FD1A8',
  onPrimary: '#08231A',
  primaryTint: '#1C3A2D',
  brassInk: '#E6B655',
  brassTint: '#3A3118',
  gain: '#86D9A9',
  gainTint: '#1A3828',
  loss: '#F49C88',
  lossTint: '#3D231D',
  caution: '#EDC36F',
  cautionTint: '#3A3118',
  felt: '#153D2F',
  feltDeep: '#0E2C21',
  feltRule: '#315A4A',
  onFelt: '#F6F1E3',
  card: '#F1ECDF',
  pressed: 'rgba(0, 0, 0, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.66)',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
const radius = { tag: 6, control: 12, sheet: 14, panel: 18, round: 999 } as const;
export const size = { target: 44, control: 52, column: 640, wideColumn: 1080 } as const;
export const breakpoints = { phone: 0, wide: 760 } as const;

export const themes = {
  light: { colors: light, space, radius, size },
  dark: { colors: dark, space, radius, size },
};

/** One for each seat of a large table. Each carries `onFelt` lettering at a contrast of 4.5. */
export const CHIP_COLORS = [
  '#A8432F',
  '#2F6690',
  '#86601A',
  '#6D4C94',
  '#1F7069',
  '#A03D68',
  '#566B24',
  '#525D73',
  '#3B44A8',
  '#5E3A2B',
] as const;
