import { plural } from '@lingui/core/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';

import { Row } from '../../ui/Row';

const FEW = 8;

interface Props<T> {
  players: readonly T[];
  renderRow: (player: T) => ReactElement;
}

/** The first rows of a list of players, and a row that shows the rest. */
export function FirstFew<T>({ players, renderRow }: Props<T>) {
  const [showsAll, setShowsAll] = useState(false);
  // A row that hid only one other would save nothing.
  if (showsAll || players.length <= FEW + 1) return players.map(renderRow);
  return [
    ...players.slice(0, FEW).map(renderRow),
    <Row
      key="rest"
      icon={ChevronDown}
      title={plural(
        { players: players.length },
        { one: 'Show # player', other: 'Show all # players' },
      )}
      titleTone="primary"
      testID="show-all"
      onPress={() => setShowsAll(true)}
    />,
  ];
}
