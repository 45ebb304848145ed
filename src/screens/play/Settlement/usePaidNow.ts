import { useState } from 'react';

import type { SettlementLine } from '../../../domain/records/game';
import type { Paid } from './PaidNow';

/** The ticks of Paid now. Each is for one amount, so it is cleared when that player's net changes. */
export function usePaidNow(lines: readonly SettlementLine[]) {
  const [ticked, setTicked] = useState({ paid: {} as Paid, lines });
  const setPaid = (paid: Paid) => setTicked({ paid, lines });
  const outdated = lines
    .filter(({ playerId, net }, seat) => playerId in ticked.paid && net !== ticked.lines[seat]?.net)
    .map(({ playerId }) => playerId);
  if (outdated.length > 0) {
    setPaid(
      Object.fromEntries(Object.entries(ticked.paid).filter(([id]) => !outdated.includes(id))),
    );
  }
  return [ticked.paid, setPaid] as const;
}
