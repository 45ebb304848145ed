import { DIGIT_EM, LETTER_EM } from '../../../ui/font';

/** A table too large for rows of this height scrolls. */
const LEAST_HEIGHT = 54;
export const RANK_GAP = 10;

const within = (least: number, value: number, most: number) =>
  Math.floor(Math.max(least, Math.min(value, most)));

interface Content {
  players: number;
  /** The lengths of the longest figure and the longest name. */
  digits: number;
  letters: number;
}

/** The largest type in which everyone fits this much felt. */
export function layOut(width: number, height: number, { players, ...longest }: Content) {
  const sideways = players <= 3 ? players : 2;
  const columns = width > height ? sideways : 1;
  const rows = Math.ceil(players / columns);
  const room = { across: width / columns - 24, down: Math.max(LEAST_HEIGHT, height / rows) };
  // Each of a few players has room for the figure to go under the name.
  const isStacked = room.down > room.across * 0.55;

  const figureEms = Math.max(2, longest.digits) * DIGIT_EM;
  const figure = isStacked
    ? within(24, room.across / figureEms, room.down * 0.5)
    : within(20, (room.across * (longest.digits > 4 ? 0.46 : 0.38)) / figureEms, room.down * 0.78);
  const rank = within(26, room.down * 0.34, 40);
  const nameRoom = room.across - rank - RANK_GAP - (isStacked ? 0 : figure * figureEms + RANK_GAP);
  const nameEms = within(5, longest.letters, isStacked ? 14 : 10) * LETTER_EM;
  const name = within(22, nameRoom / nameEms, room.down * (isStacked ? 0.22 : 0.48));
  const details = within(14, Math.min(room.down * 0.22, nameRoom / 9), 26);
  const letters = Math.floor(nameRoom / (name * LETTER_EM));
  return { columns, rows, isStacked, letters, sizes: { figure, rank, name, details } };
}

export type Layout = ReturnType<typeof layOut>;
