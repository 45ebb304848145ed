import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';

import { totalOf } from '../../../domain/ledger/position';
import { paise } from '../../../domain/money/paise';
import { useAccountsByPlayer } from '../../../state/queries/accounts';
import { useBooked } from '../../../state/queries/ledger';
import { usePlayers } from '../../../state/queries/players';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Screen } from '../../../ui/Screen';
import type { ScreenProps } from '../../routes';
import { Departing } from '../../shared/Missing';
import { PaymentForm } from './PaymentForm';

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>) {
  const { editId, playerId } = route.params ?? {};
  const title = editId ? t`Edit payment` : t`Record payment`;
  const accounts = useAccountsByPlayer();
  const found = useBooked(editId);
  const players = usePlayers();
  const [isAdvance, setAdvance] = useState(false);
  if (!accounts || found === undefined) return <Screen title={title} />;
  const old = found?.kind === 'payment' ? found : undefined;
  if (editId && !old) return <Departing title={title} />;

  // An edit is checked as if the old payment had never been made.
  const parties = players.flatMap((player) => {
    const own = old?.ledger.filter((entry) => entry.playerId === player.id) ?? [];
    const balance = paise((accounts.get(player.id)?.balance ?? 0) - totalOf(own));
    return player.archived && balance === 0 && own.length === 0 ? [] : [{ player, balance }];
  });
  if (old || isAdvance || parties.some(({ balance }) => balance !== 0))
    return <PaymentForm title={title} parties={parties} playerId={playerId} old={old} />;
  return (
    <Screen title={title}>
      <EmptyState
        icon={Check}
        title={t`All square`}
        message={t`A payment goes against a balance, and nobody has one.`}
      >
        {parties.length > 0 && (
          <Button
            variant="secondary"
            label={t`Record an advance`}
            testID="record-advance"
            onPress={() => setAdvance(true)}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
