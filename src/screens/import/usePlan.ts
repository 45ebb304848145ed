import { useMemo, useState } from 'react';

import { nameKey } from '../../domain/input/text';
import { ZERO } from '../../domain/money/paise';
import { matchPeople, type Said } from '../../domain/sheets/matching';
import { planImport } from '../../domain/sheets/plan';
import type { Note, Reading } from '../../domain/sheets/reading';
import { usePlayers } from '../../state/queries/players';
import { useMoney } from '../../state/queries/settings';
import type { useBookAsItStands } from '../../state/queries/sheetImports';
import { useFormId } from '../../state/useAction';

export type Standing = NonNullable<ReturnType<typeof useBookAsItStands>>;

const NEW_BOOK: Standing = {
  held: new Map(),
  position: { balances: new Map(), fund: ZERO },
  earlier: [],
};

const SYMBOLS: Record<string, string> = { INR: '₹', USD: '$', EUR: '€', GBP: '£' };

/** What is only a total comes last. */
const byPlace = (a: Note, b: Note) =>
  Number(a.cause === 'summary') - Number(b.cause === 'summary') ||
  (a.place.row ?? -1) - (b.place.row ?? -1) ||
  (a.place.column ?? -1) - (b.place.column ?? -1);

/** What a reading would do to the book, on the terms that the scorekeeper has set so far. */
export function usePlan(reading: Reading, open: Standing) {
  const [id] = useFormId();
  const [said, setSaid] = useState<ReadonlyMap<string, Said>>(new Map());
  const [paid, setAlreadyPaid] = useState<boolean>();
  const [restToWelfare, setRestToWelfare] = useState(false);
  const [bookName, setBookName] = useState<string | null>(null);
  const isNewBook = bookName !== null;
  // Splitwise lists its payments, and a stand-in's night is fresh. Old sheets were settled long ago.
  const alreadyPaid = paid ?? (reading.layout !== 'splitwise' && reading.layout !== 'games');

  const inBook = usePlayers();
  const players = useMemo(() => (isNewBook ? [] : inBook), [isNewBook, inBook]);
  const { held, position, earlier } = isNewBook ? NEW_BOOK : open;
  const matches = useMemo(
    () =>
      matchPeople(
        reading.people.map(({ name }) => name),
        { players, earlier },
        said,
        id,
      ),
    [reading, players, earlier, said, id],
  );
  const plan = useMemo(() => {
    const playerIds = matches.map((match) => match.id);
    const planned = planImport(reading.items, { playerIds, alreadyPaid, restToWelfare }, held);
    return { ...planned, notes: [...reading.notes, ...planned.notes].sort(byPlace) };
  }, [reading, matches, alreadyPaid, restToWelfare, held]);

  const code = reading.guesses.find(({ name }) => name === 'currency')?.value as string | undefined;
  const sheetCurrency = code && /^[A-Z]{3}$/.test(code) ? (SYMBOLS[code] ?? code) : undefined;
  const bookCurrency = useMoney().currency;
  const currency = (isNewBook && sheetCurrency) || bookCurrency;

  return {
    ...plan,
    importing: { id, reading, matches, alreadyPaid, restToWelfare },
    newBook: isNewBook ? { name: bookName, currency } : null,
    hasWork: said.size > 0 || isNewBook,
    players,
    position,
    currency,
    sheetCurrency,
    setAlreadyPaid,
    setRestToWelfare,
    setBookName,
    say: (name: string, word: Said) => setSaid(new Map(said).set(nameKey(name), word)),
  };
}

export type PlanInHand = ReturnType<typeof usePlan>;
