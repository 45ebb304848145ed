import { useState } from 'react';

import type { Paise } from '../../../domain/money/paise';
import type { SettlementLine } from '../../../domain/records/game';
import type { PaymentMethod } from '../../../domain/records/ledger';

interface Tick {
  playerId: string;
  net: Paise;
  method: PaymentMethod;
}

/** The ticks of Paid now. Each is for one amount, so it is cleared when that player's net changes. */
export function usePaidNow(lines: readonly SettlementLine[]) {
  const [ticks, setTicks] = useState<Tick[]>([]);
  // A table mostly pays one way, so each tick starts on the method that was chosen last.
  const [usual, setUsual] = useState<PaymentMethod>('cash');
  const standing = ticks.filter((tick) =>
    lines.every(({ playerId, net }) => playerId !== tick.playerId || net === tick.net),
  );
  if (standing.length < ticks.length) setTicks(standing);

  const paid = Object.fromEntries(standing.map(({ playerId, method }) => [playerId, method]));
  const payers = lines.flatMap(({ playerId, net }, seat) =>
    net === 0 ? [] : { playerId, net, seat },
  );
  const isEveryone = payers.length > 0 && payers.every(({ playerId }) => playerId in paid);
  const tickOnly = (isTicked: (playerId: string) => boolean) =>
    setTicks(
      payers
        .filter(({ playerId }) => isTicked(playerId))
        .map(({ playerId, net }) => ({ playerId, net, method: paid[playerId] ?? usual })),
    );
  return {
    /** How each ticked player paid, or was paid. */
    paid,
    payers,
    isEveryone,
    toggle: (playerId: string) => tickOnly((id) => id in paid !== (id === playerId)),
    toggleEveryone: () => tickOnly(() => !isEveryone),
    setMethod(playerIds: string[], method: PaymentMethod) {
      setUsual(method);
      setTicks(
        standing.map((tick) => (playerIds.includes(tick.playerId) ? { ...tick, method } : tick)),
      );
    },
  };
}

export type PaidNow = ReturnType<typeof usePaidNow>;
