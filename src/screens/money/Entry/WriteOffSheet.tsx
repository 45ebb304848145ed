import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { editWriteOff, writeOff } from '../../../actions/adjustments';
import { magnitude, type Paise } from '../../../domain/money/paise';
import type { Adjustment } from '../../../domain/records/ledger';
import { usePosition } from '../../../state/queries/ledger';
import { useNameOf, usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { namedBalance } from '../../../text/money';
import { Chips } from '../../../ui/Choice';
import { AmountSheet } from './AmountSheet';

interface Props {
  playerId: string;
  /** What there is to write off. Positive is a debt, and negative is winnings. */
  balance: Paise;
  old?: Adjustment;
  onClose: () => void;
}

export function WriteOffSheet({ playerId, old, onClose, ...props }: Props) {
  // Held, because the write-off itself changes the balance while the sheet is closing.
  const [balance] = useState(props.balance);
  const firstBearerId = old?.bearerId ?? '';
  const [bearerId, setBearerId] = useState(firstBearerId);
  const others = usePlayers().filter(
    ({ id, archived }) => id !== playerId && (!archived || id === firstBearerId),
  );
  const position = usePosition();
  const name = useNameOf()(playerId);
  const money = useMoney();
  if (!position) return null;
  const fund = money.format(position.fund);
  return (
    <AmountSheet
      title={old ? t`Edit write-off` : t`Write off`}
      subtitle={old ? name : namedBalance(name, balance, money.currency)}
      done={(amount) => t`Wrote off ${amount}`}
      reasonExample={balance > 0 ? t`Such as moved away` : t`Such as a gift to the table`}
      initial={magnitude(balance)}
      old={old && { kind: 'adjustment', record: old }}
      action={old ? editWriteOff : writeOff}
      inputOf={(typed) => ({ ...typed, playerId, bearerId: bearerId || null })}
      dirty={bearerId !== firstBearerId}
      onClose={onClose}
    >
      <Chips
        showLabel
        label={balance > 0 ? t`Who bears it` : t`Who gets it instead`}
        options={[
          { value: '', label: t`Welfare fund (${fund})` },
          ...others.map(({ id, name: label }) => ({ value: id, label })),
        ]}
        value={bearerId}
        onChange={setBearerId}
      />
    </AmountSheet>
  );
}
