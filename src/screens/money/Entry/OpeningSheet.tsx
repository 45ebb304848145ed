import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { editOpeningBalance } from '../../../actions/adjustments';
import { negate } from '../../../domain/money/paise';
import type { Adjustment } from '../../../domain/records/ledger';
import { useNameOf, usePlayers } from '../../../state/queries/players';
import { Chips, Segmented } from '../../../ui/Choice';
import { sides, type TypedBalance } from '../OpeningBalances/BalanceField';
import { AmountSheet } from './AmountSheet';
import { playersFrom } from './playersFrom';

/** Edits one player's opening balance. */
export function OpeningSheet({ old, onClose }: { old: Adjustment; onClose: () => void }) {
  const firstSide = old.amount > 0 ? 'owes' : 'gets';
  const [side, setSide] = useState<TypedBalance['side']>(firstSide);
  const [playerId, setPlayerId] = useState(old.playerId);
  const players = playersFrom([old.playerId], usePlayers());
  const name = useNameOf()(playerId);
  return (
    <AmountSheet
      title={t`Edit opening balance`}
      subtitle={name}
      old={{ kind: 'adjustment', record: old }}
      action={editOpeningBalance}
      inputOf={({ amount, ...typed }) => ({
        ...typed,
        playerId,
        amount: side === 'owes' ? amount : negate(amount),
      })}
      dirty={side !== firstSide || playerId !== old.playerId}
      onClose={onClose}
    >
      <Chips
        scroll
        label={t`Player`}
        options={players.map(({ id, name: label }) => ({ value: id, label }))}
        value={playerId}
        onChange={setPlayerId}
        testIDPrefix="opening-player"
      />
      <Segmented
        label={t`Whether ${name} owes or gets`}
        options={sides()}
        value={side}
        onChange={setSide}
        testIDPrefix="opening"
      />
    </AmountSheet>
  );
}
