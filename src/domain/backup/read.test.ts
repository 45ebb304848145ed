import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import JSZip from 'jszip';

import { readBackup, writeBackup, writeFormat1 } from '../../../test/backups';
import { openTestDatabase } from '../../../test/database';
import { valueOf } from '../../../test/play';
import { readBook, replaceBook } from '../../db/bulk';
import { generateSeason } from '../sample/season';
import { MAX_BYTES } from './format';

const quiet = () => undefined;
const season = (seed, games) =>
  generateSeason({ ways: 'release1', seed, games, players: 5, endsAt: 1e12 });
const book = season(1, 4);
book.players[0].name = 'రమేష్ "Anna"';

const read = (file) => readBackup(new Uint8Array(Buffer.from(file)), quiet);
function zipOf(files, compression = 'DEFLATE') {
  const zip = new JSZip();
  Object.entries(files).forEach(([name, data]) => zip.file(name, data));
  return zip.generateAsync({ type: 'nodebuffer', compression });
}

let file, json;
beforeAll(async () => {
  file = valueOf(await writeBackup({ createdAt: 5, book }, quiet));
  json = await (await JSZip.loadAsync(file)).file('rummy-backup.json').async('string');
});

function edited(edit) {
  const data = JSON.parse(json);
  edit(data);
  return JSON.stringify(data);
}

/** A way to read or set one value of the file, by its collection, its row and its field. */
function cell(data, collection, row, field) {
  const { fields, rows } = data.pages.find((page) => page.table === collection);
  const place = fields.indexOf(field);
  return { value: rows[row][place], set: (value) => (rows[row][place] = value) };
}

const changed = (collection, row, field, change) =>
  edited((data) => {
    const { value, set } = cell(data, collection, row, field);
    set(change(value, data));
  });

test('export then import gives back the same data, through real databases', async () => {
  const pause = () => Promise.resolve();
  await fc.assert(
    fc.asyncProperty(fc.nat(), fc.nat(25), async (seed, games) => {
      const [from, to] = [await openTestDatabase(), await openTestDatabase()];
      await replaceBook(from, season(seed, games));
      const written = valueOf(
        await writeBackup({ createdAt: 5, book: await readBook(from) }, pause),
      );
      await replaceBook(to, valueOf(await readBackup(written, pause)).book);
      expect(await readBook(to)).toEqual(season(seed, games));
    }),
    { seed: 5, numRuns: 8 },
  );
});

test.each([
  ['the bare JSON', () => json],
  ['its own layout with CRLF', () => `\ufeff${json.replace(/\n/g, '\r\n')}`],
  ['its own layout with CR', () => json.replace(/\n/g, '\r')],
  ['its own layout with blank lines', () => `\n${json.replace(/\n/g, '\n\n')}`],
  ['pages in another order', () => edited((d) => d.pages.reverse())],
  [
    'fields in another order',
    () =>
      edited((d) =>
        d.pages.forEach(({ fields, rows }) => [fields, ...rows].forEach((list) => list.reverse())),
      ),
  ],
  [
    'a key that no schema knows',
    () => changed('games', 0, 'rules', (rules) => ({ ...rules, x: 1 })),
  ],
  ['the zip inside another', () => zipOf({ 'a.zip': file, '__MACOSX/._a.zip': 'x' })],
  ['the zip in a folder with a note', () => zipOf({ 'b/a.zip': file, 'b/notes.txt': 'x' })],
  ['renamed to no extension', () => zipOf({ 'dues/backup': json, 'dues/Thumbs.db': 'x' })],
  ['zipped beside other files', () => zipOf({ 'a.json': json, 'notes.txt': 'x' })],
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
  expect(await read(await variant())).toEqual({ ok: true, value: { createdAt: 5, book } });
});

