/** A naive second set of books. It imports nothing from the app, so the two cannot share a fault. */
export class Model {
  /** Each settled game, payment, adjustment or fund movement, by id, with what it did. */
  facts = new Map();

  add(id, { owes = {}, fund = 0, cash = 0, ...rest }) {
    this.facts.set(id, { owes, fund, cash, ...rest });
  }

  idsOf = (kind) => [...this.facts].flatMap(([id, fact]) => (fact.kind === kind ? [id] : []));
  sum = (figure) => [...this.facts.values()].reduce((total, fact) => total + figure(fact), 0);
  balance = (playerId) => this.sum((fact) => fact.owes[playerId] ?? 0);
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

  canRemove = (id) =>
    this.fund() >= this.facts.get(id).fund &&
    ![...this.facts.values()].some((fact) => fact.against?.includes(id));
}

/** Plays a game's moves: rounds as `{ scores }`, and `{ reenters }`. */
export function standings({ players, rules, isPool, moves }) {
  const totals = Object.fromEntries(players.map((id) => [id, 0]));
  const stillIn = () => players.filter((id) => !isPool || totals[id] < rules.limit);
  const highest = () => Math.max(...stillIn().map((id) => totals[id]));
  for (const { scores, reenters } of moves) {
    if (reenters) totals[reenters] = highest();
    else for (const id in scores) totals[id] += scores[id];
  }
  return { totals, stillIn: stillIn(), highest: highest() };
}

/** Each player's net: a pool shared equally by those still in, or Points paid round by round. */
export function nets(game) {
  const { players, rules, isPool, moves } = game;
  const { totals, stillIn } = standings(game);
  const kept = (amount) => Math.floor((amount * (10_000 - rules.welfareValue)) / 10_000);
  const [paid, won] = [0, 1].map(() => Object.fromEntries(players.map((id) => [id, 0])));
  if (isPool) {
    for (const id of [...players, ...moves.flatMap((move) => move.reenters ?? [])])
      paid[id] += rules.buyIn;
    const pot = Object.values(paid).reduce((a, b) => a + b);
    for (const id of stillIn) won[id] = Math.floor(kept(pot) / stillIn.length);
    const lowest = stillIn.reduce((best, id) => (totals[id] < totals[best] ? id : best));
    if (rules.welfareValue === 0) won[lowest] += pot % stillIn.length;
  } else {
    for (const { scores } of moves) {
      const winner = players.find((id) => scores[id] === 0);
      for (const id of players) {
        const cost = Math.round((scores[id] * rules.pointValue) / 100);
        paid[id] += cost;
        won[winner] += cost;
      }
    }
    for (const id of players) won[id] = kept(won[id]);
  }
  return Object.fromEntries(players.map((id) => [id, won[id] - paid[id]]));
}
