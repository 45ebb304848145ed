import { nameKey } from '../input/text';
import { inTurns, type Desk } from './desk';
import type { Item, Place } from './reading';

export interface Draft extends Omit<Item, 'id'> {
  /** Where the file gives one. */
  id?: string;
  /** Two that differ in this are no repeat. */
  label: string;
}

/** 64 bits, in two halves that are mixed apart. Ids in people's books rest on this: never change it. */
function digestOf(text: string): string {
  return [0x9e3779b1, 0x85ebca77]
    .map((multiplier) => {
      let hash = text.length;
      for (let at = 0; at < text.length; at += 1) {
        hash = Math.imul(hash ^ text.charCodeAt(at), multiplier);
        hash ^= hash >>> 15;
      }
      return (hash >>> 0).toString(36).padStart(7, '0');
    })
    .join('');
}

/**
 * Gives each an id from its day, its names and its figures, so that it is known again in a longer
 * file, another layout or another order. Those that are alike in all that are numbered.
 */
export async function identify(desk: Desk, drafts: readonly Draft[]): Promise<Item[]> {
  const keys = desk.names.map(nameKey);
  const counts = new Map<string, number>();
  const firsts = new Map<string, Place>();
  const items: Item[] = [];
  await inTurns(
    drafts,
    () => desk.progress(1),
    ({ id, label, ...item }) => {
      if (id) return void items.push({ ...item, id });
      const figures = item.nets.flatMap(({ person, net }) =>
        net ? `${keys[person]}\t${net}` : [],
      );
      const digest = digestOf([item.day, ...figures.sort()].join('\n'));
      const earlier = counts.get(digest) ?? 0;
      counts.set(digest, earlier + 1);

      const first = firsts.get(digest + label);
      const isLeftOut = !!first && desk.choices.keepRepeats === false;
      if (first) desk.notes.push({ cause: 'repeat', place: item.place, first, isLeftOut });
      else firsts.set(digest + label, item.place);
      if (!isLeftOut) items.push({ ...item, id: `${digest}-${earlier}` });
    },
  );
  return items;
}
