import { t } from '@lingui/core/macro';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { stillInFirst, type Seat } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import { roundsText } from '../../../text/counts';
import { startText } from '../../../text/dates';
import { factLine } from '../../../text/lists';
import { dayText } from '../../../text/whenText';

/** Those still in come first, the best total leading. */
export function standingsOf(log: GameLog): Seat[] {
  const { byTotal } = variantOf(log.game.type);
  return [...replay(log).table.seats].sort((a, b) => stillInFirst(a, b) || byTotal(a, b));
}

/** "4 rounds · Today, 9:05 pm". */
export function progressText({ game, rounds }: GameLog): string {
  const played = rounds.length === 0 ? t`No rounds yet` : roundsText(rounds.length);
  const day = dayText(game.day);
  const time = startText(game);
  return factLine(played, time ? t`${day}, ${time}` : day);
}
