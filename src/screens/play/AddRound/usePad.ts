import { atom, useStore } from 'jotai';
import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { RoundRefusal } from '../../../domain/game/refusal';
import { readEntries } from '../../../domain/game/round';
import { idsIn, type Table } from '../../../domain/game/table';
import type { Entries, Game } from '../../../domain/records/game';
import { openPad, press, slipIn, withLastWinner, type PadEvent } from './pad';
import { useOnReopen } from './useOnReopen';

export interface PadOptions {
  game: Game;
  /** As it stood before the round. */
  table: Table;
  initial: Entries;
  cursorId?: string;
  /** Says what the round lacks before Save is tried. */
  asksAtOnce?: boolean;
  /** Gives what was entered, without a winner whom the form filled in. */
  onChange?: (entries: Entries) => void;
  /** Called only for a round that can stand. */
  onSave: (entries: Entries) => void;
}

/** A round's form, in atoms, so that a key renders the rows that it changes and nothing round them. */
export function usePad({ game, table, initial, cursorId, asksAtOnce, ...on }: PadOptions) {
  const store = useStore();
  function faultIn(entries: Entries): RoundRefusal | null {
    const round = readEntries(game, table, entries);
    return round.ok ? null : round.refusal;
  }
  function open() {
    const pad = openPad(idsIn(table), game.rules.maxCount, initial, cursorId);
    return {
      padAtom: atom(pad),
      refusalAtom: atom(asksAtOnce ? faultIn(withLastWinner(pad)) : null),
    };
  }
  const [{ padAtom, refusalAtom }, setAtoms] = useState(open);
  useOnReopen(() => setAtoms(open));

  const dispatch = useLatestCallback((event: PadEvent) => {
    const before = store.get(padAtom);
    const pad = press(before, event);
    store.set(padAtom, pad);
    if (pad.entries === before.entries) return;
    on.onChange?.(pad.entries);
    // A refusal stays until it is mended, and gives way to a new slip.
    store.set(refusalAtom, (refusal) => {
      const fault = refusal && !slipIn(pad) ? faultIn(withLastWinner(pad)) : null;
      return fault?.code === refusal?.code ? fault : null;
    });
  });

  const save = useLatestCallback(() => {
    const entries = withLastWinner(store.get(padAtom));
    const fault = faultIn(entries);
    store.set(refusalAtom, fault);
    if (!fault) on.onSave(entries);
    else if (fault.code === 'scoresMissing') {
      dispatch({ type: 'select', playerId: fault.playerIds[0]! });
    }
  });

  const enter = useLatestCallback(() => {
    const pad = store.get(padAtom);
    const entries = withLastWinner(pad);
    if (pad.playerIds.every((id) => entries[id])) save();
    else dispatch({ type: 'next' });
  });

  return { padAtom, refusalAtom, dispatch, save, enter };
}

export type PadControl = ReturnType<typeof usePad>;
