import { dayOf } from '../days';
import type { GameSetup } from '../game/lifecycle';
import { logChanges } from '../game/logChanges';
import { variantOf } from '../game/variants';
import { enter } from '../ledger/enter';
import { paymentFrom } from '../ledger/payment';
import { fundMovementFrom } from '../ledger/welfare';
import { fractionOf } from '../money/paise';
import { newPlayer } from '../people';
import type { GameType } from '../records/rules';
import type { Book } from '../records/collections';
import { LEADER_TAKES_ALL, prizeOf } from '../settlement/outcome';
import { settleGame } from '../settlement/settle';
import { dice, type Dice } from './dice';
import type { PaymentHabit } from './habits';
import { notebook, type Notebook } from './notebook';
import { legal, playSampleGame, sampleHouseRules, sampleRules } from './sampleGame';

const NAMES = ['Asha', 'Ravi', 'Meena', 'Kiran', 'Farhan', 'Lakshmi', 'Joseph', 'Harpreet'];
const GROUP_NAMES = ['Friday table', 'Family', 'Office', 'Club', 'Neighbours'];
const TYPES: GameType[] = [
  'pool101',
  'pool101',
  'pool201',
  'pool201',
  'pool51',
  'points',
  'points',
  'single',
];
const GAMES_A_NIGHT = 5;
const ROUNDS_A_GAME = 12;
const LONGEST_GAME = 30;
const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;

function addPeople({ book, roll }: Notebook, count: number, createdAt: number) {
  book.players = Array.from({ length: count }, (_, place) => {
    const repeat = Math.floor(place / NAMES.length);
    const initial = repeat === 0 ? '' : ` ${repeat.toString(36).toUpperCase()}`;
    const name = `${NAMES[place % NAMES.length]}${initial}`;
    return newPlayer(roll.id(), name, createdAt);
  });
  const ids = book.players.map((player) => player.id);
  const groups = Math.max(1, Math.min(GROUP_NAMES.length, Math.floor(count / NAMES.length)));
  book.groups = GROUP_NAMES.slice(0, groups).map((name, place) => {
    const playerIds = ids.filter((_, index) => index % groups === place);
    return { id: roll.id(), name, playerIds, rules: {} };
  });
}

/** The games that a season draws on. One that goes into a format 1 file has only release 1's. */
const WAYS = {
  all(roll) {
    const type = roll.pick([...TYPES, 'points', 'deals'] as const);
    return { type, rules: { ...sampleRules(type, roll), ...sampleHouseRules(type, roll) } };
  },
  release1(roll) {
    const type = roll.pick(TYPES);
    return { type, rules: sampleRules(type, roll) };
  },
} satisfies Record<string, (roll: Dice) => Pick<GameSetup, 'type' | 'rules'>>;

function addGame(
  keeper: Notebook,
  chosen: Omit<GameSetup, 'id' | 'firstDealerId'>,
  start: number,
): number {
  const { book, roll } = keeper;
  const { type, playerIds } = chosen;
  const setup = { ...chosen, id: roll.id(), firstDealerId: roll.pick(playerIds) };
  // Points games make up for short pools, which holds the average at twelve rounds.
  const owed = (book.games.length + 1) * ROUNDS_A_GAME - book.rounds.length;
  const rounds = variantOf(type).eliminates
    ? LONGEST_GAME
    : Math.min(LONGEST_GAME, Math.max(4, owed));
  const log = playSampleGame(setup, rounds, start, roll);
  keeper.write(logChanges(null, log));

  const split = prizeOf(log)?.splits.includes('equal')
    ? ({ method: 'equal' } as const)
    : LEADER_TAKES_ALL;
  const payers = playerIds.filter((id) => roll.chance(keeper.payerOf(id).paysNow));
  const paidNow = Object.fromEntries(payers.map((playerId) => [playerId, 'cash' as const]));
  const stamp = keeper.stamp(log.game.updatedAt);
  keeper.write(legal(settleGame(log, { settlementId: roll.id(), split, paidNow }, stamp)));
  return log.game.updatedAt;
}

function addPayment(keeper: Notebook, playerId: string, now: number) {
  const { roll, balanceOf } = keeper;
  const balance = balanceOf(playerId);
  const amount = keeper.payerOf(playerId).amountFor(balance, roll);
  if (amount === 0) return;
  const [fromId, toId] = balance > 0 ? [playerId, null] : [null, playerId];
  const method = roll.pick(['cash', 'upi'] as const);
  const payment = { id: roll.id(), fromId, toId, amount, method, day: dayOf(now), note: '' };
  const record = legal(paymentFrom(payment, keeper.position));
  keeper.write(enter({ kind: 'payment', record }, keeper.stamp(now)));
}

function spendWelfare(keeper: Notebook, now: number) {
  const reason = keeper.roll.pick(['New decks', 'Tea and snacks', 'Festival sweets']);
  const movement = {
    id: keeper.roll.id(),
    kind: 'withdrawal',
    amount: fractionOf(keeper.position.fund, 1, 4),
    reason,
    day: dayOf(now),
  } as const;
  if (movement.amount === 0) return;
  const record = legal(fundMovementFrom(movement, keeper.position));
  keeper.write(enter({ kind: 'fundMovement', record }, keeper.stamp(now)));
}

interface Season {
  seed: number;
  games: number;
  /** Two or more. */
  players: number;
  /** The last night begins a day before this. */
  endsAt: number;
  habit?: PaymentHabit;
  ways?: keyof typeof WAYS;
}

/** Five games a night, about two nights a week. */
export function playSeason(season: Season): Notebook {
  const { seed, games, players, endsAt, habit = 'exact', ways = 'all' } = season;
  const keeper = notebook(dice(seed), habit);
  const { book, roll } = keeper;
  const nights = Math.ceil(games / GAMES_A_NIGHT);
  const startOf = (night: number) =>
    endsAt - (1 + Math.floor((nights - 1 - night) * 3.65)) * DAY_MS;
  addPeople(keeper, players, startOf(0));

  for (let night = 0; night < nights; night += 1) {
    const group = roll.pick(book.groups);
    const present = roll.some(
      group.playerIds,
      Math.min(group.playerIds.length, roll.between(4, 6)),
    );
    let now = startOf(night);
    while (book.games.length < Math.min(games, (night + 1) * GAMES_A_NIGHT)) {
      const chosen = { ...WAYS[ways](roll), playerIds: present, groupId: group.id };
      now = addGame(keeper, chosen, now) + 5 * MINUTE_MS;
    }
    for (const playerId of present) if (roll.chance(60)) addPayment(keeper, playerId, now);
    if (night % 4 === 3) spendWelfare(keeper, now);
  }
  return keeper;
}

/** A made-up book that passes the audit. */
export const generateSeason = (season: Season): Book => playSeason(season).book;
