import { t } from '@lingui/core/macro';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { AnyGame } from '../../../domain/records/game';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Inline } from '../../../ui/Stack';
import { useCorrect } from '../../play/Correction/useCorrect';
import { useRefusalText } from '../../shared/useRefusalText';
import { DeleteSheet } from './DeleteSheet';
import { VoidSheet } from './VoidSheet';

/** The ways to change a past game. */
export function ChangeButtons({ game }: { game: AnyGame }) {
  const [open, setOpen] = useState<'void' | 'delete' | null>(null);
  const correct = useCorrect(game);
  const isSettled = game.state === 'settled';
  const close = () => setOpen(null);
  const look = { small: true, variant: 'secondary', style: styles.button } as const;
  return (
    <>
      <Notice message={useRefusalText()(correct.failure)} />
      <Inline wrap>
        {isSettled && (
          <Button
            {...look}
            label={t({ message: 'Correct', context: 'verb' })}
            icon={Pencil}
            testID="correct-game"
            onPress={correct.open}
          />
        )}
        {isSettled && !game.voided && (
          <Button
            {...look}
            label={t({ message: 'Void', context: 'verb' })}
            icon={Ban}
            testID="void-game"
            onPress={() => setOpen('void')}
          />
        )}
        <Button
          {...look}
          variant="danger"
          label={t`Delete`}
          icon={Trash}
          testID="delete-game"
          onPress={() => setOpen('delete')}
        />
      </Inline>
      {open === 'void' && <VoidSheet game={game} onClose={close} />}
      {open === 'delete' && (
        <DeleteSheet game={game} onVoid={() => setOpen('void')} onClose={close} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
