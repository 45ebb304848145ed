import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';

import { MenuButton } from '../../../ui/ActionMenu';
import { useMoveItem } from '../../books/useMoveItem';

interface Props {
  onReopen: () => void;
  onRelabel: () => void;
  onOpen: (sheet: 'stake' | 'move' | 'discard') => void;
}

export function SettlementMenu({ onReopen, onRelabel, onOpen }: Props) {
  const moveItem = useMoveItem(() => onOpen('move'));
  return (
    <MenuButton
      title={t`This game`}
      testID="settlement-menu"
      items={[
        {
          label: t`Reopen the game`,
          hint: t`To correct a round, or play on`,
          icon: RotateCcw,
          testID: 'reopen-game',
          onPress: onReopen,
        },
        {
          label: t`Stake and rules`,
          icon: Banknote,
          testID: 'stake',
          onPress: () => onOpen('stake'),
        },
        { label: t`Name and day`, icon: CalendarDays, testID: 'name-and-day', onPress: onRelabel },
        moveItem,
        {
          label: t`Discard game`,
          icon: Trash,
          destructive: true,
          onPress: () => onOpen('discard'),
        },
      ]}
    />
  );
}
