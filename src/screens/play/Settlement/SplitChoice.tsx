import { t } from '@lingui/core/macro';

import type { Outcome } from '../../../domain/game/pay/payout';
import type { Prize } from '../../../domain/game/pay/prize';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Segmented } from '../../../ui/Choice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { ClaimLine, Claims } from './Claims';
import { splitWorking } from './splitWorking';
import type { SplitForm } from './useSplitForm';

interface SplitProps {
  prize: Prize;
  form: SplitForm;
  /** None while the split is incomplete. */
  outcome: Outcome | undefined;
}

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

export function SplitMethod({ prize, form }: SplitProps) {
  return (
    <Segmented
      label={prize.amount > 0 ? t`Prize split` : t`Who won`}
      options={optionsFor(prize)}
      value={form.split.method}
      onChange={form.setMethod}
      testIDPrefix="split"
    />
  );
}

/** The arithmetic of the chosen split, and why another is not offered. */
export function SplitNotes({ prize, outcome }: SplitProps) {
  const nameOf = useNameOf();
  const money = useMoney();
  return (
    <>
      {(outcome?.method === 'equal' || outcome?.method === 'drops') && (
        <Text variant="caption" testID="split-working">
          {splitWorking(prize, outcome, money, nameOf)}
        </Text>
      )}
      {prize.amount > 0 && prize.isTooSmallForDrops && (
        <Text variant="caption" tone="muted">
          {t`There is no split by drops: it would leave less than one buy-in to share.`}
        </Text>
      )}
    </>
  );
}

/** The whole question by itself, where there is no list of nets to ask it in. */
export function SplitChoice(split: SplitProps) {
  const { prize, form } = split;
  const amount = useMoney().format(prize.amount);
  return (
    <Section title={prize.amount > 0 ? t`How is the ${amount} prize paid?` : t`Who won?`}>
      <SplitMethod {...split} />
      {(form.split.method === 'winner' || form.split.method === 'manual') && (
        <Claims form={form}>
          {prize.contenders.map((seat) => (
            <ClaimLine
              key={seat.playerId}
              isCompact
              form={form}
              seat={prize.seats.indexOf(seat)}
              playerId={seat.playerId}
              details={[t`Total ${{ total: seat.total }}`]}
            />
          ))}
        </Claims>
      )}
      <SplitNotes {...split} />
    </Section>
  );
}
