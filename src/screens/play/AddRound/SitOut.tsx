import { t } from '@lingui/core/macro';
import { useAtomValue } from 'jotai';
import { use, useState } from 'react';

import { useNameOf } from '../../../state/queries/players';
import { useSeatedIds } from '../../../ui/AtTable';
import { Button } from '../../../ui/Button';
import { CheckRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { IsInFront } from '../../../ui/Scene';
import { Sheet } from '../../../ui/Sheet';
import type { PadControl } from './usePad';

/** Apart from the rows, so that no slip of the thumb takes a player's score out of the round. */
export function SitOut({ pad }: { pad: PadControl }) {
  const [isOpen, setOpen] = useState(false);
  // A browser's Back puts the pad away from under its sheet.
  if (isOpen && !use(IsInFront)) setOpen(false);
  return (
    <>
      <Button
        small
        variant="quiet"
        label={t`Sit out`}
        testID="sit-out"
        onPress={() => setOpen(true)}
      />
      {isOpen && <SitOutSheet pad={pad} onClose={() => setOpen(false)} />}
    </>
  );
}

function SitOutSheet({ pad, onClose }: { pad: PadControl; onClose: () => void }) {
  const nameOf = useNameOf();
  const seatedIds = useSeatedIds();
  const { playerIds, entries } = useAtomValue(pad.padAtom);

  function choose(playerId: string, sitsOut: boolean) {
    onClose();
    pad.dispatch(
      sitsOut ? { type: 'quick', playerId, kind: 'sitOut' } : { type: 'text', playerId, text: '' },
    );
  }

  return (
    <Sheet
      title={t`Who sits out?`}
      subtitle={t`They neither pay nor win in this round`}
      onClose={onClose}
    >
      <Paper>
        {playerIds.map((id) => {
          const sitsOut = entries[id]?.kind === 'sitOut';
          return (
            <CheckRow
              key={id}
              title={nameOf(id)}
              subtitle={entries[id] && !sitsOut && t`Clears their score`}
              checked={sitsOut}
              testID={`sit-out-${seatedIds.indexOf(id)}`}
              onChange={(checked) => choose(id, checked)}
            />
          );
        })}
      </Paper>
    </Sheet>
  );
}
