import { useState, type SetStateAction } from 'react';

import type { Seating } from '../../../domain/game/lifecycle';
import { activePlayers } from '../../../domain/people';
import type { Game } from '../../../domain/records/game';
import type { Group } from '../../../domain/records/people';
import { usePlayers } from '../../../state/queries/players';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';

/** Who sits down for a new game: their group, their order and the first dealer. */
export function useSeating(
  groups: Group[],
  firstGroupId: string | undefined,
  onReseat: () => void,
) {
  const activeIds = activePlayers(usePlayers()).map((player) => player.id);
  const whoCanPlay = (ids: string[] = []) => ids.filter((id) => activeIds.includes(id));
  const groupOf = (groupId?: string | null) => groups.find(({ id }) => id === groupId);

  const [group, setGroup] = useState(groupOf(firstGroupId));
  const [firstIds] = useState(whoCanPlay(group?.playerIds));
  const [playerIds, setPlayerIds] = useState(firstIds);
  const [dealerId, setDealerId] = useState('');
  const typed = useTypedPlayer();

  const seatingOf = (ids: string[]): Seating => ({
    playerIds: ids,
    firstDealerId: ids.includes(dealerId) ? dealerId : (ids[0] ?? ''),
  });

  function reseat(ids: SetStateAction<string[]>) {
    setPlayerIds(ids);
    onReseat();
  }
  const seat = (playerId: string) => reseat((ids) => [...new Set([...ids, playerId])]);

  return {
    group,
    typed,
    seating: seatingOf(playerIds),
    isChanged: typed.name !== '' || playerIds.join() !== firstIds.join(),
    seat,
    unseat: (playerId: string) => reseat(playerIds.filter((other) => other !== playerId)),
    arrange(seating: Seating) {
      setPlayerIds(seating.playerIds);
      // Until a dealer is chosen, the deal stays with whoever is in the first seat.
      if (seating.playerIds === playerIds) setDealerId(seating.firstDealerId);
    },
    chooseGroup(groupId: string) {
      const chosen = groupOf(groupId);
      setGroup(chosen);
      if (chosen) reseat(whoCanPlay(chosen.playerIds));
    },
    repeat(game: Game) {
      setGroup(groupOf(game.groupId));
      reseat(whoCanPlay(game.playerIds));
    },
    /** Seats whoever is still being typed or saved. Null if one of those names is refused. */
    async finish(): Promise<Seating | null> {
      const lastIds = await typed.finish();
      const found = lastIds.filter((playerId) => playerId !== undefined);
      found.forEach(seat);
      return found.length < lastIds.length
        ? null
        : seatingOf([...new Set([...playerIds, ...found])]);
    },
  };
}

export type SeatingForm = ReturnType<typeof useSeating>;
