import Copy from 'lucide-react-native/icons/copy';
import { lazy, Suspense, useState } from 'react';

import { upiPayload } from '../../domain/ledger/settleUp';
import type { Paise } from '../../domain/money/paise';
import { useMoney } from '../../state/settings';
import { copyText } from '../../state/device';
import { Button, Spinner } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const QrCode = lazy(() => import('react-native-qrcode-svg'));

interface Props {
  title: string;
  payee: string;
  upiId: string;
  amount: Paise;
  onPaid: () => void;
  onClose: () => void;
}

export function UpiSheet({ title, payee, upiId, amount, onPaid, onClose }: Props) {
  const [copied, setCopied] = useState(false);
  // A UPI amount is always rupees.
  const isRupees = /^(₹|rs\.?|inr)$/i.test(useMoney().currency);
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Mark paid by UPI" testID="confirm" onPress={onPaid} />}
    >
      <Stack align="center" gap="sm">
        {isRupees && (
          <Stack role="img" aria-label={`QR code to pay ${upiId}`} testID="upi-code">
            <Suspense fallback={<Spinner />}>
              <QrCode value={upiPayload(upiId, payee, amount)} size={232} quietZone={20} />
            </Suspense>
          </Stack>
        )}
        <Text selectable variant="strong" align="center">
          {upiId}
        </Text>
        <Button
          small
          variant="quiet"
          icon={Copy}
          label={copied ? 'Copied' : 'Copy UPI id'}
          onPress={async () => setCopied(await copyText(upiId))}
        />
        <Text variant="caption" tone="muted" align="center">
          Mark it paid once the money has arrived.
        </Text>
      </Stack>
    </Sheet>
  );
}
