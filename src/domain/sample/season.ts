import { logChanges } from '../game/logChanges';
import { replay } from '../game/replay';
import { idsIn } from '../game/table';
import { balanceOf } from '../ledger/bounds';
import { recordPayment } from '../ledger/payment';
import type { Pen } from '../ledger/postings';
import { moveFund } from '../ledger/welfare';
import { fractionOf, magnitude, sumPaise } from '../money/paise';
import type { LedgerEntry } from '../records/ledger';
import type { Change } from '../records/changes';
import type { Group } from '../records/people';
import type { GameType } from '../records/rules';
import { emptyBooks, type BookTable, type Books } from '../records/collections';
import { LEADER_TAKES_ALL } from '../settlement/outcome';
import { settleGame } from '../settlement/settle';
import { dice, type Dice } from './dice';
import { legal, playSampleGame, sampleRules } from './sampleGame';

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

/** Books being written by the real rules, with no database under them. */
function notebook(roll: Dice) {
  const books = emptyBooks();
  const open = new Map<string, LedgerEntry[]>();
  const openOf = (playerId: string | null) => open.get(playerId ?? '') ?? [];
  function write(changes: Change[]) {
    for (const change of changes) {
      if (change.op === 'remove') continue;
      // The only update that the sample makes is to the game that it has just added.
      if (change.op === 'update') books.games.pop();
      (books[change.table as BookTable] as unknown[]).push(change.record);
      if (change.table !== 'ledgerEntries') continue;
      const entries = [...openOf(change.record.playerId), change.record];
      open.set(change.record.playerId, balanceOf(entries) === 0 ? [] : entries);
    }
  }
  const pen = (now: number): Pen => ({
    now,
    newId: roll.id,
    ledgerSeq: books.ledgerEntries.length + 1,
    welfareSeq: books.welfareEntries.length + 1,
  });
  return { books, openOf, write, pen, roll };
}

type Notebook = ReturnType<typeof notebook>;

function addPeople({ books, roll }: Notebook, count: number, createdAt: number) {
  books.players = Array.from({ length: count }, (_, place) => {
    const repeat = Math.floor(place / NAMES.length);
    const initial = repeat === 0 ? '' : ` ${repeat.toString(36).toUpperCase()}`;
    const name = `${NAMES[place % NAMES.length]}${initial}`;
    return { id: roll.id(), name, archived: false, upiId: null, createdAt };
  });
  const ids = books.players.map((player) => player.id);
  const groups = Math.max(1, Math.min(GROUP_NAMES.length, Math.floor(count / NAMES.length)));
  books.groups = GROUP_NAMES.slice(0, groups).map((name, place) => {
    const playerIds = ids.filter((_, index) => index % groups === place);
    return { id: roll.id(), name, playerIds, rules: {} };
  });
}

function addGame(book: Notebook, group: Group, playerIds: string[], start: number): number {
  const { books, roll } = book;
  const type = roll.pick(TYPES);
  const rules = sampleRules(type, roll);
  const setup = {
    id: roll.id(),
    type,
    rules,
    playerIds,
    firstDealerId: roll.pick(playerIds),
    groupId: group.id,
  };
  // Points games make up for short pools, which holds the average at twelve rounds.
  const owed = (books.games.length + 1) * ROUNDS_A_GAME - books.rounds.length;
  const rounds = type === 'points' ? Math.min(LONGEST_GAME, Math.max(4, owed)) : LONGEST_GAME;
  const log = playSampleGame(setup, rounds, start, roll);
  book.write(logChanges(null, log));

  const split =
    idsIn(replay(log).table).length > 1 ? ({ method: 'equal' } as const) : LEADER_TAKES_ALL;
  const payers = playerIds.filter(() => roll.chance(20));
  const paidNow = Object.fromEntries(payers.map((playerId) => [playerId, 'cash' as const]));
  const pen = book.pen(log.game.updatedAt);
  book.write(legal(settleGame(log, { settlementId: roll.id(), split, paidNow }, pen)));
  return log.game.updatedAt;
}

function addPayment(book: Notebook, playerId: string, date: number) {
  const { roll, openOf } = book;
  const balance = balanceOf(openOf(playerId));
  const amount = fractionOf(magnitude(balance), 1, roll.chance(80) ? 1 : 2);
  if (amount === 0) return;
  const [fromId, toId] = balance > 0 ? [playerId, null] : [null, playerId];
  const method = roll.pick(['cash', 'upi'] as const);
  const payment = { id: roll.id(), fromId, toId, amount, method, date, note: '' };
  const open = { from: openOf(fromId), to: openOf(toId) };
  book.write(legal(recordPayment(payment, open, book.pen(date))));
}

function spendWelfare(book: Notebook, date: number) {
  const fund = sumPaise(book.books.welfareEntries.map((entry) => entry.amount));
  const reason = book.roll.pick(['New decks', 'Tea and snacks', 'Festival sweets']);
  const movement = {
    id: book.roll.id(),
    kind: 'withdrawal',
    amount: fractionOf(fund, 1, 4),
    reason,
    date,
  } as const;
  if (movement.amount > 0) book.write(legal(moveFund(movement, fund, book.pen(date))));
}

interface Season {
  seed: number;
  games: number;
  /** Two or more. */
  players: number;
  /** The last night begins a day before this. */
  endsAt: number;
}

/** Made-up books that pass the audit: five games a night, about two nights a week. */
export function generateSeason({ seed, games, players, endsAt }: Season): Books {
  const book = notebook(dice(seed));
  const { books, roll } = book;
  const nights = Math.ceil(games / GAMES_A_NIGHT);
  const startOf = (night: number) =>
    endsAt - (1 + Math.floor((nights - 1 - night) * 3.65)) * DAY_MS;
  addPeople(book, players, startOf(0));

  for (let night = 0; night < nights; night += 1) {
    const group = roll.pick(books.groups);
    const present = roll.some(
      group.playerIds,
      Math.min(group.playerIds.length, roll.between(4, 6)),
    );
    let now = startOf(night);
    while (books.games.length < Math.min(games, (night + 1) * GAMES_A_NIGHT)) {
      now = addGame(book, group, present, now) + 5 * MINUTE_MS;
    }
    for (const playerId of present) if (roll.chance(60)) addPayment(book, playerId, now);
    if (night % 4 === 3) spendWelfare(book, now);
  }
  return books;
}
