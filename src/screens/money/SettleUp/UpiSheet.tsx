import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import type { Context } from '../../../actions/context';
import { savePlayer } from '../../../actions/players';
import { setCashBoxUpiId } from '../../../actions/settings';
import { partyTitle, whoPaysWhom } from '../../../text/party';
import { upiPayload, type Transfer } from '../../../domain/ledger/settleUp';
import { refuse } from '../../../domain/result';
import { copyText } from '../../../actions/copyText';
import { useNameOf } from '../../../state/queries/players';
import { useMoney } from '../../../state/queries/settings';
import { useAction } from '../../../state/useAction';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useRefusalText } from '../../shared/useRefusalText';
import { UpiIdField } from '../UpiIdField';

const CODE_SIZE = 232;

async function saveUpiId(context: Context, { id, upiId }: { id: string | null; upiId: string }) {
  if (upiId.trim() === '') return refuse({ code: 'upiIdUnreadable' } as const);
  return id === null ? setCashBoxUpiId(context, { upiId }) : savePlayer(context, { id, upiId });
}

function PayeeCode(props: { transfer: Transfer; upiId: string; onChange: () => void }) {
  const { transfer, upiId, onChange } = props;
  const [copied, setCopied] = useState(false);
  const { width, height } = useWindowDimensions();
  const size = Math.min(CODE_SIZE, width - 2 * space.lg, height / 2);
  const payee = partyTitle(transfer.toId, useNameOf());
  return (
    <Stack align="center" gap="sm">
      <Stack
        role="img"
        aria-label={t`QR code to pay ${upiId}`}
        justify="center"
        style={{ width: size, height: size }}
        testID="upi-code"
      >
        <QrCode value={upiPayload(upiId, payee, transfer.amount)} size={size} quietZone={20} />
      </Stack>
      <Stack gap="none" style={{ alignSelf: 'stretch' }}>
        <Text selectable variant="strong" align="center">
          {upiId}
        </Text>
        <Inline wrap gap="none" justify="center">
          <Button
            small
            variant="quiet"
            icon={copied ? Check : Copy}
            label={copied ? t`Copied` : t`Copy UPI id`}
            onPress={async () => setCopied(await copyText(upiId))}
          />
          <Button
            small
            variant="quiet"
            icon={Pencil}
            label={t`Change id`}
            testID="change-upi"
            onPress={onChange}
          />
        </Inline>
        <Text variant="caption" tone="muted" align="center">
          {t`Mark it paid once the money has arrived.`}
        </Text>
      </Stack>
    </Stack>
  );
}

interface Props {
  transfer: Transfer;
  /** The payee's. Without one, the sheet asks for it. */
  upiId: string | null;
  onPaid: () => void;
  onClose: () => void;
}

export function UpiSheet({ transfer, upiId, onPaid, onClose }: Props) {
  const { toId } = transfer;
  const amount = useMoney().format(transfer.amount);
  /** Null while the saved id is shown. */
  const [typed, setTyped] = useState(upiId === null ? '' : null);
  const save = useAction(saveUpiId);
  const nameOf = useNameOf();
  const describe = useRefusalText();
  const isTyping = typed !== null && typed.trim() !== (upiId ?? '');
  const name = partyTitle(toId, nameOf);
  async function submit() {
    if ((await save.run({ id: toId, upiId: typed ?? '' }))?.ok) setTyped(null);
  }
  return (
    <Sheet
      title={t`${amount} by UPI`}
      subtitle={whoPaysWhom(transfer, nameOf)}
      dirty={isTyping}
      onClose={onClose}
      footer={
        <Button label={t`Mark paid by UPI`} disabled={isTyping} testID="confirm" onPress={onPaid} />
      }
    >
      {typed !== null || upiId === null ? (
        <UpiIdField
          label={toId === null ? t`UPI id of the cash box` : t`UPI id of ${name}`}
          hint={t`Save it once to get a QR code, with the amount, for every payment.`}
          value={typed ?? ''}
          error={describe(save.failure)}
          testID="payee-upi"
          action={
            <Button small variant="quiet" label={t`Save`} testID="save-upi" onPress={submit} />
          }
          onChangeText={(text) => {
            setTyped(text);
            save.clearFailure();
          }}
          onSubmitEditing={submit}
        />
      ) : (
        <PayeeCode transfer={transfer} upiId={upiId} onChange={() => setTyped(upiId)} />
      )}
    </Sheet>
  );
}
