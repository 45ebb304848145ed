import { NavigationContext } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom, useStore } from 'jotai';
import { use, useEffect, useId, useMemo, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button } from './Button';
import { Text } from './Text';
import { hideToast, toastAtom } from './toast';
import { OnFelt } from './tone';
import { useZoomed, WHEN_ZOOMED } from './useCramped';

/** Each screen and sheet has a host. The one that came to the front last shows the toast. */
const hostsAtom = atom<string[]>([]);

interface Props {
  muted?: boolean;
  /** Leaves out a toast that was already up, as a sheet does with its screen's. */
  onlyNew?: boolean;
}

/** Sits at the foot of its parent, which ends above the main action. */
export function ToastHost({ muted, onlyNew }: Props) {
  const store = useStore();
  const isZoomed = useZoomed();
  const [earlier] = useState(() => onlyNew && store.get(toastAtom));
  const id = useId();
  const navigation = use(NavigationContext);
  const setHosts = useSetAtom(hostsAtom);
  const toast = useAtomValue(
    useMemo(() => atom((get) => (get(hostsAtom).at(-1) === id ? get(toastAtom) : null)), [id]),
  );

  useEffect(() => {
    const others = (hosts: string[]) => hosts.filter((host) => host !== id);
    const claim = () => setHosts((hosts) => [...others(hosts), id]);
    if (navigation?.isFocused() ?? true) claim();
    const stopListening = navigation?.addListener('focus', claim);
    return () => {
      stopListening?.();
      setHosts(others);
    };
  }, [id, navigation, setHosts]);

  if (!toast || muted || toast === earlier) return null;
  const { message, action } = toast;
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      style={[styles.host, isZoomed && WHEN_ZOOMED.toast]}
    >
      <View role="alert" testID="toast" style={styles.toast}>
        <OnFelt value>
          <Text style={styles.message}>{message}</Text>
          {action && (
            <Button
              small
              variant="quiet"
              label={action.label}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            />
          )}
        </OnFelt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  host: {
    position: 'absolute',
    top: theme.space.sm,
    left: theme.space.lg,
    right: theme.space.lg,
    bottom: theme.space.sm,
    alignItems: 'center',
  },
  toast: {
    // Above a tall sheet it hangs down, and does not leave the screen.
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: theme.space.xs,
    borderRadius: theme.radius.control,
    borderWidth: 1,
    borderColor: theme.colors.feltRule,
    backgroundColor: theme.colors.feltDeep,
  },
  message: { flexShrink: 1, padding: theme.space.md, fontSize: 15, lineHeight: 20 },
}));
