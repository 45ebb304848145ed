import { t } from '@lingui/core/macro';

import { outstanding, type Account } from '../../../domain/ledger/account';
import { magnitude, paise, type Paise } from '../../../domain/money/paise';
import { useMoney, type Money } from '../../../state/queries/settings';
import { fundText } from '../../../text/money';
import { FeltPanel } from '../../../ui/FeltPanel';
import { Figures } from '../../../ui/Figures';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** Why the cash differs from the fund, in figures that can be checked against the Ledger. */
function cashWorking(accounts: Account[], money: Money): string {
  const { toCollect, toPayOut } = outstanding(accounts);
  const [dues, winnings] = [money.format(toCollect), money.format(toPayOut)];
  if (toCollect > 0 && toPayOut > 0) {
    return t`Cash in hand is the fund, less ${dues} to collect, plus ${winnings} to pay out.`;
  }
  if (toCollect > 0) return t`Cash in hand is the fund, less ${dues} to collect.`;
  if (toPayOut > 0) return t`Cash in hand is the fund, plus ${winnings} to pay out.`;
  return t`No dues are open, so all of it is in hand.`;
}

interface Props {
  fund: Paise;
  cash: Paise;
  accounts: Account[];
  /** What opening balances take from the cash in hand. */
  openingGap: Paise;
  hasEntries: boolean;
}

export function FundPanel({ fund, cash, accounts, openingGap, hasEntries }: Props) {
  const money = useMoney();
  const fromOpenings = paise(Math.min(openingGap, -cash));
  const cautions = Object.entries({
    overspent: fund < 0 && fundText(fund, money.currency),
    'box-short':
      cash < 0 && t`The cash box is short by ${{ amount: money.format(magnitude(cash)) }}.`,
    'opening-gap':
      fromOpenings > 0 &&
      t`Opening balances that do not cancel account for ${{ amount: money.format(fromOpenings) }} of that.`,
  }).filter(([, words]) => words);
  return (
    <FeltPanel>
      <Figures
        figures={[
          [t`In the fund`, money.format(fund), 'fund'],
          [t`Cash in hand`, money.format(cash), 'cash-in-hand'],
        ]}
      />
      {cautions.length > 0 && (
        <Stack gap="xs">
          {cautions.map(([testID, words]) => (
            <Text key={testID} variant="label" tone="caution" testID={testID}>
              {words}
            </Text>
          ))}
        </Stack>
      )}
      {(hasEntries || cash !== 0) && (
        <Text variant="caption" tone="muted">
          {cashWorking(accounts, money)}
        </Text>
      )}
    </FeltPanel>
  );
}
