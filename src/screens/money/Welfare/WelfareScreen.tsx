import { t } from '@lingui/core/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';

import { useOpeningGap, usePosition, useWelfareLines } from '../../../state/queries/ledger';
import { useMoney } from '../../../state/queries/settings';
import { fundText } from '../../../text/money';
import { Button } from '../../../ui/Button';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EmptyState } from '../../../ui/EmptyState';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Screen } from '../../../ui/Screen';
import { ShareButton } from '../../shared/ShareButton';
import { EntriesTitle } from '../EntriesTitle';
import { MovementSheet } from '../Entry/MovementSheet';
import { FundRow } from '../FundRow';
import { useLineOpener } from '../StatementRow';
import { useAccountShare } from '../useAccountShare';
import { FundPanel } from './FundPanel';
import { MonthsSheet } from './MonthsSheet';

export function WelfareScreen() {
  const position = usePosition();
  const openingGap = useOpeningGap();
  const { items: lines, loadMore } = useWelfareLines();
  const [open, setOpen] = useState<'deposit' | 'withdrawal' | 'months' | null>(null);
  const opener = useLineOpener();
  const money = useMoney();
  const share = useAccountShare({ of: 'fund' });
  if (!position || !lines || openingGap === undefined)
    return <Screen title={t`Welfare`} scroll={false} />;

  const { fund } = position;
  const isEmpty = lines.length === 0;
  const close = () => setOpen(null);

  const header = (
    <>
      <FundPanel {...position} openingGap={openingGap} hasEntries={!isEmpty} />
      {!isEmpty && (
        <EntriesTitle of="fund">
          <Button
            small
            variant="quiet"
            label={t`By month`}
            testID="by-month"
            onPress={() => setOpen('months')}
          />
        </EntriesTitle>
      )}
    </>
  );

  return (
    <Screen
      title={t`Welfare`}
      scroll={false}
      actions={
        <>
          <ShareButton
            label={t`Share the statement`}
            disabled={isEmpty}
            testID="share-statement"
            report={share.recentText}
          />
          <IconButton
            icon={FileSpreadsheet}
            label={t`Export as CSV`}
            disabled={isEmpty}
            testID="export-csv"
            onPress={share.everyEntry}
          />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant={fund > 0 ? 'secondary' : 'primary'}
            label={t({ message: 'Deposit', context: 'verb' })}
            testID="deposit"
            onPress={() => setOpen('deposit')}
          />
          <Button
            variant={fund > 0 ? 'primary' : 'secondary'}
            label={t`Withdraw`}
            testID="withdraw"
            onPress={() => setOpen('withdrawal')}
          />
        </ButtonRow>
      }
    >
      <List
        data={lines}
        keyOf={(line) => line.id}
        header={header}
        empty={
          <EmptyState
            icon={HandHeart}
            title={t`Nothing in the fund yet`}
            message={t`Choose welfare when you start a game, or make a deposit.`}
          />
        }
        onEndReached={loadMore}
        renderRow={(line) => <FundRow line={line} onPress={opener.open} />}
      />
      {open === 'months' && <MonthsSheet onClose={close} />}
      {(open === 'deposit' || open === 'withdrawal') && (
        <MovementSheet kind={open} subtitle={fundText(fund, money.currency)} onClose={close} />
      )}
      {opener.sheet}
    </Screen>
  );
}
