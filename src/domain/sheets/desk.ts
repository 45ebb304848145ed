import type { Progress } from '../backup/format';
import type { Day } from '../days';
import { nameKey } from '../input/text';
import type { Paise } from '../money/paise';
import { SHEET_LIMITS, textOf, type Cell, type Grid } from './grid';
import type { Answers, Category, Choices, Guess, Note, Place } from './reading';

export interface Request {
  choices: Choices;
  today: Day;
  progress: Progress;
}

export class TooManyPeopleError extends Error {}

const LONGEST_QUOTE = 40;
const ROWS_A_TURN = 200;

/** A cell as a message can quote it. */
export const quoted = (cell?: Cell): string =>
  [...textOf(cell).slice(0, 2 * LONGEST_QUOTE)].slice(0, LONGEST_QUOTE).join('');

/** Goes through a long list, with turns for the screen. */
export async function inTurns<T>(
  all: readonly T[],
  progress: Progress,
  visit: (one: T, at: number) => void,
): Promise<void> {
  for (let at = 0; at < all.length; at += 1) {
    if (at % ROWS_A_TURN === 0) await progress(at / all.length);
    visit(all[at]!, at);
  }
}

/** A sheet may give a grand total, totals for its parts, or both. */
export const agreeWith = (totals: readonly number[], figure: number): boolean =>
  totals.includes(figure) || totals.reduce((sum, total) => sum + total, 0) === figure;

/** Holds one sheet while it is read, and gathers the people, guesses and notes that turn up. */
export function openDesk(grid: Grid, request: Request) {
  const names: string[] = [];
  const people = new Map<string, number>();
  const spellings = new Map<string, number>();
  const notes: Note[] = [];
  const guesses: Guess[] = [];
  const stated = new Map<number, Paise[]>();

  function admit(name: string): number {
    const key = nameKey(name);
    if (!people.has(key)) people.set(key, names.push(name) - 1);
    if (names.length > SHEET_LIMITS.people) throw new TooManyPeopleError();
    spellings.set(name, people.get(key)!);
    return people.get(key)!;
  }

  const noting =
    (isLeftOut: boolean) =>
    (cause: Note['cause'], place: Place, cell?: Cell): void =>
      void notes.push({ cause, place, isLeftOut, text: quoted(cell) });

  return {
    ...grid,
    ...request,
    names,
    notes,
    guesses,
    stated,
    categories: [] as Category[],
    personNamed: (name: string): number => spellings.get(name) ?? admit(name),
    leaveOut: noting(true),
    pointOut: noting(false),
    /** Takes note of a total that the sheet gives. */
    state(person: number, total: Paise | null) {
      if (total === null) return;
      if (!stated.has(person)) stated.set(person, []);
      stated.get(person)!.push(total);
    },
    /** The scorekeeper's answer, or else the guess. */
    decide<Name extends keyof Answers>(name: Name, guess: Omit<Guess<Name>, 'name'>) {
      const value = (request.choices as Partial<Answers>)[name] ?? guess.value;
      guesses.push({ ...guess, name, value });
      return value as Answers[Name];
    },
  };
}

export type Desk = ReturnType<typeof openDesk>;
