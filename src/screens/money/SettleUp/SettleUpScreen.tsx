import { plural, t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import { Fragment, useMemo, useState } from 'react';

import type { Planned, Settling } from '../../../domain/ledger/plan';
import { sumPaise } from '../../../domain/money/paise';
import { settleUpText } from '../../../text/reports/ledger';
import { now } from '../../../state/clock';
import { usePayTo, useTakesUpi } from '../../../state/queries/payTo';
import { usePlayers } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useSettling } from '../../../state/queries/settling';
import { Chip, Segmented } from '../../../ui/Choice';
import { EmptyState } from '../../../ui/EmptyState';
import { FeltPanel } from '../../../ui/FeltPanel';
import { List } from '../../../ui/List';
import { Notice } from '../../../ui/Notice';
import { Paper } from '../../../ui/Paper';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { Inline } from '../../../ui/Stack';
import type { ScreenProps } from '../../routes';
import { Figures } from '../../../ui/Figures';
import { useRefusalText } from '../../shared/useRefusalText';
import { ShareButton } from '../../shared/ShareButton';
import { MethodSheet } from './MethodSheet';
import { PayToSheet, useTransferReminder } from './PayToSheet';
import { TransferRow } from './TransferRow';
import { UpiSheet } from './UpiSheet';
import { keyOf, usePlan } from './usePlan';

const scopes = () =>
  [
    { value: 'everyone', label: t`Everyone` },
    { value: 'present', label: t`Players present` },
  ] as const;

type Scope = ReturnType<typeof scopes>[number]['value'];

const whatIsLeft = (transfer: Planned) => ({ ...transfer, amount: transfer.left });

export function SettleUpScreen({ route }: ScreenProps<'SettleUp'>) {
  const settling = useSettling();
  if (!settling) return <Screen title={t`Settle up`} />;
  return <SettleUp settling={settling} givenIds={route.params?.playerIds?.split(',')} />;
}

function SettleUp({ settling, givenIds }: { settling: Settling; givenIds?: string[] }) {
  const players = usePlayers();
  const [scope, setScope] = useState<Scope>(givenIds ? 'present' : 'everyone');
  const [presentIds, setPresentIds] = useState(givenIds ?? []);
  const everyone = useMemo(() => players.map(({ id }) => id), [players]);
  const plan = usePlan(settling, scope === 'everyone' ? everyone : presentIds);
  const [open, setOpen] = useState<{ sheet: 'upi' | 'payTo' | 'method'; transfer: Planned } | null>(
    null,
  );
  const payToOf = usePayTo();
  const takesUpi = useTakesUpi();
  const reminderOf = useTransferReminder();
  const money = useMoney();
  const describe = useRefusalText();

  const { transfers, alsoPaid, failure } = plan;
  const openIds = settling.accounts.flatMap(({ playerId, balance }) => (balance ? playerId : []));
  const choices = players.filter(({ id }) => presentIds.includes(id) || openIds.includes(id));
  const unpaid = transfers.filter(({ left }) => left > 0).map(whatIsLeft);

  function toggle(playerId: string) {
    const others = presentIds.filter((id) => id !== playerId);
    setPresentIds(presentIds.includes(playerId) ? others : [...others, playerId]);
    plan.clearFailure();
  }

  const rowOf = (transfer: Planned, place: number) => (
    <TransferRow
      transfer={transfer}
      place={place}
      method={plan.methodOf(transfer)}
      onPaid={() => plan.pay(transfer)}
      onUndo={() => plan.undo(transfer)}
      onMethod={() => setOpen({ sheet: 'method', transfer })}
      onPayee={() => setOpen({ sheet: takesUpi ? 'upi' : 'payTo', transfer })}
    />
  );

  const header = (
    <>
      <Segmented
        label={t`Who settles`}
        options={scopes()}
        value={scope}
        onChange={(chosen) => {
          setScope(chosen);
          plan.clearFailure();
        }}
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
          report={(voice) => settleUpText(unpaid, payToOf, now(), voice)}
        />
      }
      footer={failure && <Notice message={describe(failure)} />}
    >
      <List
        data={transfers}
        keyOf={keyOf}
        header={header}
        empty={empty}
        renderRow={rowOf}
        footer={
          alsoPaid.length > 0 ? (
            <Section title={t`Also paid just now`}>
              <Paper>
                {alsoPaid.map((paid, place) => (
                  <Fragment key={paid.id}>{rowOf(paid, transfers.length + place)}</Fragment>
                ))}
              </Paper>
            </Section>
          ) : null
        }
      />
      {open?.sheet === 'method' && (
        <MethodSheet
          transfer={open.transfer}
          value={plan.methodOf(open.transfer)}
          onChange={(method) => plan.setMethod(open.transfer, method)}
          onClose={() => setOpen(null)}
        />
      )}
      {open?.sheet === 'payTo' && (
        <PayToSheet
          transfer={whatIsLeft(open.transfer)}
          onRemind={reminderOf(whatIsLeft(open.transfer))}
          onClose={() => setOpen(null)}
        />
      )}
      {open?.sheet === 'upi' && (
        <UpiSheet
          transfer={whatIsLeft(open.transfer)}
          upiId={payToOf(open.transfer.toId)}
          onPaid={async () => {
            await plan.pay(open.transfer, 'upi');
            // A slow write must not close a sheet that was opened since, for another transfer.
            setOpen((shown) => (shown === open ? null : shown));
          }}
          onClose={() => setOpen(null)}
        />
      )}
    </Screen>
  );
}
