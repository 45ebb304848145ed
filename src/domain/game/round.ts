import type { Entries, Entry, Game, Round, ScoreKind } from '../records/game';
import type { Rules } from '../records/rules';
import { accept, refuse, type Result } from '../result';
import type { RoundRefusal } from './refusal';
import { dealerOf, idsIn, seatsIn, type Seat, type Table } from './table';
import { allows, variantOf } from './variants';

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
  const refusal = variantOf(game.type).checkNextRound(game.rules, table);
  if (refusal) return refusal;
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

  if (scored.length < playing.length && !allows(game, 'sitOut')) {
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
      if (!allows(game, 'sitOut')) return refuse({ code: 'sitOutNotAllowed' });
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
    else if (allows(game, 'sitOut')) entries[playerId] = { kind: 'sitOut' };
  }
  return entries;
}

function seatsAfter({ type, rules }: Game, table: Table, scores: Round['scores']): Seat[] {
  const { afterRound } = variantOf(type);
  return table.seats.map((seat) => afterRound(rules, seat, scores, table.roundsPlayed + 1));
}

/** The seats as a form would leave them, however little of it is filled in. */
export function previewRound(game: Game, table: Table, entries: Entries): Seat[] {
  const scores: Round['scores'] = {};
  for (const playerId of idsIn(table)) {
    const entry = entries[playerId];
    const score = entry ? scoreOf(game.rules, entry) : null;
    if (score !== null) scores[playerId] = score;
  }
  return seatsAfter(game, table, scores);
}

export function playRound(game: Game, table: Table, round: Scores): Result<Table, RoundRefusal> {
  const refusal = checkRound(game, table, round);
  if (refusal) return refuse(refusal);

  return accept({
    seats: seatsAfter(game, table, round.scores),
    roundsPlayed: table.roundsPlayed + 1,
    lastDealerId: dealerOf(game, table),
    entryScore: null,
  });
}
