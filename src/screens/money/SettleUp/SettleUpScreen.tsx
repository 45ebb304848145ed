import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import type { Account } from '../../../domain/ledger/account';
import { sumPaise } from '../../../domain/money/paise';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { settleUpText } from '../../../text/reports/ledger';
import { now } from '../../../state/clock';
import { useAccountsByPlayer } from '../../../state/queries/accounts';
import { usePlayers } from '../../../state/queries/players';
import { useMoney, useSettings } from '../../../state/queries/settings';
import { Chip, Segmented } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { FeltPanel } from '../../../ui/FeltPanel';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Inline } from '../../../ui/Stack';
import { showToast } from '../../../ui/toast';
import type { ScreenProps } from '../../routes';
import { Figures } from '../../../ui/Figures';
import { useRefusalText } from '../../shared/useRefusalText';
import { ShareButton } from '../../shared/ShareButton';
import { TransferRow } from './TransferRow';
import { isRupees, UpiSheet } from './UpiSheet';
import { usePlan, type Planned } from './usePlan';

const scopes = () =>
  [
    { value: 'everyone', label: t`Everyone` },
    { value: 'present', label: t`Players present` },
  ] as const;

interface Company {
  scope: ReturnType<typeof scopes>[number]['value'];
  presentIds: string[];
}

const accountsAt = ({ scope, presentIds }: Company, accounts: Map<string, Account>) =>
  [...accounts.values()].filter(
    ({ playerId }) => scope === 'everyone' || presentIds.includes(playerId),
  );

export function SettleUpScreen({ route }: ScreenProps<'SettleUp'>) {
  const accounts = useAccountsByPlayer();
  if (!accounts) return <Screen title={t`Settle up`} />;
  return <SettleUp accounts={accounts} givenIds={route.params?.playerIds?.split(',')} />;
}

function SettleUp({ accounts, givenIds }: { accounts: Map<string, Account>; givenIds?: string[] }) {
  const [company, setCompany] = useState<Company>({
    scope: givenIds ? 'present' : 'everyone',
    presentIds: givenIds ?? [],
  });
  const { transfers, mark, replan, failure } = usePlan(accountsAt(company, accounts));
  const [scanning, setScanning] = useState<Planned | null>(null);
  const players = usePlayers();
  const { cashBoxUpiId } = useSettings();
  const money = useMoney();
  const describe = useRefusalText();

  const { scope, presentIds } = company;
  const choices = players.filter(({ id }) => presentIds.includes(id) || accounts.get(id)?.balance);
  const unpaid = transfers.filter(({ method }) => method === null);
  const upiIdOf = (party: string | null) =>
    party === null ? cashBoxUpiId : (players.find(({ id }) => id === party)?.upiId ?? null);

  function seat(next: Company) {
    if (next.scope === scope && next.presentIds === presentIds) return;
    setCompany(next);
    replan(accountsAt(next, accounts));
  }

  function toggle(playerId: string) {
    const others = presentIds.filter((id) => id !== playerId);
    seat({ scope, presentIds: presentIds.includes(playerId) ? others : [...others, playerId] });
  }

  async function record(transfer: Planned, method: PaymentMethod | null) {
    const isDone = await mark(transfer, method);
    // A slow write must not close a sheet that was opened since, for another transfer.
    setScanning((shown) => (shown?.id === transfer.id ? null : shown));
    const amount = money.format(transfer.amount);
    if (isDone) showToast(method ? t`Recorded ${amount}` : t`Took back ${amount}`);
  }

  const header = (
    <>
      <Segmented
        label={t`Who settles`}
        options={scopes()}
        value={scope}
        onChange={(chosen) => seat({ scope: chosen, presentIds })}
        testIDPrefix="settle"
      />
      {scope === 'present' && choices.length > 0 && (
        <Inline wrap role="group" aria-label={t`Players present`}>
          {choices.map(({ id, name }) => (
            <Chip
              key={id}
              role="checkbox"
              label={name}
              selected={presentIds.includes(id)}
              onPress={() => toggle(id)}
            />
          ))}
        </Inline>
      )}
      {transfers.length > 0 && (
        <FeltPanel>
          <Figures
            figures={[
              [
                unpaid.length > 0
                  ? plural(
                      { count: unpaid.length },
                      { one: '# transfer to go', other: '# transfers to go' },
                    )
                  : t`All square`,
                money.format(sumPaise(unpaid.map(({ amount }) => amount))),
                'left-to-move',
              ],
            ]}
          />
        </FeltPanel>
      )}
    </>
  );

  const empty =
    scope === 'present' && presentIds.length === 0 && choices.length > 0 ? (
      <EmptyState
        icon={Users}
        title={t`Who is here?`}
        message={t`Choose them above. The cash box stands in for the others.`}
      />
    ) : (
      <EmptyState
        icon={Check}
        title={t`All square`}
        message={
          scope === 'present'
            ? t`Nobody here owes or gets anything.`
            : t`Nobody owes or gets anything.`
        }
      />
    );

  return (
    <Screen
      title={t`Settle up`}
      scroll={false}
      actions={
        <ShareButton
          label={t`Share the list`}
          disabled={unpaid.length === 0}
          testID="share-transfers"
          report={(voice) => settleUpText(unpaid, upiIdOf, now(), voice)}
        />
      }
      footer={failure && <Notice message={describe(failure)} />}
    >
      <List
        data={transfers}
        keyOf={(transfer) => transfer.id}
        header={header}
        empty={empty}
        renderRow={(transfer, place) => (
          <TransferRow
            transfer={transfer}
            place={place}
            onPaid={() => record(transfer, 'cash')}
            onUndo={() => record(transfer, null)}
            onUpi={
              isRupees(money.currency) || upiIdOf(transfer.toId)
                ? () => setScanning(transfer)
                : undefined
            }
          />
        )}
      />
      {scanning && (
        <UpiSheet
          transfer={scanning}
          upiId={upiIdOf(scanning.toId)}
          onPaid={() => record(scanning, 'upi')}
          onClose={() => setScanning(null)}
        />
      )}
    </Screen>
  );
}
