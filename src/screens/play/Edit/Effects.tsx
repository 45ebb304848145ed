import { plural, t } from '@lingui/core/macro';

import { consequencesOf, type Consequences } from '../../../domain/game/consequences';
import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { seatOf } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import { ZERO } from '../../../domain/money/paise';
import type { SeatEvent } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { scoreChangeText } from '../../../text/alterations';
import { factLine } from '../../../text/lists';
import type { Voice } from '../../../text/voice';
import { FigureTable, type FigureLine } from '../../../ui/FigureTable';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { seatEventText } from '../ScoreGrid/words';

/** A change of penalties can touch every round, and so many scores are only counted. */
const MOST_SCORES_LISTED = 6;

function statusText(name: string, { from, to }: Consequences['seats'][number]) {
  if (!to) return t`${name} is no longer in the game`;
  const texts = { in: t`${name} is now in`, out: t`${name} is now out`, left: t`${name} left` };
  return to.status !== from.status && to.status !== 'waiting' && texts[to.status];
}

function entryText(name: string, { from, to }: Consequences['entries'][number]): string {
  const was = from.newScore;
  const { newScore } = to;
  return to.kind === 'join'
    ? t`${name} joined at ${was} → ${newScore}`
    : t`${name} re-entered at ${was} → ${newScore}`;
}

function notesOn(consequences: Consequences, nameOf: Voice['nameOf']) {
  const { scores, seats, entries, addedSeatEvents, droppedSeatEvents, droppedRounds } =
    consequences;
  const count = scores.length;
  const eventText = (event: SeatEvent) => seatEventText(event, nameOf(event.playerId));
  return [
    ...seats.map((change) => statusText(nameOf(change.from.playerId), change)),
    ...addedSeatEvents.map(eventText).map((event) => t`Added: ${event}`),
    ...entries.map((change) => entryText(nameOf(change.from.playerId), change)),
    ...droppedSeatEvents.map(eventText).map((event) => t`Dropped: ${event}`),
    ...(count > MOST_SCORES_LISTED
      ? [plural(count, { one: '# score changes', other: '# scores change' })]
      : scores.map((change) => scoreChangeText(nameOf(change.playerId), change))),
    droppedRounds > 0 &&
      plural(droppedRounds, { one: 'Dropped: # later round', other: 'Dropped: # later rounds' }),
    consequences.endsGame && t`This ends the game`,
    consequences.resumesGame && t`The game is no longer over`,
  ].filter(Boolean);
}

const cell = (testID: string, was: string, is: string): FigureLine['cells'][number] =>
  was === is ? { testID, text: is, tone: 'muted' } : { testID, text: `${was} →\u00a0${is}` };

/** What an edit changes: the totals and the money, then a line for everything else. */
export function Effects({ before, after }: { before: GameLog; after: GameLog }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const consequences = consequencesOf(before, after);
  const { from, to } = consequences.stakes;
  const showsNets = variantOf(after.game.type).runningOutcome !== null;
  const showsMoney = from.pot > 0 || to.pot > 0;
  const showsTotals = consequences.seats.length > 0;
  const totalIn = (log: GameLog, playerId: string) =>
    String(seatOf(replay(log).table, playerId)?.total ?? '–');
  const amountIn = ({ ofPlayers }: typeof from, playerId: string) =>
    (showsNets ? money.net : money.format)(ofPlayers.get(playerId) ?? ZERO);

  const lines = before.game.playerIds.map((id, seat) => ({
    key: id,
    title: nameOf(id),
    cells: [
      showsTotals && cell(`new-total-${seat}`, totalIn(before, id), totalIn(after, id)),
      showsMoney && cell(`new-money-${seat}`, amountIn(from, id), amountIn(to, id)),
    ].filter((shown) => shown !== false),
  }));
  const sumText = (sum: 'pot' | 'welfare', words: (was: string, amount: string) => string) =>
    from[sum] !== to[sum] && words(money.format(from[sum]), money.format(to[sum]));
  const sums = factLine(
    sumText('pot', (was, amount) => t`Pot ${was} → ${amount}`),
    sumText('welfare', (was, amount) => t`Welfare ${was} → ${amount}`),
  );
  return (
    <Stack gap="sm">
      {sums !== '' && (
        <Text variant="label" testID="new-pot">
          {sums}
        </Text>
      )}
      {(showsTotals || lines.some(({ key }) => amountIn(from, key) !== amountIn(to, key))) && (
        <FigureTable
          label={t`What changes`}
          headings={[
            t`Player`,
            showsTotals && t`Total`,
            showsMoney && (showsNets ? t`Net` : t`Invested`),
          ].filter((shown) => shown !== false)}
          lines={lines}
        />
      )}
      <Text variant="caption" testID="effects">
        {notesOn(consequences, nameOf).join('\n')}
      </Text>
    </Stack>
  );
}
