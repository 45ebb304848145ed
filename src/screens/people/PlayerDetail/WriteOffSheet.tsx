import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { writeOff } from '../../../actions/adjustments';
import type { Account } from '../../../domain/ledger/account';
import { magnitude } from '../../../domain/money/paise';
import { activePlayers } from '../../../domain/people';
import { usePosition } from '../../../state/queries/ledger';
import { useNameOf, usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { namedBalance } from '../../../text/money';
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
  const fund = money.format(position.fund);
  return (
    <AmountSheet
      title={t`Write off`}
      subtitle={namedBalance(nameOf(playerId), balance, money.currency)}
      done={(amount) => t`Wrote off ${amount}`}
      reasonExample={balance > 0 ? t`Such as moved away` : t`Such as a gift to the table`}
      initial={magnitude(balance)}
      save={(context, movement) =>
        writeOff(context, { ...movement, playerId, bearerId: bearerId || null })
      }
      onClose={onClose}
    >
      <Chips
        showLabel
        label={balance > 0 ? t`Who bears it` : t`Who gets it instead`}
        options={[
          { value: '', label: t`Welfare fund (${fund})` },
          ...others.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={bearerId}
        onChange={setBearerId}
      />
    </AmountSheet>
  );
}
