import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { useNameOf } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { Chips } from '../../../ui/Choice';
import { Sheet } from '../../../ui/Sheet';
import { SeatOrder } from '../SeatOrder';
import type { SeatingForm } from './useSeating';

export function SeatsAndDealerSheet({ form, onClose }: { form: SeatingForm; onClose: () => void }) {
  const nameOf = useNameOf();
  const { playerIds, firstDealerId } = form.seating;
  // In a new order the names could wrap differently, and move the seats from under the thumb.
  const [asOpened] = useState(playerIds);
  return (
    <Sheet
      title={t`Seats and dealer`}
      testID="seats-sheet"
      onClose={onClose}
      footer={<Button label={t`Done`} testID="done-seating" onPress={onClose} />}
    >
      <SeatOrder playerIds={playerIds} onChange={form.arrange} />
      <Chips
        showLabel
        label={t`Deals first`}
        options={asOpened.map((id) => ({
          value: id,
          label: nameOf(id),
          testID: `dealer-${playerIds.indexOf(id)}`,
        }))}
        value={firstDealerId}
        onChange={form.setDealerId}
      />
    </Sheet>
  );
}
