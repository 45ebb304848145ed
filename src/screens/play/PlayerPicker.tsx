import { t } from '@lingui/core/macro';
import type { ComponentProps } from 'react';

import { NameEntry } from '../shared/NameEntry/NameEntry';

type Props = ComponentProps<typeof NameEntry> & { seatedIds: readonly string[] };

/** Seats players by a tap or by their name. */
export function PlayerPicker({ seatedIds, ...entry }: Props) {
  return (
    <NameEntry
      offersAll
      {...entry}
      label={t`Type a player’s name`}
      testID="player-name"
      chosenIds={seatedIds}
    />
  );
}
