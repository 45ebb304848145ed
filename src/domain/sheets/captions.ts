import type { Block } from './blocks';
import { isFigureRole } from './columns';
import type { Desk } from './desk';
import { textOf } from './grid';
import { meaningOf, withoutUnit } from './words';

/** What a sheet says of its own figures. */
export interface Captions {
  /** Those over the figures. */
  headings: string[];
  /** The same, with the sheet's name and its titles. */
  text: string;
  /** They are called nets, or come of buy-ins and cash-outs. */
  saysNets: boolean;
}

export function captionsOf({ name, rows }: Desk, { header, columns }: Block): Captions {
  const titles = rows.slice(0, header).filter((row) => row.filter(Boolean).length === 1);
  const figures = columns.filter(({ role }) => isFigureRole(role));
  const headings = figures.map(({ heading }) => withoutUnit(heading));
  return {
    headings,
    text: [name, ...titles.flat().map(textOf), ...headings].join('\n'),
    saysNets: figures.some(
      ({ role, heading }) => role !== 'net' || isFigureRole(meaningOf(heading)),
    ),
  };
}
