import { t } from '@lingui/core/macro';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { paymentMethodName } from '../../../text/ledger';
import { magnitude, type Paise } from '../../../domain/money/paise';
import { PAYMENT_METHODS, type PaymentMethod } from '../../../domain/records/ledger';
import type { SettlementLine } from '../../../domain/records/game';
import { useNameOf } from '../../../state/queries/players';
import { useMoney, type Money } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { CheckRow } from '../../../ui/ChoiceRow';
import { Paper } from '../../../ui/Paper';
import { Section } from '../../../ui/Section';

/** How each ticked player paid, or was paid. */
export type Paid = Record<string, PaymentMethod>;

function paidText(name: string, net: Paise, money: Money): string {
  const amount = money.format(magnitude(net));
  return net < 0 ? t`${name} paid ${amount}` : t`${name} was paid ${amount}`;
}

const howPaidText = (name: string, net: Paise) =>
  net < 0 ? t`How ${name} paid` : t`How ${name} was paid`;

interface Props {
  lines: readonly SettlementLine[];
  paid: Paid;
  onChange: (paid: Paid) => void;
}

export function PaidNow({ lines, paid, onChange }: Props) {
  const nameOf = useNameOf();
  const money = useMoney();
  // A table mostly pays one way, so each tick starts on the method that was chosen last.
  const [usual, setUsual] = useState<PaymentMethod>('cash');
  const payers = lines.map((line, seat) => ({ ...line, seat })).filter(({ net }) => net !== 0);
  if (payers.length === 0) return null;

  const methods = PAYMENT_METHODS.map((value) => ({ value, label: paymentMethodName(value) }));
  const payerIds = payers.map(({ playerId }) => playerId);
  const tickedIds = payerIds.filter((id) => id in paid);
  const isEveryone = tickedIds.length === payers.length;
  const tickOnly = (ids: string[]) =>
    onChange(Object.fromEntries(ids.map((id) => [id, paid[id] ?? usual])));

  return (
    <Section
      title={t`Paid now`}
      hint={t`Whoever is not ticked goes in the ledger, to be paid later.`}
      action={
        <Button
          small
          variant="quiet"
          label={isEveryone ? t`Nobody` : t`Everyone`}
          testID="paid-all"
          onPress={() => tickOnly(isEveryone ? [] : payerIds)}
        />
      }
    >
      <Paper>
        {payers.map(({ playerId: id, net, seat }) => (
          <Fragment key={id}>
            <CheckRow
              title={paidText(nameOf(id), net, money)}
              testID={`paid-${seat}`}
              checked={id in paid}
              onChange={(isPaid) =>
                tickOnly(isPaid ? [...tickedIds, id] : tickedIds.filter((other) => other !== id))
              }
            />
            {id in paid && (
              <View style={styles.method}>
                <Segmented
                  label={howPaidText(nameOf(id), net)}
                  options={methods}
                  value={paid[id] ?? null}
                  testIDPrefix={`method-${seat}`}
                  onChange={(method) => {
                    setUsual(method);
                    onChange({ ...paid, [id]: method });
                  }}
                />
              </View>
            )}
          </Fragment>
        ))}
      </Paper>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  method: { paddingHorizontal: theme.space.md, paddingBottom: theme.space.md },
}));
