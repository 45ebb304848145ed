import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { editFundMovement, moveFund } from '../../../actions/welfare';
import type { FundMovement } from '../../../domain/records/ledger';
import { welfareKindName } from '../../../text/ledger';
import { Segmented } from '../../../ui/Choice';
import { AmountSheet } from './AmountSheet';

const KINDS = ['deposit', 'withdrawal'] as const;

const movements = () => ({
  deposit: {
    title: t({ message: 'Deposit', context: 'verb' }),
    done: (amount: string) => t`Deposited ${amount}`,
    reasonExample: t`Such as a donation`,
  },
  withdrawal: {
    title: t`Withdraw`,
    done: (amount: string) => t`Withdrew ${amount}`,
    reasonExample: t`Such as new decks`,
  },
});

interface Props {
  kind: FundMovement['kind'];
  subtitle?: string;
  old?: FundMovement;
  onClose: () => void;
}

/** A deposit or a withdrawal. */
export function MovementSheet({ kind: firstKind, old, ...sheet }: Props) {
  const [kind, setKind] = useState(firstKind);
  return (
    <AmountSheet
      {...sheet}
      {...movements()[kind]}
      {...(old && { title: t`Edit fund entry`, old: { kind: 'fundMovement', record: old } })}
      action={old ? editFundMovement : moveFund}
      inputOf={(typed) => ({ ...typed, kind })}
      dirty={kind !== firstKind}
    >
      {old && (
        <Segmented
          label={t`Kind of entry`}
          options={KINDS.map((value) => ({ value, label: welfareKindName(value) }))}
          value={kind}
          onChange={setKind}
          testIDPrefix="movement"
        />
      )}
    </AmountSheet>
  );
}
