import { recordExpense } from '../src/actions/expenses';
import { savePlayer } from '../src/actions/players';
import { moveFund } from '../src/actions/welfare';
import { bookkeeper } from './bookkeeper';

export const ODD_NAMES = { A: 'రమేష్', B: 'Rao, "Anna"', C: '=SUM(A1)', D: '<b>' };

/** A book that opens May 2026 with dues from April, has one of everything in May, and goes on in June. */
export async function monthOfEverything() {
  const books = await bookkeeper('ABCDE');
  const { at, game, pay, record } = books;
  const welfare = { welfareMode: 'fixed', welfareValue: 10_00 };
  for (const [id, name] of Object.entries(ODD_NAMES)) await books.run(savePlayer, { id, name });
  at('2026-04-30T21:00');
  const inApril = await game([[0, 20, 40]], welfare);
  at('2026-05-01T21:00');
  await books.open('D', 100);
  await game([[30, 0, 80]], welfare);
  await game([[0, 20, 20]], welfare);
  await books.deposit(500);
  at('2026-05-31T21:00');
  await books.correct(inApril, [books.rescore(0, [0, 25, 40])]);
  await pay('C', 'B', 12.5);
  await books.writeOff('D', 40);
  await record(recordExpense, {
    payerId: 'A',
    amount: 90_00,
    borne: { by: 'fund' },
    reason: 'Cards',
  });
  await record(moveFund, { kind: 'withdrawal', amount: 15_00, reason: '<i>Tea & snacks' });
  at('2026-06-01T12:00');
  await pay('D', null, 60);
  await books.deposit(7);
  return books;
}
