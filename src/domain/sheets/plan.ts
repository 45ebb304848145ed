import type { Day } from '../days';
import { checkWithinLimit } from '../ledger/bounds';
import { netByPlayer, type PlayerAmount } from '../ledger/position';
import { LIMITS } from '../limits';
import { paise, type Paise } from '../money/paise';
import { sumOf, type Item, type ItemKind, type Note } from './reading';

/** How what was read is to go into the book. */
export interface Terms {
  /** One for each of the reading's people. */
  playerIds: readonly string[];
  alreadyPaid: boolean;
  /** Gives to welfare what the losers lost beyond the winners' gains. */
  restToWelfare: boolean;
}

/** The ids of a book's games, payments and expenses, with the day of each game that counts. */
export type Held = ReadonlyMap<string, Day | null>;

export interface Plan {
  items: Item[];
  counts: Record<ItemKind, number>;
  /** How many the book has already. */
  known: number;
  notes: Note[];
  /** What it adds to each balance, and to the fund. */
  owed: Map<string, Paise>;
  welfare: Paise;
}

/** Each player's net. Two spellings of one player become one. */
export const netsOf = ({ nets }: Item, { playerIds }: Terms): PlayerAmount[] =>
  netByPlayer(nets.map(({ person, net }) => ({ playerId: playerIds[person]!, amount: net })));

export const isPaid = (item: Item, terms: Terms): boolean =>
  terms.alreadyPaid || !!item.alreadyPaid;

export const givesWelfare = (item: Item, terms: Terms): boolean =>
  item.kind === 'result' && (!!item.hasWelfare || (terms.restToWelfare && !isPaid(item, terms)));

function faultOf(item: Item, nets: PlayerAmount[], terms: Terms): Omit<Note, 'place'> | null {
  if (nets.length < (item.played ? item.nets.length : 2))
    return { cause: 'tooFewPlayers', isLeftOut: true };
  if (item.kind !== 'result' && nets.every(({ amount }) => amount === 0))
    return { cause: 'tooFewPlayers', isLeftOut: true };
  if (item.kind === 'result' && nets.length > LIMITS.playersInResult)
    return { cause: 'tooManyPlayers', isLeftOut: true };
  if (!item.played && nets.some(({ amount }) => checkWithinLimit(amount)))
    return { cause: 'tooLarge', isLeftOut: true };
  const amount = paise(sumOf(item.nets));
  if (amount === 0 || (amount < 0 && givesWelfare(item, terms))) return null;
  return { cause: 'doesNotAddUp', amount, isLeftOut: !isPaid(item, terms) };
}

/** A game that the sheet lacks may be one of its nights, with other figures. */
function daysOfOtherGames(read: readonly Item[], held: Held) {
  const ids = new Set(read.map(({ id }) => id));
  return new Set([...held].flatMap(([id, day]) => (ids.has(id) ? [] : day)));
}

/** What an import would add. Once all is paid, payments and expenses have nothing left to move. */
export function planImport(read: readonly Item[], terms: Terms, held: Held): Plan {
  const busyDays = daysOfOtherGames(read, held);
  const counts = { result: 0, payment: 0, expense: 0 };
  const plan: Plan = { items: [], counts, known: 0, notes: [], owed: new Map(), welfare: paise(0) };
  for (const item of read) {
    const { id, kind, place, day } = item;
    if (held.has(id)) plan.known += 1;
    if (held.has(id) || (terms.alreadyPaid && kind !== 'result')) continue;
    const nets = netsOf(item, terms);
    const fault = faultOf(item, nets, terms);
    if (fault) plan.notes.push({ ...fault, place });
    if (fault?.isLeftOut) continue;
    if (kind === 'result' && busyDays.has(day))
      plan.notes.push({ cause: 'dayHasGames', place, isLeftOut: false });

    plan.items.push(item);
    counts[kind] += 1;
    // A game with rounds is paid through the cash box, which keeps its welfare.
    if (item.played || !isPaid(item, terms)) plan.welfare = paise(plan.welfare - sumOf(item.nets));
    for (const { playerId, amount } of isPaid(item, terms) ? [] : nets)
      plan.owed.set(playerId, paise((plan.owed.get(playerId) ?? 0) - amount));
  }
  return plan;
}
