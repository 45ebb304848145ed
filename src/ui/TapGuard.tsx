import type { ReactNode } from 'react';
import { Platform, View, type GestureResponderEvent } from 'react-native';

interface Tap {
  pageX?: number;
  pageY?: number;
  timestamp?: number;
}

/** Longer than a double tap, and shorter than it takes to read what has changed. */
const HELD_MS = 400;
const REACH = 28;
/** How long a tap that waited for a busy page needs to get through. */
const QUEUED_MS = 50;

let first: Required<Tap> | undefined;

/** By the touches' own times, which a busy thread does not stretch. */
const isSecondTap = ({ nativeEvent: tap }: GestureResponderEvent) =>
  first !== undefined &&
  tap.timestamp - first.timestamp < HELD_MS &&
  Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) <= REACH;

let lifting: ReturnType<typeof setTimeout>;

/** A browser's clicks bypass React Native's responders, so index.html has a cover for the spot. */
function cover({ pageX, pageY }: Required<Tap>) {
  const spot = document.getElementById('tap-guard')!;
  spot.style.translate = `${pageX - REACH}px ${pageY - REACH}px`;
  spot.hidden = false;
  const due = performance.now() + HELD_MS;
  const lift = () => (spot.hidden = true);
  clearTimeout(lifting);
  lifting = setTimeout(() => {
    if (performance.now() - due < QUEUED_MS) lift();
    else lifting = setTimeout(lift, QUEUED_MS);
  }, HELD_MS);
}

/** Tells the guard of a tap that may change what is under the thumb. A key press has no place. */
export function noteTap({ pageX, pageY, timestamp = 0 }: Tap = {}): void {
  first = pageX && pageY ? { pageX, pageY, timestamp } : undefined;
  if (first && Platform.OS === 'web') cover(first);
}

const FILL = { flex: 1 };

/** Takes the second half of a double tap, before anything in the app or its sheets can. */
export function TapGuard({ children }: { children: ReactNode }) {
  if (Platform.OS === 'web') return children;
  return (
    <View style={FILL} onStartShouldSetResponderCapture={isSecondTap}>
      {children}
    </View>
  );
}
