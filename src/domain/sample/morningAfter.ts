import { copyToCorrect } from '../correction/copy';
import { saveCopy } from '../correction/correct';
import { dayOf } from '../days';
import { correctRound } from '../game/correction';
import { enter, type Stamp } from '../ledger/enter';
import { expenseFrom } from '../ledger/expense';
import { paymentFrom } from '../ledger/payment';
import { paise } from '../money/paise';
import type { Entries, Game } from '../records/game';
import type { Notebook } from './notebook';
import { legal } from './sampleGame';

const DINNER = paise(1_440_00);
const BANKNOTE = 500_00;
const MISCOUNT = 20;

function shareDinner({ position, write }: Notebook, { playerIds, day }: Game, stamp: Stamp) {
  const [payerId = null] = playerIds;
  const borne = { by: 'equal', playerIds } as const;
  const dinner = { id: stamp.newId(), payerId, amount: DINNER, borne, reason: 'Dinner', day };
  write(enter({ kind: 'expense', record: legal(expenseFrom(dinner, position)) }, stamp));
}

/** One loser of the game's last round turns out to have held more. */
function recount({ book, write }: Notebook, game: Game, stamp: Stamp) {
  const ofGame = <T extends { gameId: string }>(records: T[]) =>
    records.filter(({ gameId }) => gameId === game.id);
  const settled = { game, rounds: ofGame(book.rounds), seatEvents: ofGame(book.seatEvents) };
  const { index: roundIndex, scores, kinds } = settled.rounds.at(-1)!;
  const loserId = game.playerIds.find((playerId) => kinds[playerId] === 'count');
  const entries: Entries = {};
  for (const [playerId, score] of Object.entries(scores)) {
    entries[playerId] = {
      kind: kinds[playerId]!,
      score: playerId === loserId ? score + MISCOUNT : score,
    };
  }
  const opened = copyToCorrect(settled, stamp.newId, stamp.now);
  const copy = legal(correctRound(opened, { roundIndex, entries }, stamp.now));
  const gameRecords = {
    game,
    settlement: ofGame(book.settlements)[0]!,
    results: ofGame(book.results),
    corrections: [],
    // These are rewritten only for a new day or a new player.
    posted: { ledger: [], welfare: [] },
    payments: [],
  };
  write(legal(saveCopy(gameRecords, { settled, copy }, {}, stamp)));
}

/** Whoever owes most hands over whole banknotes, and leaves the change as an advance. */
function payInNotes({ position, write }: Notebook, stamp: Stamp) {
  const [fromId, owed] = [...position.balances].reduce((a, b) => (b[1] > a[1] ? b : a));
  const amount = paise(owed - (owed % BANKNOTE) + BANKNOTE);
  const payment = {
    id: stamp.newId(),
    fromId,
    toId: null,
    amount,
    day: dayOf(stamp.now),
    note: '',
  };
  const record = legal(paymentFrom({ ...payment, method: 'cash', asAdvance: true }, position));
  write(enter({ kind: 'payment', record }, stamp));
}

/** Writes up the last night with an expense, a correction and an advance, to show the Ledger at work. */
export function morningAfter(keeper: Notebook, now: number) {
  const game = keeper.book.games.at(-1) as Game;
  const stamp = keeper.stamp(now);
  shareDinner(keeper, game, stamp);
  recount(keeper, game, stamp);
  payInNotes(keeper, stamp);
}
