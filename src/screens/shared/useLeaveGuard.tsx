import {
  useIsFocused,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAskBeforeClosing } from '../../state/useAskBeforeClosing';
import { DiscardDialog } from '../../ui/ConfirmDialog';
import { useLanguage } from '../../ui/language';

/** A screen and its sheet may both be guarded, and one question does for both. */
const questioned = new WeakSet<NavigationAction>();

/**
 * Asks before any kind of Back, or a reload, drops a half-filled form. Render `dialog` in the
 * screen, and call `allowLeaving` after a save, before navigating.
 */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  // A form that lies under another screen must not hold up that screen's way Home.
  const isGuarded = useIsFocused() && dirty;
  useAskBeforeClosing(isGuarded);
  usePreventRemove(isGuarded, ({ data }) => {
    if (allowed.current) navigation.dispatch(data.action);
    else if (!questioned.has(data.action)) setHeld(data.action);
    questioned.add(data.action);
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

/** Guards its screen for as long as it is rendered. */
export function LeaveGuard() {
  useLanguage();
  return useLeaveGuard(true).dialog;
}
