import { t } from '@lingui/core/macro';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eraser from 'lucide-react-native/icons/eraser';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';

import { outstanding, type Account } from '../../../domain/ledger/account';
import { welfareKindName, welfareLineText } from '../../../text/ledger';
import { type WelfareLine } from '../../../domain/ledger/statement';
import { magnitude } from '../../../domain/money/paise';
import { factLine } from '../../../text/lists';
import { welfareText } from '../../../text/reports/ledger';
import { welfareRows } from '../../../text/reports/ledgerCsv';
import { now } from '../../../state/clock';
import { useLedgerExport, usePosition, useWelfareLines } from '../../../state/queries/ledger';
import { useMoney, type Money } from '../../../state/queries/settings';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { FeltPanel } from '../../../ui/FeltPanel';
import { GameTypeCard } from '../../../ui/GameTypeCard';
import { IconButton } from '../../../ui/IconButton';
import { List } from '../../../ui/List';
import { Row } from '../../../ui/Row';
import { Screen } from '../../../ui/Screen';
import { SectionTitle } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { netTone } from '../../../ui/tone';
import type { ScreenProps } from '../../routes';
import { ButtonRow } from '../../../ui/ButtonRow';
import { EntryMark } from '../EntryMark';
import { Figures } from '../../../ui/Figures';
import { ShareButton } from '../../shared/ShareButton';
import { useShare } from '../../shared/useShare';
import { dayText } from '../../../text/whenText';
import { MonthsSheet, MovementSheet, WelfareLineSheet } from './WelfareSheets';

const ICONS = {
  collection: HandHeart,
  deposit: ArrowDownLeft,
  withdrawal: ArrowUpRight,
  expense: ArrowUpRight,
  writeOff: Eraser,
  reversal: Eraser,
  correction: Eraser,
};

/** Why the cash differs from the fund, in figures that can be checked against the Ledger. */
function cashWorking(accounts: Account[], money: Money): string {
  const { toCollect, toPayOut } = outstanding(accounts);
  const [dues, winnings] = [money.format(toCollect), money.format(toPayOut)];
  if (toCollect > 0 && toPayOut > 0) {
    return t`Cash in hand is the fund, less ${dues} to collect, plus ${winnings} to pay out.`;
  }
  if (toCollect > 0) return t`Cash in hand is the fund, less ${dues} to collect.`;
  if (toPayOut > 0) return t`Cash in hand is the fund, plus ${winnings} to pay out.`;
  return t`No dues are open, so all of it is in hand.`;
}

export function WelfareScreen({ navigation }: ScreenProps<'Welfare'>) {
  const position = usePosition();
  const { items: lines, loadMore } = useWelfareLines();
  const [open, setOpen] = useState<'deposit' | 'withdrawal' | 'months' | WelfareLine | null>(null);
  const money = useMoney();
  const share = useShare();
  const book = useLedgerExport();
  if (!position || !lines) return <Screen title={t`Welfare`} scroll={false} />;

  const { fund, cash, accounts } = position;
  const isEmpty = lines.length === 0;
  const close = () => setOpen(null);

  function renderRow(line: WelfareLine) {
    const { kind, gameId, gameType, amount } = line;
    return (
      <Row
        leading={
          gameType ? <GameTypeCard type={gameType} size={30} /> : <EntryMark icon={ICONS[kind]} />
        }
        title={welfareLineText(line)}
        subtitle={factLine(welfareKindName(kind), dayText(line.day))}
        value={money.net(amount)}
        valueTone={netTone(amount)}
        testID={`welfare-${kind}`}
        onPress={() => (gameId ? navigation.navigate('GameDetail', { gameId }) : setOpen(line))}
      />
    );
  }

  const header = (
    <>
      <FeltPanel>
        <Figures
          figures={[
            [t`In the fund`, money.format(fund), 'fund'],
            [t`Cash in hand`, money.format(cash), 'cash-in-hand'],
          ]}
        />
        {cash < 0 && (
          <Text variant="label" tone="caution">
            {t`You have advanced ${{ amount: money.format(magnitude(cash)) }} of your own.`}
          </Text>
        )}
        {(!isEmpty || cash !== 0) && (
          <Text variant="caption" tone="muted">
            {cashWorking(accounts, money)}
          </Text>
        )}
      </FeltPanel>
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
        <MovementSheet kind={open} fund={fund} onClose={close} />
      )}
      {open !== null && typeof open === 'object' && (
        <WelfareLineSheet line={open} onClose={close} />
      )}
    </Screen>
  );
}
