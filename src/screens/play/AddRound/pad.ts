import { parseWholeNumber } from '../../../domain/input/numbers';
import { LIMITS } from '../../../domain/limits';
import type { Entries, Entry } from '../../../domain/records/game';
import type { Refusal } from '../../../domain/refusal';

/** Thirteen cards of ten points. People type what they counted, before it is capped. */
const HIGHEST_HAND = 130;

/** The state of a round's form. */
export interface Pad {
  playerIds: readonly string[];
  maxCount: number;
  entries: Entries;
  /** Null once every row is filled. */
  cursor: string | null;
  /** The digits typed since the cursor came to its row. While empty, typing replaces the value. */
  typed: string;
}

export type PadEvent =
  | { type: 'select' | 'cap'; playerId: string }
  | { type: 'quick'; playerId: string; kind: Exclude<Entry['kind'], 'count'> }
  | { type: 'text'; playerId: string; text: string }
  | { type: 'digit'; digit: string }
  | { type: 'erase' | 'next' | 'previous' };

export const openPad = (
  playerIds: string[],
  maxCount: number,
  entries: Entries,
  cursor?: string,
): Pad => ({
  playerIds,
  maxCount,
  entries,
  cursor:
    cursor && playerIds.includes(cursor) ? cursor : (playerIds.find((id) => !entries[id]) ?? null),
  typed: '',
});

const without = (entries: Entries, drop: (id: string, entry: Entry) => boolean): Entries =>
  Object.fromEntries(Object.entries(entries).filter(([id, entry]) => !drop(id, entry)));

/** Moves to the next empty row after this one, going round. */
function moveOn(pad: Pad, playerId: string | null): Pad {
  const from = pad.playerIds.indexOf(playerId ?? '') + 1;
  const inTurn = [...pad.playerIds.slice(from), ...pad.playerIds.slice(0, from)];
  return { ...pad, cursor: inTurn.find((id) => !pad.entries[id]) ?? null, typed: '' };
}

const fill = (pad: Pad, playerId: string, entry: Entry): Pad => ({
  ...pad,
  entries: { ...pad.entries, [playerId]: entry },
});

/** A round has one winner, so the Win button blanks any other. */
function choose(pad: Pad, playerId: string, entry: Entry): Pad {
  const entries = without(pad.entries, (_, { kind }) => kind === 'win' && entry.kind === 'win');
  return moveOn(fill({ ...pad, entries }, playerId, entry), playerId);
}

const winnersIn = ({ playerIds, entries }: Pad) =>
  playerIds.filter((id) => entries[id]?.kind === 'win');

const WIN: Entry = { kind: 'win' };

/** The round as it is shown and saved: once all the others have dropped, the one blank row wins. */
export function withLastWinner({ playerIds, entries }: Pad): Entries {
  const playing = playerIds.filter((id) => entries[id]?.kind !== 'sitOut');
  const [last, another] = playing.filter(
    (id) => entries[id]?.kind !== 'drop' && entries[id]?.kind !== 'middle',
  );
  const winsUnopposed = last && !another && !entries[last] && playing.length > 1;
  return winsUnopposed ? { ...entries, [last]: WIN } : entries;
}

const takesNoMoreDigits = ({ maxCount }: Pad, score: number) =>
  score * 10 > Math.max(HIGHEST_HAND, maxCount);

/** A digit after a count that can take no more begins a new one. */
const afresh = (pad: Pad, text: string) =>
  takesNoMoreDigits(pad, Number(pad.typed)) && text.slice(0, -1) === pad.typed
    ? text.slice(-1)
    : text;

function type(pad: Pad, playerId: string, text: string): Pad {
  if (text === '') {
    return {
      ...pad,
      cursor: playerId,
      typed: '',
      entries: without(pad.entries, (id) => id === playerId),
    };
  }
  const parsed = parseWholeNumber(text, LIMITS.score);
  if (!parsed.ok) return pad;
  const score = parsed.value;
  const filled = fill(pad, playerId, score === 0 ? { kind: 'win' } : { kind: 'count', score });
  const isDone =
    score === 0
      ? winnersIn(filled).length === 1
      : score <= pad.maxCount && takesNoMoreDigits(pad, score);
  return isDone ? moveOn(filled, playerId) : { ...filled, cursor: playerId, typed: String(score) };
}

/** What is wrong already, however the other rows are filled. */
export function slipIn(pad: Pad): Refusal | null {
  const { playerIds, entries, maxCount: max } = pad;
  const playerId = playerIds.find((id) => entries[id]?.kind === 'count' && entries[id].score > max);
  if (playerId) return { code: 'scoreTooHigh', playerId, max };
  const winnerIds = winnersIn(pad);
  return winnerIds.length > 1 ? { code: 'severalWinners', playerIds: winnerIds } : null;
}

function rowBefore({ playerIds, cursor }: Pad): string | undefined {
  return cursor === null ? playerIds.at(-1) : playerIds[playerIds.indexOf(cursor) - 1];
}

export function press(pad: Pad, event: PadEvent): Pad {
  const { cursor, playerIds } = pad;
  switch (event.type) {
    case 'select':
      return event.playerId === cursor && pad.typed === ''
        ? pad
        : { ...pad, cursor: event.playerId, typed: '' };
    case 'cap':
      return moveOn(
        fill(pad, event.playerId, { kind: 'count', score: pad.maxCount }),
        event.playerId,
      );
    case 'quick':
      return choose(pad, event.playerId, { kind: event.kind });
    case 'text':
      return type(pad, event.playerId, afresh(pad, event.text));
    case 'digit':
      return cursor ? type(pad, cursor, afresh(pad, pad.typed + event.digit)) : pad;
    case 'erase': {
      const row = cursor && pad.entries[cursor] ? cursor : rowBefore(pad);
      return row ? type(pad, row, row === cursor ? pad.typed.slice(0, -1) : '') : pad;
    }
    case 'next': {
      const moved = moveOn(pad, cursor);
      const below = playerIds[playerIds.indexOf(cursor ?? '') + 1] ?? null;
      return moved.cursor && moved.cursor !== cursor ? moved : { ...moved, cursor: below };
    }
    case 'previous':
      return { ...pad, cursor: rowBefore(pad) ?? cursor, typed: '' };
  }
}
