import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Stack } from '../../ui/Stack';
import { FieldLabel } from '../../ui/TextField';
import { afterTap, SeatGrid, SeatTile } from './SeatGrid';

interface Props {
  playerIds: readonly string[];
  onChange: (playerIds: string[]) => void;
}

/** Orders the seats as the names are tapped. Those not tapped follow, in the order that they had. */
export function SeatOrder({ playerIds, onChange }: Props) {
  const [asOpened] = useState(playerIds);
  const [tappedIds, setTappedIds] = useState<string[]>([]);

  function tap(playerId: string) {
    const tapped = afterTap(tappedIds, playerId);
    setTappedIds(tapped);
    onChange([...new Set([...tapped, ...asOpened])]);
  }

  return (
    <Stack gap="sm">
      <FieldLabel label={t`Tap the names in the order they sit`} />
      <SeatGrid across={2}>
        {asOpened.map((id) => (
          <SeatTile
            key={id}
            playerId={id}
            seatedIds={playerIds}
            isChosen={tappedIds.includes(id)}
            onPress={tap}
          />
        ))}
      </SeatGrid>
    </Stack>
  );
}
