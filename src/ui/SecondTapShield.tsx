import { useEffect, useState } from 'react';
import { View } from 'react-native';

interface Point {
  pageX?: number;
  pageY?: number;
}

/** Longer than a double tap, and shorter than it takes to read what has opened. */
const HELD_MS = 400;
/** A screen that opens later than this was not opened by the tap. */
const OPENS_WITHIN_MS = 2000;
const THUMB = 56;

let lastTap: { x: number; y: number; at: number } | null = null;

/** A press by a key has no place. */
export function noteTap({ pageX: x, pageY: y }: Point = {}): void {
  lastTap = x && y ? { x, y, at: performance.now() } : null;
}

const openingTap = () =>
  lastTap && performance.now() - lastTap.at < OPENS_WITHIN_MS ? lastTap : null;

/**
 * Briefly covers the spot that was tapped to open a screen or a dialog. The second half of a double
 * tap would otherwise press whatever is now there, such as Confirm. Its parent must fill the window.
 */
export function SecondTapShield() {
  const [tap, setTap] = useState(openingTap);
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => setTap(null), HELD_MS);
    return () => clearTimeout(timer);
  }, [tap]);
  if (!tap) return null;
  const [left, top] = [tap.x - THUMB / 2, tap.y - THUMB / 2];
  return (
    <View
      aria-hidden
      testID="second-tap-shield"
      onStartShouldSetResponder={() => true}
      style={{ position: 'absolute', left, top, width: THUMB, height: THUMB }}
    />
  );
}
