import { readBlockers } from '../db/queries/against';
import { readGameLog } from '../db/queries/games';
import { readFund } from '../db/queries/welfare';
import { findWhere } from '../db/read';
import { copyAsEnded } from '../domain/game/lifecycle';
import { logChanges } from '../domain/game/logChanges';
import { isUnfinished, wrongState } from '../domain/game/revise';
import { reverse } from '../domain/ledger/reversal';
import { remove } from '../domain/records/changes';
import { refuse } from '../domain/result';
import { ALREADY_DONE, transact, type Action } from './context';

interface Deletion {
  gameId: string;
  /** Keeps the rounds as a new ended game with this id. */
  keepAsId?: string;
}

/** Deletes a settled or abandoned game, and reverses all that it put in the books. */
export const deleteGame: Action<Deletion> = (context, { gameId, keepAsId }) =>
  transact(context, async () => {
    const { db, newId, now } = context;
    const log = await readGameLog(db, gameId);
    if (!log) return ALREADY_DONE;
    if (isUnfinished(log.game)) return wrongState(log.game);

    const ids = (records: { id: string }[]) => records.map((record) => record.id);
    const { payments, adjustments } = await readBlockers(db, gameId);
    if (payments.length + adjustments.length > 0) {
      const blockers = { paymentIds: ids(payments), adjustmentIds: ids(adjustments) };
      return refuse({ code: 'gameHasPayments', ...blockers });
    }

    const removals = async (collection: 'settlements' | 'results') =>
      ids(await findWhere(db, collection, { gameId })).map((id) => remove(collection, id));
    const copy =
      keepAsId && log.rounds.length > 0 ? copyAsEnded(log, keepAsId, newId, now()) : null;
    const source = [
      ...logChanges(log, copy),
      ...(await removals('settlements')),
      ...(await removals('results')),
    ];
    const posted = {
      ledger: await findWhere(db, 'ledgerEntries', { gameId }),
      welfare: await findWhere(db, 'welfareEntries', { gameId }),
    };
    return reverse(source, posted, await readFund(db));
  });
