/** Watermelon can declare only one-column indexes, so all of ours are listed here. */
const INDEXES = {
  gamesByStart: 'games (startedAt)',
  gamesByType: 'games (type, startedAt)',
  unfinishedGames: `games (updatedAt) where state in ('active', 'ended')`,
  roundsByGame: 'rounds (gameId, "index")',
  seatEventsByGame: 'seatEvents (gameId, "order")',
  settlementsByGame: 'settlements (gameId)',
  resultsByGame: 'results (gameId)',
  // Holds all that the leaderboard adds up, already grouped.
  resultsByPlayer:
    'results (playerId, playedAt, type, won, net, roundsPlayed, pointsScored, drops)',
  ledgerBySeq: 'ledgerEntries (seq)',
  ledgerByPlayer: 'ledgerEntries (playerId, seq, amount)',
  // Holds all that finding what is open adds up, already grouped.
  ledgerByDate: 'ledgerEntries (playerId, date, coalesce(gameId, seq), amount)',
  ledgerBySource: 'ledgerEntries (sourceId)',
  ledgerByGame: 'ledgerEntries (gameId)',
  paymentsByGame: 'payments (gameId)',
  welfareBySeq: 'welfareEntries (seq)',
  welfareByGame: 'welfareEntries (gameId)',
  welfareByAdjustment: 'welfareEntries (adjustmentId)',
};

export const CREATE_INDEXES = Object.entries(INDEXES)
  .map(([name, on]) => `create index ${name} on ${on};`)
  .join('');

export const DROP_INDEXES = Object.keys(INDEXES)
  .map((name) => `drop index if exists ${name};`)
  .join('');
