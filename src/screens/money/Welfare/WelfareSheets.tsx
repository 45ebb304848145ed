import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { moveFund } from '../../../actions/welfare';
import { dateText } from '../../../text/dates';
import { monthYearText } from '../../../text/months';
import { type WelfareLine } from '../../../domain/ledger/statement';
import type { FundMovement } from '../../../domain/records/ledger';
import { magnitude, paise, type Paise } from '../../../domain/money/paise';
import { useWelfareMonths } from '../../../state/queries/ledger';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { Paper } from '../../../ui/Paper';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { netTone } from '../../../ui/tone';
import { AmountSheet } from '../AmountSheet';
import { EntrySheet } from '../EntrySheet';
import { SourceSheet } from '../SourceSheet';

const FIRST_MONTHS = 12;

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

interface MovementProps {
  kind: FundMovement['kind'];
  fund: Paise;
  onClose: () => void;
}

export function MovementSheet({ kind, fund, onClose }: MovementProps) {
  const amount = useMoney().format(fund);
  return (
    <AmountSheet
      {...movements()[kind]}
      subtitle={t`The fund has ${amount}`}
      save={(context, movement) => moveFund(context, { ...movement, kind })}
      onClose={onClose}
    />
  );
}

/** A deposit, a withdrawal or a write-off. */
export function WelfareLineSheet({ line, onClose }: { line: WelfareLine; onClose: () => void }) {
  const { sourceId: id, kind, day, reason } = line;
  const amount = useMoney().format(magnitude(line.amount));
  if (kind !== 'deposit' && kind !== 'withdrawal') {
    return <SourceSheet id={id} onClose={onClose} />;
  }
  const title = kind === 'deposit' ? t`Deposit of ${amount}` : t`Withdrawal of ${amount}`;
  return (
    <EntrySheet
      title={title}
      facts={[
        [t`Date`, dateText(day)],
        [t`Reason`, reason],
      ]}
      removal={{ kind: 'entry', id, words: `${title} (${reason})` }}
      onClose={onClose}
    />
  );
}

const inAndOut = (added: string, taken: string) => t`In ${added} · Out ${taken}`;

export function MonthsSheet({ onClose }: { onClose: () => void }) {
  const months = useWelfareMonths();
  const [limit, setLimit] = useState(FIRST_MONTHS);
  const money = useMoney();
  if (!months) return null;
  return (
    <Sheet title={t`Totals by month`} onClose={onClose}>
      <Paper>
        {months.slice(0, limit).map(({ day, added, taken }) => (
          <Row
            key={day}
            title={monthYearText(day)}
            subtitle={inAndOut(money.format(added), money.format(taken))}
            value={money.net(paise(added - taken))}
            valueTone={netTone(added - taken)}
          />
        ))}
      </Paper>
      {months.length > limit && (
        <Button
          small
          variant="quiet"
          label={t`Show earlier months`}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </Sheet>
  );
}
