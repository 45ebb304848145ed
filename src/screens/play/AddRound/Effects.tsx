import { consequencesOf } from '../../../domain/game/consequences';
import type { GameLog } from '../../../domain/game/log';
import { plural } from '../../../domain/words';
import { useNameOf } from '../../../state/queries/players';
import { Text } from '../../../ui/Text';
import { seatEventText } from '../ScoreGrid/words';

/** What a correction changes, a line each. */
export function Effects({ before, after }: { before: GameLog; after: GameLog }) {
  const nameOf = useNameOf();
  const { scores, seats, entries, droppedSeatEvents, droppedRounds, endsGame } = consequencesOf(
    before,
    after,
  );
  const lines = [
    ...seats.map(({ from, to }) => {
      if (!to) return `${nameOf(from.playerId)} is no longer in the game`;
      const now = to.status === from.status ? '' : `, now ${to.status}`;
      return `${nameOf(from.playerId)}’s total ${from.total} → ${to.total}${now}`;
    }),
    ...entries.map(
      ({ from, to }) => `${seatEventText(from, nameOf(from.playerId))} → ${to.newScore}`,
    ),
    ...droppedSeatEvents.map((event) => `Dropped: ${seatEventText(event, nameOf(event.playerId))}`),
    ...scores.map(
      (s) =>
        `Round ${s.roundIndex + 1}, ${nameOf(s.playerId)}: ${s.from ?? 'none'} → ${s.to ?? 'none'}`,
    ),
    droppedRounds > 0 && `Dropped: ${plural(droppedRounds, 'later round')}`,
    endsGame && 'This ends the game',
  ];
  return (
    <Text variant="caption" testID="effects">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}
