import type { Db } from '../db/database';
import { nextGameSeq } from '../db/queries/games';
import { findByIds, findRecord } from '../db/read';
import * as correction from '../domain/correction/correct';
import { create } from '../domain/records/changes';
import { accept } from '../domain/result';
import { resultFrom, type TypedResult } from '../domain/settlement/resultGame';
import { enterSettlement } from '../domain/settlement/settle';
import { ALREADY_DONE, NOT_FOUND, nextStamp, previewable } from './context';
import { changeSettled } from './correctGame';

/** Archived players too may have played in a past game. */
async function areKnown(db: Db, { nets }: TypedResult): Promise<boolean> {
  const playerIds = [...new Set(nets.map(({ playerId }) => playerId))];
  return (await findByIds(db, 'players', playerIds)).length === playerIds.length;
}

/** Enters a game without rounds. */
export const recordResult = previewable<TypedResult>(async (context, input) => {
  const { db } = context;
  const [repeat, isKnown, seq, stamp] = await Promise.all([
    findRecord(db, 'games', input.id),
    areKnown(db, input),
    nextGameSeq(db),
    nextStamp(context),
  ]);
  if (repeat) return ALREADY_DONE;
  if (!isKnown) return NOT_FOUND;
  const result = resultFrom(input, { seq, startedAt: stamp.now }, stamp.now);
  if (!result.ok) return result;
  const { game } = result.value;
  const confirmation = { settlementId: stamp.newId(), paidNow: {} };
  return accept([
    create('games', game),
    ...enterSettlement(game, result.value, confirmation, stamp),
  ]);
});

/** Takes the whole form again, with the game's id. It also brings a void result back. */
export const correctResult = previewable<TypedResult>(async (context, input) => {
  if (!(await areKnown(context.db, input))) return NOT_FOUND;
  return changeSettled(context, input.id, (before, stamp) =>
    before.game.kind === 'result' ? correction.correctResult(before, input, stamp) : NOT_FOUND,
  );
});
