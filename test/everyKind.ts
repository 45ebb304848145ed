import { beginCorrection, reseat, voidGame } from '../src/actions/correctGame';
import { recordExpense } from '../src/actions/expenses';
import { saveGroup } from '../src/actions/groups';
import { saveDraft } from '../src/actions/play';
import { savePlayer } from '../src/actions/players';
import { recordResult } from '../src/actions/results';
import { bookkeeper } from './bookkeeper';

/** A small book in which D is named by every kind of record, and has never sat with C. */
export async function bookOfEveryKind() {
  const books = await bookkeeper('ABCD');
  const { run, record, game } = books;
  await run(savePlayer, { id: 'D', name: 'Dev', upiId: 'dev@bank' });
  await record(saveGroup, { name: 'Club', playerIds: [...'ACD'] });
  await books.deposit(500);
  await books.open('D', 25);

  const mended = await game([[0, 20, 40]], {
    seats: 'ABD',
    paid: 'BD',
    welfareMode: 'percent',
    welfareValue: 5_00,
  });
  await books.correct(mended, [books.rescore(0, [0, 20, 60], 'ABD')]);
  await books.correct(mended, [[reseat, { seat: 2, playerId: 'C' }]], { paymentsStayWith: ['D'] });
  const voided = await game([[70, 0]], { seats: 'DA' });
  await books.writeOff('D', 10);
  await books.writeOff('D', 5, 'C');
  await books.writeOff('A', 5, 'D');
  await run(voidGame, { gameId: voided });

  await books.pay('C', 'D', 7, { asAdvance: true });
  await books.pay('D', 'A', 9, { asAdvance: true });
  await record(recordExpense, {
    payerId: 'D',
    amount: 100_00,
    borne: { by: 'equal', playerIds: [...'BCD'] },
  });
  const nets = [
    { playerId: 'D', net: 30_00 },
    { playerId: 'B', net: -30_00 },
  ];
  await record(recordResult, { day: '2026-05-01', name: '', type: null, nets, alreadyPaid: false });

  const gameId = await run(beginCorrection, { gameId: mended });
  await run(reseat, { gameId, seat: 2, playerId: 'D' });
  await run(saveDraft, { gameId, roundId: 'next', entries: { D: { kind: 'drop' } } });
  return books;
}
