import { at, tap, typeScores } from '../../e2e/support/game';
import { deleteGame } from '../../src/actions/deleteGame';
import { recordPayment } from '../../src/actions/payments';
import { addRound } from '../../src/actions/play';
import { settleGame } from '../../src/actions/settleGame';
import { LEADER_TAKES_ALL } from '../../src/domain/settlement/outcome';
import { entries } from '../play';
import { daily, importBooks, importFile, move, restore, upgrade } from './bookWrites';
import { bookAfter } from './stock';

// Each write takes the real screens up to its last tap, or gives nothing if the book offers it no
// target. It names that `button`, the `sign` that tells a scorekeeper it is done, and the book `after`.

const quiet = () => undefined;
const sumOf = (records, figure) => records.reduce((sum, record) => sum + figure(record), 0);

const afterAction = ({ book, roll }, action, input) =>
  bookAfter(book, (run) => run(action, input), { newId: roll.id, now: Date.now });

async function round(scene) {
  const { page, book, roll } = scene;
  const game = book.games.find(({ state }) => state === 'active');
  if (!game) return undefined;
  const scores = [0, roll.between(10, 79), roll.between(10, 79)];
  const played = book.rounds.filter(({ gameId }) => gameId === game.id);
  const total = scores[1] + sumOf(played, (earlier) => earlier.scores[game.playerIds[1]]);

  await page.goto(`/game/${game.id}`);
  await tap(page, 'add-round');
  await typeScores(page, scores);
  const typed = entries(Object.fromEntries(game.playerIds.map((id, seat) => [id, scores[seat]])));
  return {
    button: 'save-round',
    sign: { testID: 'total-1', text: String(total) },
    after: await afterAction(scene, addRound, {
      gameId: game.id,
      roundId: roll.id(),
      entries: typed,
    }),
    /** A round that was not saved is still in the form, to its last digit. */
    isReady: ({ drafts }) =>
      game.playerIds.every((id, seat) => (drafts[0]?.entries[id]?.score ?? 0) === scores[seat]),
  };
}

async function settlement(scene) {
  const { page, book, roll } = scene;
  const game = book.games.find(({ state }) => state === 'ended');
  if (!game) return undefined;
  await page.goto(`/game/${game.id}/settlement`);
  const isPaidNow = roll.chance(50);
  if (isPaidNow) await tap(page, 'paid-2');
  return {
    button: 'confirm-settlement',
    sign: { testID: 'share-result' },
    after: await afterAction(scene, settleGame, {
      gameId: game.id,
      settlementId: roll.id(),
      split: LEADER_TAKES_ALL,
      paidNow: isPaidNow ? { [game.playerIds[2]]: 'cash' } : {},
    }),
  };
}

async function payment(scene) {
  const { page, book, roll } = scene;
  const owed = ({ id }) =>
    sumOf(book.ledgerEntries, ({ playerId, amount }) => (playerId === id ? amount : 0));
  // From those who sit out the stocked games, whose deletion a payment would block.
  const player = book.players.slice(3).find((candidate) => owed(candidate) !== 0);
  if (!player) return undefined;
  const amount = roll.between(1, Math.ceil(Math.abs(owed(player)) / 4));
  const [fromId, toId] = owed(player) > 0 ? [player.id, null] : [null, player.id];

  await page.goto(`/players/${player.id}`);
  await tap(page, 'pay-player');
  await at(page, 'amount').fill((amount / 100).toFixed(2));
  const paid = { id: roll.id(), fromId, toId, amount, method: 'cash', note: '' };
  return {
    button: 'save-payment',
    sign: { testID: 'save-payment', isGone: true },
    after: await afterAction(scene, recordPayment, paid),
  };
}

async function deletion(scene) {
  const { page, book } = scene;
  // Only a paid-now payment, or one recorded after a game, can be against it.
  const lastPaid = book.ledgerEntries.reduce(
    (last, { kind, seq }) => (kind === 'payment' ? Math.max(last, seq) : last),
    0,
  );
  const unpaid = book.ledgerEntries.findLast(({ gameId, seq }) => gameId && seq > lastPaid);
  const game = book.games.find(({ id }) => id === unpaid?.gameId);
  const after = game && (await afterAction(scene, deleteGame, { gameId: game.id }).catch(quiet));
  if (!after) return undefined;
  await page.goto(`/history/${game.id}`);
  await tap(page, 'delete-game');
  return { button: 'confirm', sign: { testID: 'confirm', isGone: true }, after };
}

/** In the order of their turns: a payment would block the deletion, and an import restocks. */
export const WRITES = {
  daily,
  round,
  deletion,
  settlement,
  payment,
  restore,
  upgrade,
  import: importFile,
  importBooks,
  move,
};
