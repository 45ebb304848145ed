import { t } from '@lingui/core/macro';

import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { isFriendly } from '../../../domain/game/rules';
import { stillInFirst, type Seat } from '../../../domain/game/table';
import { variantOf } from '../../../domain/game/variants';
import { begunText } from '../../../text/begunText';
import { roundsText } from '../../../text/counts';
import { unbrokenFacts } from '../../../text/lists';
import { dealText, stakeText } from '../../../text/rules';

/** Those still in come first, the best total leading. */
export function byBestTotal(log: GameLog): Seat[] {
  const { byTotal } = variantOf(log.game.type);
  return [...replay(log).table.seats].sort((a, b) => stillInFirst(a, b) || byTotal(a, b));
}

/** "4 rounds · ₹100 buy-in · 9:05 pm", less whatever the game's title says already. */
export function progressText({ game, rounds }: GameLog, title: string, currency: string): string {
  const played = rounds.length === 0 ? t`No rounds yet` : roundsText(rounds.length);
  const begun = begunText(game);
  return unbrokenFacts(
    (rounds.length > 0 && dealText(game, rounds.length)) || played,
    isFriendly(game) ? t`Friendly` : stakeText(game, currency),
    !title.endsWith(begun) && begun,
  );
}
