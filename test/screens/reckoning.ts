import type { Book } from '../../src/domain/records/collections';

export const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** The figures of a book, worked out from its records alone, and the reading of shown ones. */
export function reckon(book: Book) {
  const balanceOf = (id: string) =>
    sum(book.ledgerEntries.filter(({ playerId }) => playerId === id).map(({ amount }) => amount));
  const balances = () => book.players.map(({ id }) => balanceOf(id));
  const fund = () => sum(book.welfareEntries.map(({ amount }) => amount));
  const ofGame = (records, id: string) => records.filter(({ gameId }) => gameId === id);

  const gameOf = (gameId: string) => book.games.find(({ id }) => id === gameId);
  const counted = () => book.settlements.filter(({ gameId }) => !gameOf(gameId)?.voided);

  const logOf = (gameId: string) => ({
    game: gameOf(gameId),
    rounds: ofGame(book.rounds, gameId).sort((a, b) => a.index - b.index),
    seatEvents: ofGame(book.seatEvents, gameId).sort((a, b) => a.order - b.order),
  });

  function totalOf(gameId: string, id: string) {
    const { game, rounds, seatEvents } = logOf(gameId);
    if (game?.type === 'deals') {
      const chipsFrom = ({ scores }) =>
        scores[id] === 0 ? sum(Object.values(scores)) : -(scores[id] ?? 0);
      return game.rules.maxCount * game.rules.deals + sum(rounds.map(chipsFrom));
    }
    const start = seatEvents.findLast(({ playerId }) => playerId === id);
    const since = rounds.slice(start?.roundIndex ?? 0);
    return (start?.newScore ?? 0) + sum(since.map(({ scores }) => scores[id] ?? 0));
  }

  /** In paise, with their signs. */
  function amountsIn(text: string): number[] {
    const symbol = (book.settings[0]?.currency ?? '₹').replace(/[$.]/g, '\\$&');
    const amounts = text.matchAll(new RegExp(`(−?)${symbol}\\s?(\\d[\\d,]*(?:\\.\\d+)?)`, 'g'));
    return Array.from(amounts, ([, minus, digits]) =>
      Math.round(Number(digits.replaceAll(',', '')) * (minus ? -100 : 100)),
    );
  }

  return {
    book,
    balanceOf,
    fund,
    gameOf,
    /** The settlements of the games that are not void. */
    counted,
    logOf,
    totalOf,
    toCollect: () => sum(balances().filter((balance) => balance > 0)),
    toPayOut: () => sum(balances().map((balance) => Math.max(0, -balance))),
    cash: () => fund() - sum(balances()),
    settlementOf: (gameId: string) => ofGame(book.settlements, gameId)[0],
    netOf: (id: string, settlements = counted()) =>
      sum(settlements.flatMap(({ lines }) => lines.map((l) => (l.playerId === id ? l.net : 0)))),

    amountsIn,
    /** A balance has its sign in a word. */
    balanceIn: (text: string) => (amountsIn(text)[0] ?? 0) * (/\bgets\b/.test(text) ? -1 : 1),
    called: (text: string) => book.players.filter(({ name }) => name === text).map(({ id }) => id),
    /** The ids of those named, in the order of naming. An archived player may have a namesake. */
    namedIn: (text: string) =>
      book.players
        .filter(({ name }) => text.includes(name))
        .sort((a, b) => text.indexOf(a.name) - text.indexOf(b.name))
        .map(({ id }) => id),
  };
}

export type Reckoning = ReturnType<typeof reckon>;
