// The model is a naive second book. It imports nothing from the app, so the two cannot
// share a fault.

export const total = (figures) => figures.reduce((sum, figure) => sum + figure, 0);

export const dayOf = (time) => new Date(time).setHours(0, 0, 0, 0);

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

  /** A player's entries in the order of recording, each game less its paid-now payment. */
  entriesOf(playerId) {
    const entries = new Map();
    for (const [id, { owes, paidNowFor, ...fact }] of this.facts) {
      if (!owes[playerId]) continue;
      if (paidNowFor) entries.get(paidNowFor).amount += owes[playerId];
      else entries.set(id, { ...fact, id, amount: owes[playerId] });
    }
    return [...entries.values()];
  }

  /** The day of the oldest of the newest entries that add up to the balance. */
  openSince(playerId) {
    const balance = this.balance(playerId);
    const statement = this.entriesOf(playerId)
      .filter(({ amount }) => amount * balance > 0)
      .map((entry) => ({ ...entry, day: dayOf(entry.date) }))
      .sort((a, b) => a.day - b.day || +!a.isOpening - +!b.isOpening);
    let [missing, since] = [Math.abs(balance), null];
    while (missing > 0) {
      const { amount, day } = statement.pop();
      [missing, since] = [missing - Math.abs(amount), day];
    }
    return since;
  }

  /** The later entries that cancel a game's entry for one player, wholly or in part. */
  cancellersOf(gameId, playerId) {
    const entries = this.entriesOf(playerId);
    return entries.filter((entry, place) => {
      let cancelsIt = false;
      for (const older of entries.slice(0, place)) {
        if (older.amount * entry.amount >= 0) continue;
        const rest = older.amount + entry.amount;
        [older.amount, entry.amount] = rest * older.amount > 0 ? [rest, 0] : [0, rest];
        cancelsIt ||= older.id === gameId;
      }
      return cancelsIt;
    });
  }

  /** The ids of the payments and write-offs that are against a game. */
  blockersOf(gameId) {
    const game = this.facts.get(gameId);
    if (game?.kind !== 'game') return [];
    const paidNow = this.idsOf('payment').filter((id) => this.facts.get(id).paidNowFor === gameId);
    const later = Object.keys(game.owes)
      .flatMap((playerId) => this.cancellersOf(gameId, playerId))
      .filter(({ kind, isOpening }) => kind !== 'game' && !isOpening);
    return [...new Set([...paidNow, ...later.map(({ id }) => id)])];
  }

  canRemove = (id) => this.fund() >= this.facts.get(id).fund && this.blockersOf(id).length === 0;

  gamesIn = (...states) => [...this.games.values()].filter(({ state }) => states.includes(state));
  activePlayers = () => [...this.players.values()].filter(({ archived }) => !archived);
  canPlay = (playerId) => this.players.get(playerId)?.archived === false;
}

export const holderOf = (name, named) => named.find((other) => sameName(other.name, name));

export const isFreeName = (id, name, named) =>
  name.trim().length >= 1 && name.trim().length <= 30 && (holderOf(name, named)?.id ?? id) === id;
