import Banknote from 'lucide-react-native/icons/banknote';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { MenuButton } from '../../../ui/ActionMenu';

interface Props {
  onReopen: () => void;
  onOpen: (sheet: 'stake' | 'discard') => void;
}

export function SettlementMenu({ onReopen, onOpen }: Props) {
  return (
    <MenuButton
      title="This game"
      testID="settlement-menu"
      items={[
        {
          label: 'Reopen the game',
          hint: 'To correct a round, or play on',
          icon: RotateCcw,
          testID: 'reopen-game',
          onPress: onReopen,
        },
        { label: 'Stake and welfare', icon: Banknote, onPress: () => onOpen('stake') },
        { label: 'Discard game', icon: Trash, destructive: true, onPress: () => onOpen('discard') },
      ]}
    />
  );
}
