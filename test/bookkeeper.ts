import { writeOff, recordOpeningBalances } from '../src/actions/adjustments';
import { beginCorrection, saveCorrection } from '../src/actions/correctGame';
import { recordPayment } from '../src/actions/payments';
import { addRound, correctRound, endGame } from '../src/actions/play';
import { preview } from '../src/actions/preview';
import { settleGame } from '../src/actions/settleGame';
import { moveFund } from '../src/actions/welfare';
import { readBook } from '../src/db/bulk';
import { readAgainst } from '../src/db/queries/against';
import { readBalances, readBooked } from '../src/db/queries/booked';
import { readDatedAccounts } from '../src/db/queries/ledger';
import { readStatement } from '../src/db/queries/statement';
import { readFund } from '../src/db/queries/welfare';
import { audit } from '../src/domain/audit/audit';
import { LEADER_TAKES_ALL } from '../src/domain/settlement/outcome';
import { entries, valueOf } from './play';
import { scorekeeper } from './scorekeeper';

const inPaise = (rupees) => Math.round(rupees * 100);

/**
 * A scorekeeper for tests of money, which start at noon on 20 May 2026 and count in rupees. Every
 * action that it runs must do just what its preview said, and leave a book that passes the audit.
 */
export async function bookkeeper(players = 'ABC') {
  const keeper = await scorekeeper(players);
  const { db, context, newId } = keeper;
  keeper.at('2026-05-20T12:00');

  async function run(action, input) {
    const foreseen = action.decide && valueOf(await preview(context, action, input));
    const { balances } = await readBalances(db);
    const value = await keeper.run(action, input);
    if (foreseen) {
      const moved = foreseen.balances.map(({ playerId, after }) => [playerId, after]);
      const expected = { balances: new Map([...balances, ...moved]), fund: foreseen.fund.after };
      expect(await readBalances(db)).toEqual(expected);
    }
    expect(audit(await readBook(db))).toBeNull();
    return value;
  }

  async function record(action, input) {
    const id = newId();
    await run(action, { id, reason: 'Why', ...input });
    return id;
  }

  const scored = (seats, scores) =>
    entries(Object.fromEntries(scores.map((score, seat) => [seats[seat], score])));

  return {
    ...keeper,
    run,
    record,
    preview: async (action, input) => valueOf(await preview(context, action, input)),

    /** Plays and settles rounds of scores by seat: by default, Points at ₹1 among A, B and C. */
    async game(
      rounds,
      {
        type = 'points',
        seats = 'ABC',
        paid = '',
        day = undefined,
        split = LEADER_TAKES_ALL,
        ...rules
      } = {},
    ) {
      const setup = { playerIds: [...seats], firstDealerId: seats[0], day };
      const gameId = await keeper.start(type, { pointValue: 10_000, ...rules }, setup);
      for (const scores of rounds)
        await keeper.run(addRound, { gameId, roundId: newId(), entries: scored(seats, scores) });
      await keeper.run(endGame, { gameId });
      const paidNow = Object.fromEntries([...paid].map((playerId) => [playerId, 'cash']));
      await run(settleGame, { gameId, settlementId: newId(), split, paidNow });
      return gameId;
    },

    /** Makes each of these moves on a copy of the game, and saves it. */
    async correct(gameId, moves, saving = {}) {
      const copyId = await run(beginCorrection, { gameId });
      for (const [action, input] of moves) await run(action, { ...input, gameId: copyId });
      await run(saveCorrection, { copyId, ...saving });
    },
    rescore: (roundIndex, scores, seats = 'ABC') => [
      correctRound,
      { roundIndex, entries: scored(seats, scores) },
    ],

    pay: (fromId, toId, rupees, more = {}) =>
      record(recordPayment, {
        fromId,
        toId,
        amount: inPaise(rupees),
        method: 'cash',
        note: '',
        ...more,
      }),
    writeOff: (playerId, rupees, bearerId = null) =>
      record(writeOff, { playerId, bearerId, amount: inPaise(rupees) }),
    deposit: (rupees) => record(moveFund, { kind: 'deposit', amount: inPaise(rupees) }),
    async open(playerId, rupees, day = undefined) {
      const balances = [{ playerId, amount: inPaise(rupees) }];
      return `${await record(recordOpeningBalances, { balances, fund: 0, day })}.0`;
    },

    fund: async () => (await readFund(db)) / 100,
    stored: async (id) => (await readBooked(db, id))?.record,
    against: async (id) => readAgainst(db, await readBooked(db, id)),
    openSince: async (playerId) => (await readDatedAccounts(db, playerId))[0].openSince,
    /** The earliest line first, each as its day, event, amount and balance. */
    statement: async (playerId) =>
      (await readStatement(db, playerId, 100))
        .map(
          ({ day, event, amount, balance }) =>
            `${day.slice(5)} ${event} ${amount / 100} = ${balance / 100}`,
        )
        .reverse(),
  };
}
