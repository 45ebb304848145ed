import fc from 'fast-check';

import { driverOf, failNextCommit, openTestDatabase } from '../../test/database';
import { save, stored, temporaryFile } from '../../test/storedRecords';
import { create, remove, update } from '../domain/records/changes';
import { COLLECTIONS } from './columns';
import type { Db } from './database';
import { readPlayers } from './queries/people';
import { findByIds, findRecord, findWhere, selectNumber, selectRecords } from './read';

const file = temporaryFile();
const player = (id: string, fields = {}) => stored('players', { id, ...fields });

let db: Db;
beforeEach(async () => {
  db = await openTestDatabase();
});

describe('a commit', () => {
  test.each(COLLECTIONS)('gives back the record of %s after a restart', async (collection) => {
    const record = stored(collection);
    const first = await openTestDatabase(file());
    await save(first, create(collection, record));
    await first.close();

    const second = await openTestDatabase(file());
    expect(await findRecord(second, collection, record.id)).toStrictEqual(record);
    await second.close();
  });

  test('stores any text as text', async () => {
    const pieces = ["'", '"', '?', '\\', ';', '--', '$&', '\n', '%', '😀', 'क्ष', ' commit'];
    await save(db, create('payments', stored('payments')));
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: fc.constantFrom(...pieces) }), async (note) => {
        const payment = stored('payments', { note });
        await save(db, update('payments', payment));
        expect(await findWhere(db, 'payments', { note })).toEqual([payment]);
      }),
      { seed: 1 },
    );
  });

  test.each([
    ['NaN in a number', { createdAt: NaN }, 'players.createdAt'],
    ['text in a number', { createdAt: '40' }, 'players.createdAt'],
    ['a missing field', { archived: undefined }, 'players.archived'],
    ['a NUL in text', { name: 'a\0b' }, 'players.name'],
    ['half an emoji', { name: 'a\ud83d' }, 'players.name'],
  ])('refuses %s and names the field', async (_, fields, field) => {
    await expect(
      save(db, create('players', player('a')), create('players', player('b', fields))),
    ).rejects.toMatchObject({ kind: 'invalid', message: expect.stringContaining(field) });
    expect(await readPlayers(db)).toEqual([]);
  });

  test.each([
    ['creates an id that exists', create('players', player('a'))],
    ['updates a missing record', update('players', player('gone'))],
    ['removes a missing record', remove('players', 'gone')],
    ['removes a missing record that has totals', remove('ledgerEntries', 'gone')],
  ])('writes nothing when it %s', async (_, change) => {
    await save(db, create('players', player('a')));
    await expect(save(db, create('players', player('b')), change)).rejects.toMatchObject({
      kind: 'invalid',
    });
    expect(await readPlayers(db)).toEqual([player('a')]);
  });

  test('that failed is not saved by a later one', async () => {
    await save(db, create('players', player('a')));
    failNextCommit(db);
    await expect(save(db, update('players', player('a', { name: 'Lost' })))).rejects.toMatchObject({
      kind: 'full',
    });
    await save(db, create('players', player('b')));
    expect(await readPlayers(db)).toEqual([player('a'), player('b')]);
  });

  test('removes a row for good, which frees its id', async () => {
    await save(db, create('players', player('a')));
    await save(db, remove('players', 'a'));
    expect(await selectNumber(db, 'select count(*) from players')).toBe(0);
    await save(db, create('players', player('a')));
    expect(await readPlayers(db)).toEqual([player('a')]);
  });

  test('is one call to SQLite, and leaves the indexes alone however large it is', async () => {
    const exec = jest.spyOn(driverOf(db), 'exec');
    await save(db, ...Array.from({ length: 1200 }, (_, n) => create('players', player(`p${n}`))));
    expect(exec).toHaveBeenCalledTimes(1);
    expect(exec.mock.calls[0]![0]).not.toContain('index');
  });

  test('fails on a full disk with nothing lost, and works once there is room', async () => {
    await save(db, create('players', player('a')));
    const { sqlite } = driverOf(db);
    sqlite.pragma('max_page_count = 1');
    const many = Array.from({ length: 500 }, (_, n) => create('players', player(`p${n}`)));
    await expect(save(db, ...many)).rejects.toMatchObject({ name: 'StorageError', kind: 'full' });
    expect(await readPlayers(db)).toEqual([player('a')]);

    sqlite.pragma('max_page_count = 100000');
    await save(db, ...many);
    expect(await readPlayers(db)).toHaveLength(501);
  });
});

