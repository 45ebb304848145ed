import { total } from './ledger';
import { isPool, pointsOf, roundsOf, tableOf } from './game';

const each = (ids, figure) => Object.fromEntries(ids.map((id) => [id, figure(id)]));
const sumOf = (figures) => total(Object.values(figures));
const hasWelfare = (rules) => rules.welfareMode !== 'none' && rules.welfareValue > 0;

/** What is left of some winnings once they have borne their part of the pot's welfare. */
function kept(rules, pot, winnings = pot) {
  if (!hasWelfare(rules) || pot === 0) return winnings;
  const whole = rules.welfareMode === 'percent' ? 100_00 : pot;
  return Number(
    (BigInt(winnings) * BigInt(Math.max(0, whole - rules.welfareValue))) / BigInt(whole),
  );
}

function lowestOf(table, ids) {
  const lowest = Math.min(...ids.map(table.totalOf));
  return ids.filter((id) => table.totalOf(id) === lowest);
}

export const LEADER_WINS = { method: 'winner', winnerId: null };

/** The one player still in with the lowest total, or null on a tie. */
export function leaderOf(game) {
  const table = tableOf(game);
  const [leader, tied] = lowestOf(table, table.stillIn());
  return tied ? null : leader;
}

const shared = (amount, ids) => each(ids, () => Math.floor(amount / ids.length));

const buyIns = (game, table) =>
  each(game.order, (id) => game.rules.buyIn * (1 + table.seats.get(id).reentries));

export const prizeOf = (game) => kept(game.rules, sumOf(buyIns(game, tableOf(game))));

function byDrops(game, table) {
  const { buyIn, limit, dropPenalty } = game.rules;
  const stillIn = table.stillIn();
  const drops = each(stillIn, (id) => Math.floor((limit - 1 - table.totalOf(id)) / dropPenalty));
  const extra = each(stillIn, (id) => buyIn * (drops[id] - Math.min(...Object.values(drops))));
  const rest = prizeOf(game) - sumOf(extra);
  return rest >= buyIn && each(stillIn, (id) => extra[id] + shared(rest, stillIn)[id]);
}

/** What each player still in gets, or false where the split is not allowed. */
function poolPayouts(game, table, { method, winnerId, amounts }) {
  const [stillIn, prize] = [table.stillIn(), prizeOf(game)];
  if (method === 'winner') {
    const winners = winnerId ? [winnerId] : lowestOf(table, stillIn);
    return winners.length === 1 && stillIn.includes(winners[0]) && shared(prize, winners);
  }
  if (stillIn.length < 2) return false;
  if (method === 'equal') return shared(prize, stillIn);
  if (method === 'manual') {
    const shares = each(stillIn, (id) => amounts[id] ?? 0);
    const isWhole = sumOf(shares) === prize && Math.min(...Object.values(shares)) >= 0;
    return prize > 0 && isWhole && shares;
  }
  // A friendly offers what it would for a stake of ₹1.
  const forARupee = { ...game, rules: { ...game.rules, buyIn: 100, welfareMode: 'none' } };
  return (game.rules.buyIn > 0 || byDrops(forARupee, table)) && byDrops(game, table);
}

function pointsMoney(game, table) {
  const { rules, order } = game;
  const cost = (points) => Math.round((points * rules.pointValue) / 100);
  if (rules.pointsMethod === 'lowestTotal') {
    const winners = lowestOf(table, order);
    const paid = each(order, (id) => (winners.includes(id) ? 0 : cost(table.totalOf(id))));
    return { paid, won: shared(kept(rules, sumOf(paid)), winners) };
  }
  const [paid, won] = [each(order, () => 0), {}];
  for (const { marks } of roundsOf(game)) {
    const winner = order.find((id) => marks[id] === 0);
    for (const id in marks) {
      paid[id] += cost(pointsOf(rules, marks[id]));
      won[winner] = (won[winner] ?? 0) + cost(pointsOf(rules, marks[id]));
    }
  }
  return { paid, won: each(Object.keys(won), (id) => kept(rules, sumOf(paid), won[id])) };
}

/** Each player's net in seat order, or nothing where the split is not allowed. */
export function nets(game, split) {
  const table = tableOf(game);
  const { paid, won } = isPool(game)
    ? { paid: buyIns(game, table), won: poolPayouts(game, table, split) }
    : pointsMoney(game, table);
  if (!won) return undefined;
  const net = each(game.order, (id) => (won[id] ?? 0) - paid[id]);
  if (!hasWelfare(game.rules)) {
    const [lowest] = lowestOf(
      table,
      game.order.filter((id) => id in won),
    );
    net[lowest] -= sumOf(net);
  }
  return net;
}
