import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';

import type { DatedAccount } from '../../../domain/ledger/account';
import { usePayTo } from '../../../state/queries/payTo';
import { reminderText } from '../../../text/reports/ledger';
import { Button } from '../../../ui/Button';
import { useShareText } from '../../shared/useShare';

export function RemindButton({ account }: { account: DatedAccount }) {
  const payToOf = usePayTo();
  const remind = useShareText((voice) => reminderText(account, payToOf(null), voice));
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
