import { paise, type Paise } from '../money/paise';
import { written, type Change } from '../records/changes';
import type { GameCorrection } from '../records/correction';
import type { Adjustment } from '../records/ledger';
import type { Player } from '../records/people';
import { balanceIn, netByPlayer, totalOf, type PlayerAmount, type Position } from './position';

/** The entries that a batch puts in the book, and those that it replaces or removes. */
export type Moves = Record<
  'added' | 'taken',
  { ledger: readonly PlayerAmount[]; welfare: readonly { amount: Paise }[] }
>;

interface Move {
  before: Paise;
  after: Paise;
}

/** What a batch would do to the book. */
export interface Preview {
  /** Those that change. */
  balances: (Move & { playerId: string })[];
  fund: Move;
  /** How far below zero it leaves the fund, if it changes the fund at all. */
  overspent: Paise;
  /** Archived players whose balance it changes to something other than zero. */
  archivedIds: string[];
  /** The write-offs that it takes back. */
  reversals: Adjustment[];
  /** What it changes in a settled game. */
  correction: GameCorrection | null;
}

export function previewOf(
  changes: readonly Change[],
  { added, taken }: Moves,
  position: Position,
  players: readonly Player[],
): Preview {
  const move = (before: Paise, by: number) => ({ before, after: paise(before + by) });
  const balances = netByPlayer(added.ledger, taken.ledger)
    .filter(({ amount }) => amount !== 0)
    .map(({ playerId, amount }) => ({ playerId, ...move(balanceIn(position, playerId), amount) }));
  const fund = move(position.fund, totalOf(added.welfare) - totalOf(taken.welfare));
  const archived = new Set(players.filter((player) => player.archived).map(({ id }) => id));
  return {
    balances,
    fund,
    overspent: paise(fund.after === fund.before ? 0 : Math.max(0, -fund.after)),
    archivedIds: balances.flatMap(({ playerId, after }) =>
      after !== 0 && archived.has(playerId) ? [playerId] : [],
    ),
    reversals: written(changes, 'adjustments').filter(({ kind }) => kind === 'reversal'),
    // Earlier corrections are rewritten too when their game's day moves.
    correction: written(changes, 'corrections').at(-1) ?? null,
  };
}
