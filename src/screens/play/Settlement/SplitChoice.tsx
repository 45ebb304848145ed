import { t } from '@lingui/core/macro';

import type { Outcome } from '../../../domain/game/pay/payout';
import type { Prize } from '../../../domain/game/pay/prize';
import { toDecimalText } from '../../../domain/money/format';
import { sumPaise } from '../../../domain/money/paise';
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

interface Props {
  prize: Prize;
  form: SplitForm;
}

const contendersFor = ({ contenders, seats }: Prize) =>
  contenders.map((seat) => ({ ...seat, place: seats.indexOf(seat) }));

function optionsFor({ amount, splits }: Prize) {
  if (amount === 0) {
    return [
      { value: 'winner', label: t`One winner` },
      { value: 'equal', label: t`A shared win` },
    ] as const;
  }
  const labels = { winner: t`Winner`, equal: t`Equal`, drops: t`Drops`, manual: t`Manual` };
  return splits.map((value) => ({ value, label: labels[value] }));
}

function WinnerChoice({ prize, form }: Props) {
  const nameOf = useNameOf();
  return (
    <Paper role="radiogroup" aria-label={t`Winner`}>
      {contendersFor(prize).map(({ playerId, total, place }) => (
        <RadioRow
          key={playerId}
          title={nameOf(playerId)}
          value={String(total)}
          valueTone="muted"
          aria-label={t`${{ name: nameOf(playerId) }}, total ${total}`}
          testID={`winner-${place}`}
          checked={playerId === form.winnerId}
          onChange={() => form.setWinnerId(playerId)}
        />
      ))}
    </Paper>
  );
}

function ManualAmounts({ prize, form }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  const describe = useRefusalText();
  const left = prize.amount - sumPaise(Object.values(form.amounts));
  return contendersFor(prize).map(({ playerId, place }) => (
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
            label={t`The rest`}
            spokenLabel={t`The rest to ${{ name: nameOf(playerId) }}`}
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

export function SplitChoice({ prize, form, outcome }: Props & { outcome: Outcome | undefined }) {
  const nameOf = useNameOf();
  const money = useMoney();
  const { method } = form.split;
  const isForMoney = prize.amount > 0;
  const amount = money.format(prize.amount);
  return (
    <Section
      title={isForMoney ? t`How is the ${amount} prize paid?` : t`Who won?`}
      hint={
        isForMoney && prize.isTooSmallForDrops
          ? t`There is no split by drops: it would leave less than one buy-in to share.`
          : undefined
      }
    >
      <Segmented
        label={isForMoney ? t`Prize split` : t`Who won`}
        options={optionsFor(prize)}
        value={method}
        onChange={form.setMethod}
        testIDPrefix="split"
      />
      {method === 'winner' && <WinnerChoice prize={prize} form={form} />}
      {method === 'manual' && <ManualAmounts prize={prize} form={form} />}
      {(method === 'equal' || method === 'drops') && outcome && (
        <Paper padded>
          <Text testID="split-working">{splitWorking(prize, outcome, money, nameOf)}</Text>
        </Paper>
      )}
    </Section>
  );
}
