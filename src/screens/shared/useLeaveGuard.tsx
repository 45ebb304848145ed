import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardDialog } from '../../ui/ConfirmDialog';

/**
 * Asks before any kind of Back drops a half-filled form. Render `dialog` in the screen, and call
 * `allowLeaving` after a save, before navigating.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  // A form that lies under another screen must not hold up that screen's way Home.
  usePreventRemove(useIsFocused() && dirty, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else setHeld(data.action);
  });

  return {
    allowLeaving: () => {
      allowed.current = true;
    },
    dialog: held && (
      <DiscardDialog
        onCancel={() => setHeld(null)}
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
      />
    ),
  };
}
