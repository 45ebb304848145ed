import { play, valueOf, withTotals } from '../../../test/play';
import { arrangeSeats, chooseDealer } from './dealer';
import { replay } from './replay';
import { dealerOf } from './table';

const dealer = (log) => dealerOf(log.game, replay(log).table);
const choose = (log, playerId) => valueOf(chooseDealer(log, { playerId }, 1));
const pool = () => withTotals('pool101', { A: 9, B: 8, C: 7, D: 110 });

test.each([
  ['A', 'B'],
  ['B', 'C'],
  ['C', 'E'],
  ['E', 'A'],
])('%s can be given the deal, even a late joiner, and it moves on to %s', (chosen, next) => {
  const log = choose(play(pool(), 'join E'), chosen);
  expect(dealer(log)).toBe(chosen);
  expect(dealer(play(log, { A: 0, B: 2, C: 2, E: 2 }))).toBe(next);
});

test('a player who is out cannot deal, and one who leaves passes the deal on', () => {
  expect(chooseDealer(pool(), { playerId: 'D' }, 1).refusal.code).toBe('notSeated');
  expect(dealer(play(choose(pool(), 'B'), 'leave B'))).toBe('C');
});

test.each(['CBAD', 'DACB', 'BADC'])('the seats %s leave the deal where it was', (seats) => {
  const seating = { playerIds: [...seats], firstDealerId: 'A' };
  expect(dealer(valueOf(arrangeSeats(pool(), seating, 1)))).toBe(dealer(pool()));
});
