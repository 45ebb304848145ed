import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import JSZip from 'jszip';

import { openTestDatabase } from '../../../test/database';
import { valueOf } from '../../../test/play';
import { readBooks, replaceBooks } from '../../db/bulk';
import { generateSeason } from '../sample/season';
import { MAX_BYTES } from './format';
import { readBackup } from './read';
import { gamesToRemindOf } from './reminder';
import { writeBackup } from './write';

const quiet = () => undefined;
const season = (seed, games) => generateSeason({ seed, games, players: 5, endsAt: 1e12 });
const books = season(1, 4);
books.players[0].name = 'రమేష్ "Anna"';

const read = (file) => readBackup(new Uint8Array(Buffer.from(file)), quiet);
function zipOf(files, compression = 'DEFLATE') {
  const zip = new JSZip();
  Object.entries(files).forEach(([name, data]) => zip.file(name, data));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

let file, json;
beforeAll(async () => {
  file = valueOf(await writeBackup({ createdAt: 5, books }, quiet));
  json = await (await JSZip.loadAsync(file)).file('rummy-backup.json').async('string');
});

function edited(edit) {
  const data = JSON.parse(json);
  edit(data);
  return JSON.stringify(data);
}

test('export then import gives back the same data, through real databases', async () => {
  const pause = () => Promise.resolve();
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(25), async (seed, games) => {
      const [from, to] = [await openTestDatabase(), await openTestDatabase()];
      await replaceBooks(from, season(seed, games));
      const written = valueOf(
        await writeBackup({ createdAt: 5, books: await readBooks(from) }, pause),
      );
      await replaceBooks(to, valueOf(await readBackup(written, pause)).books);
      expect(await readBooks(to)).toEqual(season(seed, games));
    }),
    { seed: 5, numRuns: 8 },
  );
});

test.each([
  ['the bare JSON', () => json],
  [
    'a byte-order mark and CRLF',
    () => `\ufeff${JSON.stringify(JSON.parse(json), null, 2).replace(/\n/g, '\r\n')}`,
  ],
  [
    'another key order',
    () =>
      JSON.stringify(JSON.parse(json), (_, value) =>
        value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
      ),
  ],
  [
    'zipped again by macOS',
    () =>
      zipOf({
        'b/rummy-backup.json': json,
        '__MACOSX/b/._rummy-backup.json': 'x',
        'b/.DS_Store': 'x',
      }),
  ],
  [
    'renamed and zipped again by Windows',
    () => zipOf({ 'New folder\\Dues (1).JSON': json, 'desktop.ini': 'x' }, 'STORE'),
  ],
])('%s imports the same', async (_, variant) => {
  expect(await read(await variant())).toEqual({ ok: true, value: { createdAt: 5, books } });
});

async function withFlippedDigit() {
  const stored = await zipOf({ 'a.json': json }, 'STORE');
  stored[stored.indexOf('"createdAt":5') + 12] += 1;
  return stored;
}

test.each([
  ['a truncated zip', () => file.slice(0, -40), { code: 'zipDamaged' }],
  ['a failing CRC', withFlippedDigit, { code: 'zipDamaged' }],
  ['truncated JSON', () => json.slice(0, -40), { code: 'jsonDamaged' }],
  ['another app’s file', () => '{"players":[]}', { code: 'notABackup' }],
  ['another app’s zip', () => zipOf({ 'photo.png': 'x' }), { code: 'notABackup' }],
  ['two backups', () => zipOf({ 'a.json': json, 'b.json': json }), { code: 'severalBackups' }],
  ['our file with no format', () => edited((d) => delete d.format), { code: 'jsonDamaged' }],
  ['a newer format', () => edited((d) => (d.format = 2)), { code: 'newerFormat' }],
  ['a lost list', () => edited((d) => delete d.groups), { code: 'countDiffers', table: 'groups' }],
  [
    'an amount as text',
    () => edited((d) => (d.ledgerEntries[2].amount = '40')),
    { code: 'badRecord', table: 'ledgerEntries', place: 2, field: 'amount' },
  ],
  [
    'a changed amount',
    () => edited((d) => (d.ledgerEntries[0].amount += 1)),
    {
      problem: { id: books.games[0].id, cause: { code: 'entriesDiffer' } },
      hint: books.games[0].startedAt,
    },
  ],
  [
    'a duplicate id',
    () => edited((d) => (d.rounds[1].id = d.rounds[0].id)),
    { problem: { cause: { code: 'duplicateId' } } },
  ],
  [
    'a zip that inflates past the limit',
    () => zipOf({ 'a.json': json, padding: new Uint8Array(MAX_BYTES) }),
    { code: 'tooLarge' },
  ],
])('%s is refused', async (_, variant, refusal) => {
  expect(await read(await variant())).toMatchObject({ ok: false, refusal });
});

test('a mangled file gives the same books or a refusal, and a mangled value never crashes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(file.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (place, bits) => {
        const result = await read(file.map((byte, at) => (at === place ? byte ^ bits : byte)));
        if (result.ok) expect(result.value.books).toEqual(books);
      },
    ),
    { seed: 6, numRuns: 150 },
  );
  const values = [...json.matchAll(/(?<=:)(-?\d+|"[^"\\]*"|null|true|false)/g)];
  const odd = fc.constantFrom(
    '0',
    '-1',
    '9007199254740991',
    '1e400',
    'null',
    '"__proto__"',
    '[]',
    '{}',
    `"${books.players[1].id}"`,
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...values), odd, async ({ 0: old, index }, value) => {
      const result = await read(json.slice(0, index) + value + json.slice(index + old.length));
      expect(result.ok ? result.value.books.games : result.refusal.code).toBeTruthy();
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('the kept backup of format 1 opens whole', async () => {
  const kept = valueOf(await read(readFileSync('test/fixtures/backup-format-1.zip'))).books;
  expect([kept.players.length, kept.games.length]).toEqual([6, 20]);
});

test('a reminder is due after twenty games, or four weeks with any', () => {
  const day = 86_400_000;
  const due = (games, days) => gamesToRemindOf({ at: 0, settledGames: 10 }, games, days * day);
  expect([due(29, 27), due(30, 0), due(11, 28), due(10, 99)]).toEqual([0, 20, 1, 0]);
});
