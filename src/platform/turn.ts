import { AppState } from 'react-native';

/** A turn lasts until the next frame, and the screen is drawn on another thread, so few will do. */
export const TURN_EVERY_MS = 100;

/** Lets the screen catch up with a long job. A microtask would not, and `setImmediate` is one. */
export async function giveTurn(): Promise<void> {
  // Android stops timers in the background, where nobody is watching.
  if (AppState.currentState !== 'background') await new Promise((resolve) => setTimeout(resolve));
}
