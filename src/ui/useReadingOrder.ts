import { useRef } from 'react';
import { Platform, type View } from 'react-native';

function sortCells(list: HTMLElement) {
  const cells = [...list.querySelectorAll<HTMLElement>('[data-list-index]')]
    .sort((a, b) => Number(a.dataset.listIndex) - Number(b.dataset.listIndex))
    .flatMap((content) => content.parentElement ?? []);
  // One cell stays put and the rest gather round it. A cell that moved would lose the focus.
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const still = focused >= 0 ? focused : Math.floor(cells.length / 2);
  for (let at = still + 1; at < cells.length; at += 1) {
    const [above, cell] = [cells[at - 1], cells[at]];
    if (cell && above?.nextElementSibling !== cell) above?.after(cell);
  }
  for (let at = still - 1; at >= 0; at -= 1) {
    const [cell, below] = [cells[at], cells[at + 1]];
    if (cell && below?.previousElementSibling !== cell) below?.before(cell);
  }
}

/**
 * FlashList reuses its cells in any order and places them by position. A phone's screen reader goes
 * by position too, but in a browser the Tab key and screen readers go by the document's order.
 */
export function useReadingOrder() {
  const listRef = useRef<View>(null);
  const restoreOrder = () => {
    if (Platform.OS === 'web' && listRef.current)
      sortCells(listRef.current as unknown as HTMLElement);
  };
  return { listRef, restoreOrder };
}

/** Props for the outermost view of a cell's content. */
export const placeInOrder = (index: number): object | null =>
  Platform.OS === 'web' ? { dataSet: { listIndex: index } } : null;
