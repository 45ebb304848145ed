// The model is a naive second set of books. It imports nothing from the app, so the two cannot
// share a fault.

export const total = (figures) => figures.reduce((sum, figure) => sum + figure, 0);

const sameName = (a, b) =>
  a.trim().normalize().toLowerCase() === b.trim().normalize().toLowerCase();

export class Model {
  players = new Map();
  groups = new Map();
  games = new Map();
  settings = {};
  /** Each settled game, payment, adjustment or fund movement, by id, with what it did. */
  facts = new Map();

  add(id, { owes = {}, fund = 0, cash = 0, ...rest }) {
    this.facts.set(id, { owes, fund, cash, ...rest });
  }

  idsOf = (kind) => [...this.facts].flatMap(([id, fact]) => (fact.kind === kind ? [id] : []));
  sum(figure) {
    let sum = 0;
    for (const fact of this.facts.values()) sum += figure(fact);
    return sum;
  }

  balance = (playerId) => this.sum((fact) => fact.owes[playerId] ?? 0);
  gamesSettled = (playerId) => this.sum((fact) => +(fact.kind === 'game' && playerId in fact.owes));
  fund = () => this.sum((fact) => fact.fund);
  /** Counted as notes go in and out of the box, and never from the balances. */
  cash = () => this.sum((fact) => fact.cash);

  /** The games that a player has money in since their balance was last zero. */
  openGames(playerId) {
    let [balance, games] = [0, []];
    for (const [id, { kind, owes }] of this.facts) {
      if (!owes[playerId]) continue;
      balance += owes[playerId];
      games = balance === 0 ? [] : [...games, ...(kind === 'game' ? [id] : [])];
    }
    return games;
  }

  blockersOf = (gameId) => [...this.facts].filter(([, fact]) => fact.against?.includes(gameId));
  canRemove = (id) => this.fund() >= this.facts.get(id).fund && this.blockersOf(id).length === 0;

  gamesIn = (...states) => [...this.games.values()].filter(({ state }) => states.includes(state));
  activePlayers = () => [...this.players.values()].filter(({ archived }) => !archived);
  canPlay = (playerId) => this.players.get(playerId)?.archived === false;
}

export const holderOf = (name, named) => named.find((other) => sameName(other.name, name));

export const isFreeName = (id, name, named) =>
  name.trim().length >= 1 && name.trim().length <= 30 && (holderOf(name, named)?.id ?? id) === id;
