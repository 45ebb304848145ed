import fc from 'fast-check';

import { openTestDatabase } from '../../../test/database';
import { stored } from '../../../test/storedRecords';
import { emptyBook } from '../../domain/records/collections';
import { replaceBook } from '../bulk';
import { readAgainst, readBlockers } from './against';
import { readDatedAccounts } from './ledger';
import { readItemised, readRecentDays } from './periodStatement';

const PLAYERS = ['a', 'b'];
const may = (day) => `2027-05-${String(day).padStart(2, '0')}`;
const dayOf = (day) => Number(day.slice(8));
const sum = (entries) => entries.reduce((total, { amount }) => total + amount, 0);

let db;
beforeAll(async () => {
  db = await openTestDatabase();
});

/** Stores deeds in this order. Each adds `a` and `b` to those players' balances. */
async function record(deeds) {
  const book = { ...emptyBook(), players: PLAYERS.map((id) => stored('players', { id })) };
  for (const [place, { id, kind, day, game, paidNow = [], ...adds }] of deeds.entries()) {
    const gameId = kind === 'game' ? id : (game?.id ?? null);
    const posts = { game: 'settlement', payment: kind, correction: kind }[kind] ?? 'adjustment';
    function post(fields) {
      const shared = { id: `e${book.ledgerEntries.length}`, seq: place + 1, gameId, day };
      const marks = { gameDay: game?.day ?? null, isOpening: kind === 'opening' };
      book.ledgerEntries.push(stored('ledgerEntries', { ...shared, ...marks, ...fields }));
    }
    if (posts === 'payment') book.payments.push(stored('payments', { id, day }));
    if (posts === 'adjustment') book.adjustments.push(stored('adjustments', { id, kind, day }));
    for (const playerId of PLAYERS.filter((player) => player in adds)) {
      post({ kind: posts, sourceId: id, playerId, amount: adds[playerId] });
    }
    for (const playerId of kind === 'game' ? paidNow.filter((player) => adds[player]) : []) {
      const sourceId = `${id}.${playerId}`;
      book.payments.push(stored('payments', { id: sourceId, gameId, day }));
      post({ kind: 'payment', sourceId, playerId, amount: -adds[playerId] });
    }
  }
  await replaceBook(db, book);
  const against = {};
  for (const kind of ['payment', 'adjustment']) {
    for (const one of book[`${kind}s`])
      against[one.id] = (await readAgainst(db, { kind, record: one })).sort();
  }
  const [{ balance, openSince }] = await readDatedAccounts(db, 'a');
  return { balance, since: openSince && dayOf(openSince), against };
}

const deed = (kind, id, day, a, more = {}) => ({ kind, id, day: may(day), a, ...more });
const LOSSES = [deed('game', 'g1', 3, 100_00), deed('game', 'g2', 10, 50_00)];

test.each([
  [
    'paying 120 of 100 and 50',
    [...LOSSES, deed('payment', 'p', 11, -120_00)],
    [30_00, 10, { p: ['g1', 'g2'] }],
  ],
  [
    'paying 100 of 100 and 50',
    [...LOSSES, deed('payment', 'p', 11, -100_00)],
    [50_00, 10, { p: ['g1'] }],
  ],
  [
    'a payment dated before its games',
    [...LOSSES, deed('payment', 'p', 1, -99_99)],
    [50_01, 3, { p: ['g1'] }],
  ],
  [
    'money paid before the games',
    [deed('payment', 'p', 11, -150_00), ...LOSSES],
    [0, null, { p: [] }],
  ],
  [
    'paying now over an old debt',
    [LOSSES[0], deed('game', 'g2', 10, 100_00, { paidNow: ['a'] })],
    [100_00, 3, { 'g2.a': ['g2'] }],
  ],
  [
    'a write-off of an opening balance',
    [deed('opening', 'o', 1, 20_00), ...LOSSES, deed('writeOff', 'w', 11, -20_00)],
    [150_00, 3, { o: [], w: [] }],
  ],
])('%s', async (_, deeds, [balance, since, against]) => {
  expect(await record(deeds)).toEqual({ balance, since, against });
});

test('one payment can be against many games', async () => {
  const games = Array.from({ length: 40 }, (_, place) => deed('game', `g${place}`, 3, 2));
  const { against } = await record([
    ...games,
    deed('payment', 'p', 4, -3),
    deed('payment', 'q', 4, -70),
  ]);
  expect([against.p, against.q.length]).toEqual([['g0', 'g1'], 36]);
});

