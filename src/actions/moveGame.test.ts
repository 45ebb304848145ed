import { driverOf } from '../../test/database';
import { entries, valueOf } from '../../test/play';
import { scorekeeper } from '../../test/scorekeeper';
import { addBook, contextOf, memoryFiles, startShelf } from '../../test/shelf';
import { stored } from '../../test/storedRecords';
import { readBook } from '../db/bulk';
import { FIRST_FILE } from '../db/fileNames';
import { audit } from '../domain/audit/audit';
import { emptyBook } from '../domain/records/collections';
import { moveGame } from './moveGame';
import { addRound, addSeatEvent, saveDraft } from './play';

const player = (id, name, fields) => stored('players', { id, name, archived: false, ...fields });
const FAMILY = [player('a', 'a'), player('b', 'B', { archived: true })];

/** A Pool with two rounds, a re-entry and a draft, in the first of two books. */
async function inWrongBook(players = FAMILY) {
  const keeper = await scorekeeper();
  const settledId = await keeper.settled({ A: 0, B: 40, C: 60 });
  const gameId = await keeper.start('pool101', { reentryAllowed: true });
  for (const roundId of ['r1', 'r2'])
    await keeper.run(addRound, { gameId, roundId, entries: entries({ A: 0, B: 10, C: 60 }) });
  await keeper.run(addSeatEvent, { gameId, eventId: 'e', kind: 'reentry', playerId: 'C' });
  await keeper.run(saveDraft, { gameId, roundId: 'r3', entries: entries({ B: 7 }) });

  const files = memoryFiles();
  files.drivers.set(FIRST_FILE, driverOf(keeper.db));
  const shelf = await startShelf(files);
  const toBookId = await addBook(shelf, 'Family', { ...emptyBook(), players });
  const move = (id = gameId) => moveGame(contextOf(shelf), { gameId: id, toBookId });
  return { files, shelf, gameId, settledId, toBookId, move };
}

async function auditedBooks(shelf) {
  const books = await Promise.all(
    shelf.device.get().books.map(({ id }) => shelf.visit(id, readBook)),
  );
  expect(books.map(audit)).toEqual([null, null]);
  return books;
}

const poolRounds = ({ games, rounds }) =>
  rounds.filter(({ gameId }) => games.find(({ id }) => id === gameId).type === 'pool101').length;

test('a game moves whole, to players of the same names, who are restored or added', async () => {
  const { shelf, toBookId, move } = await inWrongBook();
  valueOf(await move());
  const [first, family] = await auditedBooks(shelf);
  expect(first).toMatchObject({ games: [{ type: 'points' }], seatEvents: [], drafts: [] });
  const c = family.players[2].id;
  expect(family).toMatchObject({
    players: [{ name: 'a' }, { name: 'B', archived: false }, { name: 'C' }],
    games: [{ playerIds: ['a', 'b', c], firstDealerId: 'a', seq: 1 }],
    rounds: Array(2).fill({ scores: { a: 0, b: 10, [c]: 60 } }),
    seatEvents: [{ playerId: c }],
    drafts: [{ entries: { b: { score: 7 } } }],
    ledgerEntries: [],
  });
  expect(shelf.device.get()).toMatchObject({ openId: toBookId, move: null });
});

test('a kill at any commit leaves the game in exactly one book, where Home can find it', async () => {
  const outcomes = [];
  for (let commits = 0, wasCut = true; wasCut; commits++) {
    const { files, move } = await inWrongBook();
    files.cutAfter(commits);
    await move().catch(() => undefined);
    wasCut = files.wasCut();
    const shelf = await startShelf(files);
    const listed = (await shelf.books()).map(({ summary }) => summary.unfinishedCount * 2);
    const rounds = (await auditedBooks(shelf)).map(poolRounds);
    expect([listed, shelf.device.get().move]).toEqual([rounds, null]);
    outcomes.push(rounds.join());
  }
  expect(outcomes.join(' ')).toMatch(/^2,0 2,0( 0,2){4,}$/);
});

test('a round that is saved during the move is not lost', async () => {
  const { shelf, gameId, move } = await inWrongBook();
  const { switchTo } = shelf;
  shelf.switchTo = async (...to) => {
    const round = { gameId, roundId: 'r3', entries: entries({ A: 0, B: 7, C: 9 }) };
    valueOf(await addRound(contextOf(shelf), round));
    await switchTo(...to);
  };
  await move();
  expect((await auditedBooks(shelf)).map(poolRounds)).toEqual([3, 0]);
});

test('a settled game stays, and so does one whose players were merged there', async () => {
  const merged = [player('a', 'A'), player('b', 'B', { archived: true, mergedIntoId: 'a' })];
  const { shelf, settledId, move } = await inWrongBook(merged);
  const before = await auditedBooks(shelf);
  expect((await move(settledId)).refusal).toEqual({ code: 'wrongState', state: 'settled' });
  expect((await move()).refusal).toEqual({ code: 'onePlayerThere', playerIds: ['A', 'B'] });
  expect(await auditedBooks(shelf)).toEqual(before);
});
