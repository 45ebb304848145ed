import type { Entries, Entry, Game, Round, ScoreKind } from '../records/game';
import { isPool, type Rules } from '../records/rules';
import type { RoundRefusal } from '../refusal';
import { accept, refuse, type Result } from '../result';
import { allowsSittingOut } from './rules';
import { dealerOf, idsIn, seatsIn, type Seat, type Table } from './table';

export type Scores = Pick<Round, 'scores' | 'kinds'>;

const fixedScore = (rules: Rules, kind: Exclude<ScoreKind, 'count'>): number =>
  ({ win: 0, drop: rules.dropPenalty, middle: rules.middleDropPenalty, full: rules.maxCount })[
    kind
  ];

/** What an entry scores. Null for a player who sits out. */
export function scoreOf(rules: Rules, entry: Entry): number | null {
  if (entry.kind === 'sitOut') return null;
  return entry.kind === 'count' ? entry.score : fixedScore(rules, entry.kind);
}

export function checkRoundCanStart(game: Game, table: Table): RoundRefusal | null {
  if (game.type === 'single' && table.roundsPlayed > 0) return { code: 'singleHasRound' };
  return seatsIn(table).length < 2 ? { code: 'tooFewIn' } : null;
}

function checkOneWinner({ scores }: Scores): RoundRefusal | null {
  const playerIds = Object.keys(scores).filter((playerId) => scores[playerId] === 0);
  if (playerIds.length === 0) return { code: 'noWinner' };
  return playerIds.length > 1 ? { code: 'severalWinners', playerIds } : null;
}

function checkScores(rules: Rules, { scores, kinds }: Scores): RoundRefusal | null {
  const unscored = Object.keys(kinds).filter((playerId) => !(playerId in scores));
  for (const playerId of [...Object.keys(scores), ...unscored]) {
    const score = scores[playerId];
    const kind = kinds[playerId];
    if (score === undefined || kind === undefined) return { code: 'scoreKindMismatch', playerId };
    if (score > rules.maxCount) return { code: 'scoreTooHigh', playerId, max: rules.maxCount };
    const fitsKind = kind === 'count' ? score > 0 : score === fixedScore(rules, kind);
    if (!fitsKind) return { code: 'scoreKindMismatch', playerId };
  }
  return null;
}

function checkRound(game: Game, table: Table, round: Scores): RoundRefusal | null {
  const playing = idsIn(table);
  const scored = Object.keys(round.scores);
  const strangers = scored.filter((playerId) => !playing.includes(playerId));
  if (strangers.length > 0) return { code: 'scoredWhileOut', playerIds: strangers };

  const cannotStand = checkRoundCanStart(game, table) ?? checkOneWinner(round);
  if (cannotStand) return cannotStand;

  if (scored.length < playing.length && !allowsSittingOut(game)) {
    return { code: 'scoresMissing', playerIds: playing.filter((id) => !scored.includes(id)) };
  }
  return scored.length < 2 ? { code: 'tooFewIn' } : checkScores(game.rules, round);
}

/** Turns a filled-in form into a round's scores. Entries of players who are not in are ignored. */
export function readEntries(
  game: Game,
  table: Table,
  entries: Entries,
): Result<Scores, RoundRefusal> {
  const round: Scores = { scores: {}, kinds: {} };
  const blanks: string[] = [];
  for (const playerId of idsIn(table)) {
    const entry = entries[playerId];
    const score = entry ? scoreOf(game.rules, entry) : null;
    if (!entry) {
      blanks.push(playerId);
    } else if (entry.kind === 'sitOut' || score === null) {
      if (!allowsSittingOut(game)) return refuse({ code: 'sitOutNotAllowed' });
    } else {
      round.scores[playerId] = score;
      round.kinds[playerId] = score === 0 ? 'win' : entry.kind;
    }
  }
  const refusal =
    checkRoundCanStart(game, table) ??
    checkOneWinner(round) ??
    (blanks.length > 0
      ? ({ code: 'scoresMissing', playerIds: blanks } as const)
      : checkRound(game, table, round));
  return refusal ? refuse(refusal) : accept(round);
}

/** A saved round as a form holds it, given the table before that round. */
export function entriesOf(game: Game, table: Table, round: Scores): Entries {
  const entries: Entries = {};
  for (const playerId of idsIn(table)) {
    const kind = round.kinds[playerId];
    if (kind === 'count') entries[playerId] = { kind, score: round.scores[playerId] ?? 0 };
    else if (kind) entries[playerId] = { kind };
    else if (allowsSittingOut(game)) entries[playerId] = { kind: 'sitOut' };
  }
  return entries;
}

export const goesOut = (game: Game, total: number): boolean =>
  isPool(game.type) && total >= game.rules.limit;

export function playRound(game: Game, table: Table, round: Scores): Result<Table, RoundRefusal> {
  const refusal = checkRound(game, table, round);
  if (refusal) return refuse(refusal);

  const roundsPlayed = table.roundsPlayed + 1;
  const seats = table.seats.map((seat): Seat => {
    const score = round.scores[seat.playerId];
    if (!score) return seat;
    const total = seat.total + score;
    if (goesOut(game, total)) return { ...seat, total, status: 'out', exit: roundsPlayed };
    // An audit comes here for every score in the books, and a spread takes several times as long.
    const { playerId, status, reentries, exit } = seat;
    return { playerId, status, total, reentries, exit };
  });
  return accept({ seats, roundsPlayed, lastDealerId: dealerOf(game, table), entryScore: null });
}
