/** Watermelon can declare only one-column indexes, so all of ours are listed here. */
const INDEXES = {
  gamesBySeq: 'games (seq)',
  gamesByDay: 'games (day, seq)',
  gamesByType: 'games (type, day, seq)',
  lastGames: `games (type, backdated, seq desc) where kind = 'scored' and correctsId is null`,
  copies: 'games (correctsId) where correctsId is not null',
  unfinishedGames: `games (updatedAt) where state in ('active', 'ended')`,
  namedGames: 'games (name, id) where name is not null',
  roundsByGame: 'rounds (gameId, "index")',
  seatEventsByGame: 'seatEvents (gameId, "order")',
  settlementsByGame: 'settlements (gameId)',
  resultsByGame: 'results (gameId)',
  // Holds all that the leaderboard adds up, already grouped.
  resultsByPlayer:
    'results (playerId, day, gameSeq, type, won, net, roundsPlayed, pointsScored, drops)',
  correctionsByGame: 'corrections (gameId, "order")',
  ledgerBySeq: 'ledgerEntries (seq)',
  ledgerByPlayer: 'ledgerEntries (playerId, seq, amount)',
  // Holds all that finding what is open adds up, already grouped.
  openEntries: 'ledgerEntries (playerId, coalesce(gameDay, day), coalesce(gameId, seq), amount)',
  statements: 'ledgerEntries (playerId, day, isOpening desc, seq) where amount <> 0',
  ledgerByDay: 'ledgerEntries (day, isOpening desc, seq) where amount <> 0',
  ledgerBySource: 'ledgerEntries (sourceId)',
  ledgerByGame: 'ledgerEntries (gameId)',
  paymentsByGame: 'payments (gameId)',
  notedPayments: `payments (note, id) where note <> ''`,
  adjustmentsBySeq: `ledgerEntries (seq) where kind = 'adjustment'`,
  reversals: 'adjustments (reversesId) where reversesId is not null',
  welfareBySeq: 'welfareEntries (seq)',
  welfareByDay: 'welfareEntries (day, seq, amount)',
  welfareByGame: 'welfareEntries (gameId)',
  welfareBySource: 'welfareEntries (sourceId)',
};

export const CREATE_INDEXES = Object.entries(INDEXES)
  .map(([name, on]) => `create index ${name} on ${on};`)
  .join('');

export const DROP_INDEXES = Object.keys(INDEXES)
  .map((name) => `drop index if exists ${name};`)
  .join('');
