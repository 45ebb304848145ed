import { bookOfEveryKind } from '../../../test/everyKind';
import { readBook } from '../../db/bulk';
import { generateSeason } from '../sample/season';
import { audit } from './audit';

const season = JSON.stringify(generateSeason({ seed: 3, games: 25, players: 6, endsAt: 1e12 }));
const loser = (round) => Object.keys(round.scores).find((id) => round.kinds[id] === 'count');
const countedRound = (book) => book.rounds.find(loser);
const withdrawal = (book) => book.welfareEntries.find((entry) => entry.kind === 'withdrawal');

test('an untouched book passes, whatever the order of its records', () => {
  const book = JSON.parse(season);
  Object.values(book).forEach((records) => records.reverse());
  expect(audit(book)).toBeNull();
});

test.each([
  ['players', 'duplicateId', (b) => b.players.push({ ...b.players[0], name: 'Other' })],
  ['players', 'nameTaken', (b) => (b.players[1].name = b.players[0].name.toUpperCase())],
  ['groups', 'missingReference', (b) => b.players.pop()],
  ['rounds', 'missingReference', (b) => b.games.pop()],
  ['games', 'outOfOrder', (b) => b.rounds.splice(b.rounds.findIndex((r) => r.index === 1) - 1, 1)],
  ['games', 'badSetup', (b) => (b.games[0].rules.dropPenalty = 99)],
  ['games', 'illegalMove', (b) => (countedRound(b).scores[loser(countedRound(b))] = 81)],
  ['games', 'illegalMove', (b) => (countedRound(b).kinds[loser(countedRound(b))] = 'win')],
  ['games', 'figuresDiffer', (b) => (b.seatEvents[0].newScore += 1)],
  ['games', 'figuresDiffer', (b) => (b.settlements[0].lines[0].net += 1)],
  ['games', 'figuresDiffer', (b) => (b.settlements[0].welfareAmount += 1)],
  ['games', 'stateMismatch', (b) => (b.games[0].state = 'ended')],
  ['games', 'stateMismatch', (b) => b.settlements.pop()],
  ['games', 'entriesDiffer', (b) => (b.ledgerEntries[0].amount += 1)],
  ['games', 'entriesDiffer', (b) => (b.results[0].rank += 1)],
  ['games', 'entriesDiffer', (b) => b.welfareEntries.shift()],
  ['payments', 'entriesDiffer', (b) => (b.payments.find((p) => !p.gameId).amount += 1)],
  ['payments', 'figuresDiffer', (b) => (b.payments.find((p) => p.gameId).day = '2020-01-01')],
  ['payments', 'missingReference', (b) => (b.payments[0].fromId = 'gone')],
  ['payments', 'figuresDiffer', (b) => (b.payments.find((p) => p.gameId).gameId = 'gone')],
  ['ledgerEntries', 'orphan', (b) => b.payments.pop()],
  ['ledgerEntries', 'duplicateSeq', (b) => (b.ledgerEntries.at(-1).seq = 1)],
  ['fundMovements', 'entriesDiffer', (b) => (withdrawal(b).amount = 5)],
  ['welfareEntries', 'orphan', (b) => b.fundMovements.pop()],
  ['welfareEntries', 'sumTooLarge', (b) => (withdrawal(b).amount = -Number.MAX_SAFE_INTEGER)],
])('tampering is caught in %s as %s (%#)', (collection, code, tamper) => {
  const book = JSON.parse(season);
  tamper(book);
  expect(audit(book)).toMatchObject({ collection, cause: { code } });
});

describe('a book whose past has been changed', () => {
  let changed;
  beforeAll(
    async () => void (changed = JSON.stringify(await readBook((await bookOfEveryKind()).db))),
  );

  const ofKind = (records, kind) => records.find((record) => record.kind === kind);
  const copy = (book) => book.games.find((game) => game.correctsId);

  test.each([
    ['players', 'missingReference', (b) => (b.players[0].mergedIntoId = 'gone')],
    ['games', 'entriesDiffer', (b) => (b.games[1].voided = false)],
    ['games', 'entriesDiffer', (b) => (b.corrections[0].differences[0].amount += 1)],
    ['games', 'entriesDiffer', (b) => (ofKind(b.ledgerEntries, 'settlement').day = '2020-01-01')],
    ['games', 'entriesDiffer', (b) => (ofKind(b.welfareEntries, 'collection').amount += 1)],
    ['games', 'entriesDiffer', (b) => (ofKind(b.games, 'result').alreadyPaid = true)],
    ['games', 'figuresDiffer', (b) => (b.settlements.at(-1).lines[0].net += 1)],
    ['games', 'missingReference', (b) => (copy(b).correctsId = ofKind(b.games, 'result').id)],
    ['corrections', 'figuresDiffer', (b) => (b.corrections[0].welfareDifference += 1)],
    ['corrections', 'entriesDiffer', (b) => (ofKind(b.ledgerEntries, 'correction').amount += 1)],
    ['expenses', 'figuresDiffer', (b) => (b.expenses[0].shares[0].amount += 1)],
    ['payments', 'figuresDiffer', (b) => (b.payments[0].advance = 1e9)],
    [
      'adjustments',
      'missingReference',
      (b) => (ofKind(b.adjustments, 'reversal').reversesId = 'gone'),
    ],
    [
      'adjustments',
      'figuresDiffer',
      (b) => (b.adjustments.at(-1).reversesId = b.adjustments.at(-2).reversesId),
    ],
  ])('tampering is caught in %s as %s (%#)', (collection, code, tamper) => {
    const book = JSON.parse(changed);
    tamper(book);
    expect(audit(book)).toMatchObject({ collection, cause: { code } });
  });
});
