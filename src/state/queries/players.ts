import { atom, useAtomValue } from 'jotai';

import { byName } from '../../domain/people';
import { playersAtom } from '../session/book';

const sortedAtom = atom((get) => [...get(playersAtom).values()].sort(byName));

/** Every player, archived ones too, by name. */
export const usePlayers = () => useAtomValue(sortedAtom);

export const usePlayer = (playerId: string) => useAtomValue(playersAtom).get(playerId);

const nameOfAtom = atom((get) => {
  const players = get(playersAtom);
  return (playerId: string) => players.get(playerId)?.name ?? '';
});

export const useNameOf = () => useAtomValue(nameOfAtom);
