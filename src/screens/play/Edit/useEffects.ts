import { plural, t } from '@lingui/core/macro';

import { consequencesOf, type Consequences } from '../../../domain/game/consequences';
import type { GameLog } from '../../../domain/game/log';
import { leaderOf } from '../../../domain/game/pay/prize';
import { replay } from '../../../domain/game/replay';
import { seatOf } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import { ZERO } from '../../../domain/money/paise';
import type { SeatEvent } from '../../../domain/records/game';
import { prizeOf } from '../../../domain/settlement/outcome';
import { useNameOf } from '../../../state/queries/players';
import { useMoney, type Money } from '../../../state/queries/settings';
import { scoreChangeText } from '../../../text/alterations';
import { factLine } from '../../../text/lists';
import type { Voice } from '../../../text/voice';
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
  const { seats, entries, addedSeatEvents, droppedSeatEvents, droppedRounds } = consequences;
  const eventText = (event: SeatEvent) => seatEventText(event, nameOf(event.playerId));
  return [
    ...seats.map((change) => statusText(nameOf(change.from.playerId), change)),
    ...addedSeatEvents.map(eventText).map((event) => t`Added: ${event}`),
    ...entries.map((change) => entryText(nameOf(change.from.playerId), change)),
    ...droppedSeatEvents.map(eventText).map((event) => t`Dropped: ${event}`),
    droppedRounds > 0 &&
      plural(droppedRounds, { one: 'Dropped: # later round', other: 'Dropped: # later rounds' }),
    consequences.endsGame && t`This ends the game`,
    consequences.resumesGame && t`The game is no longer over`,
  ];
}

function scoreNotesOn({ scores }: Consequences, nameOf: Voice['nameOf']): string[] {
  const count = scores.length;
  return count > MOST_SCORES_LISTED
    ? [plural(count, { one: '# score changes', other: '# scores change' })]
    : scores.map((change) => scoreChangeText(nameOf(change.playerId), change));
}

/** Who takes the prize, once the rounds have decided that. */
function prizeText(log: GameLog, nameOf: Voice['nameOf'], money: Money) {
  const { type, rules } = log.game;
  const prize = variantOf(type).isOver(rules, replay(log).table) ? prizeOf(log) : null;
  const winnerId = prize && leaderOf(prize);
  if (!prize || !winnerId) return false;
  const name = nameOf(winnerId);
  const amount = money.format(prize.amount);
  return prize.amount > 0 ? t`${name} wins the prize of ${amount}` : t`${name} wins`;
}

function figure(testID: string, was: string, is: string) {
  const hasChanged = was !== is;
  return { testID, hasChanged, text: hasChanged ? `${was} →\u00a0${is}` : is };
}

export interface Edited {
  before: GameLog;
  after: GameLog;
}

/** What an edit changes, in words and figures. */
export function useEffects({ before, after }: Edited) {
  const nameOf = useNameOf();
  const money = useMoney();
  const consequences = consequencesOf(before, after);
  const { from, to } = consequences.stakes;
  const showsNets = variantOf(after.game.type).runningOutcome !== null;
  const amountText = showsNets ? money.net : money.format;
  const totalIn = (log: GameLog, playerId: string) =>
    String(seatOf(replay(log).table, playerId)?.total ?? '–');
  const sumText = (sum: 'pot' | 'welfare', words: (was: string, amount: string) => string) =>
    from[sum] !== to[sum] && words(money.format(from[sum]), money.format(to[sum]));
  const prize = prizeText(after, nameOf, money);

  return {
    showsNets,
    showsMoney: from.pot > 0 || to.pot > 0,
    players: before.game.playerIds.map((playerId, seat) => {
      const [was = ZERO, is = ZERO] = [from, to].map(({ ofPlayers }) => ofPlayers.get(playerId));
      return {
        playerId,
        total: figure(`new-total-${seat}`, totalIn(before, playerId), totalIn(after, playerId)),
        money: { ...figure(`new-money-${seat}`, amountText(was), amountText(is)), gain: is - was },
      };
    }),
    sums: factLine(
      sumText('pot', (was, amount) => t`Pot ${was} → ${amount}`),
      sumText('welfare', (was, amount) => t`Welfare ${was} → ${amount}`),
    ),
    notes: [
      ...notesOn(consequences, nameOf),
      prize !== prizeText(before, nameOf, money) && prize,
    ].filter((note) => note !== false),
    scoreNotes: scoreNotesOn(consequences, nameOf),
  };
}
