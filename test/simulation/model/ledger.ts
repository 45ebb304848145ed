// The model is a naive second book. It imports nothing from the app, so the two cannot
// share a fault.

export const total = (figures) => figures.reduce((sum, figure) => sum + figure, 0);

/** Adds up pairs of a party and an amount. The cash box, which is null, has no balance. */
export function owing(pairs) {
  const owes = {};
  for (const [id, amount] of pairs) if (id) owes[id] = (owes[id] ?? 0) + amount;
  return owes;
}

/** What these facts come to. Cash is counted as notes go in and out of the box. */
export function standing(facts) {
  const balances = new Map();
  let [fund, cash] = [0, 0];
  for (const fact of facts) {
    for (const id in fact.owes) balances.set(id, (balances.get(id) ?? 0) + fact.owes[id]);
    fund += fact.fund;
    cash += fact.cash;
  }
  return { balance: (id) => balances.get(id) ?? 0, fund, cash };
}

export class Model {
  players = new Map();
  groups = new Map();
  games = new Map();
  /** The games without rounds. */
  results = new Map();
  /** The games that each import added. */
  imports = new Map();
  settings = {};
  /**
   * All that is in the books, by id and in the order of recording, with what it did. A game as it
   * was settled, its corrections and its paid-now payments have a `gameId`.
   */
  facts = new Map();

  add(id, fact) {
    this.facts.set(id, { owes: {}, fund: 0, cash: 0, gameId: undefined, ...fact, id });
  }

  where = (test) => [...this.facts.values()].filter(test);
  ofKind = (...kinds) => this.where(({ kind }) => kinds.includes(kind));
  standing = () => standing(this.facts.values());
  reversalsOf = (id) => this.where(({ reverses }) => reverses === id);

  /** A write-off's reversals go with it. */
  remove(id) {
    for (const reversal of this.reversalsOf(id)) this.facts.delete(reversal.id);
    this.facts.delete(id);
  }

  /** A game's settlement and corrections. */
  postedFor = (id) => this.where(({ gameId, kind }) => gameId === id && kind !== 'payment');

  anyGame = (id) => this.games.get(id) ?? this.results.get(id);
  allGames = () => [...this.games.values(), ...this.results.values()];
  gamesIn = (...states) => [...this.games.values()].filter(({ state }) => states.includes(state));
  copyOf = (id) => [...this.games.values()].find(({ corrects }) => corrects === id);
  activePlayers = () => [...this.players.values()].filter(({ archived }) => !archived);
  canPlay = (playerId) => this.players.get(playerId)?.archived === false;
}
