import { generateSeason } from '../sample/season';
import { audit } from './audit';

const season = JSON.stringify(generateSeason({ seed: 3, games: 25, players: 6, endsAt: 1e12 }));
const loser = (round) => Object.keys(round.scores).find((id) => round.kinds[id] === 'count');
const countedRound = (book) => book.rounds.find(loser);
const withdrawal = (book) => book.welfareEntries.find((entry) => entry.kind === 'withdrawal');

test('untouched books pass, whatever the order of their records', () => {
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
  ['payments', 'figuresDiffer', (b) => (b.payments.find((p) => p.gameId).amount += 1)],
  ['payments', 'missingReference', (b) => (b.payments[0].fromId = 'gone')],
  ['payments', 'figuresDiffer', (b) => (b.payments.find((p) => p.gameId).gameId = 'gone')],
  ['ledgerEntries', 'orphan', (b) => b.payments.pop()],
  ['ledgerEntries', 'duplicateSeq', (b) => (b.ledgerEntries[1].seq = 1)],
  ['welfareEntries', 'figuresDiffer', (b) => (withdrawal(b).amount = 5)],
  ['welfareEntries', 'fundNegative', (b) => (withdrawal(b).amount = -1e9)],
  ['welfareEntries', 'sumTooLarge', (b) => (withdrawal(b).amount = -Number.MAX_SAFE_INTEGER)],
])('tampering is caught in %s as %s (%#)', (collection, code, tamper) => {
  const book = JSON.parse(season);
  tamper(book);
  expect(audit(book)).toMatchObject({ collection, cause: { code } });
});
