import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Loss, Missing } from '../../../domain/backup/loss';
import { formatMoney } from '../../../domain/money/format';
import type { Incoming } from '../../../state/backup/jobs';
import { useMoney } from '../../../state/queries/settings';
import { dateText, momentText } from '../../../text/dates';
import { factLine } from '../../../text/lists';
import { formatBalance } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const FIRST_BALANCES = 2;

function lossText({ games, payments, others, changedGames }: Loss): string {
  const line = ({ count, latest }: Missing, what: string) =>
    count > 0 && factLine(what, t`latest ${{ date: dateText(latest).replaceAll(' ', '\u00a0') }}`);
  const lost = [
    line(games, plural({ games: games.count }, { one: '# game', other: '# games' })),
    line(payments, plural({ payments: payments.count }, { one: '# payment', other: '# payments' })),
    line(
      others,
      plural({ entries: others.count }, { one: '# other entry', other: '# other entries' }),
    ),
  ];
  const changed =
    changedGames > 0 &&
    plural(changedGames, {
      one: '# game goes back to how it stood then.',
      other: '# games go back to how they stood then.',
    });
  return [lost.some(Boolean) && t`This removes what is only here:`, ...lost, changed]
    .filter(Boolean)
    .join('\n');
}

function Change({
  name,
  before,
  after,
  testID,
}: Record<'name' | 'before' | 'after' | 'testID', string>) {
  return (
    <Inline wrap style={styles.change}>
      <Text variant="caption">{name}</Text>
      <Text variant="label" align="right" style={styles.figures} testID={testID}>
        {before} → {after}
      </Text>
    </Inline>
  );
}

function CountChanges({ backup: { loss, counts } }: { backup: Incoming }) {
  const here = loss.countsHere;
  const counted = [
    ['players', t`Players`],
    ['games', t`Games`],
    ['payments', t`Payments`],
  ] as const;
  return (
    <RuledBox>
      <Inline wrap justify="space-between">
        {counted.map(([collection, name]) => (
          <Stack key={collection} gap="none">
            <Text variant="caption">{name}</Text>
            <Text
              variant="label"
              tone={counts[collection] < here[collection] ? 'loss' : undefined}
              testID={`preview-${collection}`}
            >
              {here[collection]} → {counts[collection]}
            </Text>
          </Stack>
        ))}
      </Inline>
    </RuledBox>
  );
}

function BalanceChanges({ backup: { loss, currency } }: { backup: Incoming }) {
  const money = useMoney();
  const [shown, setShown] = useState(FIRST_BALANCES);
  const { balances, fund } = loss;
  const more = balances.length - shown;
  const fundMoves = fund.before !== fund.after;
  return (
    <RuledBox>
      <Stack gap="xs">
        {fundMoves && (
          <Change
            name={t`Welfare fund`}
            before={money.format(fund.before)}
            after={formatMoney(fund.after, currency)}
            testID="preview-fund"
          />
        )}
        {balances.slice(0, shown).map(({ playerId, name, before, after }) => (
          <Change
            key={playerId}
            name={name}
            before={money.balance(before)}
            after={formatBalance(after, currency)}
            testID="preview-balance"
          />
        ))}
        {balances.length === 0 && !fundMoves && (
          <Text variant="caption">{t`No balance changes.`}</Text>
        )}
        {more > 0 && (
          <Button
            variant="quiet"
            label={plural(more, { one: 'Show # more balance', other: 'Show # more balances' })}
            testID="preview-more"
            onPress={() => setShown(balances.length)}
          />
        )}
      </Stack>
    </RuledBox>
  );
}

interface Props {
  backup: Incoming;
  isSafetyCopy: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ImportPreview({ backup, isSafetyCopy, ...answers }: Props) {
  const moment = momentText(backup.createdAt);
  return (
    <ConfirmDialog
      destructive
      title={t`Replace all data?`}
      message={
        isSafetyCopy
          ? t`Everything goes back to the safety copy of ${moment}.`
          : t`Everything goes back to the backup of ${moment}.`
      }
      confirmLabel={t`Replace`}
      {...answers}
    >
      <Notice kind="caution" message={lossText(backup.loss)} testID="preview-loss" />
      <Paper>
        <CountChanges backup={backup} />
        <BalanceChanges backup={backup} />
      </Paper>
      <Text variant="caption" tone="muted">
        {t`What is here now is kept as a safety copy.`}
      </Text>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  change: { rowGap: 0 },
  figures: { marginLeft: 'auto', flexShrink: 1 },
});
