import { createContext, use, useMemo, type ReactNode } from 'react';

import { chipColor } from './chipColor';

const SeatedIds = createContext<readonly string[]>([]);

interface Props {
  /** In seat order. */
  playerIds: readonly string[];
  children: ReactNode;
}

/** Inside it, no two of these players share a colour or a shortened name. */
export function AtTable({ playerIds, children }: Props) {
  // Each commit brings a new array, even of the same players.
  const seating = JSON.stringify(playerIds);
  const ids = useMemo(() => JSON.parse(seating) as string[], [seating]);
  return <SeatedIds value={ids}>{children}</SeatedIds>;
}

export const useSeatedIds = () => use(SeatedIds);

export const usePlayerColor = (playerId: string) => chipColor(playerId, useSeatedIds());
