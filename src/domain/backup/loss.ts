import { FIRST_DAY, type Day } from '../days';
import type { Account } from '../ledger/account';
import { ZERO, type Paise } from '../money/paise';
import type { Player } from '../records/people';
import type { Contents } from './contents';

type Dated = [id: string, day: Day, ...more: number[]];

/** The book on the device, as far as it is compared with a file. */
export interface Held {
  games: [id: string, day: Day, updatedAt: number][];
  payments: Dated[];
  others: Dated[];
  players: Player[];
  accounts: Account[];
  fund: Paise;
}

export const NOTHING_HELD: Held = {
  games: [],
  payments: [],
  others: [],
  players: [],
  accounts: [],
  fund: ZERO,
};

export interface Missing {
  count: number;
  latest: Day;
}

interface Move {
  before: Paise;
  after: Paise;
}

export interface Loss {
  countsHere: Record<'players' | 'games' | 'payments', number>;
  /** Here, and not in the file. */
  games: Missing;
  payments: Missing;
  others: Missing;
  /** In the file too, but not as they stand here. */
  changedGames: number;
  /** Those that change, the largest change first. */
  balances: (Move & { playerId: string; name: string })[];
  fund: Move;
}

const tally = (records: Dated[]): Missing => ({
  count: records.length,
  latest: records.reduce((latest, [, day]) => (day > latest ? day : latest), FIRST_DAY),
});

const notIn = (ids: { has(id: string): boolean }, records: Dated[]) =>
  tally(records.filter(([id]) => !ids.has(id)));

const sizeOf = ({ before, after }: Move) => Math.abs(after - before);

/** Goes by ids, since dates can be typed and clocks can be wrong. */
export function lossFrom(held: Held, file: Contents): Loss {
  const { games } = held;
  const here = new Map(held.accounts.map(({ playerId, balance }) => [playerId, balance]));
  const everyone = new Map<string, { name: string }>(file.accounts);
  for (const player of held.players) everyone.set(player.id, player);
  const balances = [...everyone].map(([playerId, { name }]) => ({
    playerId,
    name,
    before: here.get(playerId) ?? ZERO,
    after: file.accounts.get(playerId)?.balance ?? ZERO,
  }));
  return {
    countsHere: {
      players: held.players.length,
      games: held.games.length,
      payments: held.payments.length,
    },
    games: notIn(file.games, games),
    payments: notIn(file.paymentIds, held.payments),
    others: notIn(file.otherIds, held.others),
    changedGames: games.filter(([id, , at]) => (file.games.get(id) ?? at) !== at).length,
    balances: balances.filter(sizeOf).sort((a, b) => sizeOf(b) - sizeOf(a)),
    fund: { before: held.fund, after: file.fund },
  };
}
