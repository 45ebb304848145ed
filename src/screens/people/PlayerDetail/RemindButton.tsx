import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';

import type { DatedAccount } from '../../../domain/ledger/account';
import { useSettings } from '../../../state/queries/settings';
import { reminderText } from '../../../text/reports/ledger';
import { Button } from '../../../ui/Button';
import { useShareText } from '../../shared/useShare';

export function RemindButton({ account }: { account: DatedAccount }) {
  const { cashBoxUpiId } = useSettings();
  const remind = useShareText((voice) => reminderText(account, cashBoxUpiId, voice));
  return (
    <Button
      small
      variant="secondary"
      icon={Bell}
      label={t`Remind`}
      testID="remind"
      onPress={remind}
    />
  );
}
