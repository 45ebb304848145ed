import { plural, t } from '@lingui/core/macro';

import { consequencesOf, type Consequences } from '../../../domain/game/consequences';
import type { GameLog } from '../../../domain/game/log';
import type { SeatEvent } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { Text } from '../../../ui/Text';
import { seatEventText } from '../ScoreGrid/words';

function seatText(name: string, { from, to }: Consequences['seats'][number]): string {
  if (!to) return t`${name} is no longer in the game`;
  const was = from.total;
  const { total, status } = to;
  if (status === from.status) return t`${name}’s total ${was} → ${total}`;
  if (status === 'out') return t`${name}’s total ${was} → ${total}, now out`;
  if (status === 'left') return t`${name}’s total ${was} → ${total}, now left`;
  return t`${name}’s total ${was} → ${total}, now in`;
}

function entryText(name: string, { from, to }: Consequences['entries'][number]): string {
  const was = from.newScore;
  const { newScore } = to;
  return to.kind === 'join'
    ? t`${name} joined at ${was} → ${newScore}`
    : t`${name} re-entered at ${was} → ${newScore}`;
}

function scoreText(name: string, { roundIndex, from, to }: Consequences['scores'][number]): string {
  const none = t({ message: 'none', context: 'score' });
  const round = roundIndex + 1;
  const was = from ?? none;
  const score = to ?? none;
  return t`Round ${round}, ${name}: ${was} → ${score}`;
}

/** What a correction changes, a line each. */
export function Effects({ before, after }: { before: GameLog; after: GameLog }) {
  const nameOf = useNameOf();
  const { scores, seats, entries, droppedSeatEvents, droppedRounds, endsGame } = consequencesOf(
    before,
    after,
  );
  const eventText = (event: SeatEvent) => seatEventText(event, nameOf(event.playerId));
  const lines = [
    ...seats.map((change) => seatText(nameOf(change.from.playerId), change)),
    ...entries.map((change) => entryText(nameOf(change.from.playerId), change)),
    ...droppedSeatEvents.map(eventText).map((event) => t`Dropped: ${event}`),
    ...scores.map((change) => scoreText(nameOf(change.playerId), change)),
    droppedRounds > 0 &&
      plural(droppedRounds, { one: 'Dropped: # later round', other: 'Dropped: # later rounds' }),
    endsGame && t`This ends the game`,
  ];
  return (
    <Text variant="caption" testID="effects">
      {lines.filter(Boolean).join('\n')}
    </Text>
  );
}
