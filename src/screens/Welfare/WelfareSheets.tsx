import { format } from 'date-fns/format';

import { moveFund } from '../../actions/welfare';
import { paise } from '../../domain/money/paise';
import { now } from '../../state/device';
import { useWelfareMonths } from '../../state/ledger';
import { useMoney } from '../../state/settings';
import { useAction, useFormId } from '../../state/useAction';
import { Paper } from '../../ui/Paper';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { netTone } from '../../ui/tone';
import { AmountSheet } from '../shared/AmountSheet';

export function MovementSheet({
  kind,
  onClose,
}: {
  kind: 'deposit' | 'withdrawal';
  onClose: () => void;
}) {
  const [id] = useFormId();
  const move = useAction(moveFund);
  return (
    <AmountSheet
      title={kind === 'deposit' ? 'Deposit' : 'Withdraw'}
      failure={move.failure}
      onClose={onClose}
      onSave={(amount, reason) => move.run({ id, kind, amount, reason, date: now() })}
    />
  );
}

export function MonthsSheet({ onClose }: { onClose: () => void }) {
  const money = useMoney();
  return (
    <Sheet title="Totals by month" onClose={onClose}>
      <Paper>
        {useWelfareMonths()?.map(({ date, added, taken }) => (
          <Row
            key={date}
            title={format(date, 'MMMM yyyy')}
            subtitle={`In ${money.format(added)} · Out ${money.format(taken)}`}
            value={money.net(paise(added - taken))}
            valueTone={netTone(added - taken)}
          />
        ))}
      </Paper>
    </Sheet>
  );
}
