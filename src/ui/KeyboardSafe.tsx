import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHiddenEdges } from './useHiddenEdges';

type Props = Pick<ViewProps, 'children' | 'pointerEvents'>;

const FILL = { flex: 1 };

/** Android needs this as iOS does, because an edge-to-edge window is not resized. */
function OnPhone(props: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={FILL}
    />
  );
}

function InBrowser(props: Props) {
  const hidden = useHiddenEdges();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = hidden && hidden.top + hidden.bottom;
  useLayoutEffect(() => {
    if (keyboardHeight) document.activeElement?.scrollIntoView({ block: 'center' });
  }, [keyboardHeight]);
  const style = hidden
    ? { ...FILL, paddingTop: hidden.top, paddingBottom: Math.max(0, hidden.bottom - bottom) }
    : FILL;
  return <View {...props} style={style} />;
}

/** Fills the window and gives up what the keyboard covers. */
export const KeyboardSafe = Platform.OS === 'web' ? InBrowser : OnPhone;
