import { t } from '@lingui/core/macro';
import { useAtomValue } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { previewRound } from '../../../domain/game/round';
import { allows } from '../../../domain/game/variants';
import type { Entries, Round } from '../../../domain/records/game';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Screen } from '../../../ui/Screen';
import { ScrollBody } from '../../../ui/ScrollBody';
import { Sheet } from '../../../ui/Sheet';
import { Inline, Stack } from '../../../ui/Stack';
import { Keypad } from './Keypad';
import { withLastWinner } from './pad';
import { PadNotice } from './PadNotice';
import { PlayerRow } from './PlayerRow';
import { SitOut } from './SitOut';
import { usePad, type PadControl, type PadOptions } from './usePad';
import { usePadLayout } from './usePadLayout';

interface Props extends PadOptions {
  title: string;
  saved?: Round;
  /** Why the write failed. */
  error?: string;
  /** What saving these entries would change, shown with the button. */
  effects?: (entries: Entries) => ReactNode;
  /** For a step of a longer task: Back leads to the task's own form. */
  onClose?: () => void;
  inSheet?: boolean;
}

export function RoundForm({ title, saved, error, effects, onClose, inSheet, ...options }: Props) {
  const { game, table } = options;
  const pad = usePad(options);
  const layout = usePadLayout(table.seats.length, { inSheet, showsEffects: !!effects });

  const rows = <Rows game={game} table={table} saved={saved} pad={pad} height={layout.rowHeight} />;
  const notice = <PadNotice pad={pad} error={error} effects={effects} />;
  const keys = (
    <>
      <Keypad shape={layout.keypad} dispatch={pad.dispatch} />
      <Button
        small={layout.isSideways}
        label={t`Save round`}
        testID="save-round"
        onPress={pad.save}
      />
    </>
  );
  const footer = (
    <>
      {notice}
      {keys}
    </>
  );
  if (inSheet && onClose) {
    return (
      <Sheet title={title} footer={footer} onClose={onClose}>
        <View style={styles.bleed}>{rows}</View>
      </Sheet>
    );
  }

  const header = {
    title,
    leading: onClose && (
      <IconButton icon={ArrowLeft} label={t`Back`} testID="back" onPress={onClose} />
    ),
    actions: allows(game, 'sitOut') && <SitOut pad={pad} />,
  };
  return layout.isSideways ? (
    <Screen wide bleed noToasts scroll={false} {...header}>
      <Inline fill align="stretch" style={styles.sides}>
        <Stack fill gap="xs">
          <ScrollBody>{rows}</ScrollBody>
          <View style={styles.sideNotice}>{notice}</View>
        </Stack>
        <Stack gap="sm" justify="flex-end" style={styles.sideKeys}>
          {keys}
        </Stack>
      </Inline>
    </Screen>
  ) : (
    <Screen bleed noToasts {...header} footer={footer}>
      {rows}
    </Screen>
  );
}

interface RowsProps extends Pick<Props, 'game' | 'table' | 'saved'> {
  pad: PadControl;
  height: number;
}

function Rows({ game, table, saved, pad, height }: RowsProps) {
  const state = useAtomValue(pad.padAtom);
  const entries = withLastWinner(state);
  return previewRound(game, table, entries)
    .filter(({ playerId }) => state.playerIds.includes(playerId))
    .map(({ playerId, total, status }) => (
      <PlayerRow
        key={playerId}
        game={game}
        playerId={playerId}
        total={total}
        isOut={status === 'out'}
        entry={entries[playerId]}
        was={saved?.scores[playerId]}
        typed={state.cursor === playerId ? state.typed : null}
        height={height}
        dispatch={pad.dispatch}
        onEnter={pad.enter}
      />
    ));
}

const styles = StyleSheet.create((theme) => ({
  bleed: { marginHorizontal: -theme.space.lg, marginBottom: -theme.space.lg },
  sides: { paddingRight: theme.space.sm, paddingBottom: theme.space.sm },
  sideNotice: { paddingLeft: theme.space.md, paddingRight: theme.space.sm },
  sideKeys: { width: '34%' },
}));
