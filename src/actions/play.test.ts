import { failNextCommit } from '../../test/database';
import { entries, rulesOf } from '../../test/play';
import { scorekeeper } from '../../test/scorekeeper';
import { readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { addRound, changeRules, discardGame, reopenGame, saveDraft, undo } from './play';

const scores = entries({ A: 0, B: 20, C: 40 });

test('each game keeps its own draft until its round is saved, and a late one is ignored', async () => {
  const { db, run, start } = await scorekeeper();
  const [gameId, otherId] = [await start('pool101'), await start('points')];
  const draft = { gameId, roundId: 'first', entries: entries({ B: 2 }) };
  await run(saveDraft, draft);
  await run(saveDraft, { ...draft, gameId: otherId, roundId: 'other' });
  await Promise.all([run(addRound, { ...draft, entries: scores }), run(saveDraft, draft)]);
  expect(await findRecord(db, 'drafts', gameId)).toBeUndefined();
  expect(await findRecord(db, 'drafts', otherId)).toMatchObject({ entries: draft.entries });
  await run(discardGame, { gameId: otherId });
  expect(await findRecord(db, 'drafts', otherId)).toBeUndefined();
});

test('a failed save keeps the draft, and the retry writes one round', async () => {
  const { db, run, start } = await scorekeeper();
  const round = { gameId: await start('pool101'), roundId: 'first', entries: scores };
  await run(saveDraft, round);
  failNextCommit(db);
  await expect(run(addRound, round)).rejects.toMatchObject({ kind: 'full' });
  expect(await findRecord(db, 'drafts', round.gameId)).toMatchObject({ entries: scores });
  await Promise.all([run(addRound, round), run(addRound, round)]);
  expect((await readGameLog(db, round.gameId)).rounds).toHaveLength(1);
});

test('a double tap on undo takes back one round', async () => {
  const { db, run, start } = await scorekeeper();
  const gameId = await start('pool201');
  for (const roundId of ['first', 'second'])
    await run(addRound, { gameId, roundId, entries: scores });
  await Promise.all([1, 2].map(() => run(undo, { gameId, eventId: 'second' })));
  expect((await readGameLog(db, gameId)).rounds.map((round) => round.id)).toEqual(['first']);
});

test('a settled game cannot be reopened or discarded', async () => {
  const { refusal, settled } = await scorekeeper();
  const gameId = await settled({ A: 0, B: 20, C: 40 });
  for (const action of [reopenGame, discardGame]) {
    expect(await refusal(action, { gameId })).toEqual({ code: 'wrongState', state: 'settled' });
  }
});

test('a change of rules that rolls rounds back drops the draft', async () => {
  const { db, run, start } = await scorekeeper();
  const gameId = await start('pool201');
  for (const roundId of ['1', '2', '3']) await run(addRound, { gameId, roundId, entries: scores });
  await run(saveDraft, { gameId, roundId: '4', entries: entries({ B: 2 }) });
  const resolution = { mode: 'rollBack' };
  await run(changeRules, { gameId, type: 'pool51', rules: rulesOf('pool51'), resolution });
  expect((await readGameLog(db, gameId)).rounds).toHaveLength(2);
  expect(await findRecord(db, 'drafts', gameId)).toBeUndefined();
});
