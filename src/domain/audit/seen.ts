const FIRST_SLOTS = 256;

/** Puts a pair of words in the first free slot from its own. Gives true if it was there already. */
function place(slots: Int32Array, high: number, low: number): boolean {
  const mask = slots.length - 1;
  let at = (high << 1) & mask;
  for (; slots[at + 1] !== 0; at = (at + 2) & mask) {
    if (slots[at] === high && slots[at + 1] === low) return true;
  }
  slots[at] = high;
  slots[at + 1] = low;
  return false;
}

/**
 * Tells whether it has been given an id before. A Set of the 650,000 ids of 20,000 games would
 * outweigh the rest of the job, so this keeps 64-bit hashes. It never misses a repeat, and the
 * chance that it finds a false one in such a book is a few in a billion.
 */
export function idsSeen(): (id: string) => boolean {
  let slots = new Int32Array(2 * FIRST_SLOTS);
  let count = 0;

  function grow() {
    const old = slots;
    slots = new Int32Array(2 * old.length);
    for (let at = 0; at < old.length; at += 2) {
      if (old[at + 1] !== 0) place(slots, old[at]!, old[at + 1]!);
    }
  }

  return (id) => {
    let high = 1;
    let low = 2;
    for (let at = 0; at < id.length; at += 1) {
      const code = id.charCodeAt(at);
      high = Math.imul(high ^ code, 0x9e3779b1);
      high ^= high >>> 15;
      low = Math.imul(low ^ code, 0x85ebca77);
      low ^= low >>> 13;
    }
    count += 1;
    if (3 * count > slots.length) grow();
    // Zero marks a free slot.
    return place(slots, high, low || 1);
  };
}
