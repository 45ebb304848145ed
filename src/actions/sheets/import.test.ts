import { bookkeeper } from '../../../test/bookkeeper';
import { failNextCommit } from '../../../test/database';
import { bookOfEveryKind } from '../../../test/everyKind';
import { importReading, read, sheetFile } from '../../../test/sheets/reading';
import { readBook } from '../../db/bulk';
import { readBackupMark } from '../../db/queries/backupMark';
import { readBalances } from '../../db/queries/booked';
import { readSheetImports } from '../../db/queries/sheetImports';
import { audit } from '../../domain/audit/audit';
import { beginCorrection, voidGame } from '../correctGame';
import { deleteGame } from '../deleteGame';
import { savePlayer } from '../players';
import { previewUndo, undoImport } from './undo';

const SHEET = 'Date,a,B,Kiran\n2026-05-01,100,-60,-40\n2026-05-08,-30,,30';

let keeper;
beforeEach(async () => (keeper = await bookkeeper('AB')));

async function bring(source, terms?) {
  const importing = await importReading(keeper.context, await read(source), terms);
  expect(audit(await readBook(keeper.db))).toBeNull();
  return importing;
}

const undo = ({ id }) => keeper.run(undoImport, { importId: id });

/** In rupees, by name. */
async function owed() {
  const [{ players }, { balances }] = [await readBook(keeper.db), await readBalances(keeper.db)];
  return Object.fromEntries(players.map(({ id, name }) => [name, balances.get(id) / 100]));
}

test('what is still to be paid posts, and what is already paid does not', async () => {
  await undo(await bring(SHEET));
  await bring(SHEET, { alreadyPaid: true });
  expect(await owed()).toEqual({ A: 0, B: 0, Kiran: 0 });
  await bring('Date,A,B\n2026-05-09,5,-5');
  expect(await owed()).toEqual({ A: -5, B: 5, Kiran: 0 });
  expect((await readBook(keeper.db)).results).toHaveLength(7);
});

test('a night that does not add up needs to be paid already, or to give its rest to welfare', async () => {
  const sheet = 'Date,A,B\n2026-05-01,90,-100\n2026-05-02,-100,110';
  const outcomes = [];
  for (const terms of [{}, { restToWelfare: true }, { alreadyPaid: true }]) {
    const done = await bring(sheet, terms);
    outcomes.push([(await readBook(keeper.db)).games.length, await keeper.fund()]);
    await undo(done);
  }
  expect(outcomes).toEqual([
    [0, 0],
    [1, 10],
    [2, 0],
  ]);
});

test('the same file adds nothing, and a longer one only what is new, even after a renaming', async () => {
  const { matches } = await bring(SHEET);
  const before = await readBook(keeper.db);
  await bring(SHEET);
  expect([await readBook(keeper.db), (await readSheetImports(keeper.db)).length]).toEqual([
    before,
    1,
  ]);

  await keeper.run(savePlayer, { id: matches[2].id, name: 'Kiran Rao' });
  await bring(`${SHEET}\n2026-05-08,-30,,30\n2026-05-15,,-1,1`);
  expect(await owed()).toEqual({ A: -40, B: 61, 'Kiran Rao': -21 });
});

test('names can be matched to a player, to each other, or to nobody', async () => {
  const long = 'Venkata Subramanian Krishnamurthy';
  const sheet = `Date,Bee,Mena,Meena,A,${long} Sr,${long} Jr\n2026-05-01,10,-1,-2,-3,-1,-3`;
  await bring(sheet, { said: { bee: { playerId: 'B' }, mena: { sameAs: 'meena' }, a: 'new' } });
  expect(await owed()).toEqual({
    ...{ A: 0, B: -10, Meena: 3, 'A 2': 3 },
    ...{ 'Venkata Subramanian Krishnamur': 1, 'Venkata Subramanian Krishn 2': 3 },
  });
});

test('Splitwise gives its own last row as the balances, with whole expenses and payments', async () => {
  await bring(sheetFile('splitwise.csv'));
  expect(await owed()).toMatchObject({ Asha: 50, Ravi: -370.5, Meena: -499.5, లక్ష్మి: 820 });
  const { games, expenses, payments } = await readBook(keeper.db);
  expect(games.map(({ name }) => name)).toEqual(['Rummy', "Rummy at Meena's", 'Rummy']);
  expect(expenses).toMatchObject([
    { reason: 'Biryani', amount: 800_00, shares: Array(4).fill({ amount: 200_00 }) },
  ]);
  expect(payments).toMatchObject([{ amount: 500_00, day: '2026-10-20' }]);
});

test('a payment needs no debt, and an expense may have several payers', async () => {
  const sheet = `Date,Description,Category,Cost,Currency,A,B,C
2026-05-01,A paid B,Payment,500,INR,500,-500,0
2026-05-02,Dinner,Dining out,900,INR,200,100,-300`;
  const done = await bring(sheet);
  await bring(sheet);
  expect(await owed()).toEqual({ A: -700, B: 400, C: 300 });
  await undo(done);
  expect(await owed()).toEqual({ A: 0, B: 0 });
});

test('a failed commit adds nothing, and a good one counts toward the next backup', async () => {
  const { db } = keeper;
  const [book, { changes }] = [await readBook(db), await readBackupMark(db)];
  failNextCommit(db);
  await expect(bring(SHEET)).rejects.toMatchObject({ kind: 'full' });
  expect([await readBook(db), await readSheetImports(db)]).toEqual([book, []]);
  await bring(SHEET);
  expect((await readBackupMark(db)).changes).toBe(changes + 1);
});

describe('Undo', () => {
  test('leaves a full book as it was, whatever has been done to the imported games', async () => {
    keeper = await bookOfEveryKind();
    const before = await readBook(keeper.db);
    const done = await bring(sheetFile('games.csv'), {
      alreadyPaid: true,
      said: { asha: { playerId: 'A' } },
    });
    const [first, second] = done.reading.items;
    await keeper.run(voidGame, { gameId: first.id });
    await keeper.run(beginCorrection, { gameId: second.id });
    await undo(done);
    await undo(done);
    expect([await readBook(keeper.db), await readSheetImports(keeper.db)]).toEqual([before, []]);
  });

  test('keeps later games and payments with their players, and takes back a write-off', async () => {
    const done = await bring(SHEET);
    await keeper.game([[0, 20]], { seats: 'AB' });
    await keeper.pay(done.matches[2].id, 'A', 10);
    await keeper.writeOff('B', 80, 'A');
    const { balances } = await previewUndo(keeper.context, done.id);
    await undo(done);
    expect(await owed()).toEqual({ A: 10, B: 0, Kiran: -10 });
    expect(balances.map(({ after }) => after)).toEqual([10_00, -10_00]);
  });

  test('keeps a game that was deleted and came again with a later import', async () => {
    const first = await bring(SHEET);
    const gameId = first.reading.items[1].id;
    await keeper.run(deleteGame, { gameId });
    await bring(SHEET);
    await undo(first);
    expect((await readBook(keeper.db)).games.map(({ id }) => id)).toEqual([gameId]);
  });
});
