import { byId, readBackup } from '../../../test/backups';
import { failNextCommit } from '../../../test/database';
import { bookOfEveryKind } from '../../../test/everyKind';
import { valueOf } from '../../../test/play';
import { contextOf, shelfOf } from '../../../test/shelf';
import { readBook } from '../../db/bulk';
import { readBackupMark } from '../../db/queries/backupMark';
import { readWinnings } from '../../db/queries/stats';
import { writeCopyFile } from '../../platform/safetyCopies';
import { checkMerge } from '../checkMerge';
import { savePlayer } from '../players';
import { mergePlayers } from './merge';

jest.mock('../../platform/safetyCopies', () => ({
  listCopyFiles: async () => [],
  writeCopyFile: jest.fn(),
  removeCopyFile: jest.fn(),
}));

const MERGE = { keepId: 'C', mergedId: 'D' };

let keeper, before;
beforeEach(async () => {
  writeCopyFile.mockReset();
  keeper = await bookOfEveryKind();
  const { shelf, bookId } = contextOf(await shelfOf(keeper.db));
  Object.assign(keeper.context, { shelf, bookId });
  before = await readBook(keeper.db);
});

test('everything moves to the one kept, once, and no other balance or the fund does', async () => {
  const { db } = keeper;
  const [[a, b, c, d], fund, mark] = await Promise.all([
    keeper.balances(),
    keeper.fund(),
    readBackupMark(db),
  ]);
  const balance = Math.round((c + d) * 100);
  expect(valueOf(await checkMerge(db, MERGE))).toEqual({ balance });
  await keeper.run(mergePlayers, MERGE);
  await keeper.run(mergePlayers, MERGE);

  expect([await keeper.balances(), await keeper.fund()]).toEqual([[a, b, balance / 100, 0], fund]);
  expect(await readWinnings(db, 'C')).toMatchObject({ games: 2, wins: 1, net: -30_00 });
  const { players, ...rest } = await readBook(db);
  expect(JSON.stringify(rest)).not.toContain('"D"');
  expect(players.slice(2)).toMatchObject([
    { id: 'C', archived: false, upiId: 'dev@bank' },
    { id: 'D', archived: true, mergedIntoId: 'C' },
  ]);
  expect(rest.expenses[0].shares).toEqual([
    { playerId: 'B', amount: 33_33 },
    { playerId: 'C', amount: 66_67 },
  ]);
  expect(rest.payments).toHaveLength(before.payments.length - 1);
  expect(rest.adjustments).toHaveLength(before.adjustments.length - 2);
  expect((await readBackupMark(db)).changes).toBe(mark.changes + 1);

  const [[name, data], ...others] = writeCopyFile.mock.calls;
  expect([name, others]).toEqual([expect.stringContaining('merge'), []]);
  expect(byId(valueOf(await readBackup(data)).book)).toEqual(byId(before));
});

test('a name goes on suggesting the one kept through a second merge', async () => {
  await keeper.run(savePlayer, { id: 'E', name: 'E' });
  await keeper.run(mergePlayers, MERGE);
  await keeper.run(mergePlayers, { keepId: 'E', mergedId: 'C' });
  const { players } = await readBook(keeper.db);
  expect(players.map(({ mergedIntoId }) => mergedIntoId)).toEqual([null, null, 'E', 'E', null]);
});

test('nothing changes for two who sat together, with no safety copy, or on a full disk', async () => {
  expect(await keeper.refusal(mergePlayers, { keepId: 'A', mergedId: 'D' })).toMatchObject({
    code: 'satTogether',
  });
  writeCopyFile.mockRejectedValueOnce(new Error('No space left on device'));
  expect(await keeper.refusal(mergePlayers, MERGE)).toEqual({ code: 'noSafetyCopy' });
  failNextCommit(keeper.db);
  await expect(keeper.run(mergePlayers, MERGE)).rejects.toThrow('full');
  expect(await readBook(keeper.db)).toEqual(before);
});
