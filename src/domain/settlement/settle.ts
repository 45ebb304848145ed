import type { GameLog } from '../game/log';
import { logChanges } from '../game/logChanges';
import type { Split } from '../game/pay/prize';
import { withGame, wrongState } from '../game/revise';
import { enter, post, type Stamp } from '../ledger/enter';
import { gamePostings } from '../ledger/postings';
import { magnitude, ZERO } from '../money/paise';
import type { Payment, PaymentMethod } from '../records/ledger';
import { create, type Change } from '../records/changes';
import type { AnyGame, Settlement, SettlementLine } from '../records/game';
import { accept, refuse, type Result } from '../result';
import { figuresOf, winnersIn, type Figures } from './results';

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

/** Puts a game's figures in the book, with the payments that are made on the spot. */
export function enterSettlement(
  game: AnyGame,
  { outcome, results }: Figures,
  { settlementId, paidNow }: Omit<Confirmation, 'split'>,
  stamp: Stamp,
): Change[] {
  const { id: gameId, day } = game;
  const { now, newId } = stamp;
  const settlement: Settlement = { id: settlementId, gameId, ...outcome, settledAt: now };
  const payments = settlement.lines.flatMap((line): Payment[] => {
    const method = paidNow[line.playerId];
    if (!method || line.net === 0) return [];
    return [{ id: newId(), ...clearingOf(line), method, gameId, day, note: '' }];
  });
  const seq = stamp.nextSeq();
  const together = { ...stamp, nextSeq: () => seq };
  return [
    create('settlements', settlement),
    ...results.map((result) => create('results', { id: newId(), ...result })),
    ...post(gamePostings(game, settlement), together),
    ...payments.flatMap((record) => enter({ kind: 'payment', record }, together)),
  ];
}

/** Everything that confirming a settlement writes. */
export function settleGame(log: GameLog, input: Confirmation, stamp: Stamp): Result<Change[]> {
  if (log.game.correctsId) return refuse({ code: 'isCorrection' });
  if (log.game.state !== 'ended') return wrongState(log.game);
  const figures = figuresOf(log, input.split);
  if (!figures.ok) return figures;
  const winnerIds = winnersIn(figures.value.results);
  return accept([
    ...logChanges(log, withGame(log, { state: 'settled', winnerIds }, stamp.now)),
    ...enterSettlement(log.game, figures.value, input, stamp),
  ]);
}
