import { isDeepStrictEqual } from 'node:util';

import { owing, standing, total } from './ledger';

/** A write-off or its reversal. `change` is to the player's balance; the bearer has its opposite. */
export const borne = ({ playerId, bearerId }, change) => ({
  playerId,
  bearerId,
  change,
  owes: owing([
    [playerId, change],
    [bearerId, -change],
  ]),
  fund: bearerId ? 0 : change,
});

export const reversedOf = (model, { id }) =>
  Math.abs(total(model.reversalsOf(id).map(({ change }) => change)));

const DEBTS = ['game', 'correction', 'expense', 'opening'];

/** Makes a change to these facts, and gives the reversals of write-offs that must follow it. */
export function changePast(model, facts, change) {
  const recorded = [...model.facts.values()];
  // A game that has posted to nobody is not yet in the books.
  const first = facts.find(({ gameId, owes }) => !gameId || Object.keys(owes).length > 0);
  const later = DEBTS.includes(first?.kind) ? recorded.slice(recorded.indexOf(first)) : [];
  const writeOffs = later.filter(({ kind }) => kind === 'writeOff');
  const before = model.standing();
  change();
  const after = model.standing();

  const reversals = [];
  const movedBy = (id) => after.balance(id) - before.balance(id);
  const justReversed = ({ id }) =>
    total(reversals.map((one) => (one.reverses === id ? one.change : 0)));
  function takeBack(playerId, moved, among) {
    const way = Math.sign(moved);
    for (const writeOff of among
      .filter((one) => one.playerId === playerId && one.change * way > 0)
      .reverse()) {
      const stands =
        Math.abs(writeOff.change + justReversed(writeOff)) - reversedOf(model, writeOff);
      const part = way * Math.min(way * moved, stands);
      moved -= part;
      if (part)
        reversals.push({ kind: 'reversal', reverses: writeOff.id, ...borne(writeOff, -part) });
    }
  }

  for (const id of model.players.keys()) takeBack(id, movedBy(id), writeOffs);
  // A bearer who is relieved may have been let off that burden in their turn.
  writeOffs.forEach(({ id, bearerId }, place) => {
    const relief = -justReversed({ id });
    if (!bearerId || !relief) return;
    const way = Math.sign(relief);
    const inAll = movedBy(bearerId) + standing(reversals).balance(bearerId);
    const size = Math.max(0, Math.min(way * relief, way * inAll));
    takeBack(bearerId, way * size, writeOffs.slice(place + 1));
  });
  return reversals;
}

/** What must be posted for a game's entries to sum to `owes`. Nothing, if they do. */
export function correctionTo(model, gameId, owes) {
  const posted = standing(model.postedFor(gameId));
  const differences = [...model.players.keys()]
    .map((id) => [id, (owes[id] ?? 0) - posted.balance(id)])
    .filter(([, amount]) => amount !== 0);
  if (differences.length === 0) return undefined;
  const fund = total(Object.values(owes)) - posted.fund;
  return { kind: 'correction', gameId, owes: owing(differences), fund };
}

export function isUntouchedCopy(model, copy) {
  if (!copy.corrects) return false;
  const [was, is] = [model.games.get(copy.corrects), copy].map((game) => [
    [game.type, game.rules, game.name, game.day, game.order, game.firstDealer, game.draft],
    game.moves.map((move) => ({ ...move, id: null })),
  ]);
  return isDeepStrictEqual(was, is);
}
