import { t } from '@lingui/core/macro';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Entries } from '../../../domain/records/game';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useRefusalText } from '../../shared/useRefusalText';
import { slipIn, withLastWinner } from './pad';
import type { PadControl } from './usePad';

interface Props {
  pad: PadControl;
  error?: string;
  effects?: (entries: Entries) => ReactNode;
}

/** Names a slip as soon as it is typed, and offers to cap a count that is too high. */
export function PadNotice({ pad, error, effects }: Props) {
  const state = useAtomValue(pad.padAtom);
  const fault = useAtomValue(pad.refusalAtom) ?? slipIn(state);
  const describe = useRefusalText();
  if (!fault && !error) return effects?.(withLastWinner(state));

  const { maxCount } = state;
  return (
    <Notice
      message={describe(fault) ?? error}
      action={
        fault?.code === 'scoreTooHigh' && (
          <Button
            small
            label={t`Use ${maxCount}`}
            testID="use-max"
            style={styles.offer}
            onPress={() => pad.dispatch({ type: 'cap', playerId: fault.playerId })}
          />
        )
      }
    />
  );
}

// It takes the notice's padding too, so that six rows still fit above.
const styles = StyleSheet.create({ offer: { marginVertical: -6, marginRight: -8 } });
