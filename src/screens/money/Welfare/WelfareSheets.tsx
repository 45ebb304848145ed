import { format } from 'date-fns/format';

import { moveFund } from '../../../actions/welfare';
import { dateText } from '../../../text/dates';
import { WELFARE_KIND_NAMES } from '../../../text/ledger';
import { type WelfareLine } from '../../../domain/ledger/statement';
import { magnitude, paise, type Paise } from '../../../domain/money/paise';
import { usePaging, useWelfareMonths } from '../../../state/queries/ledger';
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

const MOVEMENTS = {
  deposit: { title: 'Deposit', done: 'Deposited', reasonExample: 'Such as a donation' },
  withdrawal: { title: 'Withdraw', done: 'Withdrew', reasonExample: 'Such as new decks' },
};

interface MovementProps {
  kind: keyof typeof MOVEMENTS;
  fund: Paise;
  onClose: () => void;
}

export function MovementSheet({ kind, fund, onClose }: MovementProps) {
  return (
    <AmountSheet
      {...MOVEMENTS[kind]}
      subtitle={`The fund has ${useMoney().format(fund)}`}
      save={(context, movement) => moveFund(context, { ...movement, kind })}
      onClose={onClose}
    />
  );
}

/** A deposit, a withdrawal or a write-off. */
export function WelfareLineSheet({ line, onClose }: { line: WelfareLine; onClose: () => void }) {
  const { id, kind, adjustmentId, amount, date, reason } = line;
  const title = `${WELFARE_KIND_NAMES[kind]} of ${useMoney().format(magnitude(amount))}`;
  if (adjustmentId) {
    return <SourceSheet source={{ kind: 'adjustment', id: adjustmentId }} onClose={onClose} />;
  }
  return (
    <EntrySheet
      title={title}
      facts={[
        ['Date', dateText(date)],
        ['Reason', reason],
      ]}
      removal={{ kind: 'entry', id, words: `${title} (${reason})` }}
      onClose={onClose}
    />
  );
}

export function MonthsSheet({ onClose }: { onClose: () => void }) {
  const months = useWelfareMonths();
  const { limit, loadMore } = usePaging(FIRST_MONTHS);
  const money = useMoney();
  if (!months) return null;
  return (
    <Sheet title="Totals by month" onClose={onClose}>
      <Paper>
        {months.slice(0, limit).map(({ date, added, taken }) => (
          <Row
            key={date}
            title={format(date, 'MMMM yyyy')}
            subtitle={`In ${money.format(added)} · Out ${money.format(taken)}`}
            value={money.net(paise(added - taken))}
            valueTone={netTone(added - taken)}
          />
        ))}
      </Paper>
      {months.length > limit && (
        <Button small variant="quiet" label="Show earlier months" onPress={() => loadMore(limit)} />
      )}
    </Sheet>
  );
}