describe('a book of several parts', () => {
  const large = { createdAt: 5, book: season(4, 70) };
  let lines;
  beforeAll(async () => {
    const zip = await JSZip.loadAsync(valueOf(await writeBackup(large)));
    lines = (await zip.file('rummy-backup.json').async('string')).trim().split(/,?\n/);
  });

  /** Keeps a page to a line. */
  function withPages(edit) {
    const pages = lines.slice(1, -1).map((line) => JSON.parse(line));
    edit(pages);
    return `${lines[0]}\n${pages.map((page) => JSON.stringify(page)).join(',\n')}\n]}\n`;
  }

  test('imports the same in format 1, which numbers entries in its own way', async () => {
    const { book: upgraded } = valueOf(await read(await writeFormat1(large)));
    const ledgerEntries = large.book.ledgerEntries.map((e) => ({ ...e, seq: expect.any(Number) }));
    const welfareEntries = large.book.welfareEntries.map((e) => ({ ...e, id: expect.any(String) }));
    const settings = [expect.objectContaining({ currency: '₹' })];
    expect(upgraded).toEqual({ ...large.book, settings, ledgerEntries, welfareEntries });
  });

  test.each([
    ['with its parts unnumbered', () => withPages((pages) => pages.forEach((p) => delete p.part))],
    [
      'with each page as a part',
      () => withPages((pages) => pages.forEach((p, at) => (p.part = at))),
    ],
    ['with its players last', () => withPages((pages) => pages.push(pages.shift()))],
  ])('imports the same %s', async (_, variant) => {
    expect(await read(await variant())).toEqual({ ok: true, value: large });
  });

  test.each([
    ['rounds', 'id', 'duplicateId'],
    ['ledgerEntries', 'seq', 'duplicateSeq'],
  ])(
    'is refused if the last of its %s has the %s of the first',
    async (collection, field, code) => {
      const variant = withPages((pages) => {
        const [first, ...later] = pages.filter(({ table }) => table === collection);
        const at = first.fields.indexOf(field);
        later.at(-1).rows.at(-1)[at] = first.rows[0][at];
      });
      expect((await read(variant)).refusal.problem).toMatchObject({ collection, cause: { code } });
    },
  );
});

async function withFlippedDigit() {
  const stored = await zipOf({ 'a.json': json }, 'STORE');
  stored[stored.indexOf('"createdAt":5') + 12] += 1;
  return stored;
}

