import { unsafeUniformIntDistribution } from 'pure-rand/distribution/UnsafeUniformIntDistribution';
import { xoroshiro128plus } from 'pure-rand/generator/XoroShiro';

/** Seeded choices: the same seed gives the same ones on every machine. */
export function dice(seed: number) {
  const generator = xoroshiro128plus(seed);
  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  return {
    between,
    chance: (percent: number) => between(1, 100) <= percent,
    pick: <T>(items: readonly T[]) => items[between(0, items.length - 1)] as T,
    some<T>(items: readonly T[], count: number): T[] {
      const left = [...items];
      return Array.from({ length: count }, () =>
        left.splice(between(0, left.length - 1), 1),
      ).flat();
    },
    id: () => [0, 1].map(() => between(36 ** 7, 36 ** 8 - 1).toString(36)).join(''),
  };
}

export type Dice = ReturnType<typeof dice>;
