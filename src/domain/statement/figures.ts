import type { Day } from '../days';
import { cashInHand } from '../ledger/account';
import { totalOf } from '../ledger/position';
import type { FundLine, StatementLine } from '../ledger/statement';
import { negate, paise, type Paise } from '../money/paise';
import type { DayRange } from '../periods';
import type { LedgerEntry, WelfareEntry } from '../records/ledger';

export const PLAYER_FIGURES = [
  'opening',
  'games',
  'corrections',
  'expenses',
  'paid',
  'received',
  'adjustments',
  'closing',
] as const;
export const FUND_FIGURES = [
  'opening',
  'collected',
  'deposited',
  'spent',
  'writtenOff',
  'closing',
] as const;

export type PlayerFigure = (typeof PLAYER_FIGURES)[number];
export type FundFigure = (typeof FUND_FIGURES)[number];

/** Signed as a game's net is, so plus is in the player's favour. The others add up to the closing. */
export type PlayerFigures = Record<PlayerFigure, Paise> & { playerId: string };
/** Plus adds to the fund. `cash` is what was in hand at the close. */
export type FundFigures = Record<FundFigure | 'cash', Paise>;

export type Subject =
  { of: 'book' | 'fund'; playerId?: never } | { of: 'player'; playerId: string };

export interface Statement {
  subject: Subject;
  days: DayRange;
  /** The last of its days, or today if that is sooner. */
  asOf: Day;
  players: PlayerFigures[];
  /** Null in one player's statement. */
  fund: FundFigures | null;
}

/** With the entries behind its figures, the earliest first. A list too long to hold is null. */
export interface ItemisedStatement extends Statement {
  lines: StatementLine[] | null;
  fundLines: FundLine[];
}

/** The sum of the entries of one kind in a period. Payments have one for each sign. */
export interface EntrySum<Kind> {
  kind: Kind;
  amount: Paise;
}

const PLAYER_FIGURE_OF = {
  settlement: 'games',
  correction: 'corrections',
  expense: 'expenses',
  adjustment: 'adjustments',
} as const;

const FUND_FIGURE_OF: Record<WelfareEntry['kind'], FundFigure> = {
  collection: 'collected',
  correction: 'collected',
  deposit: 'deposited',
  withdrawal: 'spent',
  expense: 'spent',
  writeOff: 'writtenOff',
  reversal: 'writtenOff',
};

/** Works back from the closing, so that nothing before the period has to be read. */
function windBack<Figure extends string>(
  figures: readonly Figure[],
  closing: Paise,
  sums: readonly EntrySum<Figure>[],
) {
  const moves = figures.map((figure) => [
    figure,
    totalOf(sums.filter(({ kind }) => kind === figure)),
  ]);
  const opening = paise(closing - totalOf(sums));
  return { ...(Object.fromEntries(moves) as Record<Figure, Paise>), opening, closing };
}

/** The closing balance and the sums are signed as the ledger's entries are. */
export function playerFigures(
  playerId: string,
  balance: Paise,
  sums: readonly EntrySum<LedgerEntry['kind']>[],
): PlayerFigures {
  const inFavour = sums.map(({ kind, amount }): EntrySum<PlayerFigure> => {
    const way = amount < 0 ? 'paid' : 'received';
    return { kind: kind === 'payment' ? way : PLAYER_FIGURE_OF[kind], amount: negate(amount) };
  });
  return { playerId, ...windBack(PLAYER_FIGURES, negate(balance), inFavour) };
}

/** The balances at the close, signed as the Ledger's are. */
export const closingAccounts = (players: readonly PlayerFigures[]) =>
  players.map(({ closing }) => ({ balance: negate(closing) }));

export function fundFigures(
  closing: Paise,
  sums: readonly EntrySum<WelfareEntry['kind']>[],
  everyone: readonly PlayerFigures[],
): FundFigures {
  const byFigure = sums.map((sum) => ({ ...sum, kind: FUND_FIGURE_OF[sum.kind] }));
  const figures = windBack(FUND_FIGURES, closing, byFigure);
  return { ...figures, cash: cashInHand(figures.closing, closingAccounts(everyone)) };
}

export const hasFigures = (player: PlayerFigures): boolean =>
  PLAYER_FIGURES.some((figure) => player[figure] !== 0);
