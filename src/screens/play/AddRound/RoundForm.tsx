import { t } from '@lingui/core/macro';
import { atom, useAtomValue, useStore, type Atom } from 'jotai';
import { useState, type Dispatch, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import useLatestCallback from 'use-latest-callback';

import { previewRound } from '../../../domain/game/round';
import { idsIn, type Table } from '../../../domain/game/table';
import type { Entries, Game, Round } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { Sheet } from '../../../ui/Sheet';
import { Keypad } from './Keypad';
import { openPad, press, type Pad, type PadEvent } from './pad';
import { PadNotice } from './PadNotice';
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
  onChange?: (entries: Entries) => void;
  onSave: (entries: Entries) => void;
  /** Makes it a sheet, and not a screen. */
  onClose?: () => void;
  children?: ReactNode;
}

export function RoundForm({
  title,
  initial,
  cursorId,
  error,
  children,
  onChange,
  onSave,
  onClose,
  ...round
}: Props) {
  const store = useStore();
  // In an atom, so that a key press renders the rows that it changes and nothing round them.
  const [padAtom] = useState(() =>
    atom(openPad(idsIn(round.table), round.game.rules.maxCount, initial, cursorId)),
  );
  const dispatch = useLatestCallback((event: PadEvent) => {
    const before = store.get(padAtom);
    const after = press(before, event);
    store.set(padAtom, after);
    if (after.entries !== before.entries) onChange?.(after.entries);
  });
  const save = () => onSave(store.get(padAtom).entries);
  const onEnter = useLatestCallback(() => {
    const { playerIds, entries } = store.get(padAtom);
    if (playerIds.every((id) => entries[id])) save();
    else dispatch({ type: 'next' });
  });

  const rows = <Rows {...round} padAtom={padAtom} dispatch={dispatch} onEnter={onEnter} />;
  const footer = (
    <>
      <PadNotice padAtom={padAtom} error={error} dispatch={dispatch} />
      <Keypad dispatch={dispatch} />
      <Button label={t`Save round`} testID="save-round" onPress={save} />
    </>
  );
  return onClose ? (
    <Sheet dirty title={title} footer={footer} onClose={onClose}>
      <View style={styles.bleed}>{rows}</View>
    </Sheet>
  ) : (
    <Screen bleed noToasts title={title} footer={footer}>
      {rows}
      {children}
    </Screen>
  );
}

interface RowsProps extends Pick<Props, 'game' | 'table' | 'saved'> {
  padAtom: Atom<Pad>;
  dispatch: Dispatch<PadEvent>;
  onEnter: () => void;
}

function Rows({ table, saved, padAtom, ...row }: RowsProps) {
  const nameOf = useNameOf();
  const { playerIds, entries, cursor, typed } = useAtomValue(padAtom);
  return previewRound(row.game, table, entries)
    .filter(({ playerId }) => playerIds.includes(playerId))
    .map(({ playerId, total, status }) => (
      <PlayerRow
        key={playerId}
        {...row}
        playerId={playerId}
        name={nameOf(playerId)}
        total={total}
        isOut={status === 'out'}
        entry={entries[playerId]}
        was={saved?.scores[playerId]}
        typed={cursor === playerId ? typed : null}
      />
    ));
}

const styles = StyleSheet.create((theme) => ({
  bleed: { marginHorizontal: -theme.space.lg, marginBottom: -theme.space.lg },
}));
