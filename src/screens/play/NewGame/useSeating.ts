import { useState } from 'react';

import type { Seating } from '../../../domain/game/lifecycle';
import { LIMITS } from '../../../domain/limits';
import { activePlayers } from '../../../domain/people';
import type { Group } from '../../../domain/records/people';
import type { LastPlay } from '../../../state/queries/newGame';
import { usePlayers } from '../../../state/queries/players';
import { useTypedPlayer } from '../../shared/NameEntry/useTypedPlayer';
import { afterTap } from '../SeatGrid';

export interface SeatingSources {
  groups: Group[];
  last: LastPlay;
  firstGroupId?: string;
}

/** `leadingIds` are the names that are listed first. A tap on a name leaves them where they are. */
const inSeatOrder = (playerIds: string[]) => ({ playerIds, leadingIds: playerIds });

const fitsTable = (playerIds: string[]) => playerIds.length <= LIMITS.table;

/** Who sits down for a new game: their group, their order and the first dealer. */
export function useSeating({ groups, last, firstGroupId }: SeatingSources, onReseat: () => void) {
  const activeIds = new Set(activePlayers(usePlayers()).map((player) => player.id));
  const whoCanPlay = (ids: string[] = []) => ids.filter((id) => activeIds.has(id));
  const groupOf = (groupId?: string | null) => groups.find(({ id }) => id === groupId);

  const [group, setGroup] = useState(groupOf(firstGroupId));
  const memberIds = whoCanPlay(group?.playerIds);
  const [firstIds] = useState(fitsTable(memberIds) ? memberIds : []);
  const [{ playerIds, leadingIds }, setSeats] = useState(inSeatOrder(firstIds));
  const [asksWhoCame, setAsksWhoCame] = useState(!fitsTable(memberIds));
  const [mayBeLarge, setMayBeLarge] = useState(false);
  const [dealerId, setDealerId] = useState('');
  const typed = useTypedPlayer();
  const lastIds = whoCanPlay(last.tableIds);

  /** Until a dealer is chosen, the deal stays with whoever is in the first seat. */
  const seatingOf = (ids: string[]): Seating => ({
    playerIds: ids,
    firstDealerId: ids.includes(dealerId) ? dealerId : (ids[0] ?? ''),
  });

  function reseat(change: (ids: string[]) => string[]) {
    setSeats((seats) => inSeatOrder(change(seats.playerIds)));
    onReseat();
  }
  const arrange = (ids: string[]) => reseat(() => ids);
  const seat = (playerId: string) => reseat((ids) => [...new Set([...ids, playerId])]);

  return {
    group,
    memberIds,
    typed,
    seating: seatingOf(playerIds),
    /** Every player, the likeliest first. */
    listedIds: [
      ...new Set([...leadingIds, ...memberIds, ...whoCanPlay(last.regularIds), ...activeIds]),
    ],
    isChanged: typed.name !== '' || playerIds.join() !== firstIds.join(),
    isLarge: !fitsTable(playerIds),
    mayBeLarge,
    allowLarge: () => setMayBeLarge(true),
    asksWhoCame,
    setAsksWhoCame,
    setDealerId,
    seat,
    arrange,
    tap(playerId: string) {
      setSeats((seats) => ({ ...seats, playerIds: afterTap(seats.playerIds, playerId) }));
      onReseat();
    },
    /** With no group, whoever is seated stays. */
    chooseGroup(chosen?: Group) {
      const ids = chosen ? whoCanPlay(chosen.playerIds) : playerIds;
      const mustAsk = chosen !== undefined && !fitsTable(ids);
      setGroup(chosen);
      setAsksWhoCame(mustAsk);
      arrange(mustAsk ? [] : ids);
    },
    canRepeat: playerIds.length === 0 && lastIds.length > 0,
    repeat() {
      setGroup(groupOf(last.games[0]?.groupId));
      arrange(lastIds);
      if (!fitsTable(lastIds)) setMayBeLarge(true);
    },
    /** Seats whoever is still being typed or saved. Null if one of those names is refused. */
    async finish(): Promise<Seating | null> {
      const typedIds = await typed.finish();
      const found = typedIds.filter((playerId) => playerId !== undefined);
      found.forEach(seat);
      return found.length < typedIds.length
        ? null
        : seatingOf([...new Set([...playerIds, ...found])]);
    },
  };
}

export type SeatingForm = ReturnType<typeof useSeating>;
