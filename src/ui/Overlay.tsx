import { atom, useAtom } from 'jotai';
import { useEffect, useId, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { StyleSheet } from 'react-native-unistyles';

import { KeyboardSafe } from './KeyboardSafe';
import { noteTap } from './TapGuard';
import { ToastHost } from './ToastHost';
import { OnFelt } from './tone';
import { useZoomed, WHEN_ZOOMED } from './useCramped';

interface Props {
  label: string;
  /** Called for a tap outside, Android's Back, Escape and VoiceOver's scrub. */
  onClose: () => void;
  /** In the middle of the window, and not at its foot. */
  centred: boolean;
  maxWidth: number;
  children: ReactNode;
  testID?: string;
}

const openOverlaysAtom = atom<string[]>([]);

/** Whether another overlay has opened over this one. */
function useIsCovered(): boolean {
  const id = useId();
  const [open, setOpen] = useAtom(openOverlaysAtom);
  useEffect(() => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  return open.slice(0, -1).includes(id);
}

/** A panel over a dimmed screen: the base of sheets, dialogs and menus. */
export function Overlay({ label, onClose, centred, maxWidth, children, testID }: Props) {
  const insets = useSafeAreaInsets();
  const isCovered = useIsCovered();
  const isZoomed = useZoomed();
  useEffect(() => {
    // KeyboardSafe hears only of a keyboard that opens later, and would sit behind this one.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);
  const content = (
    // The renderer would hoist its children out of it, and VoiceOver's scrub would pass it by.
    <View collapsable={false} style={styles.scrim} onAccessibilityEscape={onClose}>
      <View
        aria-hidden
        style={styles.outside}
        onStartShouldSetResponder={() => true}
        onResponderRelease={(event) => {
          noteTap(event?.nativeEvent);
          onClose();
        }}
      />
      <KeyboardSafe pointerEvents="box-none">
        <View
          pointerEvents="box-none"
          style={[
            styles.frame(centred),
            { marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right },
          ]}
        >
          <View pointerEvents="box-none" style={styles.gap}>
            <ToastHost onlyNew />
          </View>
          <View
            testID={testID}
            style={[
              styles.panel(centred, maxWidth),
              !centred && { paddingBottom: insets.bottom },
              isZoomed && WHEN_ZOOMED.frame,
            ]}
          >
            <OnFelt value={false}>{children}</OnFelt>
          </View>
          {centred && (
            <View pointerEvents="none" style={[styles.gap, { marginBottom: insets.bottom }]} />
          )}
        </View>
      </KeyboardSafe>
    </View>
  );

  // iOS presents one Modal at a time, and drops one that opens as another closes. Overlays stack.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser would leave it readable, with no role. A phone hides it by itself.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrim: { flex: 1, backgroundColor: theme.colors.scrim },
  outside: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  frame: (centred: boolean) => ({ flex: 1, paddingHorizontal: centred ? theme.space.xl : 0 }),
  gap: { zIndex: 1, flexGrow: 1, minHeight: theme.space.xl },
  panel: (centred: boolean, maxWidth: number) => ({
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth,
    overflow: 'hidden',
    borderWidth: centred ? 1 : 0,
    borderTopWidth: 1,
    borderColor: theme.colors.rule,
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    borderBottomLeftRadius: centred ? 22 : 0,
    borderBottomRightRadius: centred ? 22 : 0,
    backgroundColor: theme.colors.background,
  }),
}));
