import { POINTS_METHODS } from '../../domain/game/describeRules';
import { paise } from '../../domain/money/paise';
import type { Outcome } from '../../domain/settlement/payout';
import { useNameOf } from '../../state/players';
import { useMoney } from '../../state/settings';
import { FeltPanel } from '../../ui/FeltPanel';
import { Paper } from '../../ui/Paper';
import { PlayerChip } from '../../ui/PlayerChip';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { netTone } from '../../ui/tone';
import { Figures } from './Figures';

const METHOD_NAMES: Record<Outcome['method'], string> = {
  winner: 'One winner',
  equal: 'Split equally',
  drops: 'Split by drops',
  manual: 'Split as agreed',
  perRound: POINTS_METHODS.perRound.name,
  lowestTotal: POINTS_METHODS.lowestTotal.name,
};

export function PotPanel({ outcome, headline }: { outcome: Outcome; headline?: string }) {
  const money = useMoney();
  const { pot, welfareAmount, method } = outcome;
  return (
    <FeltPanel>
      {headline && (
        <Text variant="heading" tone="brass">
          {headline}
        </Text>
      )}
      <Figures
        figures={[
          ['Pot', money.format(pot), 'pot'],
          ['Welfare', money.format(welfareAmount), 'welfare-amount'],
          ['Payout', money.format(paise(pot - welfareAmount)), 'payout'],
        ]}
      />
      <Text variant="caption" tone="muted">
        {METHOD_NAMES[method]}
      </Text>
    </FeltPanel>
  );
}

export function SettlementLines({ outcome }: { outcome: Outcome }) {
  const money = useMoney();
  const nameOf = useNameOf();
  return (
    <Paper>
      {outcome.lines.map(({ playerId: id, invested, payout, net }, seat) => (
        <Row
          key={id}
          title={nameOf(id)}
          subtitle={`Invested ${money.format(invested)}${payout > 0 ? `\nPayout ${money.format(payout)}` : ''}`}
          leading={<PlayerChip player={{ id, name: nameOf(id) }} />}
          value={money.net(net)}
          valueTone={netTone(net)}
          valueTestID={`net-${seat}`}
        />
      ))}
    </Paper>
  );
}