/** Inflates past the limit, though its directory says `statedSize` if that is given. */
let bomb;
async function inflating(statedSize?: number) {
  bomb ??= await zipOf({ 'a.json': new Uint8Array(MAX_BYTES + 1) });
  const copy = Buffer.from(bomb);
  if (statedSize) copy.writeUInt32LE(statedSize, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
}

test.each([
  ['a truncated zip', () => file.slice(0, -40), { code: 'zipDamaged' }],
  ['a failing CRC', withFlippedDigit, { code: 'zipDamaged' }],
  ['truncated JSON', () => json.slice(0, -40), { code: 'jsonDamaged' }],
  ['JSON that lost its last line', () => json.slice(0, -3), { code: 'jsonDamaged' }],
  [
    'JSON cut inside a letter',
    () => Buffer.from(json.slice(0, json.indexOf('మ'))).subarray(0, -1),
    { code: 'jsonDamaged' },
  ],
  ['two backups in one file', () => json + json, { code: 'jsonDamaged' }],
  ['UTF-16', () => Buffer.from(`\ufeff${json}`, 'utf16le'), { code: 'notUtf8' }],
  [
    'a Windows code page',
    () => Buffer.from(json.replace('Ravi', 'Raví'), 'latin1'),
    { code: 'notUtf8' },
  ],
  ['an empty file', () => '', { code: 'notABackup' }],
  ['a photo', () => [0xff, 0xd8, 0xff, 0xe0], { code: 'notABackup' }],
  ['another app’s file', () => '{"players":[]}', { code: 'notABackup' }],
  ['another app’s zip', () => zipOf({ 'photo.png': 'x' }), { code: 'notABackup' }],
  ['two backups', () => zipOf({ 'a.json': json, 'b.json': json }), { code: 'severalBackups' }],
  [
    'our file with no format',
    () => edited((d) => delete d.format),
    { code: 'badLayout', field: 'format' },
  ],
  ['two zips', () => zipOf({ 'a.zip': file, 'b.zip': file }), { code: 'severalBackups' }],
  [
    'an unknown game type',
    () => changed('games', 0, 'type', () => 'gin'),
    { field: 'type', fault: { code: 'unexpected', received: '"gin"' } },
  ],
  ['a newer format', () => edited((d) => (d.format += 1)), { code: 'newerFormat' }],
  [
    'a lost page',
    () => edited((d) => (d.pages = d.pages.filter(({ table }) => table !== 'groups'))),
    { code: 'countDiffers', collection: 'groups' },
  ],
  [
    'an amount as text',
    () => changed('ledgerEntries', 2, 'amount', String),
    { code: 'badRecord', collection: 'ledgerEntries', place: 2, field: 'amount' },
  ],
  [
    'an id that every object has',
    () => changed('players', 1, 'id', () => 'toString'),
    { code: 'badRecord', collection: 'players', place: 1, field: 'id' },
  ],
  [
    'a score with no seat',
    () => changed('rounds', 0, 'scores', (scores) => [...scores, 20]),
    { problem: { id: book.games[0].id, cause: { code: 'illegalMove' } } },
  ],
  [
    'a round of no game',
    () => changed('rounds', 0, 'gameId', () => 'gone'),
    { problem: { id: book.rounds[0].id, cause: { code: 'missingReference', id: 'gone' } } },
  ],
  [
    'a changed amount',
    () => changed('ledgerEntries', 0, 'amount', (amount) => amount + 1),
    {
      problem: { id: book.games[0].id, cause: { code: 'entriesDiffer' } },
      hint: book.games[0].startedAt,
    },
  ],
  [
    'a duplicate id',
    () => changed('rounds', 1, 'id', () => book.rounds[0].id),
    { problem: { cause: { code: 'duplicateId' } } },
  ],
  ['a zip that inflates past the limit', () => inflating(), { code: 'tooLarge' }],
  ['one that lies about its size', () => inflating(100), { code: 'tooLarge' }],
])('%s is refused', async (_, variant, refusal) => {
  expect(await read(await variant())).toMatchObject({ ok: false, refusal });
});

test('a bad score is placed by its game, round and player', async () => {
  const row = book.rounds.findLastIndex(({ index }) => index === 0);
  const game = book.games.find(({ id }) => id === book.rounds[row].gameId);
  const { name } = book.players.find(({ id }) => id === game.playerIds[0]);
  const { refusal } = await read(changed('rounds', row, 'scores', () => [-1]));
  expect(refusal).toMatchObject({ place: 0, playedAt: game.startedAt, field: `scores › ${name}` });
});

test('a mangled file gives the same book or a refusal, and a mangled value never crashes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.nat(file.length - 1),
      fc.integer({ min: 1, max: 255 }),
      async (place, bits) => {
        const result = await read(file.map((byte, at) => (at === place ? byte ^ bits : byte)));
        if (result.ok) expect(result.value.book).toEqual(book);
      },
    ),
    { seed: 6, numRuns: 150 },
  );
  const values = [...json.matchAll(/(?<=[:,[])(-?\d+|"[^"\\]*"|null|true|false)/g)];
  const odd = fc.constantFrom(
    '0',
    '-1',
    '9007199254740991',
    '1e400',
    'null',
    '"__proto__"',
    '[]',
    '{}',
    `"${book.players[1].id}"`,
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...values), odd, async ({ 0: old, index }, value) => {
      const result = await read(json.slice(0, index) + value + json.slice(index + old.length));
      expect(result.ok ? result.value.book.games : result.refusal.code).toBeTruthy();
    }),
    { seed: 7, numRuns: 400 },
  );
});

test('writing and reading pause for the screen all the way through', async () => {
  const large = { createdAt: 5, book: season(2, 300) };
  async function widestGap(job) {
    const seen = [0];
    const value = valueOf(await job(async (fraction) => void seen.push(fraction)));
    const gaps = [...seen.slice(1), 1].map((fraction, step) => fraction - seen[step]);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(-1e-9);
    return { value, gap: Math.max(...gaps) };
  }
  const written = await widestGap((progress) => writeBackup(large, progress));
  const reread = await widestGap((progress) => readBackup(written.value, progress));
  expect(reread.value).toEqual(large);
  expect(Math.max(written.gap, reread.gap)).toBeLessThan(0.2);
});

test('the kept backup of format 1 opens whole', async () => {
  const kept = valueOf(await read(readFileSync('test/fixtures/backup-format-1.zip'))).book;
  expect([kept.players.length, kept.games.length]).toEqual([6, 20]);
});
