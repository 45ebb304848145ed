import { useSyncExternalStore } from 'react';

let hidden: { top: number; bottom: number } | null = null;
const listeners = new Set<() => void>();

/** Measuring lays the page out, so it is done for an event and never for a render. */
function measure(this: VisualViewport) {
  const lost = Math.round(document.documentElement.clientHeight - this.height);
  const top = Math.round(this.offsetTop);
  // Someone who has zoomed in pans over the page, which must then hold still.
  const isKeyboard = lost > 1 && this.scale < 1.01;
  hidden = isKeyboard ? { top, bottom: lost - top } : null;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void) {
  // Adding it again does nothing. It stays, since a keyboard can close between two screens.
  visualViewport?.addEventListener('resize', measure);
  visualViewport?.addEventListener('scroll', measure);
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * How much of a browser's page is out of sight while its keyboard is open. Safari keeps the page's
 * size and slides it up. The others resize it, as index.html asks, and so hide nothing.
 */
export const useHiddenEdges = () => useSyncExternalStore(subscribe, () => hidden);
