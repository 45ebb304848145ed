let listener: (() => void) | undefined;
let isGone = false;

/**
 * Sets the one listener that is told when a browser has erased the open book's file, and again
 * whenever a write is refused for that.
 */
export function onStorageGone(next: () => void): () => void {
  listener = next;
  return () => (listener = undefined);
}

export function reportStorageGone(): void {
  isGone = true;
  listener?.();
}

export const isStorageGone = () => isGone;
