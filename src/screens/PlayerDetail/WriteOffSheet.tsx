import { useState } from 'react';

import { writeOff } from '../../actions/adjustments';
import type { Account } from '../../domain/ledger/account';
import { toDecimalText } from '../../domain/money/format';
import { activePlayers } from '../../domain/people';
import { now } from '../../state/device';
import { usePlayers } from '../../state/players';
import { useAction, useFormId } from '../../state/useAction';
import { Chips } from '../../ui/Choice';
import { AmountSheet } from '../shared/AmountSheet';

export function WriteOffSheet({
  account: { playerId, balance },
  onClose,
}: {
  account: Account;
  onClose: () => void;
}) {
  const [id] = useFormId();
  const [bearerId, setBearerId] = useState('');
  const save = useAction(writeOff);
  const others = activePlayers(usePlayers()).filter((player) => player.id !== playerId);
  return (
    <AmountSheet
      title="Write off"
      initial={toDecimalText(Math.abs(balance), 2)}
      failure={save.failure}
      onClose={onClose}
      onSave={(amount, reason) =>
        save.run({ id, playerId, amount, reason, bearerId: bearerId || null, date: now() })
      }
    >
      <Chips
        showLabel
        label={balance > 0 ? 'Who bears it' : 'Who gets it instead'}
        options={[
          { value: '', label: 'Welfare fund' },
          ...others.map((p) => ({ value: p.id, label: p.name })),
        ]}
        value={bearerId}
        onChange={setBearerId}
      />
    </AmountSheet>
  );
}
