import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const IS_WEB = Platform.OS === 'web';

/** The base of everything that is tapped: it darkens when pressed and shows the keyboard's focus. */
export function Touchable({ role = 'button', onPress, style, children, ...props }: Props) {
  // A browser presses only buttons with Space, though people expect it of every control.
  const keys = IS_WEB &&
    role !== 'button' && {
      onKeyDown: (event: { key: string; preventDefault: () => void }) => {
        if (event.key !== ' ' || props.disabled) return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={() => onPress()}
      style={[styles.base, style]}
    >
      {IS_WEB
        ? children
        : ({ pressed }) => (
            <>
              {children}
              {pressed && <View style={styles.shade} />}
            </>
          )}
    </Pressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  base: {
    overflow: 'hidden',
    // In CSS, because a style that came and went with each press would restyle the whole page.
    _web: {
      userSelect: 'none',
      _active: {
        backgroundImage: `linear-gradient(${theme.colors.pressed}, ${theme.colors.pressed})`,
      },
      '_focus-visible': {
        outline: `2px solid ${theme.colors.text}`,
        outlineOffset: -2,
        boxShadow: `inset 0 0 0 4px ${theme.colors.surface}`,
      },
    },
  },
  shade: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: theme.colors.pressed,
  },
}));