// Small amounts and few days, so that balances often pass zero and entries often share a day.
const amount = fc.integer({ min: -4, max: 4 });
const anyDeeds = fc
  .array(
    fc.record({
      kind: fc.constantFrom(
        'game',
        'game',
        'game',
        'payment',
        'payment',
        'writeOff',
        'opening',
        'correction',
      ),
      day: fc.integer({ min: 1, max: 6 }).map(may),
      of: fc.nat(),
      a: amount,
      b: amount,
      paidNow: fc.subarray(PLAYERS),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((deeds) => {
    const games = [];
    return deeds.flatMap((one, place) => {
      const numbered = { ...one, id: `d${place}` };
      if (one.kind === 'game') games.push(numbered);
      if (one.kind !== 'correction') return numbered;
      const game = games[one.of % games.length];
      return game?.day <= one.day ? { ...numbered, game } : [];
    });
  });

const forAnyDeeds = (check) =>
  fc.assert(fc.asyncProperty(anyDeeds, check), { seed: 14, numRuns: 100 });

const entriesOf = (deeds, playerId) =>
  deeds.map((one) => ({
    ...one,
    amount: one.kind === 'game' && one.paidNow.includes(playerId) ? 0 : one[playerId],
  }));

/** The newest first. */
function openAmong(all) {
  const entries = all
    .filter(({ game }) => !game)
    .map((one) => ({ ...one, amount: sum(all.filter((e) => (e.game ?? e).id === one.id)) }));
  const place = ({ day, kind }) => 2 * dayOf(day) + Number(kind !== 'opening');
  const open = [];
  for (const entry of [...entries].sort((x, y) => place(x) - place(y)).reverse()) {
    const rest = sum(entries) - sum(open);
    if (entry.amount * rest <= 0) continue;
    open.push(Math.abs(entry.amount) > Math.abs(rest) ? { ...entry, amount: rest } : entry);
  }
  return open;
}

test('what is open adds up to the balance, gives its day and is all in a shared statement', () =>
  forAnyDeeds(async (deeds) => {
    await record(deeds);
    const accounts = await readDatedAccounts(db, null);
    expect(accounts).toHaveLength(PLAYERS.length);
    for (const { playerId, balance, openSince } of accounts) {
      const open = openAmong(entriesOf(deeds, playerId));
      expect(sum(open)).toBe(balance);
      expect(openSince && dayOf(openSince)).toBe(balance ? dayOf(open.at(-1).day) : null);
      const [subject, today] = [{ of: 'player', playerId }, may(31)];
      const days = await readRecentDays(db, subject, today);
      const { lines: shared } = await readItemised(db, { subject, days, today });
      expect(
        open.filter(({ id }) => !shared.some((line) => (line.gameId ?? line.sourceId) === id)),
      ).toEqual([]);
    }
  }));

/** Pairs of a record and a game, matched a paisa at a time. */
function pairsIn(deeds, playerId) {
  const [waiting, pairs] = [[], []];
  for (const entry of entriesOf(deeds, playerId)) {
    for (let paisa = 0; paisa < Math.abs(entry.amount); paisa += 1) {
      if (waiting[0]?.amount * entry.amount < 0) {
        const met = waiting.shift();
        pairs.push([entry, met.game ?? met]);
      } else waiting.push(entry);
    }
  }
  const paidNow = deeds.filter((one) => one[playerId] && one.paidNow.includes(playerId));
  return [
    ...pairs,
    ...paidNow.map((game) => [{ kind: 'payment', id: `${game.id}.${playerId}` }, game]),
  ]
    .filter(([{ kind }, game]) => game.kind === 'game' && ['payment', 'writeOff'].includes(kind))
    .map((pair) => pair.map(({ id }) => id).join());
}

test('a record is against the games that it cancels, and a payment blocks just those', () =>
  forAnyDeeds(async (deeds) => {
    const { against } = await record(deeds);
    const expected = [...new Set(PLAYERS.flatMap((playerId) => pairsIn(deeds, playerId)))].sort();
    const found = Object.keys(against).flatMap((id) => against[id].map((game) => `${id},${game}`));
    expect(found.sort()).toEqual(expected);

    const blocking = [];
    for (const game of deeds.filter(({ kind }) => kind === 'game')) {
      for (const { id, games } of await readBlockers(db, game.id)) {
        expect(games).toBe(against[id].length);
        blocking.push(`${id},${game.id}`);
      }
    }
    const writeOffs = deeds.flatMap(({ kind, id }) => (kind === 'writeOff' ? id : []));
    expect(blocking.sort()).toEqual(
      expected.filter((pair) => !writeOffs.includes(pair.split(',')[0])),
    );
  }));
