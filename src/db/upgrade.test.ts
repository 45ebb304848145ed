import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import JSZip from 'jszip';

import { byId, readBackup } from '../../test/backups';
import { driverOf, openTestDatabase, openTestDriver } from '../../test/database';
import { valueOf } from '../../test/play';
import { save, stored, temporaryFile } from '../../test/storedRecords';
import { audit } from '../domain/audit/audit';
import { quietly } from '../domain/backup/format';
import { create } from '../domain/records/changes';
import { STEPS } from '../domain/upgrade/steps';
import { collectionsIn } from '../domain/upgrade/upgrade';
import { readBook } from './bulk';
import { openDatabase } from './database';
import { readFund } from './queries/welfare';
import { upgradeDatabase } from './upgrade';

const file = temporaryFile();

const RELEASE_1 = 'release-1/books.db.gz';
const BACKUP = new Uint8Array(readFileSync('test/fixtures/release-1/backup.zip'));

function plant(fixture, script = '') {
  writeFileSync(file(), gunzipSync(readFileSync(`test/fixtures/${fixture}`)));
  openTestDriver(file()).sqlite.exec(script).close();
}

async function upgraded(upgrading = {}) {
  const copies = [];
  const db = await openTestDatabase(file(), {
    keep: async (copy) => copies.push(copy),
    ...upgrading,
  });
  return { db, copies, book: await readBook(db) };
}

const bookIn = async (backup) => byId(valueOf(await readBackup(backup)).book);

const layoutOf = (db) =>
  driverOf(db).all(
    'select name, sql, user_version from sqlite_schema, pragma_user_version order by name',
    [],
  );

test.each([
  ['database-1.db.gz', 10, 317_48],
  [RELEASE_1, 51, 2195_26],
])(
  '%s opens whole, laid out as a new file is, and is upgraded once',
  async (fixture, games, fund) => {
    plant(fixture);
    const seen = [];
    const { db, book, copies } = await upgraded({
      progress: (fraction) => void seen.push(fraction),
    });
    expect([book.games.length, await readFund(db), audit(book)]).toEqual([games, fund, null]);
    expect(await layoutOf(db)).toEqual(await layoutOf(await openTestDatabase()));
    expect(seen).toEqual(seen.toSorted((a, b) => a - b));
    expect(seen.at(-1)).toBeGreaterThan(0.9);

    const [json] = (await JSZip.loadAsync(copies[0].data)).file(/json$/);
    expect(JSON.parse(await json.async('string')).format).toBe(1);
    expect(await bookIn(copies[0].data)).toEqual(byId(book));

    await save(db, create('players', stored('players', { name: 'New' })));
    await db.close();
    expect((await upgraded()).copies).toEqual([]);
  },
);

/** Rules and a settlement's lines have gained fields, so their JSON is compared by its values. */
const opened = ({ rules = 'null', lines = 'null', ...row }) => ({
  ...row,
  rules: JSON.parse(rules),
  lines: JSON.parse(lines),
});

test('every value of release 1 is kept but its dates and links, and the device’s own', async () => {
  plant(RELEASE_1);
  const old = openTestDriver(readFileSync(file()));
  const { db, book } = await upgraded();
  for (const collection of collectionsIn(1)) {
    const sql = `select * from "${collection}" order by id`;
    const before = (await old.all(sql, []))
      .map(
        ({ _status, _changed, againstGameIds, date, playedAt, adjustmentId, seq, ...row }) => row,
      )
      .map(({ theme, penalties, changedPenalties, ...row }) => opened(row));
    expect(before).not.toEqual([]);
    expect((await driverOf(db).all(sql, [])).map(opened)).toMatchObject(before);
  }
  for (const sql of [
    'select playerId, balance from balances order by playerId',
    'select id from ledgerEntries order by seq, rowid',
    'select id from welfareEntries order by seq',
  ]) {
    expect(await driverOf(db).all(sql, [])).toEqual(await old.all(sql, []));
  }
  expect(await bookIn(BACKUP)).toEqual(byId(book));
});

