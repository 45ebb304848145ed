import type { Round, SeatEvent, SettlementLine } from '../../records/game';
import type { Rules } from '../../records/rules';
import type { Result } from '../../result';
import type { Outcome } from '../pay/payout';
import type { Prize, Split } from '../pay/prize';
import type { RoundRefusal, RulesRefusal, SeatRefusal } from '../refusal';
import type { Play, Seat, Table } from '../table';

/** The house rules that only some types have. Every type has the others. */
export type HouseRule = 'limit' | 'reentryAllowed' | 'reentryScore' | 'pointsMethod' | 'deals';

/** What a player might do besides playing the round. To `return` is to join again after leaving. */
export type Liberty = SeatEvent['kind'] | 'return' | 'sitOut';

interface Start {
  /** The rule that holds what is played for. */
  stake: 'buyIn' | 'pointValue';
  houseRules: readonly HouseRule[];
  /** Where its first defaults differ from those of every type. */
  presets: Partial<Rules>;
  checkRules(rules: Rules): RulesRefusal | null;
}

interface Rounds {
  /** What a total counts. */
  totalsAre: 'points' | 'chips';
  /** How many deals were agreed on, where rounds are counted as "deal 2 of 3". */
  dealsToPlay(rules: Rules): number | null;
  openingTotal(rules: Rules): number;
  /** One seat after the round with this number, counted from 1. A preview's scores are partial. */
  afterRound(rules: Rules, seat: Seat, scores: Round['scores'], round: number): Seat;
  /** Whether `rules.limit` puts players out, so that each has a number of drops left. */
  eliminates: boolean;
  /** Sorts the better total first. */
  byTotal(a: Pick<Seat, 'total'>, b: Pick<Seat, 'total'>): number;
  /** Those that players have once the first round is played. */
  liberties(rules: Rules): readonly Liberty[];
  /** The total on which anyone would join or re-enter now, or why nobody can. */
  entryScore(rules: Rules, table: Table): Result<number, SeatRefusal>;
}

interface End {
  /** Whether the game ends here by itself. */
  isOver(rules: Rules, table: Table): boolean;
  /** Why not even a reopened game can have another round. */
  checkNextRound(rules: Rules, table: Table): RoundRefusal | null;
}

interface Settling {
  /** Null where there is no prize for the table to award. */
  prize: ((play: Play) => Prize) | null;
  /** What the rounds have cost and won so far. Null where no money moves until the end. */
  runningOutcome: ((play: Play) => Outcome) | null;
  settle(play: Play, split: Split): Result<Outcome>;
  /** What ranks a player. Higher is better, and earlier figures count first. */
  standing(line: SettlementLine, seat: Seat): number[];
  isWin(line: SettlementLine, rank: number): boolean;
  /** False if only the nets explain the ranks, so that a friendly must show points won and lost. */
  totalsExplainRank: boolean;
}

/** All that sets one type of game apart. Nothing else may ask which type a game is. */
export type Variant = Start & Rounds & End & Settling;
