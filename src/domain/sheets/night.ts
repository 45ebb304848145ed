import type { Day } from '../days';
import type { Paise } from '../money/paise';
import type { Desk } from './desk';
import type { Cell } from './grid';
import type { Net, Place } from './reading';
import { meaningOf, withoutUnit } from './words';

/** The figures of one game or night, as the sheet has them. */
export interface Night {
  place: Place;
  date: Cell;
  day: Day | null;
  /** Its number, by which two of one day are told apart. */
  label: string;
  title: string;
  /** Any words that stand beside its figures. */
  remarks: string;
  nets: Net[];
  /** Something in it could not be read, and has been noted. */
  isSpoilt: boolean;
}

export const newNight = (place: Place, date: Cell = '', label = '', title = ''): Night => ({
  place,
  date,
  day: null,
  label,
  title,
  remarks: '',
  nets: [],
  isSpoilt: false,
});

/** Each person's sum over some nights. */
export type Sums = Map<number, number>;

export function addTo(sums: Sums, { nets }: Night): void {
  for (const { person, net } of nets) sums.set(person, (sums.get(person) ?? 0) + net);
}

/** Stands for the kitty where a sheet lists that among its players. */
export const FUND = -1;

export const partyNamed = (desk: Desk, cell?: Cell): number =>
  meaningOf(cell) === 'welfare' ? FUND : desk.personNamed(withoutUnit(cell));

export function addFigure(night: Night, person: number, net: Paise | null | 'unreadable'): void {
  if (net === 'unreadable') night.isSpoilt = true;
  else if (net !== null) night.nets.push({ person, net });
}
