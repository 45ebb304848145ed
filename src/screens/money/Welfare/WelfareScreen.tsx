import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Eraser from 'lucide-react-native/icons/eraser';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState } from 'react';

import { outstanding, type Account } from '../../../domain/ledger/account';
import { WELFARE_KIND_NAMES, welfareLineText } from '../../../text/ledger';
import { type WelfareLine } from '../../../domain/ledger/statement';
import { magnitude } from '../../../domain/money/paise';
import { welfareRows, welfareText } from '../../../text/reports/ledger';
import { now } from '../../../state/clock';
import { useLedgerExport, usePaging, useWelfare } from '../../../state/queries/ledger';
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
  writeOff: Eraser,
};

/** Why the cash differs from the fund, in figures that can be checked against the Ledger. */
function cashWorking(accounts: Account[], money: Money): string {
  const { toCollect, toPayOut } = outstanding(accounts);
  const parts = [
    'Cash in hand is the fund',
    toCollect > 0 && `less ${money.format(toCollect)} to collect`,
    toPayOut > 0 && `plus ${money.format(toPayOut)} to pay out`,
  ].filter(Boolean);
  return parts.length > 1 ? `${parts.join(', ')}.` : 'No dues are open, so all of it is in hand.';
}

export function WelfareScreen({ navigation }: ScreenProps<'Welfare'>) {
  const { limit, loadMore } = usePaging();
  const welfare = useWelfare(limit);
  const [open, setOpen] = useState<'deposit' | 'withdrawal' | 'months' | WelfareLine | null>(null);
  const money = useMoney();
  const share = useShare();
  const book = useLedgerExport();
  if (!welfare) return <Screen title="Welfare" scroll={false} />;

  const { fund, cash, accounts, lines } = welfare;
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
        subtitle={`${WELFARE_KIND_NAMES[kind]} · ${dayText(line.date)}`}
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
            ['In the fund', money.format(fund), 'fund'],
            ['Cash in hand', money.format(cash), 'cash-in-hand'],
          ]}
        />
        {cash < 0 && (
          <Text variant="label" tone="caution">
            You have advanced {money.format(magnitude(cash))} of your own.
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
          title="Entries"
          action={
            <Button
              small
              variant="quiet"
              label="By month"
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
      title="Welfare"
      scroll={false}
      actions={
        <>
          <ShareButton
            label="Share the statement"
            disabled={isEmpty}
            testID="share-statement"
            report={async (voice) => welfareText(await book.welfare(), cash, now(), voice)}
          />
          <IconButton
            icon={FileSpreadsheet}
            label="Export as CSV"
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
            label="Deposit"
            testID="deposit"
            onPress={() => setOpen('deposit')}
          />
          <Button
            variant={fund > 0 ? 'primary' : 'secondary'}
            label="Withdraw"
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
            title="Nothing in the fund yet"
            message="Choose welfare when you start a game, or make a deposit."
          />
        }
        onEndReached={() => loadMore(lines.length)}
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
