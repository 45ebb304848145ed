import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import QrCode from 'lucide-react-native/icons/qr-code';
import Send from 'lucide-react-native/icons/send';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vault from 'lucide-react-native/icons/vault';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Planned } from '../../../domain/ledger/plan';
import { totalOf } from '../../../domain/ledger/position';
import type { PaymentMethod } from '../../../domain/records/ledger';
import { paymentMethodName } from '../../../text/ledger';
import { paymentText, transferText, whoPaysWhom } from '../../../text/party';
import { useTakesUpi } from '../../../state/queries/payTo';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { FigureRow } from '../../../ui/FigureRow';
import { IconButton } from '../../../ui/IconButton';
import { PlayerChip } from '../../../ui/PlayerChip';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { EntryMark } from '../EntryMark';
import { textWidth } from '../../../ui/textWidth';
import { space } from '../../../ui/theme';

/** The same before and after, so that the second tap of a double one cannot land on Undo. */
const STATUS_WIDTH = 104;

interface Props {
  transfer: Planned;
  place: number;
  /** How it was paid, or how Mark paid will record it. */
  method: PaymentMethod;
  onPaid: () => void;
  onUndo: () => void;
  onMethod: () => void;
  onPayee: () => void;
}

export function TransferRow({ transfer, place, method, onPaid, onUndo, onMethod, onPayee }: Props) {
  const { fromId, left, payments } = transfer;
  const nameOf = useNameOf();
  const money = useMoney();
  const isPaid = left === 0;
  const [paid, whole] = [money.format(totalOf(payments)), money.format(transfer.amount)];
  const amount = isPaid ? whole : money.format(left);
  const payment = transferText(transfer, amount, nameOf);
  const methodName = paymentMethodName(method);
  const tone = isPaid ? 'muted' : 'text';
  const latest = payments.at(-1);
  const payee = useTakesUpi()
    ? { icon: QrCode, label: t`Pay by UPI: ${payment}`, testID: `upi-${place}` }
    : { icon: Send, label: t`Where to pay: ${payment}`, testID: `pay-to-${place}` };
  const undo = latest && (
    <IconButton
      tone="primary"
      icon={Undo2}
      label={t`Undo: ${{ payment: paymentText(latest, money.format(latest.amount), nameOf) }}`}
      testID={`undo-${place}`}
      onPress={onUndo}
    />
  );
  return (
    <RuledBox>
      <Stack gap="xs" testID={`transfer-${place}`}>
        <FigureRow
          bare
          leading={
            fromId ? (
              <PlayerChip player={{ id: fromId, name: nameOf(fromId) }} size={26} faded={isPaid} />
            ) : (
              <EntryMark icon={Vault} size={26} />
            )
          }
          title={whoPaysWhom(transfer, nameOf)}
          titleTone={tone}
          figure={amount}
          figureTone={tone}
        />
        {latest && !isPaid && (
          <Text variant="caption" tone="muted" align="right" testID={`part-paid-${place}`}>
            {t`${paid} of ${whole} is paid`}
          </Text>
        )}
        <Inline wrap gap="xs" justify="space-between">
          <Button
            small
            variant="quiet"
            icon={ChevronDown}
            label={methodName}
            spokenLabel={t`${methodName}. Change the method: ${payment}`}
            style={styles.method}
            testID={`paid-by-${place}`}
            onPress={onMethod}
          />
          <Inline gap="xs" style={styles.buttons}>
            {undo}
            {!isPaid && <IconButton tone="primary" {...payee} onPress={onPayee} />}
            <View style={styles.status(isPaid)}>
              {isPaid ? (
                <Tag tone="gain" icon={Check} label={t`Paid`} />
              ) : (
                <Button
                  small
                  variant="secondary"
                  label={t`Mark paid`}
                  spokenLabel={t`Mark paid: ${payment}`}
                  testID={`mark-paid-${place}`}
                  onPress={onPaid}
                />
              )}
            </View>
          </Inline>
        </Inline>
      </Stack>
    </RuledBox>
  );
}

const styles = StyleSheet.create({
  method: { marginLeft: -space.sm },
  buttons: { maxWidth: '100%', flexWrap: 'wrap', marginLeft: 'auto' },
  status: (isPaid: boolean) => ({
    minWidth: textWidth(STATUS_WIDTH),
    alignItems: isPaid ? 'center' : 'stretch',
  }),
});
