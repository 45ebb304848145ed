import { total } from './ledger';

/** Each player's entries in the order of recording. Facts that have one key count as one. */
function entriesByPlayer(model, keyOf) {
  const byPlayer = new Map([...model.players.keys()].map((id) => [id, new Map()]));
  for (const fact of model.facts.values()) {
    const key = keyOf(fact);
    for (const id in fact.owes) {
      const entries = byPlayer.get(id);
      if (entries.has(key)) entries.get(key).amount += fact.owes[id];
      else entries.set(key, { fact, amount: fact.owes[id] });
    }
  }
  return [...byPlayer].map(([id, entries]) => [id, [...entries.values()]]);
}

/** For each player, the day of the oldest of the newest entries that add up to the balance. */
export function openSince(model) {
  function since(entries) {
    const balance = total(entries.map(({ amount }) => amount));
    const byDay = new Map();
    for (const { fact, amount } of entries) {
      if (amount * balance <= 0) continue;
      const { day } = fact.gameId ? model.anyGame(fact.gameId) : fact;
      byDay.set(day, (byDay.get(day) ?? 0) + Math.abs(amount));
    }
    let missing = Math.abs(balance);
    return [...byDay.keys()].sort().findLast((day) => (missing -= byDay.get(day)) <= 0) ?? null;
  }
  const byPlayer = entriesByPlayer(model, ({ id, gameId }) => gameId ?? id);
  return new Map(byPlayer.map(([id, entries]) => [id, since(entries)]));
}

/** The payments that are against a game. */
export function paymentsAgainst(model, id) {
  const against = new Set(model.where(({ gameId }) => gameId === id));
  const keyOf = (fact) => (fact.kind === 'correction' ? fact.id : (fact.gameId ?? fact.id));
  for (const [, entries] of entriesByPlayer(model, keyOf)) {
    const uncancelled = [];
    for (const entry of entries) {
      while (uncancelled[0]?.amount * entry.amount < 0) {
        const [oldest] = uncancelled;
        if (oldest.fact.gameId === id && !entry.fact.gameId) against.add(entry.fact);
        const rest = oldest.amount + entry.amount;
        [oldest.amount, entry.amount] = rest * oldest.amount > 0 ? [rest, 0] : [0, rest];
        if (oldest.amount === 0) uncancelled.shift();
      }
      if (entry.amount !== 0) uncancelled.push(entry);
    }
  }
  return [...against].filter(({ kind }) => kind === 'payment');
}
