import { useCallback, useEffect, useReducer, useRef, type ReactNode } from 'react';

import { idsIn, seatsIn, type Table } from '../../domain/game/table';
import type { Entries, Game, Round } from '../../domain/records/game';
import { useNameOf } from '../../state/players';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Keypad } from './Keypad';
import { openPad, press } from './pad';
import { PlayerRow } from './PlayerRow';

interface Props {
  title: string;
  game: Game;
  /** As it stood before the round. */
  table: Table;
  initial: Entries;
  saved?: Round;
  cursorId?: string;
  error?: string;
  onChange: (entries: Entries) => void;
  onSave: (entries: Entries) => void;
  children?: ReactNode;
}

export function RoundForm({
  title,
  game,
  table,
  initial,
  saved,
  cursorId,
  error,
  children,
  ...handlers
}: Props) {
  const nameOf = useNameOf();
  const [pad, dispatch] = useReducer(press, null, () =>
    openPad(idsIn(table), game.rules.maxCount, initial, cursorId),
  );
  const { entries } = pad;

  // Read through a ref, so that a key press renders only the rows that it changes.
  const latest = useRef({ pad, ...handlers });
  useEffect(() => {
    const changed = latest.current.pad.entries !== entries;
    latest.current = { pad, ...handlers };
    if (changed) handlers.onChange(entries);
  });
  const onEnter = useCallback(() => {
    const { pad: now, onSave } = latest.current;
    if (now.playerIds.every((id) => now.entries[id])) onSave(now.entries);
    else dispatch({ type: 'next' });
  }, []);

  return (
    <Screen
      bleed
      noToasts
      title={title}
      footer={
        <>
          <Notice message={error} />
          <Keypad dispatch={dispatch} />
          <Button label="Save round" testID="save-round" onPress={() => handlers.onSave(entries)} />
        </>
      }
    >
      {seatsIn(table).map((seat) => (
        <PlayerRow
          key={seat.playerId}
          game={game}
          seat={seat}
          name={nameOf(seat.playerId)}
          entry={entries[seat.playerId]}
          was={saved?.scores[seat.playerId]}
          typed={pad.cursor === seat.playerId ? pad.typed : null}
          dispatch={dispatch}
          onEnter={onEnter}
        />
      ))}
      {children}
    </Screen>
  );
}
