import { toDecimalText } from '../../domain/money/format';
import type { Paise } from '../../domain/money/paise';
import type { Game, ScoreKind, SeatEvent, Settlement } from '../../domain/records/game';
import type { GameType } from '../../domain/records/rules';

/** A number whose shortest form is the exact amount, so that a spreadsheet can sum it. */
export const rupees = (amount: Paise): number => Number(toDecimalText(amount, 2));

// People's formulas and filters match the words below, so they are the same in every language.

export const CSV_GAME_TYPES: Record<GameType, string> = {
  pool101: 'Pool 101',
  pool201: 'Pool 201',
  pool51: 'Pool 51',
  points: 'Points',
  deals: 'Deals',
  single: 'Single Game',
};

export const CSV_GAME_STATES: Record<Game['state'], string> = {
  active: 'In play',
  ended: 'Ended',
  settled: 'Settled',
  abandoned: 'Discarded',
};

export const CSV_SCORE_KINDS: Record<ScoreKind, string> = {
  win: 'Winner',
  drop: 'Drop',
  middle: 'Middle drop',
  full: 'Full count',
  count: 'Count',
};

export const CSV_SEAT_EVENTS: Record<SeatEvent['kind'], string> = {
  reentry: 'Re-entry',
  join: 'Join',
  leave: 'Leave',
};

export const CSV_SETTLEMENT_METHODS: Record<Settlement['method'], string> = {
  winner: 'One winner',
  equal: 'Split equally',
  drops: 'Split by drops',
  manual: 'Split as agreed',
  perRound: 'Each round’s winner collects',
  lowestTotal: 'Lowest total takes all',
  pairwise: 'Everyone pays the difference',
  result: 'Result only',
};
