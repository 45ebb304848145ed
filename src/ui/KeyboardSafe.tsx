import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const FILL = { flex: 1 };

/**
 * Fills the window and gives up what the keyboard covers. Android needs this as iOS does, because
 * an edge-to-edge window is not resized. A browser resizes the page by itself.
 */
export function KeyboardSafe({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  if (Platform.OS === 'web') return children;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={FILL}>
      {children}
    </KeyboardAvoidingView>
  );
}
