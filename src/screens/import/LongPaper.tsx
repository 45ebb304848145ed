import { plural } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';

const MORE_AT_A_TIME = 100;

interface Props<Item> {
  items: readonly Item[];
  /** How many show at first. */
  first: number;
  children: (item: Item, place: number) => ReactNode;
}

/** A sheet can have thousands of anything, so the rest wait for a tap. */
export function LongPaper<Item>({ items, first, children }: Props<Item>) {
  const [shown, setShown] = useState(first);
  const count = Math.min(MORE_AT_A_TIME, items.length - shown);
  return (
    <Paper>
      {items.slice(0, shown).map(children)}
      {count > 0 && (
        <Row
          title={plural(count, { one: 'Show # more', other: 'Show # more' })}
          titleTone="primary"
          testID="show-more"
          onPress={() => setShown(shown + count)}
        />
      )}
    </Paper>
  );
}
