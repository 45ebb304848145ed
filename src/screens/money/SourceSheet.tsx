import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { dateText } from '../../text/dates';
import { partyTitle, paymentText } from '../../text/party';
import { paymentMethodName, writeOffText } from '../../text/ledger';
import { magnitude } from '../../domain/money/paise';
import type { Adjustment, Payment } from '../../domain/records/ledger';
import { useSource } from '../../state/queries/ledger';
import { useNameOf } from '../../state/queries/players';
import { useMoney, type Money } from '../../state/queries/settings';
import { Button } from '../../ui/Button';
import { Paper } from '../../ui/Paper';
import { Section } from '../../ui/Section';
import { useAppNavigation } from '../routes';
import { EntrySheet } from './EntrySheet';
import { GameRow } from '../shared/GameRow';

const FIRST_GAMES = 5;

interface Wording {
  title: string;
  words: string;
  facts: [string, string][];
}

type NameOf = (playerId: string) => string;

function paymentWording(payment: Payment, nameOf: NameOf, money: Money): Wording {
  const amount = money.format(payment.amount);
  return {
    title: t`Payment of ${amount}`,
    words: paymentText(payment, amount, nameOf),
    facts: [
      [t({ message: 'From', context: 'payer' }), partyTitle(payment.fromId, nameOf)],
      [t({ message: 'To', context: 'payee' }), partyTitle(payment.toId, nameOf)],
      [t({ message: 'Paid by', context: 'payment method' }), paymentMethodName(payment.method)],
      [t`Date`, dateText(payment.day)],
      [t`Note`, payment.note],
    ],
  };
}

function adjustmentWording(record: Adjustment, nameOf: NameOf, money: Money): Wording {
  const [name, amount] = [nameOf(record.playerId), money.format(magnitude(record.amount))];
  const lowers = record.amount < 0;
  const whenAndWhy: Wording['facts'] = [
    [t`Date`, dateText(record.day)],
    [t`Reason`, record.reason],
  ];
  if (record.kind === 'opening') {
    return {
      title: t`Opening balance`,
      words: lowers
        ? t`${name} gets ${amount}, brought over`
        : t`${name} owes ${amount}, brought over`,
      facts: [[t`Player`, name], [t`Balance`, money.balance(record.amount)], ...whenAndWhy],
    };
  }
  const bearer = record.bearerId ? nameOf(record.bearerId) : t`Welfare fund`;
  return {
    title: t`Write-off of ${amount}`,
    words: writeOffText(amount, name),
    facts: [
      [lowers ? t`Owed by` : t`Given up by`, name],
      [lowers ? t`Borne by` : t`Given to`, bearer],
      ...whenAndWhy,
    ],
  };
}

/** A payment or an adjustment, leading to each game that it counts against. */
export function SourceSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const navigation = useAppNavigation();
  const [limit, setLimit] = useState(FIRST_GAMES);
  const found = useSource(id, limit);
  const nameOf = useNameOf();
  const money = useMoney();
  if (found?.kind !== 'payment' && found?.kind !== 'adjustment') return null;

  const { record, games, count } = found;
  const { words, ...wording } =
    'method' in record
      ? paymentWording(record, nameOf, money)
      : adjustmentWording(record, nameOf, money);
  const against = plural(count, {
    one: `Counts against ${count} game`,
    other: `Counts against ${count} games`,
  });
  return (
    <EntrySheet {...wording} removal={{ kind: found.kind, id, words }} onClose={onClose}>
      {count > 0 && (
        <Section title={against}>
          <Paper>
            {games.map((game) => (
              <GameRow
                key={game.id}
                game={game}
                testID="against-game"
                onPress={() => {
                  onClose();
                  navigation.navigate('GameDetail', { gameId: game.id });
                }}
              />
            ))}
          </Paper>
          {games.length < count && (
            <Button
              small
              variant="quiet"
              label={t`Show earlier games`}
              onPress={() => setLimit(games.length * 2)}
            />
          )}
        </Section>
      )}
    </EntrySheet>
  );
}
