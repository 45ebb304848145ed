import { rulesOf } from '../../test/play';
import { scorekeeper } from '../../test/scorekeeper';
import { save } from '../../test/storedRecords';
import { readPlayers } from '../db/queries/people';
import { readSettings } from '../db/queries/settings';
import { findRecord } from '../db/read';
import { update } from '../domain/records/changes';
import { saveGroup } from './groups';
import { addSeatEvent, changeRules, discardGame, endGame } from './play';
import { admitPlayers, archivePlayer, findOrAddPlayer, restorePlayer, savePlayer } from './players';
import { setDefaultRules } from './settings';

test('a name typed another way is the same player', async () => {
  const { db, run, refusal } = await scorekeeper('');
  const [one, other] = await Promise.all(
    ['Ravi', 'ravi '].map((name) => run(findOrAddPlayer, { name })),
  );
  expect(other).toEqual(one);
  expect(await refusal(savePlayer, { id: 'new', name: ' RAVI' })).toEqual({
    code: 'nameTaken',
    name: 'Ravi',
  });
  expect(await readPlayers(db)).toHaveLength(1);
});

test('archiving waits for a zero balance and for unfinished games', async () => {
  const { refusal, settled, start } = await scorekeeper();
  await settled({ A: 0, B: 20, C: 40 }, {}, { B: 'cash' });
  await start('pool101');
  expect(await refusal(archivePlayer, { playerId: 'C' })).toEqual({
    code: 'balanceOpen',
    playerId: 'C',
    balance: 40_00,
  });
  expect(await refusal(archivePlayer, { playerId: 'B' })).toEqual({
    code: 'playerInGame',
    playerId: 'B',
  });
});

test('an archived player cannot sit down, and is restored unless their name was taken', async () => {
  const { run, refusal, start } = await scorekeeper();
  await run(archivePlayer, { playerId: 'C' });
  await expect(start('points')).rejects.toThrow('playerArchived');
  const gameId = await start('points', {}, { playerIds: ['A', 'B'] });
  const join = { gameId, eventId: 'join', kind: 'join', playerId: 'C' };
  expect((await refusal(addSeatEvent, join)).code).toBe('playerArchived');

  expect((await refusal(savePlayer, { id: 'twin', name: 'c' })).code).toBe('nameArchived');
  expect((await refusal(savePlayer, { id: 'A', name: 'c' })).code).toBe('nameArchived');
  await run(savePlayer, { id: 'C', name: 'a' });
  expect((await refusal(restorePlayer, { playerId: 'C' })).code).toBe('nameTaken');
  await run(savePlayer, { id: 'C', name: 'C senior' });
  expect(await refusal(restorePlayer, { playerId: 'C' })).toBeUndefined();
});

test('a list of names is found, restored and added together, or not at all', async () => {
  const { db, run, refusal } = await scorekeeper();
  await run(archivePlayer, { playerId: 'C' });
  const before = await readPlayers(db);
  const names = ['c', 'Dev', 'a', 'dev'];
  expect((await refusal(admitPlayers, { names: [...names, 'x'.repeat(31)] })).code).toBe(
    'nameTooLong',
  );
  expect(await readPlayers(db)).toEqual(before);
  expect(await run(admitPlayers, { names })).toEqual(['C', expect.any(String), 'A']);
  expect((await readPlayers(db)).filter(({ archived }) => !archived)).toHaveLength(4);
});

test('a merged name does not restore a player whose own name has been taken', async () => {
  const { db, run, refusal } = await scorekeeper();
  await run(archivePlayer, { playerId: 'B', name: 'a' });
  const merged = { ...(await findRecord(db, 'players', 'C')), archived: true, mergedIntoId: 'B' };
  await save(db, update('players', merged));
  expect(await refusal(admitPlayers, { names: ['C'] })).toEqual({ code: 'nameTaken', name: 'A' });
});

test('a group remembers its rules, and a corrected stake', async () => {
  const { db, run, start } = await scorekeeper();
  await run(saveGroup, { id: 'friday', name: 'Friday', playerIds: ['A', 'B'] });
  const gameId = await start('pool201', { buyIn: 500_00, limit: 251 }, { groupId: 'friday' });
  await run(changeRules, {
    gameId,
    type: 'pool201',
    rules: rulesOf('pool201', { buyIn: 50_00, limit: 251 }),
  });
  await run(saveGroup, { id: 'friday', name: 'Saturday', playerIds: ['A', 'C'] });
  expect((await findRecord(db, 'groups', 'friday')).rules.pool201).toMatchObject({
    buyIn: 50_00,
    limit: 251,
  });
});

test('a group keeps nothing of a game with no rounds, or of the kind of pool that it was not', async () => {
  const { db, run, start } = await scorekeeper();
  await run(saveGroup, { id: 'friday', name: 'Friday', playerIds: ['A', 'B'] });
  const begin = (type, buyIn) => start(type, { buyIn }, { groupId: 'friday' });
  const remembered = async () => (await findRecord(db, 'groups', 'friday')).rules;
  const pool101 = rulesOf('pool101', { buyIn: 100_00 });
  await begin('pool101', 100_00);
  await start('pool101', { buyIn: 5_00 });

  await run(discardGame, { gameId: await begin('pool101', 1000_00) });
  await run(endGame, { gameId: await begin('pool51', 1000_00) });
  expect(await remembered()).toEqual({ pool101 });

  const pool201 = rulesOf('pool201', { buyIn: 200_00 });
  const gameId = await begin('pool101', 200_00);
  await run(changeRules, { gameId, type: 'pool201', rules: pool201 });
  expect(await remembered()).toEqual({ pool101, pool201 });
});

test('new defaults leave games alone, and outlast any game that is not made the default', async () => {
  const { db, run, start } = await scorekeeper();
  const gameId = await start('pool101');
  await run(setDefaultRules, { type: 'pool101', rules: rulesOf('pool101', { dropPenalty: 15 }) });
  expect((await findRecord(db, 'games', gameId)).rules.dropPenalty).toBe(20);

  await run(discardGame, { gameId: await start('pool101', { dropPenalty: 15 }) });
  await start('pool101', { dropPenalty: 30 });
  await start('points', { roundTo: 5_00, pointValue: 10_000 }, { makesDefault: true });
  const { defaults } = await readSettings(db);
  expect(defaults).toMatchObject({ pool101: { dropPenalty: 15 }, points: { roundTo: 5_00 } });
  expect(defaults.points).not.toHaveProperty('pointValue');
});
