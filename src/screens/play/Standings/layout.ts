import { DIGIT_EM, LETTER_EM } from '../../../ui/font';

/** A table too large for rows of this height scrolls. */
const LEAST_HEIGHT = 54;
export const RANK_GAP = 10;

const within = (least: number, value: number, most: number) =>
  Math.floor(Math.max(least, Math.min(value, most)));

/** By the lines that a player takes: the figure's share of the width, and each part's of the height. */
const SHARES = {
  1: { across: 0.4, figure: 0.78, name: 0.48, detailEms: 9 },
  2: { across: 0.6, figure: 0.46, name: 0.34, detailEms: 16 },
  3: { across: 1, figure: 0.5, name: 0.22, detailEms: 9 },
};

/** A few players have room for the figure under the name. So must a long amount, if it can. */
function linesFor(room: { across: number; down: number }, digits: number): keyof typeof SHARES {
  if (room.down > room.across * 0.55) return 3;
  return digits > 4 && room.down >= 1.5 * LEAST_HEIGHT ? 2 : 1;
}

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
  const figureEms = Math.max(2, longest.digits) * DIGIT_EM;
  const lines = linesFor(room, longest.digits);
  const share = SHARES[lines];

  const figure = within(20, (room.across * share.across) / figureEms, room.down * share.figure);
  const rank = within(26, room.down * 0.34, 40);
  const beside = lines === 1 ? figure * figureEms + RANK_GAP : 0;
  const nameRoom = room.across - rank - RANK_GAP - beside;
  const nameEms = within(5, longest.letters, lines === 1 ? 10 : 14) * LETTER_EM;
  const name = within(22, nameRoom / nameEms, room.down * share.name);
  const details = within(14, Math.min(room.down * 0.22, nameRoom / share.detailEms), 26);
  const letters = Math.floor(nameRoom / (name * LETTER_EM));
  return { columns, rows, lines, letters, sizes: { figure, rank, name, details } };
}

export type Layout = ReturnType<typeof layOut>;
