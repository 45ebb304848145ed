import Banknote from 'lucide-react-native/icons/banknote';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { memo } from 'react';

import { MenuButton } from '../../../ui/ActionMenu';
import { IconButton } from '../../../ui/IconButton';
import type { OverlayName } from './overlays';

interface Props {
  isActive: boolean;
  hasRounds: boolean;
  canReseat: boolean;
  onShare: () => void;
  onEditLast: () => void;
  onOpen: (overlay: OverlayName) => void;
}

/** The header's buttons. They take plain values, so that saving a round leaves them alone. */
export const GameActions = memo(function GameActions({
  isActive,
  hasRounds,
  canReseat,
  onShare,
  onEditLast,
  onOpen,
}: Props) {
  const opens = (overlay: OverlayName) => ({ testID: overlay, onPress: () => onOpen(overlay) });
  return (
    <>
      <IconButton
        icon={Share2}
        label="Share standings"
        testID="share-standings"
        onPress={onShare}
      />
      <IconButton icon={Undo2} label="Undo" disabled={!hasRounds} {...opens('undo')} />
      <MenuButton
        title="This game"
        items={[
          hasRounds && { label: 'Edit the last round', icon: Pencil, onPress: onEditLast },
          canReseat && { label: 'Add a player', icon: UserPlus, ...opens('join') },
          canReseat && { label: 'A player leaves', icon: UserMinus, ...opens('leave') },
          isActive && { label: 'Seats and dealer', icon: ListOrdered, ...opens('seats') },
          { label: 'Stake and welfare', icon: Banknote, ...opens('stake') },
          { label: 'Discard game', icon: Trash, destructive: true, ...opens('discard-game') },
        ]}
      />
    </>
  );
});
