import { t } from '@lingui/core/macro';
import { useAtomValue, type Atom } from 'jotai';
import type { Dispatch } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { useRefusalText } from '../../shared/useRefusalText';
import { slipIn, type Pad, type PadEvent } from './pad';

interface Props {
  padAtom: Atom<Pad>;
  /** Why Save was refused. */
  error?: string;
  dispatch: Dispatch<PadEvent>;
}

/** Names a slip as soon as it is typed, and offers to cap a count that is too high. */
export function PadNotice({ padAtom, error, dispatch }: Props) {
  const pad = useAtomValue(padAtom);
  const describe = useRefusalText();
  const slip = slipIn(pad);
  const { maxCount } = pad;
  return (
    <Notice
      message={error ?? describe(slip)}
      action={
        slip?.code === 'scoreTooHigh' && (
          <Button
            small
            label={t`Use ${maxCount}`}
            testID="use-max"
            style={styles.offer}
            onPress={() => dispatch({ type: 'cap', playerId: slip.playerId })}
          />
        )
      }
    />
  );
}

// It takes the notice's padding too, so that six rows still fit above.
const styles = StyleSheet.create({ offer: { marginVertical: -6, marginRight: -8 } });
