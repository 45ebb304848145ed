import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Db } from '../src/db/database';
import type { Change } from '../src/domain/records/changes';
import { DEFAULT_SETTINGS } from '../src/domain/records/settings';
import {
  BOOK_COLLECTIONS,
  type Book,
  type RecordOf,
  type Collection,
} from '../src/domain/records/collections';

const rules = {
  dropPenalty: 20,
  middleDropPenalty: 40,
  maxCount: 80,
  buyIn: 10000,
  pointValue: 0,
  welfareMode: 'none',
  welfareValue: 0,
  limit: 101,
  reentryAllowed: true,
  maxReentries: 1,
  reentryScore: 'highest',
  reentryWindow: 'anyTime',
  pointsMethod: 'perRound',
  deals: 0,
  roundTo: 0,
  largeTable: false,
};
const date = 1_700_000_000_000;
const day = '2023-11-14';

const EXAMPLES: Record<Collection, object> = {
  settings: DEFAULT_SETTINGS,
  players: {
    name: 'రమేష్',
    archived: true,
    upiId: null,
    payTo: null,
    mergedIntoId: null,
    createdAt: date,
  },
  groups: { name: `Rao's "50%_(" ?`, playerIds: ['a', 'b'], rules: { pool101: rules } },
  games: {
    ...{ type: 'pool101', state: 'active', playerIds: ['a', 'b'], firstDealerId: 'a', rules },
    ...{ kind: 'scored', seq: 1, day, name: null, groupId: null, reopened: false, winnerIds: [] },
    ...{ backdated: false, alreadyPaid: false, voided: false, correctsId: null, reseated: [] },
    chosenDealer: null,
    ...{ startedAt: date, endedAt: null, updatedAt: date },
  },
  rounds: {
    ...{ gameId: 'g', index: 0, edited: false, createdAt: date },
    ...{ scores: { a: 0, b: 24 }, kinds: { a: 'win', b: 'count' } },
  },
  seatEvents: {
    ...{ gameId: 'g', playerId: 'b', kind: 'reentry', roundIndex: 1, order: 0 },
    ...{ newScore: 60, amount: 10000, createdAt: date },
  },
  drafts: { roundId: 'next', entries: { a: { kind: 'count', score: 7 } } },
  settlements: {
    ...{ gameId: 'g', method: 'winner', pot: 20000, welfareAmount: 0, settledAt: date },
    welfareRounding: 0,
    lines: [{ playerId: 'a', invested: 10000, payout: 20000, rounding: 0, net: 10000 }],
  },
  results: {
    ...{ gameId: 'g', playerId: 'a', type: 'pool101', day, gameSeq: 1, rank: 1, won: true },
    ...{ net: 10000, roundsPlayed: 1, pointsScored: 0, drops: 0 },
    ...{ reentries: 0, reentryCost: 0, payout: 20000 },
  },
  corrections: {
    ...{ gameId: 'g', order: 0, day, gameDay: day, alterations: [{ what: 'voided' }] },
    ...{ differences: [{ playerId: 'a', amount: -5 }], welfareDifference: -5 },
  },
  ledgerEntries: {
    ...{ seq: 1, playerId: 'a', kind: 'settlement', sourceId: 's', gameId: 'g' },
    ...{ amount: -10000, day, gameDay: null, isOpening: false, note: '' },
  },
  payments: {
    ...{ fromId: 'b', toId: null, amount: 1, advance: 0, method: 'upi', gameId: null },
    ...{ day, note: "🂡'); drop table payments; --" },
  },
  adjustments: {
    ...{ kind: 'opening', playerId: 'a', amount: Number.MAX_SAFE_INTEGER, bearerId: null },
    ...{ reversesId: null, reason: '007', day },
  },
  expenses: {
    payerId: null,
    amount: 9,
    shares: [{ playerId: 'a', amount: 9 }],
    reason: 'Tea',
    day,
  },
  fundMovements: { kind: 'deposit', amount: 500, reason: 'null', day },
  welfareEntries: {
    ...{ seq: 1, kind: 'deposit', gameId: null, sourceId: 'x' },
    ...{ amount: 500, reason: 'null', day },
  },
  covers: { id: 'cover', bookId: 'club', name: 'Club', isPutAway: false },
  backupMarks: { id: 'backup', at: date, changes: 3, savedChanges: 2, hasOwnWork: true },
  sheetImports: {
    ...{ at: date, firstDay: day, lastDay: day, counts: { result: 1, payment: 0, expense: 0 } },
    ...{ people: [{ key: 'asha', playerId: 'a', isNew: true }], recordIds: ['g'] },
  },
  settleUpPlans: {
    playerIds: ['a'],
    afterSeq: 1,
    transfers: [{ fromId: 'a', toId: null, amount: 5 }],
  },
};

/** A record that its schema accepts, for tests of storage alone: it obeys no rule of play. */
export const stored = <T extends Collection>(collection: T, fields: object = {}) =>
  ({ id: 'x', ...EXAMPLES[collection], ...fields }) as RecordOf<T>;

export const oneOfEach = () =>
  Object.fromEntries(
    BOOK_COLLECTIONS.map((collection) => [collection, [stored(collection)]]),
  ) as Book;

export const save = (db: Db, ...changes: Change[]) => db.write((commit) => commit(changes));

/** Gives each test of the calling file its own path for a database file. */
export function temporaryFile(): () => string {
  let folder: string;
  beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'rummy-db-'))));
  afterEach(() => rmSync(folder, { recursive: true, force: true }));
  return () => join(folder, 'books.db');
}
