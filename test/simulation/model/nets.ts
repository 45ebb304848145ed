import { total } from './ledger';
import { hasPrize, isDeals, pointsOf, roundsOf, tableOf } from './game';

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

/** Those who may be paid the prize: whoever is still in, and in Deals only those with most chips. */
export function claimantsOf(game, table = tableOf(game)) {
  const most = Math.max(...table.stillIn().map(table.totalOf));
  return table.stillIn().filter((id) => !isDeals(game) || table.totalOf(id) === most);
}

/** The one claimant with the lowest total, or null on a tie. */
export function leaderOf(game) {
  const [leader, tied] = lowestOf(tableOf(game), claimantsOf(game));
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

/** What each claimant gets, or false where the split is not allowed. */
function prizePayouts(game, table, { method, winnerId, amounts }) {
  const [claimants, prize] = [claimantsOf(game, table), prizeOf(game)];
  if (method === 'winner') {
    const winners = winnerId ? [winnerId] : lowestOf(table, claimants);
    return winners.length === 1 && claimants.includes(winners[0]) && shared(prize, winners);
  }
  if (claimants.length < 2) return false;
  if (method === 'equal') return shared(prize, claimants);
  if (isDeals(game)) return false;
  if (method === 'manual') {
    const shares = each(claimants, (id) => amounts[id] ?? 0);
    const isWhole = sumOf(shares) === prize && Math.min(...Object.values(shares)) >= 0;
    return prize > 0 && isWhole && shares;
  }
  // A friendly offers what it would for a stake of ₹1.
  const forARupee = { ...game, rules: { ...game.rules, buyIn: 100, welfareMode: 'none' } };
  return (game.rules.buyIn > 0 || byDrops(forARupee, table)) && byDrops(game, table);
}

/** The points that a player is up on all the others, over the rounds that they played together. */
const differencesOf = (game, id) =>
  total(
    roundsOf(game)
      .filter(({ marks }) => id in marks)
      .flatMap(({ marks }) =>
        Object.values(marks).map(
          (mark) => pointsOf(game.rules, mark) - pointsOf(game.rules, marks[id]),
        ),
      ),
  );

/** The pot less its welfare, shared in proportion to these points. */
function inProportion(rules, pot, points) {
  const whole = BigInt(pot) * 100_00n;
  const welfare = {
    none: 0n,
    percent: BigInt(pot) * BigInt(rules.welfareValue),
    fixed: BigInt(Math.min(pot, rules.welfareValue)) * 100_00n,
  }[rules.welfareMode];
  return each(Object.keys(points), (id) =>
    Number(((whole - welfare) * BigInt(points[id])) / BigInt(sumOf(points)) / 100_00n),
  );
}

function pointsMoney(game, table) {
  const { rules, order } = game;
  const cost = (points) => Math.round((points * rules.pointValue) / 100);
  if (rules.pointsMethod === 'lowestTotal') {
    const winners = lowestOf(table, order);
    const paid = each(order, (id) => (winners.includes(id) ? 0 : cost(table.totalOf(id))));
    return { paid, won: shared(kept(rules, sumOf(paid)), winners) };
  }
  if (rules.pointsMethod === 'pairwise') {
    const points = each(order, (id) => differencesOf(game, id));
    const paid = each(order, (id) => (points[id] < 0 ? cost(-points[id]) : 0));
    const above = Object.fromEntries(Object.entries(points).filter(([, up]) => up > 0));
    return { paid, won: inProportion(rules, sumOf(paid), above) };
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

/** Everything rounds down, and then each unit left over goes to the largest remainder. */
function rounded({ rules: { roundTo }, order }, table, net) {
  const WELFARE = Symbol('welfare');
  const exact = { ...net, [WELFARE]: -sumOf(net) };
  const parties = [WELFARE, ...order.toSorted((a, b) => table.totalOf(a) - table.totalOf(b))];
  const result = each(parties, (id) => Math.floor(exact[id] / roundTo) * roundTo);
  const waiting = parties.toSorted((a, b) => exact[b] - result[b] - (exact[a] - result[a]));
  while (sumOf(result) + result[WELFARE] < 0) result[waiting.shift()] += roundTo;
  return each(order, (id) => result[id]);
}

/** Each player's net in seat order, or nothing where the split is not allowed. */
export function nets(game, split) {
  const table = tableOf(game);
  const { paid, won } = hasPrize(game)
    ? { paid: buyIns(game, table), won: prizePayouts(game, table, split) }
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
  return game.rules.roundTo ? rounded(game, table, net) : net;
}
