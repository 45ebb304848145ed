import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import type { Standing } from '../../domain/premium/grace';
import type { Plan } from '../../domain/premium/service';
import { usePremiumStanding } from '../../state/premium/entitlement';
import { usePlans } from '../../state/premium/shop';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { useAppNavigation } from '../routes';
import { Legal } from './Legal';
import { Pitch } from './Pitch';
import { Plans } from './Plans';
import type * as SimulatorModule from './Simulator';
import { useCheckout } from './useCheckout';
import { storeName } from './words';

// Metro leaves the simulator out of a build that has a backend, which an import would prevent.
const simulator = process.env.EXPO_PUBLIC_BACKEND_URL
  ? undefined
  : // eslint-disable-next-line @typescript-eslint/no-require-imports -- see above
    (require('./Simulator') as typeof SimulatorModule);

const MANAGE_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const cancellingText = () =>
  t`It renews at the same price until you cancel under Subscriptions in ${{ store: storeName() }}, at least 24 hours before a renewal.`;

export function PaywallScreen() {
  const standing = usePremiumStanding();
  return standing.kind === 'free' ? <Offer /> : <Subscribed standing={standing} />;
}

function Offer() {
  const { answer, retry } = usePlans();
  const checkout = useCheckout();
  const [chosenId, choose] = useState<string>();
  const plans = answer?.ok ? answer.value : [];
  const chosen = plans.find(({ id }) => id === chosenId) ?? plans[0];

  return (
    <Screen
      title={t`Premium`}
      testID="paywall"
      actions={
        <Button
          small
          variant="quiet"
          label={t({ message: 'Restore', context: 'a purchase' })}
          spokenLabel={t`Restore a purchase`}
          testID="restore"
          busy={checkout.busy === 'restore'}
          onPress={checkout.restore}
        />
      }
      footer={
        <>
          <Notice kind={checkout.isWaiting ? 'caution' : 'error'} message={checkout.notice} />
          {checkout.isWaiting || answer?.ok === false ? (
            <Button
              label={t`Try again`}
              testID="try-again"
              busy={checkout.busy === 'recheck'}
              onPress={checkout.isWaiting ? checkout.recheck : retry}
            />
          ) : (
            <Buy plan={chosen} busy={checkout.busy === 'buy'} onBuy={checkout.buy} />
          )}
        </>
      }
    >
      <Pitch standing={{ kind: 'free' }} />
      <Plans answer={answer} chosen={chosen} onChoose={choose} />
      <SmallPrint>
        {t`Premium is optional: scoring, the ledger and backups are always free.`}{' '}
        {cancellingText()}
      </SmallPrint>
      {simulator && <simulator.Simulator />}
      <Legal />
    </Screen>
  );
}

interface BuyProps {
  plan: Plan | undefined;
  busy: boolean;
  onBuy: (planId: string) => void;
}

const offerText = ({ period, price }: Plan) =>
  period === 'year' ? t`Buy for ${price} a year` : t`Buy for ${price} a month`;

function Buy({ plan, busy, onBuy }: BuyProps) {
  return (
    <>
      <Button
        label={plan ? offerText(plan) : t`Buy`}
        testID="buy"
        disabled={!plan}
        busy={busy}
        onPress={() => plan && onBuy(plan.id)}
      />
      <SmallPrint>
        {simulator?.SIMULATION_NOTE ?? t`Renews automatically. Cancel at any time.`}
      </SmallPrint>
    </>
  );
}

const manage = () =>
  Linking.openURL(MANAGE_URL).catch(() =>
    showToast(t`Open Subscriptions in ${{ store: storeName() }}.`),
  );

function Subscribed({ standing }: { standing: Standing }) {
  const navigation = useAppNavigation();
  const checkout = useCheckout();
  return (
    <Screen
      title={t`Premium`}
      testID="paywall"
      footer={<Button label={t`Done`} testID="paywall-done" onPress={navigation.goBack} />}
    >
      <Pitch standing={standing} />
      {standing.kind === 'grace' && (
        <Button
          variant="secondary"
          label={t`Check for a renewal`}
          busy={checkout.busy === 'recheck'}
          onPress={checkout.recheck}
        />
      )}
      {simulator ? (
        <simulator.Simulator />
      ) : (
        <>
          <Button variant="secondary" label={t`Manage or cancel`} onPress={manage} />
          <SmallPrint>{cancellingText()}</SmallPrint>
        </>
      )}
      <Legal />
    </Screen>
  );
}

function SmallPrint({ children }: { children: string | string[] }) {
  return (
    <Text variant="caption" tone="muted" align="center">
      {children}
    </Text>
  );
}
