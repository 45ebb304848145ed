import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Pencil from 'lucide-react-native/icons/pencil';
import Spade from 'lucide-react-native/icons/spade';
import Trash from 'lucide-react-native/icons/trash';
import Trophy from 'lucide-react-native/icons/trophy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { MenuButton } from '../../../ui/ActionMenu';
import { IconButton } from '../../../ui/IconButton';
import { memo } from '../../../ui/language';
import { useMoveItem } from '../../books/useMoveItem';
import type { OverlayName } from './overlays';

interface Props {
  isActive: boolean;
  isCopy: boolean;
  hasRounds: boolean;
  canDeal: boolean;
  canJoin: boolean;
  canLeave: boolean;
  onStandings: () => void;
  onEditLast: () => void;
  onRelabel: () => void;
  onOpen: (overlay: OverlayName) => void;
}

/** The header's buttons. They take plain values, so that saving a round leaves them alone. */
export const GameActions = memo(function GameActions({
  isActive,
  isCopy,
  hasRounds,
  canDeal,
  canJoin,
  canLeave,
  onStandings,
  onEditLast,
  onRelabel,
  onOpen,
}: Props) {
  const move = useMoveItem(() => onOpen('move-game'));
  const opens = (overlay: OverlayName) => ({ testID: overlay, onPress: () => onOpen(overlay) });
  return (
    <>
      {!isCopy && (
        <IconButton
          icon={Trophy}
          tone="brass"
          label={t`Standings`}
          testID="standings"
          onPress={onStandings}
        />
      )}
      <IconButton icon={Undo2} label={t`Undo`} disabled={!hasRounds} {...opens('undo')} />
      <MenuButton
        title={t`This game`}
        items={[
          hasRounds &&
            !isCopy && { label: t`Edit the last round`, icon: Pencil, onPress: onEditLast },
          isCopy && { label: t`Who sat in a seat`, icon: UserPen, ...opens('reseat') },
          canJoin && { label: t`Add a player`, icon: UserPlus, ...opens('join') },
          canLeave && { label: t`A player leaves`, icon: UserMinus, ...opens('leave') },
          canDeal && { label: t`Who deals next`, icon: Spade, ...opens('next-dealer') },
          isActive && { label: t`Order of seats`, icon: ListOrdered, ...opens('seats') },
          { label: t`Stake and rules`, icon: Banknote, ...opens('stake') },
          {
            label: t`Name and day`,
            icon: CalendarDays,
            testID: 'name-and-day',
            onPress: onRelabel,
          },
          !isCopy && move,
          !isCopy && {
            label: t`Discard game`,
            icon: Trash,
            destructive: true,
            ...opens('discard-game'),
          },
        ]}
      />
    </>
  );
});
