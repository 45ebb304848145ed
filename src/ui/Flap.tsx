import { useEffect, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useEdgeSwipe } from './useEdgeSwipe';

interface Props {
  isOpen: boolean;
  onBack: () => void;
  /** A Scene. */
  flap: ReactNode;
  children: ReactNode;
}

/** In a browser a Scene hides itself, and keeps its layout. */
const IS_PHONE = Platform.OS !== 'web';

/** Lays one screen over the others, or puts it away while it stays mounted. */
export function Flap({ isOpen, onBack, flap, children }: Props) {
  const swipe = useEdgeSwipe(onBack);
  // A field that is put away would go on taking a keyboard's keys.
  useEffect(() => (isOpen ? () => Keyboard.dismiss() : undefined), [isOpen]);
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={IS_PHONE && isOpen} style={styles.fill}>
        {children}
      </View>
      {flap && (
        <View {...swipe} collapsable={false} style={[styles.flap, !isOpen && styles.away]}>
          {flap}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flap: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  away: { zIndex: -1, display: IS_PHONE ? 'none' : 'flex' },
});
