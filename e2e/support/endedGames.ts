import { endGame } from '../../src/domain/game/lifecycle';
import { emptyBook, type Book } from '../../src/domain/records/collections';
import { play, sitDown, valueOf } from '../../test/play';

const NAMES = [
  ...['Venkatasubramanian Ramakrishna', 'Srinivas Kumar Rao K', 'Srinivas Kumar Rao R'],
  ...['రమేష్ చంద్రశేఖర్', 'Asha', 'लक्ष्मी श्रीवास्तव', 'மீனாட்சி சுந்தரம்', 'Joseph', 'Harpreet', 'Om'],
];
const IDS = 'ABCDEFGHIJ';

/** A book of ended games between players with awkward names. Each round is its scores by seat. */
export function bookOfEndedGames(games): Book {
  const book = emptyBook();
  book.players = NAMES.map((name, seat) => {
    return {
      id: IDS[seat],
      name,
      archived: false,
      upiId: null,
      payTo: null,
      mergedIntoId: null,
      createdAt: 1,
    };
  });
  for (const [id, [type, rules, ...rounds]] of Object.entries(games)) {
    const byPlayer = rounds.map((scores) =>
      Object.fromEntries(scores.map((score, seat) => [IDS[seat], score])),
    );
    const table = sitDown(type, Object.keys(byPlayer[0]), { largeTable: true, ...rules });
    const log = valueOf(
      endGame(play({ ...table, game: { ...table.game, id, day: '2024-03-03' } }, ...byPlayer), 2),
    );
    book.games.push(log.game);
    book.rounds.push(...log.rounds);
  }
  return book;
}
