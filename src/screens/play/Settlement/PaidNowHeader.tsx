import { t } from '@lingui/core/macro';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { PAYMENT_METHODS } from '../../../domain/records/ledger';
import { usePaymentMethods } from '../../../state/queries/payTo';
import { useNameOf } from '../../../state/queries/players';
import { paymentMethodName } from '../../../text/ledger';
import { Button } from '../../../ui/Button';
import { Segmented } from '../../../ui/Choice';
import { Tick } from '../../../ui/ChoiceRow';
import { Rule } from '../../../ui/Paper';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useCramped } from '../../../ui/useCramped';
import type { PaidNow } from './usePaidNow';

/** The method of all who are ticked, or null if they differ. */
const sharedMethod = ({ paid }: PaidNow) =>
  PAYMENT_METHODS.find((method) => Object.values(paid).every((own) => own === method)) ?? null;

function MethodsSheet({ paidNow, onClose }: { paidNow: PaidNow; onClose: () => void }) {
  const nameOf = useNameOf();
  const { paid, payers, setMethod } = paidNow;
  const options = usePaymentMethods().map((value) => ({ value, label: paymentMethodName(value) }));
  const ticked = payers.filter(({ playerId }) => playerId in paid);
  return (
    <Sheet
      title={t`How was it paid?`}
      onClose={onClose}
      footer={<Button label={t`Done`} testID="confirm" onPress={onClose} />}
    >
      {ticked.length > 1 && (
        <>
          <Segmented
            showLabel
            label={t`Everyone`}
            options={options}
            value={sharedMethod(paidNow)}
            testIDPrefix="method-all"
            onChange={(method) => setMethod(Object.keys(paid), method)}
          />
          <Rule />
        </>
      )}
      {ticked.map(({ playerId, net, seat }) => {
        const name = nameOf(playerId);
        return (
          <Segmented
            key={playerId}
            showLabel
            label={net < 0 ? t`How ${name} paid` : t`How ${name} was paid`}
            options={options}
            value={paid[playerId] ?? null}
            testIDPrefix={`method-${seat}`}
            onChange={(method) => setMethod([playerId], method)}
          />
        );
      })}
    </Sheet>
  );
}

/** Heads the column of ticks: one tap for everyone and, once any is ticked, how they paid. */
export function PaidNowHeader({ paidNow }: { paidNow: PaidNow }) {
  const [isOpen, setOpen] = useState(false);
  const isCramped = useCramped();
  const { paid, payers, isEveryone } = paidNow;
  const shared = sharedMethod(paidNow);
  const method = shared
    ? paymentMethodName(shared)
    : t({ message: 'Mixed', context: 'payment method' });
  return (
    <View style={[styles.line, isCramped && styles.stacked]}>
      {payers.some(({ playerId }) => playerId in paid) && (
        <Button
          small
          variant="quiet"
          icon={Wallet}
          label={method}
          spokenLabel={t`How it was paid: ${method}`}
          testID="paid-methods"
          onPress={() => setOpen(true)}
        />
      )}
      <Touchable
        role="checkbox"
        aria-checked={isEveryone}
        disabled={payers.length === 0}
        testID="paid-all"
        style={[styles.everyone, payers.length === 0 && styles.disabled]}
        onPress={paidNow.toggleEveryone}
      >
        <Text variant="label" align="right" style={styles.label}>
          {t`Everyone paid now`}
        </Text>
        <Tick checked={isEveryone} />
      </Touchable>
      {isOpen && <MethodsSheet paidNow={paidNow} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', paddingTop: 1, backgroundColor: theme.colors.primaryTint },
  stacked: { flexDirection: 'column-reverse' },
  everyone: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: theme.size.target,
    paddingHorizontal: 10,
  },
  label: { flex: 1, minWidth: 0 },
  disabled: { opacity: 0.45 },
}));
