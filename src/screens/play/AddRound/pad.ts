import { parseWholeNumber } from '../../../domain/input/numbers';
import { LIMITS } from '../../../domain/limits';
import type { Entries, Entry } from '../../../domain/records/game';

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
  | { type: 'select'; playerId: string }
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

/** A round has one winner, so naming another blanks the first. */
function fill(pad: Pad, playerId: string, entry: Entry): Pad {
  const others =
    entry.kind === 'win' ? without(pad.entries, (_, { kind }) => kind === 'win') : pad.entries;
  return { ...pad, entries: { ...others, [playerId]: entry } };
}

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
  if (score === 0) return moveOn(fill(pad, playerId, { kind: 'win' }), playerId);
  const filled = { ...fill(pad, playerId, { kind: 'count', score }), cursor: playerId };
  // A score that is too high keeps the cursor, and the next digit replaces it.
  if (score > pad.maxCount) return { ...filled, typed: '' };
  return score * 10 > pad.maxCount ? moveOn(filled, playerId) : { ...filled, typed: String(score) };
}

function rowBefore({ playerIds, cursor }: Pad): string | undefined {
  return cursor === null ? playerIds.at(-1) : playerIds[playerIds.indexOf(cursor) - 1];
}

export function press(pad: Pad, event: PadEvent): Pad {
  const { cursor, playerIds } = pad;
  switch (event.type) {
    case 'select':
      return event.playerId === cursor ? pad : { ...pad, cursor: event.playerId, typed: '' };
    case 'quick':
      return moveOn(fill(pad, event.playerId, { kind: event.kind }), event.playerId);
    case 'text':
      return type(pad, event.playerId, event.text);
    case 'digit':
      return cursor ? type(pad, cursor, pad.typed + event.digit) : pad;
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
