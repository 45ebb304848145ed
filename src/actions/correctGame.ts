import { readGameRecords } from '../db/queries/gameRecords';
import { readCopyOf, readGameLog } from '../db/queries/games';
import { findRecord } from '../db/read';
import { copyToCorrect, reseated } from '../domain/correction/copy';
import * as correction from '../domain/correction/correct';
import { entriesOfGame, type GameRecords } from '../domain/correction/gameRecords';
import { renameBy, renameInDraft } from '../domain/correction/rename';
import { logChanges } from '../domain/game/logChanges';
import { wrongState } from '../domain/game/revise';
import type { Stamp } from '../domain/ledger/enter';
import { update, type Change } from '../domain/records/changes';
import { accept, refuse, type Result } from '../domain/result';
import {
  ALREADY_DONE,
  NOT_FOUND,
  nextStamp,
  previewable,
  transact,
  type Action,
  type Context,
} from './context';
import { gameRemoval } from './play';
import { checkCanPlay } from './players';
import { withReversals } from './reversals';

/** Gives the id of the copy to work on, which is made first if there is none. Discarding drops it. */
export const beginCorrection: Action<{ gameId: string }, string> = (
  { db, now, newId },
  { gameId },
) =>
  db.write(async (commit) => {
    const [log, begun] = await Promise.all([readGameLog(db, gameId), readCopyOf(db, gameId)]);
    if (!log) return NOT_FOUND;
    if (log.game.state !== 'settled') return wrongState(log.game);
    if (begun) return accept(begun.id);
    const copy = copyToCorrect(log, newId, now());
    await commit(logChanges(null, copy));
    return accept(copy.game.id);
  });

/** Gives a seat of a copy to another player. If they have a seat already, the two change places. */
export const reseat: Action<{ gameId: string; seat: number; playerId: string }> = (
  context,
  { gameId, seat, playerId },
) =>
  transact(context, async () => {
    const { db } = context;
    const copy = await readGameLog(db, gameId);
    const formerId = copy?.game.playerIds[seat];
    if (!copy?.game.correctsId || !formerId) return NOT_FOUND;
    if (formerId === playerId) return ALREADY_DONE;
    const refusal = !copy.game.playerIds.includes(playerId) && (await checkCanPlay(db, [playerId]));
    if (refusal) return refuse(refusal);

    const swap = renameBy([
      { fromId: formerId, toId: playerId },
      { fromId: playerId, toId: formerId },
    ]);
    const draft = await findRecord(db, 'drafts', gameId);
    return accept([
      ...logChanges(copy, reseated(copy, swap, context.now())),
      ...(draft ? [update('drafts', renameInDraft(draft, swap))] : []),
    ]);
  });

/** A change to a settled game, with the write-offs that it takes back. */
export async function changeSettled(
  context: Context,
  gameId: string,
  change: (before: GameRecords, stamp: Stamp) => Result<Change[]>,
): Promise<Result<Change[]>> {
  const [before, stamp] = await Promise.all([
    readGameRecords(context.db, gameId),
    nextStamp(context),
  ]);
  if (!before) return NOT_FOUND;
  const changes = change(before, stamp);
  return changes.ok
    ? withReversals(context.db, changes.value, entriesOfGame(before), stamp)
    : changes;
}

export const saveCorrection = previewable<correction.Saving & { copyId: string }>(
  async (context, input) => {
    const { db } = context;
    const copy = await readGameLog(db, input.copyId);
    if (!copy) return ALREADY_DONE;
    const settled = copy.game.correctsId && (await readGameLog(db, copy.game.correctsId));
    if (!settled) return NOT_FOUND;
    const saved = await changeSettled(context, settled.game.id, (before, stamp) =>
      correction.saveCopy(before, { settled, copy }, input, stamp),
    );
    return saved.ok ? accept([...(await gameRemoval(db, input.copyId)), ...saved.value]) : saved;
  },
);

export const voidGame = previewable<{ gameId: string }>((context, { gameId }) =>
  changeSettled(context, gameId, (before, stamp) => accept(correction.voidGame(before, stamp))),
);
