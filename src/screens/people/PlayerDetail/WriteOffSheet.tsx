import { useState } from 'react';

import { writeOff } from '../../../actions/adjustments';
import type { Account } from '../../../domain/ledger/account';
import { magnitude } from '../../../domain/money/paise';
import { activePlayers } from '../../../domain/people';
import { usePosition } from '../../../state/queries/ledger';
import { useNameOf, usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Chips } from '../../../ui/Choice';
import { AmountSheet } from '../../money/AmountSheet';

export function WriteOffSheet({ account, onClose }: { account: Account; onClose: () => void }) {
  // Held, because the write-off itself changes the balance while the sheet is closing.
  const [{ playerId, balance }] = useState(account);
  const [bearerId, setBearerId] = useState('');
  const others = activePlayers(usePlayers()).filter((player) => player.id !== playerId);
  const position = usePosition();
  const nameOf = useNameOf();
  const money = useMoney();
  if (!position) return null;
  return (
    <AmountSheet
      title="Write off"
      subtitle={`${nameOf(playerId)} ${money.balance(balance)}`}
      done="Wrote off"
      reasonExample={balance > 0 ? 'Such as moved away' : 'Such as a gift to the table'}
      initial={magnitude(balance)}
      save={(context, movement) =>
        writeOff(context, { ...movement, playerId, bearerId: bearerId || null })
      }
      onClose={onClose}
    >
      <Chips
        showLabel
        label={balance > 0 ? 'Who bears it' : 'Who gets it instead'}
        options={[
          { value: '', label: `Welfare fund (${money.format(position.fund)})` },
          ...others.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={bearerId}
        onChange={setBearerId}
      />
    </AmountSheet>
  );
}