describe('listeners', () => {
  test('hear of a batch once it is durable, and before its commit resolves', async () => {
    const heard: unknown[] = [];
    const { sqlite } = driverOf(db);
    const stop = db.onCommit((changes) => heard.push([changes, sqlite.inTransaction]));
    const change = create('players', player('a'));
    await db.write(async (commit) => {
      await commit([change]);
      expect(heard).toEqual([[[change], false]]);
    });
    stop();
    await save(db, remove('players', 'a'));
    expect(heard).toHaveLength(1);
  });

  test('hear nothing of an empty or a failed batch', async () => {
    const listener = jest.fn();
    db.onCommit(listener);
    await save(db);
    failNextCommit(db);
    await expect(save(db, create('players', player('a')))).rejects.toThrow();
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['finds it saved', []],
    ['commits something else', [create('groups', stored('groups'))]],
  ])('read everything again when the write after a failed batch %s', async (_, changes) => {
    const driver = driverOf(db);
    jest.spyOn(driver, 'exec').mockImplementationOnce(async (script) => {
      driver.sqlite.exec(script);
      throw new Error('disk I/O error');
    });
    const heard: unknown[] = [];
    db.onCommit(async (changed) => heard.push([changed, await readPlayers(db)]));
    await expect(save(db, create('players', player('a')))).rejects.toThrow('I/O');
    await save(db, ...changes);
    await save(db);
    expect(heard).toEqual([['everything', [player('a')]]]);
  });

  test('cannot make a saved batch look failed', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    const next = jest.fn();
    db.onCommit(() => {
      throw new Error('a broken listener');
    });
    db.onCommit(next);
    await save(db, create('players', player('a')));
    expect(next).toHaveBeenCalledTimes(1);
    expect(logged).toHaveBeenCalledTimes(1);
    logged.mockRestore();
  });
});

describe('the writer queue', () => {
  const addOne = () =>
    db.write(async (commit) => {
      const { length } = await readPlayers(db);
      await commit([create('players', player(`p${length}`))]);
    });

  test('lets each writer read what the one before wrote, with no timer running', async () => {
    jest.useFakeTimers();
    await Promise.all([addOne(), addOne(), addOne()]).finally(() => jest.useRealTimers());
    expect((await readPlayers(db)).map(({ id }) => id)).toEqual(['p0', 'p1', 'p2']);
  });

  test('goes on after a writer throws, and empties before closing', async () => {
    const results = await Promise.allSettled([
      db.write(() => Promise.reject(new Error('refused'))),
      addOne(),
      db.close(),
      db.close(),
      readPlayers(db).then(addOne),
    ]);
    expect(results.map(({ status }) => status === 'fulfilled')).toEqual([
      false,
      true,
      true,
      true,
      false,
    ]);
  });
});

describe('reads', () => {
  test('find by fields, by SQL and by more ids than SQLite takes parameters', async () => {
    const [a, b] = [player('a', { archived: false }), player('b', { upiId: 'bb@upi' })];
    await save(db, create('players', a), create('players', b));
    expect(await findWhere(db, 'players', { archived: false, upiId: null })).toEqual([a]);
    expect(
      await selectRecords(db, 'players', 'select * from players order by id desc limit ?', [1]),
    ).toEqual([b]);
    const ids = Array.from({ length: 40_000 }, (_, n) => `p${n}`);
    expect(await findByIds(db, 'players', [...ids, 'b'])).toEqual([b]);
  });

  test('and writes leave no model in memory', async () => {
    await save(db, create('players', player('a')), create('players', player('b')));
    await save(db, update('players', player('a', { name: 'Asha' })));
    await readPlayers(db);
    expect(db.watermelon.get('players')._cache.map.size).toBe(0);
  });
});

test('the ways round the batch, and the way to erase everything, are closed', async () => {
  await save(db, create('players', player('a')));
  const { adapter } = db.watermelon;
  await expect(adapter.setLocal('draft', '1')).rejects.toThrow('bypasses batches');
  await expect(adapter.unsafeResetDatabase()).rejects.toThrow('erasing');
  expect(await readPlayers(db)).toHaveLength(1);
});
