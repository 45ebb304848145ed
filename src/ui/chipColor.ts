import { CHIP_COLORS } from './theme';

const COUNT = CHIP_COLORS.length;

const ownColor = (playerId: string) =>
  [...playerId].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 0) % COUNT;

/** A player's own colour or, if an earlier seat at their table has that, the next that is free. */
export function chipColor(playerId: string, seatedIds: readonly string[]): string {
  const taken = new Set<number>();
  for (const id of seatedIds) {
    let color = ownColor(id);
    if (taken.size === COUNT) taken.clear();
    while (taken.has(color)) color = (color + 1) % COUNT;
    if (id === playerId) return CHIP_COLORS[color]!;
    taken.add(color);
  }
  return CHIP_COLORS[ownColor(playerId)]!;
}
