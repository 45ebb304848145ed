import { plural, t } from '@lingui/core/macro';

import type { GameLog } from '../../../domain/game/log';
import { isAtRisk, isFriendly } from '../../../domain/game/rules';
import { dropsLeft, type Seat } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import type { Game, Round, SeatEvent } from '../../../domain/records/game';
import { prizeOf } from '../../../domain/settlement/outcome';
import type { Money } from '../../../state/queries/settings';
import { stakeText } from '../../../text/rules';
import type { Tone } from '../../../ui/tone';

/** What is being played for. */
export function potText(log: GameLog, money: Money): string {
  if (isFriendly(log.game)) return t`Friendly`;
  const prize = prizeOf(log);
  return prize ? t`Pot ${{ pot: money.format(prize.pot) }}` : stakeText(log.game, money.currency);
}

/** The word that goes with a player's total, if there is one. */
export function seatNote(game: Game, seat: Seat): [note: string, tone: Tone] {
  const { eliminates, totalsAre } = variantOf(game.type);
  const { status, total } = seat;
  if (status === 'out') return [t({ message: 'Out', context: 'of the game' }), 'loss'];
  if (status === 'left') return [t({ message: 'Left', context: 'the game' }), 'muted'];
  if (totalsAre === 'chips') return [plural(total, { one: 'chip', other: 'chips' }), 'muted'];
  if (!eliminates) return ['', 'muted'];
  if (isAtRisk(game, seat)) return [t`At risk`, 'caution'];
  const drops = dropsLeft(game.rules, total);
  return [plural(drops, { one: `${drops} drop`, other: `${drops} drops` }), 'muted'];
}

/** How a player's score in a round is spoken, and the letter that marks a penalty. */
export function scoreWords(round: Round, playerId: string): { spoken: string; mark?: string } {
  const score = round.scores[playerId] ?? 0;
  const kind = round.kinds[playerId];
  if (!kind) return { spoken: t`did not play` };
  switch (kind) {
    case 'count':
      return { spoken: String(score) };
    case 'win':
      return { spoken: t`${score} won` };
    case 'drop':
      return { spoken: t`${score} drop`, mark: t({ message: 'D', context: 'drop' }) };
    case 'middle':
      return { spoken: t`${score} middle`, mark: t({ message: 'M', context: 'middle drop' }) };
    case 'full':
      return { spoken: t`${score} full`, mark: t({ message: 'F', context: 'full count' }) };
  }
}

/** With an `amount`, it also says what the seat cost. */
export function seatEventText(
  { kind, newScore }: SeatEvent,
  name: string,
  amount?: string,
): string {
  switch (kind) {
    case 'leave':
      return t`${name} left`;
    case 'join':
      return amount
        ? t`${name} joined at ${newScore}, for ${amount}`
        : t`${name} joined at ${newScore}`;
    case 'reentry':
      return amount
        ? t`${name} re-entered at ${newScore}, for ${amount}`
        : t`${name} re-entered at ${newScore}`;
  }
}
