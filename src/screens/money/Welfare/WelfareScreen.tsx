import { t } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';

import { welfareKindName, welfareLineText } from '../../../text/ledger';
import { type WelfareLine } from '../../../domain/ledger/statement';
import { factLine } from '../../../text/lists';
import { fundText } from '../../../text/money';
import { welfareText } from '../../../text/reports/ledger';
import { welfareRows } from '../../../text/reports/ledgerCsv';
import { now } from '../../../state/clock';
import {
  useLedgerExport,
  useOpeningGap,
  usePosition,
  useWelfareLines,
} from '../../../state/queries/ledger';
import { useMoney } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/Section';
import { netTone } from '../../../ui/tone';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EntryMark } from '../EntryMark';
import { MovementSheet } from '../Entry/MovementSheet';
import { ENTRY_ICONS, useLineOpener } from '../StatementRow';
import { ShareButton } from '../../shared/ShareButton';
import { useShare } from '../../shared/useShare';
import { dayText } from '../../../text/whenText';
import { FundPanel } from './FundPanel';
import { MonthsSheet } from './MonthsSheet';

const ICONS = {
  ...ENTRY_ICONS,
  deposit: ArrowDownLeft,
  withdrawal: ArrowUpRight,
};

export function WelfareScreen() {
  const position = usePosition();
  const openingGap = useOpeningGap();
  const { items: lines, loadMore } = useWelfareLines();
  const [open, setOpen] = useState<'deposit' | 'withdrawal' | 'months' | null>(null);
  const opener = useLineOpener();
  const money = useMoney();
  const share = useShare();
  const book = useLedgerExport();
  if (!position || !lines || openingGap === undefined)
    return <Screen title={t`Welfare`} scroll={false} />;

  const { fund, cash } = position;
  const isEmpty = lines.length === 0;
  const close = () => setOpen(null);

  function renderRow(line: WelfareLine) {
    const { kind, gameType, amount } = line;
    return (
      <Row
        leading={
          kind === 'collection' ? (
            <GameTypeCard type={gameType} size={30} />
          ) : (
            <EntryMark icon={ICONS[kind]} />
          )
        }
        title={welfareLineText(line)}
        subtitle={factLine(welfareKindName(kind), dayText(line.day))}
        value={money.net(amount)}
        valueTone={netTone(amount)}
        testID={`welfare-${kind}`}
        onPress={() => opener.open(line)}
      />
    );
  }

  const header = (
    <>
      <FundPanel {...position} openingGap={openingGap} hasEntries={!isEmpty} />
      {!isEmpty && (
        <SectionTitle
          title={t`Entries`}
          action={
            <Button
              small
              variant="quiet"
              label={t`By month`}
              testID="by-month"
              onPress={() => setOpen('months')}
            />
          }
        />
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
            report={async (voice) => welfareText(await book.welfare(), cash, now(), voice)}
          />
          <IconButton
            icon={FileSpreadsheet}
            label={t`Export as CSV`}
            disabled={isEmpty}
            testID="export-csv"
            onPress={() =>
              share.csv('rummy-welfare', async () => welfareRows(await book.welfare()))
            }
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
        renderRow={renderRow}
      />
      {open === 'months' && <MonthsSheet onClose={close} />}
      {(open === 'deposit' || open === 'withdrawal') && (
        <MovementSheet kind={open} subtitle={fundText(fund, money.currency)} onClose={close} />
      )}
      {opener.sheet}
    </Screen>
  );
}