test('a game begun at 00:30 takes the day before, with its money, however late it was settled', async () => {
  const startedAt = new Date(2020, 2, 1, 0, 30).getTime();
  const paid = `(select min(gameId) from payments join welfareEntries using (gameId))`;
  plant(
    RELEASE_1,
    `update games set startedAt = ${startedAt} where id = ${paid};
    update results set playedAt = ${startedAt} where gameId = ${paid}`,
  );
  const { book } = await upgraded();
  const [game] = book.games.toSorted((a, b) => a.seq - b.seq);
  const daysOf = (records) => [
    ...new Set(records.filter(({ gameId }) => gameId === game.id).map(({ day }) => day)),
  ];
  const { results, ledgerEntries, payments, welfareEntries } = book;
  expect([game.day, ...[results, ledgerEntries, payments, welfareEntries].flatMap(daysOf)]).toEqual(
    Array(5).fill('2020-02-29'),
  );
  expect(audit(book)).toBeNull();
});

test('a game that was discarded with no rounds goes', async () => {
  const discarded = `gameId in (select id from games where state = 'abandoned')`;
  plant(
    RELEASE_1,
    `delete from rounds where ${discarded}; delete from seatEvents where ${discarded}`,
  );
  const { book } = await upgraded();
  expect([book.games.length, audit(book)]).toEqual([45, null]);
});

test('a step can work across collections and the whole book, for a database and a backup alike', async () => {
  const [step] = STEPS;
  const isOfPointsGame = ({ games }, { gameId }) =>
    games.find(({ id }) => id === gameId).type === 'points';
  async function prepare(oldParts) {
    let games = 0;
    for await (const part of oldParts()) games += part.games.length;
    const usual = await step.prepare(oldParts);
    return (part, place) => ({
      ...usual(part, place),
      groups: place === 0 ? [{ id: 'all', name: `${games} games`, playerIds: [], rules: {} }] : [],
      rounds: part.rounds.map((round) => ({
        ...round,
        edited: isOfPointsGame(part, round),
      })),
    });
  }
  STEPS[0] = { ...step, adds: [...step.adds, 'groups'], prepare };
  try {
    plant(RELEASE_1, `drop table groups; alter table rounds drop edited`);
    const { book } = await upgraded();
    expect(book.groups).toMatchObject([{ name: '51 games' }]);
    expect(book.rounds.filter(({ edited }) => edited)).toEqual(
      book.rounds.filter((round) => isOfPointsGame(book, round)),
    );
    expect(await bookIn(BACKUP)).toEqual(byId(book));
  } finally {
    STEPS[0] = step;
  }
});

test('a book that fails its audit still opens, with every record', async () => {
  plant(RELEASE_1, `delete from games where id = (select gameId from rounds limit 1)`);
  const { book, copies } = await upgraded();
  expect(copies[0].books[0].problem.problem.cause.code).toBe('missingReference');
  expect(byId(book).rounds).toEqual((await bookIn(BACKUP)).rounds);
});

test('lists that had outgrown a backup are left out of the copy', async () => {
  plant(RELEASE_1, `update payments set againstGameIds = json_array(hex(zeroblob(50000)))`);
  expect((await upgraded()).copies[0].size).toBeLessThan(300_000);
});

test.each([
  ['the copy', { keep: () => Promise.reject(new Error('No space left on device')) }],
  ['the new book', { failure: 'database or disk is full' }],
])(
  'with no room for %s the file stays as it was, and opens once there is',
  async (_, { keep, failure }) => {
    plant(RELEASE_1);
    const before = readFileSync(file());
    const driver = Object.assign(openTestDriver(file()), { nextCommitFailure: failure });
    const opening = openDatabase(driver, '', (connection, version) =>
      upgradeDatabase(connection, version, { now: 1, keep: keep ?? quietly, progress: quietly }),
    );
    await expect(opening).rejects.toThrow(/No space|full/);
    expect(readFileSync(file()).equals(before)).toBe(true);
    expect(byId((await upgraded()).book)).toEqual(await bookIn(BACKUP));
  },
);
