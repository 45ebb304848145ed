import type { Paise } from '../money/paise';
import type { Entries, Game } from '../records/game';
import type { Table } from './table';

/** Why a player cannot re-enter, join or leave. */
export type SeatRefusal =
  | { code: 'reentryOff' | 'tooFewIn' | 'tableFull' | 'seatsFixed' }
  | { code: 'notEliminated' | 'hasLeft' | 'alreadySeated' | 'notSeated'; playerId: string }
  | { code: 'reentryWindowClosed'; playerId: string }
  | { code: 'reentriesUsed'; playerId: string; max: number }
  | { code: 'entryScoreTooHigh'; score: number; highestAllowed: number };

/** Why a round cannot stand. */
export type RoundRefusal =
  | { code: 'noWinner' | 'tooFewIn' | 'singleHasRound' | 'sitOutNotAllowed' }
  | { code: 'severalWinners' | 'scoresMissing' | 'scoredWhileOut'; playerIds: string[] }
  | { code: 'scoreTooHigh'; playerId: string; max: number }
  | { code: 'allDealsPlayed'; deals: number }
  | { code: 'scoreKindMismatch'; playerId: string };

/** The first thing in a game that could not have happened. */
export interface IllegalMove {
  /** The round's index or, for a seat event, that of the round that it comes before. */
  roundIndex: number;
  seatEventId: string | null;
  cause: RoundRefusal | SeatRefusal;
}

/** A re-entry before this round, by which a player whom an edit puts out keeps their scores. */
export interface ReentryOffer {
  playerId: string;
  roundIndex: number;
  score: number;
}

export type RulesRefusal =
  | { code: 'dropNotPositive' | 'middleBelowDrop' | 'maxCountBelowMiddle' | 'limitNotAboveDrop' }
  | { code: 'welfarePercentTooHigh' | 'maxReentriesNotPositive' | 'dealsNotPositive' };

export type GameRefusal =
  | SeatRefusal
  | RoundRefusal
  | RulesRefusal
  | { code: 'playerCount'; max: number }
  | { code: 'wrongState'; state: Game['state'] }
  | { code: 'gameTooLong' | 'gameChanged' | 'notReopened' | 'typeFixed' }
  | { code: 'roundsMissed'; playerIds: string[] }
  /** `game` has the rules as edited, and `rollBackTo` is the last round that rolling back keeps. */
  | {
      code: 'correctionConflict';
      game: Game;
      conflict: IllegalMove;
      offers: ReentryOffer[];
      rollBackTo: number;
    }
  /** Keeping the later rounds needs this one filled in again, for the table as it now stands. */
  | {
      code: 'roundNeedsScores';
      game: Game;
      roundIndex: number;
      table: Table;
      entries: Entries;
      cause: RoundRefusal;
    }
  | { code: 'winnerNotChosen' | 'splitNotOffered' }
  /** `left` is below zero when more than the prize was shared out. */
  | { code: 'splitDoesNotAddUp'; left: Paise };
