import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { Loss, Missing } from '../../../domain/backup/loss';
import { formatMoney } from '../../../domain/money/format';
import type { IncomingBook } from '../../../state/backup/jobs';
import { dateText } from '../../../text/dates';
import { factLine } from '../../../text/lists';
import { formatBalance } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

type Counted = Loss['countsHere'];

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

const NONE: Counted = { players: 0, games: 0, payments: 0 };

function CountChanges({ here = NONE, counts }: { here?: Counted; counts: Counted }) {
  const counted = [
    ['players', t`Players`],
    ['games', t`Games`],
    ['payments', t`Payments`],
  ] as const;
  return (
    <RuledBox>
      <Inline wrap justify="space-between">
        {counted.map(([collection, name]) => (
          <Stack key={collection} gap="none" style={styles.count}>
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

interface BalanceProps {
  loss: Loss;
  /** The book's currency here, and in the file. */
  from: string;
  to: string;
  first: number;
}

function BalanceChanges({ loss, from, to, first }: BalanceProps) {
  const [shown, setShown] = useState(first);
  const { balances, fund } = loss;
  const more = balances.length - shown;
  const fundMoves = fund.before !== fund.after;
  return (
    <RuledBox>
      <Stack gap="xs">
        {fundMoves && (
          <Change
            name={t`Welfare fund`}
            before={formatMoney(fund.before, from)}
            after={formatMoney(fund.after, to)}
            testID="preview-fund"
          />
        )}
        {balances.slice(0, shown).map(({ playerId, name, before, after }) => (
          <Change
            key={playerId}
            name={name}
            before={formatBalance(before, from)}
            after={formatBalance(after, to)}
            testID="preview-balance"
          />
        ))}
        {balances.length === 0 && !fundMoves && (
          <Text variant="caption">{t`No balance changes.`}</Text>
        )}
        {more > 0 && (
          <Button
            small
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

/** Whether there is more to say of a book than its size. */
export const changesAnything = ({ replaces, loss }: IncomingBook): boolean =>
  replaces !== undefined &&
  (!loss ||
    lossText(loss) !== '' ||
    loss.balances.length > 0 ||
    loss.fund.before !== loss.fund.after);

interface Props {
  book: IncomingBook;
  /** How many are shown before the rest are asked for. */
  firstBalances?: number;
}

/** What an import does to one book: what is lost, the counts, and the balances that move. */
export function BookChanges({ book, firstBalances = 2 }: Props) {
  const { built, replaces, loss, counts } = book;
  if (replaces && !loss) {
    return (
      <Notice
        kind="caution"
        message={t`The book here is damaged, so it cannot be compared. What is left of it stays on this device.`}
        testID="preview-damaged"
      />
    );
  }
  const held = replaces && loss;
  return (
    <>
      {held && <Notice kind="caution" message={lossText(held)} testID="preview-loss" />}
      <Paper>
        <CountChanges here={held?.countsHere} counts={counts} />
        {held && (
          <BalanceChanges
            loss={held}
            first={firstBalances}
            from={replaces.summary.currency}
            to={built.summary.currency}
          />
        )}
      </Paper>
    </>
  );
}

const styles = StyleSheet.create({
  count: { maxWidth: '100%' },
  change: { rowGap: 0 },
  figures: { marginLeft: 'auto', flexShrink: 1 },
});
