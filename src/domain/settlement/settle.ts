import type { GameLog } from '../game/log';
import { logChanges } from '../game/logChanges';
import type { Split } from '../game/pay/prize';
import { withGame, wrongState } from '../game/revise';
import { enter, post, type Stamp } from '../ledger/enter';
import { gamePostings } from '../ledger/postings';
import { magnitude, ZERO } from '../money/paise';
import type { Payment, PaymentMethod } from '../records/ledger';
import { create, type Change } from '../records/changes';
import type { Settlement, SettlementLine } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { outcomeOf } from './outcome';
import { resultsOf, winnersIn } from './results';

export interface Confirmation {
  settlementId: string;
  split: Split;
  /** How each player who squares this game on the spot paid, or was paid. */
  paidNow: Record<string, PaymentMethod>;
}

/** The payment that clears one player's net for a game, through the cash box. */
const clearingOf = ({ playerId, net }: SettlementLine) => ({
  fromId: net < 0 ? playerId : null,
  toId: net < 0 ? null : playerId,
  amount: magnitude(net),
  advance: ZERO,
});

/** Everything that confirming a settlement writes. */
export function settleGame(log: GameLog, input: Confirmation, stamp: Stamp): Result<Change[]> {
  if (log.game.correctsId) return refuse({ code: 'isCorrection' });
  if (log.game.state !== 'ended') return wrongState(log.game);
  const outcome = outcomeOf(log, input.split);
  if (!outcome.ok) return outcome;

  const { id: gameId, day } = log.game;
  const { now, newId } = stamp;
  const settlement: Settlement = {
    id: input.settlementId,
    gameId,
    ...outcome.value,
    settledAt: now,
  };
  const results = resultsOf(log, input.split, outcome.value);
  const winnerIds = winnersIn(results);
  const payments = settlement.lines.flatMap((line): Payment[] => {
    const method = input.paidNow[line.playerId];
    if (!method || line.net === 0) return [];
    return [{ id: newId(), ...clearingOf(line), method, gameId, day, note: '' }];
  });
  const seq = stamp.nextSeq();
  const together = { ...stamp, nextSeq: () => seq };

  return accept([
    ...logChanges(log, withGame(log, { state: 'settled', winnerIds }, now)),
    create('settlements', settlement),
    ...results.map((result) => create('results', { id: newId(), ...result })),
    ...post(gamePostings(log.game, settlement), together),
    ...payments.flatMap((record) => enter({ kind: 'payment', record }, together)),
  ]);
}
