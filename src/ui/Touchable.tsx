import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  View,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { moveAmongRadios } from './radioKeys';
import { noteTap } from './TapGuard';

interface Props extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** It leaves everything in its place, so the tap guard lets the next tap through. */
  repeats?: boolean;
  children?: ReactNode;
}

function PhoneTouchable({ role = 'button', onPress, repeats, style, children, ...props }: Props) {
  function press(event?: GestureResponderEvent) {
    if (!repeats) noteTap(event?.nativeEvent);
    return onPress();
  }
  return (
    <Pressable {...props} role={role} onPress={press} style={[styles.base, style]}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.shade} />}
        </>
      )}
    </Pressable>
  );
}

/** index.html draws the pressed and focused states of whatever carries this. */
const MARK = { touchable: '' };

const raisesKeyboard = (field: Element | null) =>
  (field instanceof HTMLInputElement || field instanceof HTMLTextAreaElement) &&
  field.inputMode !== 'none';

/**
 * Spares a tap the mouse events that a browser makes up for it, and the move of the focus that they
 * bring. That move is needed only to put a keyboard away.
 */
function skipMouseEvents(event: PointerEvent) {
  if (event.pointerType === 'touch' && !raisesKeyboard(document.activeElement))
    event.preventDefault();
}

/** A browser already knows how a button is pressed. Pressable would render again for each state. */
function BrowserTouchable({ role = 'button', onPress, repeats, disabled, style, ...props }: Props) {
  function press(event: MouseEvent | KeyboardEvent) {
    event.preventDefault();
    event.stopPropagation();
    if (!repeats) noteTap('pageX' in event ? event : undefined);
    if (!disabled) onPress();
  }
  function onKeyDown(event: KeyboardEvent) {
    if (event.key === ' ' || event.key === 'Enter') press(event);
    else if (role === 'radio') moveAmongRadios(event);
  }
  const inBrowser: object = {
    dataSet: MARK,
    onClick: press,
    onPointerDown: skipMouseEvents,
    ...(role !== 'button' && { onKeyDown }),
  };
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...props}
      {...inBrowser}
      role={role}
      aria-disabled={disabled || undefined}
      // Each box that clips is one more for a browser to track at every frame, and a pad has forty.
      style={[!repeats && styles.base, style]}
    />
  );
}

/** The base of everything that is tapped: it darkens when pressed and shows the keyboard's focus. */
export const Touchable = Platform.OS === 'web' ? BrowserTouchable : PhoneTouchable;

const styles = StyleSheet.create((theme) => ({
  base: { overflow: 'hidden' },
  shade: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: theme.colors.pressed,
  },
}));
