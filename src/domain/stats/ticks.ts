import { paise, type Paise } from '../money/paise';

const SECTIONS = 3;
const ONE_RUPEE = 100;

/** The smallest of 1, 2 or 5 times a power of ten that is at least this large. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least) ?? 10);
}

/** Two or more round amounts for a chart's axis, the lowest first, that span these and zero. */
export function ticksFor(amounts: readonly Paise[]): Paise[] {
  const [lowest, highest] = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const step = roundStep(Math.max(ONE_RUPEE, (highest - lowest) / SECTIONS));
  const first = Math.floor(lowest / step);
  const last = Math.max(first + 1, Math.ceil(highest / step));
  return Array.from({ length: last - first + 1 }, (_, place) => paise((first + place) * step));
}
