import type { GameLog } from '../../../domain/game/log';
import { replay } from '../../../domain/game/replay';
import { seatsIn } from '../../../domain/game/table';
import { toDecimalText } from '../../../domain/money/format';
import { sumPaise } from '../../../domain/money/paise';
import { offeredSplits } from '../../../domain/settlement/outcome';
import type { Outcome } from '../../../domain/settlement/payout';
import { poolPrize } from '../../../domain/settlement/pool';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { RadioRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { useRefusalText } from '../../shared/useRefusalText';
import { splitWorking } from './splitWorking';
import type { SplitForm } from './useSplitForm';

const LABELS = { winner: 'Winner', equal: 'Equal', drops: 'Drops', manual: 'Manual' };

const WITHOUT_PRIZE = [
  { value: 'winner', label: 'One winner' },
  { value: 'equal', label: 'A shared win' },
] as const;

interface Props {
  log: GameLog;
  form: SplitForm;
}

const stillIn = (log: GameLog) =>
  seatsIn(replay(log).table).map((seat) => ({
    ...seat,
    place: log.game.playerIds.indexOf(seat.playerId),
  }));

function WinnerChoice({ log, form }: Props) {
  const nameOf = useNameOf();
  return (
    <Paper role="radiogroup" aria-label="Winner">
      {stillIn(log).map(({ playerId, total, place }) => (
        <RadioRow
          key={playerId}
          title={nameOf(playerId)}
          value={String(total)}
          valueTone="muted"
          aria-label={`${nameOf(playerId)}, total ${total}`}
          testID={`winner-${place}`}
          checked={playerId === form.winnerId}
          onChange={() => form.setWinnerId(playerId)}
        />
      ))}
    </Paper>
  );
}

function ManualAmounts({ log, form }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const left = poolPrize(log) - sumPaise(Object.values(form.amounts));
  return stillIn(log).map(({ playerId, place }) => (
    <TextField
      key={playerId}
      label={nameOf(playerId)}
      prefix={money.currency}
      inputMode="decimal"
      placeholder="0"
      testID={`manual-${place}`}
      value={form.texts[playerId] ?? ''}
      error={describe(form.errors[playerId])}
      onChangeText={(text) => form.type(playerId, text)}
      action={
        left > 0 && (
          <Button
            small
            variant="quiet"
            label="The rest"
            spokenLabel={`The rest to ${nameOf(playerId)}`}
            testID={`rest-${place}`}
            onPress={() =>
              form.type(playerId, toDecimalText((form.amounts[playerId] ?? 0) + left, 2))
            }
          />
        )
      }
    />
  ));
}

export function SplitChoice({ log, form, outcome }: Props & { outcome: Outcome | undefined }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const { method } = form.split;
  const offered = offeredSplits(log);
  const prize = poolPrize(log);
  return (
    <Section
      title={prize > 0 ? `How is the ${money.format(prize)} prize paid?` : 'Who won?'}
      hint={
        prize > 0 && !offered.includes('drops')
          ? 'There is no split by drops: it would leave less than one buy-in to share.'
          : undefined
      }
    >
      <Segmented
        label={prize > 0 ? 'Prize split' : 'Who won'}
        options={
          prize > 0 ? offered.map((value) => ({ value, label: LABELS[value] })) : WITHOUT_PRIZE
        }
        value={method}
        onChange={form.setMethod}
        testIDPrefix="split"
      />
      {method === 'winner' && <WinnerChoice log={log} form={form} />}
      {method === 'manual' && <ManualAmounts log={log} form={form} />}
      {(method === 'equal' || method === 'drops') && outcome && (
        <Paper padded>
          <Text testID="split-working">{splitWorking(log, outcome, money, nameOf)}</Text>
        </Paper>
      )}
    </Section>
  );
}
