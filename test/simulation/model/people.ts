import { owing } from './ledger';

const sameName = (a, b) =>
  a.trim().normalize().toLowerCase() === b.trim().normalize().toLowerCase();

const holdersOf = (name, named) => named.filter((other) => sameName(other.name, name));

export const isFreeName = (id, name, named) =>
  name.trim().length >= 1 &&
  name.trim().length <= 30 &&
  holdersOf(name, named).every((holder) => holder.id === id);

/** Those whom a typed name may mean. Only archived namesakes can make them several. */
export function meantBy(model, name) {
  const active = holdersOf(name, model.activePlayers());
  if (active.length > 0) return active;
  const archived = holdersOf(name, [...model.players.values()]);
  return [...new Set(archived.map((player) => model.players.get(player.mergedIntoId) ?? player))];
}

const withKeys = (byPlayer, to) =>
  Object.fromEntries(Object.entries(byPlayer).map(([id, value]) => [to(id), value]));

// In each of these, `to` gives the player who takes another's place, and leaves null as it is.

export const splitFor = ({ method, winnerId, amounts }, to) => ({
  method,
  winnerId: to(winnerId),
  amounts: amounts && withKeys(amounts, to),
});

export function handOverSeats(game, to) {
  game.order = game.order.map(to);
  if (!game.moves) return;
  game.starters = game.starters.map(to);
  game.firstDealer = to(game.firstDealer);
  game.chosenDealer &&= { ...game.chosenDealer, id: to(game.chosenDealer.id) };
  game.moves = game.moves.map((move) =>
    move.marks
      ? { ...move, marks: withKeys(move.marks, to) }
      : { ...move, playerId: to(move.playerId) },
  );
  game.draft &&= { ...game.draft, entries: withKeys(game.draft.entries, to) };
  game.split &&= splitFor(game.split, to);
}

export function handOverFact(fact, to) {
  const owes = Object.entries(owing(Object.entries(fact.owes).map(([id, sum]) => [to(id), sum])));
  fact.owes = owing(owes.filter(([, sum]) => sum !== 0 || fact.kind !== 'correction'));
  for (const party of ['fromId', 'toId', 'playerId', 'bearerId', 'payerId']) {
    if (fact[party]) fact[party] = to(fact[party]);
  }
}

export const satTogether = (model, ...ids) =>
  model.allGames().some(({ order }) => ids.every((id) => order.includes(id)));

export function merge(model, keepId, mergedId) {
  const to = (id) => (id === mergedId ? keepId : id);
  for (const player of model.players.values()) {
    if (player.id === mergedId || player.mergedIntoId === mergedId)
      Object.assign(player, { archived: true, mergedIntoId: keepId });
  }
  for (const group of model.groups.values())
    group.playerIds = [...new Set(group.playerIds.map(to))];
  for (const game of model.allGames()) {
    handOverSeats(game, to);
    game.handovers &&= game.handovers.map((pair) => pair.map(to));
  }
  for (const fact of model.facts.values()) {
    handOverFact(fact, to);
    const sides = [fact.fromId ?? fact.playerId, fact.toId ?? fact.bearerId];
    if (sides.every((id) => id === keepId)) model.facts.delete(fact.id);
  }
}
