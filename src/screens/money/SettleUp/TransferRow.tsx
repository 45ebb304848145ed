import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import QrCode from 'lucide-react-native/icons/qr-code';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vault from 'lucide-react-native/icons/vault';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { transferText, whoPaysWhom } from '../../../text/party';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { PlayerChip } from '../../../ui/PlayerChip';
import { RuledBox } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { EntryMark } from '../EntryMark';
import { textWidth } from '../../../ui/textWidth';
import type { Planned } from './usePlan';

/** The same before and after, so that the second tap of a double one cannot land on Undo. */
const STATUS_WIDTH = 104;

interface Props {
  transfer: Planned;
  place: number;
  onPaid: () => void;
  onUndo: () => void;
  onUpi?: () => void;
}

export function TransferRow({ transfer, place, onPaid, onUndo, onUpi }: Props) {
  const { fromId, method } = transfer;
  const nameOf = useNameOf();
  const amount = useMoney().format(transfer.amount);
  const payment = transferText(transfer, amount, nameOf);
  const isPaid = method !== null;
  const tone = isPaid ? 'muted' : 'text';
  const second = isPaid
    ? { icon: Undo2, label: t`Undo: ${payment}`, testID: `undo-${place}`, onPress: onUndo }
    : onUpi && {
        icon: QrCode,
        label: t`Pay by UPI: ${payment}`,
        testID: `upi-${place}`,
        onPress: onUpi,
      };
  return (
    <RuledBox>
      <Stack gap="none" testID={`transfer-${place}`}>
        <Inline>
          {fromId ? (
            <PlayerChip player={{ id: fromId, name: nameOf(fromId) }} size={26} faded={isPaid} />
          ) : (
            <EntryMark icon={Vault} size={26} />
          )}
          <Stack fill>
            <Text variant="strong" tone={tone}>
              {whoPaysWhom(transfer, nameOf)}
            </Text>
          </Stack>
        </Inline>
        <Inline wrap gap="xs" justify="flex-end">
          <Text variant="figure" tone={tone} style={styles.amount}>
            {amount}
          </Text>
          <Inline gap="xs" style={styles.buttons}>
            {second && <IconButton tone="primary" {...second} />}
            <View style={styles.status(isPaid)}>
              {isPaid ? (
                <Tag tone="gain" icon={Check} label={method === 'upi' ? t`Paid by UPI` : t`Paid`} />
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
  amount: { flexGrow: 1, maxWidth: '100%' },
  buttons: { maxWidth: '100%', flexWrap: 'wrap' },
  status: (isPaid: boolean) => ({
    minWidth: textWidth(STATUS_WIDTH),
    alignItems: isPaid ? 'center' : 'stretch',
  }),
});
