import { t } from '@lingui/core/macro';

import type { Round, SeatEvent } from '../../../domain/records/game';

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
