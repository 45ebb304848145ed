import { t } from '@lingui/core/macro';
import BookCopy from 'lucide-react-native/icons/book-copy';

import { useOtherBooks } from '../../state/session/device';

/** For a game's menu, once there is another book to move it to. */
export const useMoveItem = (onPress: () => void) =>
  useOtherBooks().length > 0 && {
    label: t`Move to another book`,
    icon: BookCopy,
    testID: 'move-game',
    onPress,
  };
